import type { Country } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import type { Stop } from './addresses';
import { textBetween, type Message } from './message';
import { anyOf, textBefore } from './spans';

const denialBy = (list: string): RegExp =>
  pattern(
    '',
    anyOf(`not instead_of ${list}`),
    `(?: ${anyOf('siis enaa ole olekaan vie tuo sita niita to at from till pa i is osoit*')}){0,3} $`,
  );
// The Lithuanian "not" is the Finnish "them".
const denials: Record<Country, RegExp> = {
  FI: denialBy('ei ala inte'),
  LT: denialBy('ne nebe vietoj'),
};

const laterDenial = pattern(
  '',
  `^[-,( ]{0,3}${anyOf('ala_[a-z]+_sinne on_(?:vanha|vaara)_osoite is_(?:the|my|our)_(?:old|wrong)_address (?:senas|blogas)_adresas')}`,
);

const isDenied = ({ plain }: Message, { place, span }: Stop): boolean =>
  denials[place.country ?? 'FI'].test(textBefore(plain, span[0])) ||
  laterDenial.test(plain.slice(span[1]));

const madeOf = (list: string): RegExp =>
  pattern('', `^[^a-z]*(?:${anyOf(list)}[^a-z]*){1,4}$`);
const correction =
  madeOf(`ei ku kun eiku eikun siis sori anteeksi korjaus korjaan tarkoitin vaara_osoite oikea_on
  no sorry oops correction i_meant? actually nej forlat jag_menar oi ne atsiprasau tiksliau suklydau`);
const alternative = madeOf('tai vai or eller ar arba');

/** Drops an address that is denied, or corrected at once. Of two alternatives, the user is asked about the first. */
export const settleSecondThoughts = (message: Message, stops: Stop[]): Stop[] =>
  stops
    .filter(stop => !isDenied(message, stop))
    .reduce<Stop[]>((settled, stop) => {
      const last = settled.at(-1);
      if (!last?.query || !stop.query) return [...settled, stop];
      const between = textBetween(message, last.span, stop.span);
      if (correction.test(between))
        return settled.with(-1, { ...stop, role: stop.role ?? last.role });
      if (alternative.test(between))
        return settled.with(-1, {
          ...last,
          place: { ...last.place, tied: true },
        });
      return [...settled, stop];
    }, []);
