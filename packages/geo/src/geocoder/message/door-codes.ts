import { pattern } from '../grammar/grammar';
import { anyOf } from './spans';

const owner =
  anyOf(`(?:ala|ulko)?-?oven portin rapun (?:ovi|portti)_(?:aukeaa|aukee|avautuu) door gate entry entrance access building buzzer key pick-?up
  duru vartu varteliu laiptines domofono iejimo atsiemimo`);
const codeWord =
  anyOf(`(?:(?:ala|ulko)?-?(?:ovi|oven)|portti|portin|rappu|summeri|hissi|nouto|pin-?)?koodi(?:lla|na)? ovik summeri
  (?:port|dorr|grind)?kod(?:en)? (?:door|pass|key)?code pin buzzer intercom kodas koda kodu domofonas`);
const copula = anyOf('on oli is ar yra');
const code = pattern(
  '',
  String.raw`[a-z#*]{0,2}\d{1,8}`,
  // "12K3456", "12 raktas 3456", "48 21" and "4 8 2 1"
  String.raw`(?:[a-z#*]{1,2}\d{0,6}|(?:-| ?(?:rakt[a-z]+|varpel[a-z]+|skambut[a-z]+|grotel[a-z]+|zvaigzd[a-z]+|key|bell|risuaita|ruutu|tahti|[#*+]) ?)\d{2,6}|(?<=\b\d\d) \d\d\b|(?<=\b\d)(?:[- ]\d\b){3,5})?`,
  String.raw`[#*]?(?![a-z\d])`,
).source;
const named = `(?<!${anyOf('pasto post postal zip')} )(?:${owner} )?${codeWord}`;

export const doorCodes = pattern(
  'g',
  String.raw`${named}(?:(?: [a-z]{2,20}){0,3} ${copula}| [a-z]{2,20}(?=:| \d{4}\b))?[^a-z\d,;|?]{0,5}${code}`,
  String.raw`|(?<![\d-])\d{4,6}[#*]? (?:${copula} (?:the |se )?|\()${named}(?![-: ]*\d)\)?`,
);

/** Codes with no word of their own: the reply to "What is the door code?", and a second one after "and". */
export const impliedCodes = pattern(
  'g',
  String.raw`(?=\d{3})(?<=${codeWord}[a-z ]{0,20}\?[|\s]{1,80}(?:[a-z' ]{1,20}:? )?)${code}`,
  String.raw`|(?=\d{4}\b(?! ?[e€]))(?<=\| ${anyOf('ja and och ir')} [a-z]{2,30} )${code}`,
);
