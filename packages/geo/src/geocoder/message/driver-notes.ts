import { maxLength } from '@cargo-ride/contract';
import { uniqBy } from 'es-toolkit';
import { pattern } from '../grammar/grammar';
import { fold, type Span } from '../text';
import { anyOf, spansOf } from './spans';

const floorWord = anyOf(
  'krs kerros kerrokse* van vaning* floor aukst(?:as|e|a|o)',
);
const ordinalWord =
  anyOf(`ensimmai* eka* toinen toise* toka* kolma* nelja[sn]* viide[sn]* kuude[sn]* seitsema[sn]* kahdeksa[sn]* ylin ylimm* alin alimm*
  forsta andra tredje fjarde femte sjatte sjunde oversta
  ground first second third fourth fifth sixth seventh eighth ninth top
  (?:pirm|antr|treci|ketvirt|penkt|sest|septint|astunt|devint|desimt)(?:as|ame?|a|o) [ivx]{1,4}`);
const ordinal = String.raw`\b\d{1,2}(?:/\d{1,2})?(?:\.|:[a-z]{1,4}|st|nd|rd|th|-?(?:[ct]?i?as|[ct]?i?ame|me|a|o))?`;
const floorNumber = String.raw`[.:]? ?\d{1,2}(?:/\d{1,2})?\b`;

export const floors = pattern(
  'g',
  // The 12 of "Bulevardi 12 krs 3" is the house.
  `(?:(?<!\\d-)${ordinal} ?|${ordinalWord} )${floorWord}(?!:? ?\\d{1,2}\\b(?! but))`,
  `|${floorWord}${floorNumber}|${anyOf('(?:ykkos|kakkos|kolmos|nelos|vii?tos|kuu?tos|pohja|katu)kerro*')}`,
  String.raw`|(?<=\d[a-z]?,? \(?|, )(?:\d{1,2}|[ivx]{1,4}(?= a\.))(?: ?a\.| a\b(?! ?\d)| ?tr\b)`,
);

const accessWord =
  anyOf(`hissi* tavarahissi* sisapiha* takapiha* piha(?:lle|lla|lta|an|ssa|sta|n) porttikong* porti(?:sta|lle|lla|n) portti puomi*
  (?:taka|sivu|ala|paa|ulko|nosto)ov(?:i|e[a-z]+) ove(?:lle|lta|lla|sta) oven_(?:eteen|edessa|taakse|viere*) ovi_(?:[a-z]|\\d+) ove(?:ssa|s)_(?:lukee|nimi)
  ovikello* ovipuheli* ovisummeri* summeri* lastaus* laituri* sisaankayn* kellari(?:ssa|sta|in) ullak* autotalli* aula(?:an|ssa|sta)
  katutaso* huone_\\d+ portaat portaita pysakoi* parkk* avain avaimet vahtimestari* kysy(?!_(?:lisa|jos|vaan|rohke)*) varo naapuril*
  hiss hissen innergard* garden_?sida* bakdorr* lastkaj* lastbrygg* ingang* porten porttelefon* kallare* bottenvaning* nyckel* ring_pa_hos
  (?:no|a|the|small|goods|freight|without)_lift lift_(?:is|available|works) elevator stairs courtyard back_?yard (?:back|side|front|rear|main|blue|red|green)_door
  (?:at|by|outside)_the_door door_(?:[b-h]|\\d+) doorbell bell buzz* intercom loading dock gate entrance reception basement garage parking (?:room|unit)_\\d+ front_desk neighbou?r ask_for keys?_(?:is|are) beware
  lift(?:as|o|u) kiem(?:as|o|e|a) vart(?:ai|u|us) vartel* laiptin* iejim* ivaziavim* ramp(?:a|os) domofon* rusy* garaz* slagbaum* uztvar* sarg(?:as|ui) sandelis_nr kabinet* prie_duru kaimyn*`);
const houseLook =
  anyOf(`(?:punai|keltai|sini|valkoi)nen_(?:*talo|ovi) (?:harmaa|vihrea|ruskea)_(?:*talo|ovi)
  (?:red|yellow|blue|white|grey|green|brick)_(?:house|building) (?:gul|rod|rot|vit|bla|gron)[at]{1,2}_hus* (?:raudon|gelton|melyn|balt|pilk|zali)as_(?:namas|pastatas)`);
const callWord = anyOf(
  'soita soittakaa soitathan soitto ring call text (?:pa)?skambin*',
);
const arrivalWord = anyOf(
  'kun? ennen saapue* nar innan when before arrival pries atvyk* atvaziav* kai',
);
const instruction = pattern(
  '',
  `${accessWord}|${houseLook}|${callWord}.*${arrivalWord}|${arrivalWord}.*${callWord}`,
);
/** The goods have a past, and a price. The way in has neither. */
const aboutGoods = pattern(
  '',
  anyOf(
    'ollut sailyt* ostettu myydaan myyn hinta stored kept bought selling price forvarat* saljes pris laikyt* stovej* pirkt* parduod* kaina',
  ),
);

const hour = String.raw`\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?`;
const openWord = anyOf(
  'auki kiinni lukossa sulkeutuu open opens closed closes locked oppen stangd stanger atidar* uzdar* atrakint* uzrakin*',
);

/** Instructions that hold a time, which is otherwise left out of a note. */
export const timedInstructions = pattern(
  'g',
  String.raw`(?:${accessWord}|\bovi)(?: [a-z]+)? ${openWord}(?: [a-z]+){0,2} ${hour}(?:(?: ?- ?| to | iki )${hour})?(?: ${anyOf('asti jalkeen val')})?`,
  String.raw`|${callWord}(?: [a-z]+){0,2} \d{1,2} ?min[a-z]*(?: ${anyOf('ennen aiemmin etukateen before ahead innan fore')})?`,
);

const conjunction = anyOf(
  'ja mutta joten niin och men sa and but so ir bet tai',
);
const clause = pattern(
  'g',
  String.raw`(?!${conjunction}|(?<=\|:)[a-z]{1,3}\b)\b[a-z\d](?:(?! ${conjunction}| - )[a-z\d :'’"/#&-]|(?<=\bnro?)\.)*`,
);
/** A longer clause is a story that happens to have a gate in it. */
const longestInstruction = 80;
const looseEnd = pattern(
  '',
  `(?:[ :-]|${anyOf('at (?<!hissi_)on in to from the is i pa till fran osoitteessa osoitteesta osoitteeseen adresu puh tel nii soita')})+$`,
);

/** The clauses that say how to get in: lifts, gates, buzzers and docks. A question says nothing. */
export const findInstructions = (rest: string): Span[] =>
  spansOf(rest, clause).flatMap(([start, end]): Span[] => {
    const text = rest.slice(start, end);
    const isInstruction =
      text.length <= longestInstruction &&
      rest[end] !== '?' &&
      instruction.test(text) &&
      !aboutGoods.test(text);
    return isInstruction
      ? [[start, start + text.replace(looseEnd, '').length]]
      : [];
  });

/** Joins as many whole remarks as fit, so list the most needed first. */
export const joinNote = (remarks: string[]): string =>
  uniqBy(remarks, fold).reduce((note, remark) => {
    const longer = note ? `${note}, ${remark}` : remark;
    return longer.length <= maxLength.note ? longer : note;
  }, '');
