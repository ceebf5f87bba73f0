import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { RegionError } from '../region-error';

export const cutShort = (file: string, sign: string): RegionError =>
  new RegionError(
    `${file} is truncated: ${sign}. Download or export it again.`,
  );

const notUtf8 = (file: string): RegionError =>
  new RegionError(
    `${file} is not UTF-8 text. Save it as UTF-8 (in a spreadsheet: "CSV UTF-8").`,
  );

/** A UTF-8 file's text, piece by piece, without its byte order mark. */
export async function* readText(
  file: string,
  onBytesRead?: (bytes: number) => void,
): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  const chunks: AsyncIterable<Buffer> = createReadStream(file);
  for await (const chunk of chunks) {
    const piece = decoder.decode(chunk, { stream: true });
    if (/[\0\ufffd]/.test(piece)) throw notUtf8(file);
    onBytesRead?.(chunk.length);
    yield piece;
  }
  if (decoder.decode())
    throw cutShort(file, 'it ends in the middle of a letter');
}

export async function readJson(
  file: string,
  onBytesRead?: (bytes: number) => void,
): Promise<unknown> {
  const content = (await text(readText(file, onBytesRead))).trim();
  if (!content) throw new RegionError(`${file} is empty.`);
  try {
    return JSON.parse(content);
  } catch (error) {
    if (content.split('{').length > content.split('}').length) {
      throw cutShort(file, 'its JSON ends before its brackets close');
    }
    throw new RegionError(
      `${file} is not valid JSON: ${(error as Error).message}`,
    );
  }
}
