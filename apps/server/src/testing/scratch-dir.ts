import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder that lasts for the current test. */
export async function scratchDir() {
  const dir = await mkdtemp(join(tmpdir(), 'cargo-ride-test-'));
  onTestFinished(() => rm(dir, { recursive: true, force: true }));
  return dir;
}
