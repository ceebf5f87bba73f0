import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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
 * Keeps other processes out of a folder until the returned function is called.
 * Each writes its claim and then looks for others, so two can never both pass.
 * A claim names a socket that its process listens on. Unlike a timestamp or a
 * process id, that lapses the moment the holder dies, and never before.
 */
export async function lockFolder(dir: string): Promise<() => Promise<void>> {
  const socketPath = join(tmpdir(), `cargo-ride-${randomBytes(6).toString('hex')}`);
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
      throw new Error(
        `${dir} is in use by another process, and its embedded database takes one at a time. ` +
          'Stop that process, or set another DATA_DIR.',
      );
    }
    await drop(claim);
  }
  return unlock;
}
