import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Process ids are reused after a reboot and in a restarted container, so a claim's age counts too. */
async function isHeld(claimFile: string, pid: number): Promise<boolean> {
  const claim = await stat(claimFile).catch(() => null);
  const longestHoldS = pid === process.pid ? process.uptime() : uptime();
  return (
    claim !== null &&
    Date.now() - claim.mtimeMs <= longestHoldS * 1000 &&
    isRunning(pid)
  );
}

/**
 * Keeps other processes out of a folder until the returned function is called.
 * Each process writes its claim and then looks for others, so two can never both
 * pass. Unlike a lock that goes stale with time, this one is free the moment its
 * holder dies, and holds while the holder is paused.
 */
export async function lockFolder(dir: string): Promise<() => Promise<void>> {
  const claimsDir = join(dir, 'lock');
  const ownClaim = `${process.pid}.${randomUUID()}`;
  const drop = (claim: string) => rm(join(claimsDir, claim), { force: true });
  await mkdir(claimsDir, { recursive: true });
  await writeFile(join(claimsDir, ownClaim), '');

  for (const claim of await readdir(claimsDir)) {
    if (claim === ownClaim) continue;
    const pid = parseInt(claim, 10);
    if (await isHeld(join(claimsDir, claim), pid)) {
      await drop(ownClaim);
      throw new Error(
        `${dir} is in use by another process (${pid}), and its embedded database takes one at a time. ` +
          'Stop that process, or set another DATA_DIR.',
      );
    }
    await drop(claim);
  }
  return () => drop(ownClaim);
}
