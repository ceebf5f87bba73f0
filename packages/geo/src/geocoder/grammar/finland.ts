import { costs } from '../costs';
import { finnishNominatives } from './finnish-cases';
import type { Door, DoorParts, DoorReading, Grammar } from './grammar';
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
import { finnishPostTowns } from './post-towns';

const fullEndings = endingTable(`
  k:katu t:tie kj:kuja p:polku kri:kaari auk:aukio al:alue pgr:penger
  pko:puistikko ps:puisto r:raitti rt:ranta rn:rinne tvl:taival tr:tori
  vla:vayla kl:kyla as:asema
  g:gatan|gata v:vagen|vag gr:granden|grand st:stigen|stig pl:platsen|plats
`);

const fullWords = wordTable(`
  p|pohj:pohjoinen|pohjois e|et|etel:etelainen|etela i|it:itainen l|lant:lantinen
  n:norra s:sodra o:ostra v:vastra|vanha l:lilla st:stora|sankt gla:gamla sankt:st
  1:ensi|ensimmainen|forsta ensimmainen:ensi 2|ii:toinen|andra 3|iii:kolmas|tredje
  4|iv:neljas|fjarde 5|v:viides|femte 6:kuudes|sjatte 7:seitsemas|sjunde
  8:kahdeksas|attonde 9:yhdeksas|nionde 10:kymmenes|tionde
  hki|hesa|stadi:helsinki hfors:helsingfors tre|manse:tampere tku:turku
  jkl:jyvaskyla lpr:lappeenranta hml:hameenlinna roi:rovaniemi vnt:vantaa
  jns:joensuu sjk:seinajoki kpo:kuopio kvl:kouvola jpaa:jarvenpaa uki:uusikaupunki knummi:kirkkonummi
  munkka:munkkiniemi larde|laru:lauttasaari kruna:kruununhaka stokka:stockmann
  mansku:mannerheimintie freda:fredrikinkatu aleksi:aleksanterinkatu roba:roobertinkatu
  hesari:helsinginkatu flemari:fleminginkatu itis:itakeskus sorkka:sornainen hakis:hakaniemi
  espa|esplanadi:pohjoisesplanadi|etelaesplanadi
`);

const fromCyrillic = (word: string): string =>
  word
    .replaceAll('kh', 'h')
    .replace(/(?<=^|[aeiou])y(?=[aeou])/g, 'j')
    .replace(/(?<=[aeou])y/g, 'i')
    .replaceAll('yu', 'y')
    .replaceAll('ya', 'a');

const mistakenEndings = endingTable(`
  katu:tie|kuja tie:katu|kuja|polku kuja:tie|katu|polku polku:tie|kuja
  gatan:vagen vagen:gatan
`);

const kindWords = wordTable(`
  station:rautatieasema|paarautatieasema|junaasema|jarnvagsstation|railwaystation
  station|bus_station:asema|metroasema|station bus_station:linjaautoasema|bussiasema|busstation
  aerodrome:lentoasema|lentokentta|flygplats|airport
  mall:kauppakeskus|ostoskeskus|kopcentrum|mall department_store:tavaratalo|varuhus
  hotel:hotelli|hotell|hotel restaurant:ravintola|restaurang|restaurant
  supermarket|convenience|furniture|doityourself|hardware:kauppa|myymala
`);

const streetTypes = new Set(
  words(`katu tie kuja polku kaari aukio raitti tori rinne
    gatan gata vagen vag granden grand stigen stig platsen plats torg`),
);
const streetEnding = new RegExp(`(?:${[...streetTypes].join('|')})$`);
const areaTypes = new Set(words('kaupunki kunta keskusta stad kommun centrum'));

const stairWord =
  '(?:rappu|rapussa|rapun|rp|porras|prs|trappa|trappan|uppgang|staircase|stair|talo|rakennus|rak|ovi)';
const flatWord =
  '(?:asunto|asunnossa|asu|as|huoneisto|huone|toimisto|liiketila|lh|bostad|bst|lagenhet|lgh|apartment|apt|flat|kvartira|kv)';
const floorWord = '(?:krs|kerros|kerroksessa|van|vaning|vaningen|floor)';
const namedStair = String.raw`\b${stairWord}[. ]+`;
/** The B of "15aB12". */
const joinedStair = String.raw`(?<=\d[a-e])[a-k](?![a-z])`;
const namedFlat = String.raw`(?<![a-z])${flatWord}[.: ]*`;

/** The 2 of "A 1-2", where two flats were made one. */
const joinedFlat = String.raw`(?:(?<=[a-z] ?\d+)-\d{1,3}\b)?`;

/** A plot spans a few numbers at most; "12-45" is a house and a flat. */
const longestRange = 12;

/** A letter after the number is the house's own or a staircase. */
function readLetter(letter: string, flat = ''): Door['readings'] {
  const bare = letter.trim();
  const asHouse = { suffix: bare.toLowerCase(), unit: flat, cost: 0 };
  const unit = joinUnit(bare.toUpperCase(), flat);
  const asStair = (cost: number): DoorReading => ({ suffix: '', unit, cost });
  // By the book, a small letter that touches the number is the house's.
  if (letter === bare.toLowerCase())
    return [asHouse, asStair(flat ? costs.lessLikelyDoor : costs.unlikelyDoor)];
  return flat && bare === bare.toUpperCase()
    ? [asStair(0), { ...asHouse, cost: costs.lessLikelyDoor / 2 }]
    : [asStair(costs.lessLikelyDoor), asHouse];
}

