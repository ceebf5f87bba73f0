import { maxLength, type ParsedStop } from '@cargo-ride/contract';
import { uniqBy } from 'es-toolkit';
import { joinUnit, pattern } from '../../grammar/grammar';
import { fold } from '../../text';
import { verdictOn } from '../../verdict';
import type { Address } from '../meaning/addresses';
import type { Searcher } from '../mentions/mention';
import { codeValue, codeWord } from '../text/figures';
import { wordAfter, wordAt, wordsBefore, type Message } from '../text/message';
import { governs, has, is } from '../text/words';
import type { Detail } from './details';

interface Said extends Detail {
  text: string;
  /** What a code opens, as written: "portin koodi". */
  label?: string;
}

const lastCode = pattern('', `${codeValue}$`);

/** Drops the details that are denied or outdated, and lets a corrected one replace the last of its kind. */
function settle(message: Message, details: Detail[]): Said[] {
  const settled: Said[] = [];
  let lastLabel: string | undefined;
  for (const detail of details) {
    const { span, kind } = detail;
    const [written, plain] = [
      message.written.slice(...span).replaceAll('\n', ' '),
      message.plain.slice(...span),
    ];
    const word = codeWord.exec(plain);
    const label =
      kind === 'code' && word
        ? written.slice(word.index, word.index + word[0].length)
        : undefined;
    lastLabel = label ?? lastLabel;
    const before = wordsBefore(message, span[0], 'turn')
      .slice(-6)
      .filter(each => !is(each, 'number', 'other'));
    const lead = before.filter(
      ({ clause }) => clause === wordAt(message, span[0]).clause,
    );
    const isPlain = kind === 'instruction' || kind === 'name';
    if (
      !isPlain &&
      (governs(lead, 'not', 'old') ||
        is(wordAfter(message, span[1]), 'wrong')) &&
      kind !== 'time'
    )
      continue;

    const rivals = settled.filter(each => each.kind === kind);
    const namesake =
      label === undefined
        ? undefined
        : rivals.find(each => fold(each.label ?? '') === fold(label));
    const isCorrection =
      !isPlain &&
      (governs(before, 'correction', 'apology', 'rather', 'fresh', 'not') ||
        has(lead, 'correction'));
    const isRestated =
      namesake &&
      wordAt(message, namesake.span[0]).turn < wordAt(message, span[0]).turn;
    const replaced =
      kind !== 'unit' && (isCorrection || isRestated)
        ? (namesake ?? rivals.at(-1))
        : undefined;
    if (replaced) settled.splice(settled.indexOf(replaced), 1);
    const isBareCode =
      kind === 'code' &&
      !label &&
      lastLabel &&
      lastCode.exec(plain)?.index === 0;
    settled.push({
      ...detail,
      label: lastLabel,
      text: isBareCode ? `${lastLabel} ${written}` : written,
    });
  }
  return settled;
}

/** A staircase or a flat that is named apart from the house joins its unit, or replaces that part of it. */
function withUnits(
  { found, query }: Address,
  units: Said[],
  searcher: Searcher,
): Address['found'] {
  if (!found?.place.houseNumber || !query || units.length === 0) return found;
  const texts = [found.place.unit ?? '', ...units.map(({ text }) => text)];
  const lastOf = (part: RegExp) =>
    texts.map(text => part.exec(text)?.[0]).findLast(Boolean);
  const unit = joinUnit(
    lastOf(/(?<![\p{L}\d])[a-z](?![\p{L}.])/iu)?.toUpperCase(),
    lastOf(/\d+[a-z]?/),
  );
  const fuller = searcher.find({
    ...query,
    door: `${found.place.houseNumber} ${unit}`,
  });
  return fuller?.place.label === found.place.label
    ? { place: fuller.place, doubts: found.doubts }
    : found;
}

/** The most needed first, since a note keeps only as many whole remarks as fit. */
const remarkKinds: Detail['kind'][] = ['floor', 'code', 'instruction', 'time'];

/** An address with its verdict and what the driver needs there. Nothing if the map has no place for it. */
export function describe(
  address: Address,
  details: Detail[],
  doubt: ParsedStop['doubt'],
  searcher: Searcher,
): ParsedStop | [] {
  const said = settle(address.context.message, details);
  const all = (kind: Detail['kind']) => said.filter(each => each.kind === kind);
  const found = withUnits(address, all('unit'), searcher);
  if (!found) return [];
  const note = uniqBy(
    remarkKinds.flatMap(all).map(({ text }) => text),
    fold,
  ).reduce((joined, remark) => {
    const longer = joined ? `${joined}, ${remark}` : remark;
    return longer.length <= maxLength.note ? longer : joined;
  }, '');
  return {
    place: found.place,
    role: address.role,
    note: note || undefined,
    contactName: all('name')[0]?.text.slice(0, maxLength.name),
    contactPhone: all('phone')[0]?.number,
    ...verdictOn(found.place, { ...found.doubts, doubt }),
  };
}
