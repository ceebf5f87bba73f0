import { pattern } from '../grammar/grammar';
import { anyOf } from './spans';

const amount = String.raw`(?<!\d)\d{1,7}(?:[.,]\d{1,2})?`;

const referenceWord =
  anyOf(`tilaus* tilauks* viite* lasku laskun* seuranta* lahetystunnus
  y-tunnus tili tilinumero tilille asiakasn* tuoten* tuotekoodi alennuskoodi alekoodi fax faksi faks*
  order ordern* invoice ref reference tracking account vat sku (?:promo|discount|product)_code business_id faktura*
  uzsakym* saskait* siuntos (?:imones|im\\.|pvm|moketojo|asmens|prekes|nuolaidos)_?(?:kodas|k)`);

export const townLabel = anyOf(
  'postitoimipaikka toimipaikka kaupunki paikkakunta kunta sijainti postort ort stad city town location miestas savivaldybe vieta',
);
const postcodeLabel = anyOf(
  'postinumero postinro postnummer zip zip_code post(?:al)?_?code pasto_kodas',
);

/** Long numbers and codes that could pass for a phone number or a door code. */
export const references = pattern(
  'g',
  String.raw`${referenceWord}(?:[.:# ]{1,3}${anyOf('no nr nro id number numero numeris code kodas on is')})?[.:# ]{0,4}[a-z]{0,4}-?\d{3}[\d-]*(?: \d{4,5}\b)*`,
  String.raw`|\b(?:fi|lt)\d\d(?: ?\d{4}){3,4}(?: ?\d\d)?\b`,
  String.raw`|(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,63}\.[a-z.]{1,20}[a-z]`,
  // A form's labels, which would part a street from its town.
  `|(?<=\\n|, )(?:${townLabel}:|${postcodeLabel}:?)`,
  // What a chat program puts before each copied line.
  String.raw`|(?<=^|\n)(?:\[[\d.,:/ apmklo-]{4,30}\]|[\d./-]{6,10},? (?:klo )?[\d.:]{4,8}(?: [ap]m)? -) [^:\n]{1,40}:`,
);

const measureWord =
  anyOf(`eur euro* eurai euru eura euria ege* kr usd kg kilo* cm mm km m2 m3 metri* metr(?:ai|u) meters? metres?
  kpl vnt pcs tuuma* inch* litra* litr[ui]* min minuut* minut* tunti* tunnin hours? val valand* pm am o'?clock`);
const afterHourWord = anyOf('jalkeen mennessa aikaan aikoihin maissa valilla');
const clockWord = anyOf('klo kello kl klockan');
const month = anyOf(
  `sausio vasario kovo balandzio geguzes birzelio liepos rugpjucio rugsejo spalio lapkricio gruodzio`,
);

/** Prices, sizes, times and dates, wherever they stand. */
export const measures = pattern(
  'g',
  String.raw`${amount}(?: ?[x×] ?\d{1,4}(?:[.,]\d{1,2})?){1,2}(?: ?[cm]?m\b)?`,
  String.raw`|(?:(?<=\d[a-z]?,? )\d{1,2} ?- ?)?${amount} ?(?:${measureWord}|[€$%](?!\d)|,-)|[€$] ?${amount}`,
  String.raw`|${clockWord}[.: ]{0,2}\d{1,2}(?:[.:]\d\d)?(?: ?- ?\d{1,2}(?:[.:]\d\d)?)?`,
  String.raw`|(?<![\d.:])[012]?\d(?:[.:]\d\d)?(?: ?- ?[012]?\d(?:[.:]\d\d)?)? ${afterHourWord}`,
  String.raw`|\b20\d\d[-. ][01]\d[-. ][0-3]\d\b|\b\d{1,2}/\d{1,2}/\d{2,4}\b`,
  String.raw`|(?<![\d.])\d{1,2}(?::\d\d|\.\d{1,2}(?:\.(?:20)?\d\d)?)(?!\.?\d)`,
  // Not the streets named for dates: "Kovo 11-osios g."
  String.raw`|${month} \d{1,2}\b(?![- ]*(?:i?osios|g\b|gatv))(?: ?d\b)?`,
);

/** Words that make the number before them a count or an hour, unless it follows a street. */
export const countedWord =
  anyOf(`laatik* lava* tuoli* sohv* sakki* kassi* paket* kolli* henkil* hengen mies* kantaja*
  paiva* viiko* vuo(?:tta|den) istut* asti
  box* pallets? chairs? bags? items? pieces? parcels? people men days? weeks? years? seat*
  lador pallar stolar stycken personer dagar
  dez* palet* padekl* ked(?:e|es|ziu) mais* zmon* dien* savait* met(?:ai|u|us) viet(?:u|os) stalci* dali(?:u|s|ys) duru`);

/** A count or a price where a flat's number could be: "Bulevardi 12 B 3 boxes". */
export const counts = pattern(
  'g',
  String.raw`(?<=\d(?: ?[a-z])? (?:- )?)\d{1,3}(?:-\d{1,2})? ${countedWord}`,
  String.raw`|(?<=\d (?:- )?|, )\d{1,4} ?e\b(?! ?\d)`,
);
