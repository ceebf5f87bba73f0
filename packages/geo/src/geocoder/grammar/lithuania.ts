import { range, uniq } from 'es-toolkit';
import { costs } from '../costs';
import { fold } from '../text';
import type { Door, DoorParts, Grammar, WordForm } from './grammar';
import {
  areaTypeLeftOut,
  codeDigits,
  commaBeforeFlat,
  endingTable,
  flatDigits,
  formsAt,
  houseDigits,
  joinUnit,
  loneLetter,
  numberedPremises,
  pattern,
  respellings,
  unitTail,
  wordTable,
  words,
} from './grammar';
import { lithuanianSpellings } from './lithuanian-spellings';
import { lithuanianPostTowns } from './post-towns';

// In each row the first two are the spellings that names use. Russian, Ukrainian and Polish come last.
const streetTypeRows = [
  'g gatve gatves gatveje gatvej gve gat str street ul ulitsa ulitse ulitsu ulitsy vul vulitsya vulitsi vulitsyu ulica ulicy ulice',
  'pr prospektas prospekto prospekte prospekta prosp avenue prospekt prospektu prospekti',
  'al aleja alejos alejoje alleya allee aleya alei',
  'pl plentas plento plente plenta shosse shose szosa',
  'a aikste aikstes aiksteje ploshchad ploshchadi ploshcha plac placu',
  'skg skersgatvis skersgatvio skersgatvyje skersgatvi pereulok provulok zaulek',
  'aklg akligatvis akligatvio akligatvyje akligatvi',
  'kel kelias kelio kelyje kelia',
  'tak takas tako take taka',
  'skv skveras skvero skvere skvera sk',
  'bul bulvaras bulvaro bulvare bulvara bulvar bulwar',
  'krant krantine krantines krantineje naberezhnaya',
  'aplinkl aplinkkelis aplinkkelio aplinkkelyje aplinkkeli',
].map(words);

const villageRows = [
  'k kaimas kaimo kaime kaima km',
  'vs viensedis viensedzio vienk vienkiemis',
].map(words);
const eldership = words('sen seniunija seniunijos seniunijoje');
const areaTypeRows = [
  words('m miesto miestas mieste miesta'),
  words('mstl miestelis miestelio miestelyje miesteli'),
  ...villageRows,
  eldership,
  words('sav savivaldybe savivaldybes savivaldybeje'),
];

// "Vilniaus r." is not Vilnius, so this word is never left out of a name.
const ruralDistrict = words('r rajono rajonas rajone rajona raj');

const typeRows = [...streetTypeRows, ...areaTypeRows, ruralDistrict];
const streetTypes = new Set(streetTypeRows.flat());
const areaTypes = new Set(areaTypeRows.flat());

const startsOf = (type: string): string[] =>
  range(2, type.length)
    .map(length => type.slice(0, length))
    .filter(start => !streetTypes.has(start));

/** The spellings of the type that a word is, or is the start of. */
const typeSpellings = wordTable(
  typeRows
    .map(row => uniq([...row, ...row.flatMap(startsOf)]))
    .map(typed => `${typed.join('|')}:${typed[0]}|${typed[1]}`)
    .join(' '),
);

/** From the genitive, accusative and locative. */
const nominatives = endingTable(`
  o:as io:is|ys cio:tis|tys dzio:dis|dys jo:jis|jys aus:us os:a es:e|is ies:is ens:uo
  u:ai|os|us iu:es|ys ciu:tes dziu:des
  a:as i:is|ys us:ai as:os
  e:as yje|yj:is|ys uje|uj:us oje|oj:a eje|ej:e uose:ai ose:os ese:es enyje:uo
  osios|ojoje|aja:oji uju|uosiuose:ieji|osios ojo|ajame:asis
`);

const genitives = endingTable('as:o is:io us:aus a:os ai:u');

