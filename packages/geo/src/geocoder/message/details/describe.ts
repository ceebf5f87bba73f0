import { maxLength, type ParsedStop } from '@cargo-ride/contract';
import { remove, uniqBy } from 'es-toolkit';
import { joinUnit } from '../../grammar/grammar';
import { fold } from '../../text';
import { verdictOn } from '../../verdict';
import type { Address } from '../meaning/addresses';
import type { Searcher } from '../mentions/mention';
import { codeWord } from '../text/figures';
import type { Message } from '../text/message';
import type { Detail } from './details';

interface Said extends Detail {
  text: string;
  /** What a code opens, as written: "portin koodi". */
  label?: string;
}

const correctable: Detail['kind'][] = ['code', 'floor', 'phone', 'time'];

/** Drops the details that are denied or outdated, and lets a corrected one replace the last of its kind. */
function settle(message: Message, details: Detail[]): Said[] {
  const said: Said[] = [];
  let label: string | undefined;
  for (const detail of details) {
    const { kind } = detail;
    const [written, word] = [message.quote(detail), message.firstOf(detail)];
    const own = kind === 'code' ? codeWord.exec(fold(written)) : null;
    if (own) label = written.slice(own.index, own.index + own[0].length);
    const before = message
      .before(detail, 'turn')
      .where(each => !each.is('number', 'other'));
    const lead = before.in('clause', word);
    const isOutdated =
      (lead.governs('not', 'old') && !lead.has('apology')) ||
      message.after(detail)?.is('wrong');
    if (isOutdated && !['time', 'name', 'instruction'].includes(kind)) continue;

    const rivals = said.filter(
      each => each.kind === kind && correctable.includes(kind),
    );
    const namesake = own
      ? rivals.find(each => fold(each.label ?? '') === own[0])
      : undefined;
    const isCorrection =
      before.governs('correction', 'apology', 'rather', 'fresh', 'not') ||
      lead.has('correction');
    if (
      isCorrection ||
      (namesake && !word.shares('turn', message.firstOf(namesake)))
    )
      remove(said, each => each === (namesake ?? rivals.at(-1)));
    const text =
      kind === 'code' && !own && label ? `${label} ${written}` : written;
    said.push({ ...detail, label, text });
  }
  return said;
}

/** A staircase or a flat that is named apart from the house joins its unit, or replaces that part of it. */
function withUnits(
  { found, query }: Address,
  units: Said[],
  searcher: Searcher,
): Address['found'] {
  if (!found?.place.houseNumber || !query || !units[0]) return found;
  const { houseNumber, label, unit = '' } = found.place;
  const lastOf = (part: RegExp) =>
    [unit, ...units.map(({ text }) => text)]
      .map(text => part.exec(text)?.[0])
      .findLast(Boolean);
  const stair = lastOf(/(?<![\p{L}\d])[a-z](?![\p{L}.])/iu)?.toUpperCase();
  const fuller = searcher.find({
    ...query,
    door: joinUnit(houseNumber, stair, lastOf(/\d+[a-z]?/)),
  });
  return fuller?.place.label === label
    ? { ...found, place: fuller.place }
    : found;
}

/** The most needed first, since a note keeps only as many whole remarks as fit. */
const remarkKinds: Detail['kind'][] = ['floor', 'code', 'instruction', 'time'];

/** An address with its verdict and what the driver needs there. Nothing if the map has no place for it. */
export function describe(
  address: Address,
  details: Detail[],
  searcher: Searcher,
  doubt?: ParsedStop['doubt'],
): ParsedStop[] {
  const said = settle(address.context.message, details);
  const all = (kind: Detail['kind']) => said.filter(each => each.kind === kind);
  const found = withUnits(address, all('unit'), searcher);
  if (!found) return [];
  const note = uniqBy(remarkKinds.flatMap(all), ({ text }) =>
    fold(text),
  ).reduce((joined, { text }) => {
    const longer = joined ? `${joined}, ${text}` : text;
    return longer.length <= maxLength.note ? longer : joined;
  }, '');
  const stop = {
    place: found.place,
    role: address.role,
    note: note || undefined,
    contactName: all('name')[0]?.text.slice(0, maxLength.name),
    contactPhone: all('phone')[0]?.number,
  };
  return [{ ...stop, ...verdictOn(found.place, { ...found.doubts, doubt }) }];
}
