import { languages } from '@cargo-ride/contract';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { i18n } from '../../../shared/i18n';
import { itemsOf, presetCodes, type Load, type LoadItem } from './load';

/** What is sent: the load that has a size, and whatever else the customer says of it. */
interface Goods {
  load: Load;
  goodsNote?: string;
}

const separator = ', ';

function describe(
  t: TFunction,
  { code, count, length, width, height, kg }: LoadItem,
): string {
  if (code !== 'typed') return t(`quote.goods.counted.${code}`, { count });
  const size = compact([length, width, height]).join(' × ');
  return compact([size && `${size} cm`, kg && `${kg} kg`]).join(' / ');
}

/** What the driver reads: "1 sofa, 3 boxes, fragile". */
export function writeGoodsNote(
  t: TFunction,
  { load, goodsNote: ownWords = '' }: Goods,
): string {
  const listed = itemsOf(load).map(item => describe(t, item));
  const unlisted = ownWords
    .trim()
    .split(separator)
    .filter(part => part && !listed.includes(part));
  return [...listed, ...unlisted].join(separator);
}

const number = String.raw`(\d+(?:\.\d\d?)?)`;
const measured = new RegExp(
  `^(?:${number}(?: × ${number})?(?: × ${number})? cm)?(?:(?:^| / )${number} kg)?$`,
);

/** The load with one more item, if this part of a note is exactly how the app writes one. */
function withItem({ counts, typed }: Load, part: string): Load | undefined {
  const count = Number(/^[1-9]\d?(?= )/.exec(part)?.[0]);
  const code = presetCodes.find(
    preset =>
      count > 0 &&
      !counts[preset] &&
      languages.some(
        lng => i18n.t(`quote.goods.counted.${preset}`, { count, lng }) === part,
      ),
  );
  if (code) return { counts: { ...counts, [code]: count }, typed };

  const [whole, length, width, height, kg] = measured.exec(part) ?? [];
  const isFirst = Object.keys(typed).length === 0;
  return whole && isFirst
    ? { counts, typed: { length, width, height, kg } }
    : undefined;
}

/** The way back from `writeGoodsNote`, for an order made on any phone and in any language. */
export function readGoodsNote(note: string): Goods {
  let load: Load = { counts: {}, typed: {} };
  const others: string[] = [];
  for (const part of note.split(separator)) {
    const grown = withItem(load, part);
    if (grown) load = grown;
    else others.push(part);
  }
  return { load, goodsNote: others.join(separator) || undefined };
}