const ordinalEndings = words('oji ioji osios iosios asis ojo');
// In any case, and half typed.
const typedOrdinalEnding = /^(?:i|i?(?:o|oj[a-z]*|os[a-z]*|aja|asis))$/;
const withOrdinalEndings = (word: string): string[] =>
  /^\d+$/.test(word) ? ordinalEndings.map(ending => word + ending) : [word];

const fullWords = wordTable(`
  vln|vno|wilno|wilna|wilnie|vilna|vilno:vilnius kns|kowno|kownie:kaunas klp|klajpeda:klaipeda pnv:panevezys
  svento|sventos|sventojo|sventosios:sv sv:svento|sventos n:naujoji|naujosios s|so|sod:sodu
  pirmoji:1 antroji:2 trecioji:3 ketvirtoji:4 penktoji:5 sestoji:6 septintoji:7
  astuntoji:8 devintoji:9 desimtoji:10 vienuoliktosios:11 tryliktosios:13 sesioliktosios:16
`);

const kindWords = wordTable(`
  station:gelezinkeliostotis|railwaystation station|bus_station:stotis|station
  bus_station:autobusustotis|busstation aerodrome:orouostas|airport
  mall:pc|plc|ppc|prekybos|centras|mall hotel:viesbutis|hotel restaurant:restoranas|restaurant
  fuel:degaline supermarket|convenience|furniture|doityourself|hardware:parduotuve
`);

/** The words that a name may lack: "-oji" after a number, "m." after a town. */
function omissions(word: string, previous = ''): WordForm[] {
  if (/^\d/.test(previous))
    return formsAt(0, typedOrdinalEnding.test(word) ? [''] : []);
  return previous && areaTypes.has(word) ? [areaTypeLeftOut] : [];
}

const flatWord =
  '(?:butas|bute|buto|buta|but|bt|kabinetas|kab|patalpa|apartment|apt|flat|kvartir[aeiu]|kv|mieszkanie|mieszk|lokal|lok)';
/** The Polish "m." is a flat only after a number: "Vilniaus m." is a town. */
const namedFlat = String.raw`(?<![a-z])(?:${flatWord}|b\.|(?<=\d[a-z]?,? )m)[.: ]*(?:nr[. ]*)?`;
/** The N of "5 N. Vilnia", and the "in" of "5 w Wilnie". */
const initial = String.raw` (?:[a-z]\. ?|[uvw] )[a-z]{5}`;
const slavicFloorOrStair = fold('этаж|поверх|piętro|подъезд|klatka');
const blockWord = '(?:korpusas|korpus|korp|k)';

/** Houses are seldom lettered this far, and "9 V" may be on its way to "9 Vilnius". */
const doubtfulLetter = / [i-z]/i;

function readDoor({ number, letter = '', block, flat }: DoorParts): Door {
  const suffix = letter.trim().toUpperCase();
  const unit = joinUnit(flat?.replace(' ', '').toUpperCase());
  const readings: Door['readings'] = [
    { suffix: block ? `${suffix} K${block}` : suffix, unit, cost: 0 },
  ];
  // Where the map has only the plain house, the driver still learns the rest.
  const cost = costs.unlikelyDoor;
  if (block) readings.push({ suffix, unit: joinUnit(`K${block}`, unit), cost });
  else if (doubtfulLetter.test(fold(letter)))
    readings.push({ suffix: '', unit: joinUnit(suffix, unit), cost });
  return { number: Number(number), readings };
}

