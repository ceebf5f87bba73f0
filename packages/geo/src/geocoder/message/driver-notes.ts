import { maxLength } from '@cargo-ride/contract';
import { uniqBy } from 'es-toolkit';
import { pattern } from '../grammar/grammar';
import { fold, type Span } from '../text';
import { anyOf, spansOf } from './spans';

const codeOwner = anyOf(`(?:ala|ulko)?-?oven portin rapun door gate entry entrance access building buzzer key
  duru vartu varteliu laiptines domofono iejimo`);
const codeWord = anyOf(`(?:(?:ala|ulko)?-?(?:ovi|oven)|portti|portin|rappu|summeri|pin-?)?koodi(?:lla|na)? summeri
  (?:port|dorr|grind)?kod(?:en)? (?:door|pass|key)?code pin buzzer intercom kodas koda kodu domofonas`);
const copula = anyOf('on is ar yra');
const code = String.raw`[a-z#*]{0,2}\d{1,8}(?:[a-z#*]{1,2}\d{0,6}|(?:-| ?(?:raktas|raktelis|raktelio|key) ?)\d{2,6}|(?<=\b\d\d) \d\d\b|(?<=\b\d)(?: \d\b){3,5})?[#*]?(?![a-z\d])`;

export const doorCodes = pattern(
  'g',
  `(?<!${anyOf('pasto post postal zip')} )(?:${codeOwner} )?${codeWord}`,
  String.raw`(?:(?: [a-z]{2,20}){0,3} ${copula})?[-:=.\s]{0,3}${code}`,
);

const floorWord = anyOf('krs kerros kerrokse* van vaning* floor aukst(?:as|e|a|o)');
const ordinalWord = anyOf(`ensimmai* eka* toinen toise* toka* kolma* nelja[sn]* viide[sn]* kuude[sn]* seitsema[sn]* kahdeksa[sn]* ylin ylimm* alin alimm*
  forsta andra tredje fjarde femte sjatte sjunde oversta
  ground first second third fourth fifth sixth seventh eighth ninth top
  (?:pirm|antr|treci|ketvirt|penkt|sest|septint|astunt|devint|desimt)(?:as|ame|a|o) [ivx]{1,4}`);
const ordinal = String.raw`\b\d{1,2}(?:/\d{1,2})?(?:\.|:[a-z]{1,4}|st|nd|rd|th|-?(?:as|[ai]?ame|me|a|o))?`;
const floorNumber = String.raw`[.:]? ?\d{1,2}(?:/\d{1,2})?\b`;

export const floors = pattern(
  'g',
  // The 12 of "Bulevardi 12 krs 3" is the house.
  `(?:(?<!\\d-)${ordinal} ?|${ordinalWord} )${floorWord}(?!:? ?\\d{1,2}\\b)`,
  `|${floorWord}${floorNumber}`,
  String.raw`|(?<=\d[a-z]?,? \(?|, )\d{1,2}(?: ?a\.| a\b(?! ?\d)| ?tr\b)`,
);

const accessWord = anyOf(`hissi* sisapiha* takapiha* piha(?:lle|lla|lta|an|ssa|sta|n) porttikong* porti(?:sta|lle|lla|n) portti
  (?:taka|sivu|ala|paa|ulko)?ov(?:i|elle|elta|ella|esta) ovikello* ovipuheli* ovisummeri* summeri* lastaus* laituri* sisaankayn* kellari(?:ssa|sta|in)
  katutaso* portaat portaita pysakoi* parkk* avain vahtimestari* koira
  hiss hissen innergard* garden_?sida* bakdorr* lastkaj* lastbrygg* ingang* porttelefon* kallare*
  (?:no|a|the|small|goods|freight|without)_lift lift_(?:is|available|works) elevator stairs courtyard back_?yard (?:back|side|front|rear|blue|red|green)_door doorbell bell
  buzz* intercom loading dock gate entrance reception basement parking
  lift(?:as|o|u) kiem(?:as|o|e|a) vart(?:ai|u|us) vartel* laiptin* iejim* ivaziavim* ramp(?:a|os) domofon* rusy* slagbaum* uztvar* sarg(?:as|ui)`);
const callWord = anyOf('soita soittakaa soitathan ring call text (?:pa)?skambin*');
const arrivalWord = anyOf('kun ennen nar innan when before arrival pries atvyk* atvaziav* kai');
const instruction = pattern('', `${accessWord}|${callWord}.*${arrivalWord}|${arrivalWord}.*${callWord}`);

const conjunction = anyOf('ja mutta joten niin och men sa and but so ir bet tai');
const clause = pattern('g', String.raw`(?!${conjunction})\b[a-z\d](?:(?! ${conjunction}| - )[a-z\d :'’"/#&-])*`);
/** A longer clause is a story that happens to have a gate in it. */
const longestInstruction = 80;
const looseEnd = pattern('', `(?:[ :-]|${anyOf('at on in to from is i pa till fran osoitteessa osoitteesta osoitteeseen adresu puh tel')})+$`);

/** The clauses that say how to get in: lifts, gates, buzzers and docks. */
export const findInstructions = (rest: string): Span[] =>
  spansOf(rest, clause).flatMap(([start, end]): Span[] => {
    const text = rest.slice(start, end);
    if (text.length > longestInstruction || !instruction.test(text)) return [];
    return [[start, start + text.replace(looseEnd, '').length]];
  });

/** Joins as many whole remarks as fit, so list the most needed first. */
export const joinNote = (remarks: string[]): string =>
  uniqBy(remarks, fold).reduce((note, remark) => {
    const longer = note ? `${note}, ${remark}` : remark;
    return longer.length <= maxLength.note ? longer : note;
  }, '');
