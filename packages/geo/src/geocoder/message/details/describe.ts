import { maxLength, type ParsedStop } from '@cargo-ride/contract';
import { remove, uniqBy } from 'es-toolkit';
import { joinUnit } from '../../grammar/grammar';
import { fold } from '../../text';
import { verdictOn } from '../../verdict';
import { fits, scale } from '../evidence';
import type { Address } from '../meaning/addresses';
import { codeWord } from '../text/figures';
import type { Message } from '../text/message';
import type { Detail } from './details';

/** `label` is what a code opens, as written: "portin koodi". */
type Said = Detail & { text: string; label?: string };

const isOutdated = scale(`
  denied    1   not|old&!apology light|number|other* @aCode|aFloor|aPhone|unit      -- 4321, not 1234
  denied    1   @aCode|aFloor|aPhone wrong
  helpDesk  1   helpDesk ~ @aPhone
`);
const replaces =
  '(correction|apology|rather|fresh|not ~~~light|number|other / correction _*) @aFigure';

/** Drops the details that are denied or outdated, and lets a corrected one replace the last of its kind. */
function settle(message: Message, details: Detail[]): Said[] {
  const said: Said[] = [];
  let label: string | undefined;
  for (const detail of details) {
    const [{ kind }, written] = [detail, message.quote(detail)];
    const own = kind === 'code' && codeWord.exec(fold(written));
    if (own) label = written.slice(own.index, own.index + own[0].length);
    const wording = message.around(detail, [], { unit: kind === 'unit' });
    if (isOutdated(wording)) continue;
    const rivals = said.filter(each => each.kind === kind);
    const twin = rivals.find(it => own && fold(it.label ?? '') === own[0]);
    const isRestated = twin && message.says(detail, '; ~~~ @', [twin]);
    if (isRestated || fits(wording, replaces))
      remove(said, each => each === (twin ?? rivals.at(-1)));
    const text = kind === 'code' && !own ? joinUnit(label, written) : written;
    said.push({ ...detail, label, text });
  }
  return said;
}

/** A staircase or a flat that is named apart from the house joins its unit, or replaces that part of it. */
function withUnits(message: Message, address: Address, units: string[]) {
  const { found, query } = address;
  if (!found?.place.houseNumber || !query || !units[0]) return found;
  const all = [found.place.unit, ...units].join(', ');
  const stair = all.match(/(?<![\p{L}\d])[a-z](?![\p{L}.])/giu)?.at(-1);
  const flat = all.match(/\d+[a-z]?/g)?.at(-1);
  const door = joinUnit(found.place.houseNumber, stair?.toUpperCase(), flat);
  const place = message.find({ ...query, door })?.place;
  return place?.label === found.place.label ? { ...found, place } : found;
}

/** The most needed first, since a note keeps only as many whole remarks as fit. */
const remarkKinds: Detail['kind'][] = ['floor', 'code', 'instruction', 'time'];

/** An address with its verdict and what the driver needs there. Nothing if the map has no place for it. */
export function describe(
  message: Message,
  address: Address,
  details: Detail[],
): ParsedStop | undefined {
  const said = settle(message, details);
  const all = (kind: Detail['kind']) =>
    said.filter(each => each.kind === kind).map(({ text }) => text);
  const found = withUnits(message, address, all('unit'));
  const note = uniqBy(remarkKinds.flatMap(all), fold).reduce((joined, text) => {
    const longer = joined ? `${joined}, ${text}` : text;
    return longer.length <= maxLength.note ? longer : joined;
  }, '');
  if (!found) return undefined;
  const doubt = address.why ? undefined : address.doubt;
  return {
    place: found.place,
    role: address.role,
    note: note || undefined,
    contactName: all('name')[0]?.slice(0, maxLength.name),
    contactPhone: said.find(({ number }) => number)?.number,
    ...verdictOn(found.place, { ...found.doubts, doubt }),
  };
}