function readUnit({ letter, stair, flat }: DoorParts): Door['readings'] {
  if (letter && !stair) return readLetter(letter, flat);
  const suffix = letter?.trim().toLowerCase() ?? '';
  const plain = { suffix, unit: joinUnit(stair?.toUpperCase(), flat), cost: 0 };
  // "12 B, rappu B" may name its staircase twice.
  if (suffix === stair?.toLowerCase())
    return [plain, { ...plain, suffix: '', cost: costs.unlikelyDoor }];
  if (!letter || flat) return [plain];
  // "A b" is also staircase A and one half of a split flat.
  const unit = joinUnit(suffix.toUpperCase(), stair?.toLowerCase());
  return [plain, { suffix: '', unit, cost: costs.unlikelyDoor }];
}

function readDoor(parts: DoorParts): Door {
  const number = Number(parts.number);
  const last = Number(parts.last);
  const flat = parts.flat?.replace(' ', '').toLowerCase();
  const hasUnit = Boolean(parts.stair ?? flat);
  if (last > number && (hasUnit || last - number <= longestRange))
    return { number, last, readings: readUnit({ ...parts, flat }) };
  const readings = readUnit({ ...parts, flat: joinUnit(parts.last, flat) });
  return { number, readings };
}

/** Finland, in Finnish and Swedish. */
export const finland: Grammar = {
  formsOf(word, { previous, next = '', isCyrillic }) {
    // The genitive in "Turun tie" is part of the street's name.
    const nominatives = streetTypes.has(next) ? [] : finnishNominatives(word);
    const cases = [...nominatives, ...nominatives.flatMap(fullWords)];
    const fuller = [...fullEndings(word), ...fullWords(word)];
    return [
      // Foreign keyboards: "Toeoeloe".
      ...formsAt(costs.shortForm, [...fuller, word.replace(/([ao])e/g, '$1')]),
      ...formsAt(costs.inflection, cases, true),
      ...respellings(isCyrillic ? [fromCyrillic(word)] : []),
      ...formsAt(costs.otherStreetType, mistakenEndings(word)),
      ...(previous && areaTypes.has(word) ? [areaTypeLeftOut] : []),
      // The ordinal's ending in "5:e linjen".
      ...formsAt(0, next === 'linjen' && word.length === 1 ? [''] : []),
    ];
  },
  streetTypes,
  endsInStreetType: word => streetEnding.test(word),
  areaTypes,
  villageTypes: new Set(),
  wideTypes: new Set(),
  isLetterOwnBuilding: false,
  kindWords,
  postTowns: finnishPostTowns,
  fillers: new Set(
    words(`finland suomi fi fin ax aland ahvenanmaa uusimaa keskusta centrum
      osoite osoitteeseen osoitteesta adress nro no nr numero talo i pa
      rappu porras trappa asunto as bostad bst krs kerros pl pb`),
  ),
  remarks: pattern(
    'g',
    String.raw`\b(?:ovikoodi|porttikoodi|koodi|portkod|summeri|puh|tel)[.: ]*${codeDigits}`,
    // Not the house in "Bulevardi 12 krs 3".
    String.raw`|(?:(?<![a-z]{3} ?)|(?<=\b${stairWord} ))\b\d{1,2}(?:\.|:[a-z]|st|nd|rd|th)? ?${floorWord}\b(?!\.? ?\d{1,2}\b)`,
    String.raw`|\b(?:\d{1,2}\. ?|[ivx]{1,4} )${floorWord}\b|\b${floorWord}\b\.?(?: ?\d{1,2}\b)?`,
  ),
  asides: pattern(
    'g',
    String.raw`\b(?:pl|pb|postilokero|p\.? ?o\.? box)\.? ?\d+`,
    // The case ending in "6:ssa".
    String.raw`|(?<=\d ?[a-z]?):(?:[a-z]{0,3}n|[ls][a-z]{0,2}|t?a)\b`,
    // The Swedish "i Helsingfors" is not staircase I.
    String.raw`|\bi(?= [a-z]*(?:fors|bo|borga?|stad|vik|by|kulla|nas|hamn|vanda|vasa)\b)`,
    String.raw`|\bc/o(?: [a-z]{2,}){0,2}|(?<=^|[,\n])[-a-z&. ]+ (?:oyj?|ab|ky|ry|tmi)\b`,
  ),
  door: pattern(
    'gd',
    `(?<!${namedFlat})(?<number>${houseDigits})(?![. ]*linj(?:a|en)\\b)`,
    `(?: ?- ?(?<last>${houseDigits}))?`,
    `(?<letter> ?${loneLetter}(?![- ]${stairWord}(?![a-z]|[. ]+${loneLetter}))|[a-e](?=${joinedStair}))?`,
    `(?:[-,/ ]*(?:${namedStair})?(?<stair>${loneLetter}|${joinedStair})(?:[- ]${stairWord}\\b)?)?`,
    `(?:(?:[,. ]*${namedFlat}|(?<=[a-z]), ?|${commaBeforeFlat}|[-/#. ]*)(?<flat>${flatDigits}${joinedFlat}))?`,
    unitTail,
  ),
  looseUnits: [
    `${namedStair}(?<stair>${loneLetter})(?: ?(?<flat>${flatDigits}))?`,
    `(?<stair>${loneLetter})[- ]${stairWord}\\b`,
    `${namedFlat}(?:(?<stair>${loneLetter}) ?)?(?<flat>${flatDigits})`,
    `(?<stair>${loneLetter}) ?(?<flat>${flatDigits})`,
  ].map(unit => pattern('gd', unit)),
  premises: pattern(
    'g',
    numberedPremises(`${stairWord} halli varasto laituri lastauslaituri portti
      nosto-ovi hus lager port lastkaj`),
    // Flats' kinds have short forms of their own: "LT 2", "TH 14".
    String.raw`|\b(?!${flatWord}\b|ja|or)[a-z]{2}\.? ?[1-9]\d{0,2}\b`,
  ),
  readDoor,
};
