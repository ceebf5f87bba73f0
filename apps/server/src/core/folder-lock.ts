import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

type Unlock = () => Promise<void>;

const longestPauseMs = 4000;

async function isListening(socketPath: string): Promise<boolean> {
  const probe = connect({ path: socketPath });
  return once(probe, 'connect')
    .then(
      () => true,
      ({ code }) => code !== 'ECONNREFUSED' && code !== 'ENOENT',
    )
    .finally(() => probe.destroy());
}

/**
 * Keeps other processes out of a folder, or returns nothing if one is in it.
 * Each writes its claim and then looks for others, so two can never both pass.
 * A claim names a socket that its process listens on. Unlike a timestamp or a
 * process id, that lapses the moment the holder dies, and never before.
 */
export async function tryLockFolder(dir: string): Promise<Unlock | undefined> {
  const socketPath = join(
    tmpdir(),
    `cargo-ride-${randomBytes(6).toString('hex')}`,
  );
  const signOfLife = createServer(probe => probe.destroy()).unref();
  await once(signOfLife.listen(socketPath), 'listening');

  const claimsDir = join(dir, 'lock');
  const ownClaim = encodeURIComponent(socketPath);
  const drop = (claim: string) => rm(join(claimsDir, claim), { force: true });
  const unlock = () => drop(ownClaim).finally(() => signOfLife.close());
  await mkdir(claimsDir, { recursive: true });
  await writeFile(join(claimsDir, ownClaim), '');

  for (const claim of await readdir(claimsDir)) {
    if (claim === ownClaim) continue;
    if (await isListening(decodeURIComponent(claim))) {
      await unlock();
      return undefined;
    }
    await drop(claim);
  }
  return unlock;
}

/** Runs `work` once nothing else is building or removing a region there. */
export async function withRegionsLock<T>(
  regionsDir: string,
  work: () => Promise<T>,
  onWait?: () => void,
): Promise<T> {
  for (let tries = 1; ; tries++) {
    // Under a name that no region's folder can have.
    const unlock = await tryLockFolder(join(regionsDir, '.builds'));
    if (unlock) return work().finally(unlock);
    onWait?.();
    // Random, since two that claim at the same moment both step back.
    await setTimeout(Math.random() * Math.min(tries * 100, longestPauseMs));
  }
}