export const lithuania: Grammar = {
  formsOf(word, { previous, next = '', isCyrillic }) {
    // The genitives in "Kauno g." and "Kauno r." do not mean Kaunas.
    const isPartOfName = streetTypes.has(next) || ruralDistrict.includes(next);
    const isGenitive = /[osu]$/.test(word) && !word.endsWith('osios');
    const isMistypedStreet = previous && /^[km]$/.test(word);
    // In English the name is not inflected: "Gediminas avenue".
    const isEnglish = ['street', 'avenue', 'ave'].includes(next);
    // As the "Stasio" of "Dariaus ir Stasio Girėno g."
    const isGivenName = previous === 'ir' && next;
    const cases = isPartOfName && isGenitive ? [] : nominatives(word);
    return [
      ...formsAt(0, previous ? typeSpellings(word) : []),
      ...formsAt(0, withOrdinalEndings(word)),
      ...omissions(word, previous),
      ...formsAt(costs.areaTypeForStreet, isMistypedStreet ? ['g'] : []),
      ...formsAt(costs.inflection, isEnglish ? genitives(word) : []),
      ...formsAt(costs.shortForm, isGivenName ? [word.charAt(0), ''] : []),
      ...formsAt(costs.shortForm, fullWords(word).flatMap(withOrdinalEndings)),
      ...respellings(lithuanianSpellings(word, isCyrillic)),
      ...formsAt(costs.inflection, cases, true),
    ];
  },
  streetTypes,
  endsInStreetType: word => streetTypes.has(word),
  areaTypes,
  villageTypes: new Set(villageRows.flat()),
  wideTypes: new Set(eldership),
  isLetterOwnBuilding: true,
  kindWords,
  postTowns: lithuanianPostTowns,
  fillers: new Set(
    words(`lietuva lithuania lt adresas adresu nr namas namo namai i is butas bt korpusas aukstas centras centre
      litva litwa adres dom d bud budinok kv gorod misto v w na`),
  ),
  remarks: pattern(
    'g',
    String.raw`\b(?:(?:duru )?kodas|kod|domofon|tel)[.: ]*${codeDigits}`,
    // Not the house in "Taikos 5 laiptinė 2".
    String.raw`|(?<!-)(?!(?<=[a-z_]\.? )\d+ [a-z]+ \d{1,2}\b)\b(?:\d{1,2}|[ivx]{1,4})(?:-?[a-z]{1,4})? ?(?:aukst(?:as|e|a)|laiptine(?:je)?|${slavicFloorOrStair})\b`,
    String.raw`|\b(?:aukstas|laiptine|${slavicFloorOrStair}) \d{1,2}\b|(?<=\d[a-z]?,? )(?:\d{1,2}|[ivx]{1,4}) ?a\.`,
  ),
  asides: pattern(
    'g',
    String.raw`\b(?:p\.? ?d|a\.? ?d|pasto dezute)\.? ?\d+`,
    String.raw`|\b[a-z]+ (?:apskr[a-z]*|aps)\b`,
    String.raw`|\b(?:uab|mb|ab|vsi) (?:["„“][a-z ]+["“”]|[a-z ]+(?=[,\n]))`,
  ),
  door: pattern(
    'gd',
    `(?<!${namedFlat})(?<number>${houseDigits})(?!-? ?i?(?:oj|osios))`,
    `(?:(?! ${namedFlat}\\d| ?k\\.? ?\\d{1,2}\\b|${initial})(?<letter> ?(?:${loneLetter}|[a-z](?=k\\d))))?`,
    // A corner house's number on the other street: "22/1-5".
    String.raw`(?:/\d+[a-z]?(?= ?- ?\d))?`,
    `(?:[-, ]*${blockWord}\\.? ?(?<block>\\d{1,2})\\b)?`,
    `(?:(?:[, ]*${namedFlat}|${commaBeforeFlat}|[-/ ]*)(?<flat>${flatDigits})(?! korp)(?: ${flatWord}\\b)?)?`,
    unitTail,
  ),
  looseUnits: [
    pattern('gd', `${namedFlat}(?<flat>${flatDigits})`),
    pattern('gd', `(?<flat>${flatDigits}) ${flatWord}\\b`),
    pattern('gd', String.raw`\b(?<block>\d{1,2}) korp[a-z]*`),
  ],
  premises: pattern(
    'g',
    numberedPremises(
      'pastatas sandelis angaras rampa vartai durys ofisas biuras',
    ),
    String.raw`|\b[ivx]{1,4} korp[a-z]*|\b\d{1,2} (?:vartai|rampa|sandelis)\b`,
  ),
  readDoor,
};
