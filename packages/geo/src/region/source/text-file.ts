import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { attempt, noop } from 'es-toolkit';
import { RegionError } from '../region-error';

const maxJsonMegabytes = 200;

export const cutShort = (file: string, sign: string): RegionError =>
  new RegionError(
    `${file} is truncated: ${sign}. Download or export it again.`,
  );

const notUtf8 = (file: string, sign = ''): RegionError =>
  new RegionError(
    `${file} is not UTF-8 text${sign}. Save it as UTF-8 (in a spreadsheet: "CSV UTF-8").`,
  );

/** A file's content, gunzipped if its name says so. */
async function* readBytes(
  file: string,
  onBytesRead: (bytes: number) => void = noop,
): AsyncGenerator<Buffer> {
  const stored = createReadStream(file);
  stored.on('data', ({ length }) => onBytesRead(length));
  try {
    yield* /\.gz$/i.test(file)
      ? pipeline(stored, createGunzip({ chunkSize: 2 ** 16 }), noop)
      : stored;
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === 'Z_BUF_ERROR')
      throw cutShort(file, 'its packed data ends early');
    if (!code?.startsWith('Z_')) throw cause;
    throw new RegionError(
      `${file} is damaged, or not packed with gzip (${message}). Download it again.`,
    );
  }
}

const gzipMark = '1f8b';
const encodingsByMark: Partial<Record<string, string>> = {
  fffe: 'utf-16le',
  feff: 'utf-16be',
};

function decoderFor(file: string, mark: string): TextDecoder {
  if (mark === gzipMark)
    throw new RegionError(
      `${file} is packed with gzip. Unpack it, or name a CSV file *.csv.gz.`,
    );
  return new TextDecoder(encodingsByMark[mark], { fatal: true });
}

/** A file's text, piece by piece: UTF-8, unless its byte order mark says UTF-16. */
export async function* readText(
  file: string,
  onBytesRead?: (bytes: number) => void,
): AsyncGenerator<string> {
  let decoder: TextDecoder | undefined;
  for await (const chunk of readBytes(file, onBytesRead)) {
    decoder ??= decoderFor(file, chunk.toString('hex', 0, 2));
    const [, piece] = attempt(() => decoder!.decode(chunk, { stream: true }));
    if (piece === null) throw notUtf8(file);
    if (piece.includes('\0')) throw notUtf8(file, ': it holds NUL characters');
    yield piece;
  }
  const [unfinished] = attempt(() => decoder?.decode());
  if (unfinished) throw cutShort(file, 'it ends in the middle of a letter');
}

export async function readJson(
  file: string,
  onBytesRead?: (bytes: number) => void,
): Promise<unknown> {
  if (statSync(file).size > maxJsonMegabytes * 1e6) {
    throw new RegionError(
      `${file} is over ${maxJsonMegabytes} MB. Simplify its polygons, or leave some out.`,
    );
  }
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
