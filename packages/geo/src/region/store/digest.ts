import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

/** A hash of some files' content, each under a label. */
export async function digestOf(
  files: [label: string, path: string][],
): Promise<string> {
  const hash = createHash('sha256');
  for (const [label, file] of files) {
    hash.update(label);
    const chunks = createReadStream(file, { highWaterMark: 2 ** 20 });
    for await (const chunk of chunks) hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
}
