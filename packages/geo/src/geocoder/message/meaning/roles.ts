import type { StopRole } from '@cargo-ride/contract';
import { weigh } from '../evidence';
import type { Sense } from '../lexicon';
import { roleOfEndings } from '../profiles';
import type { Passage } from '../text/words';
import type { Context } from './context';

export const opposite = { pickup: 'dropoff', dropoff: 'pickup' } as const;
export const parties = { pickup: 'sender', dropoff: 'recipient' } as const;
const ages = { pickup: 'old', dropoff: 'fresh' } as const;
const verbs = { pickup: 'pickup', dropoff: 'dropoff' } as const;
const prepositions = { pickup: 'from', dropoff: 'to' } as const;

/** The end of the trip that the last telling word names. */
function lastRole(
  passage: Passage,
  senses: Record<StopRole, Sense> = verbs,
): StopRole | undefined {
  const word = passage.where(each =>
    each.is(senses.pickup, senses.dropoff),
  ).last;
  return word && (word.is(senses.pickup) ? 'pickup' : 'dropoff');
}

/** What "from" and "to" say, as words or as endings: "from our shop at", "osoitteeseen", "Siilitielle". */
export function directionOf({
  mention,
  opening,
  lead,
}: Context): StopRole | undefined {
  const after = opening.after('from', 'to');
  const reaches =
    after &&
    !after.has('pickup', 'dropoff', 'come', 'be') &&
    (after.isLight() ||
      (!after.words[4] && (lead.isEmpty || after.last?.is('at', 'address'))));
  const places = lead.words
    .slice(-2)
    .filter(word => word.is('address', 'home', 'work'));
  return (
    mention.direction ??
    roleOfEndings(
      mention.country,
      places.map(({ text }) => text),
    ) ??
    (reaches ? lastRole(opening, prepositions) : undefined)
  );
}

export interface Role {
  role?: StopRole;
  /** The sum of its evidence. */
  roleWeight: number;
}

/** From this weight on, the words themselves state the role, and it is no guess. */
export const statedRole = 1.75;

/** `isMove`: somebody is moving house, so that old and new addresses are the ends of the trip. */
export function roleOf(
  context: Context,
  isMove: boolean,
  previous?: StopRole,
): Role {
  const {
    message,
    mention,
    first,
    since,
    approach,
    lead,
    preface,
    tail,
    sequel,
  } = context;
  // "We moved from", "change it to" and "come to" tell of no goods on their way.
  const isTrip = !message.before(mention, 'clause').has('moved', 'change');
  const direction = isTrip && directionOf(context);
  const isInvited =
    (lead.has('come') || tail.has('pickup')) && !lead.has('dropoff');
  const verb =
    lastRole(preface) ?? (tail.has('not') ? undefined : lastRole(tail));
  const headings = approach.where(
    ({ span }) => message.text.plain[span[1]] === ':',
  );
  const affirmed = (clauses: Passage[]) =>
    clauses
      .filter(clause => !clause.has('not', 'cannot'))
      .map(clause => lastRole(clause));
  const speaker = lastRole(
    message
      .before(mention, 'turn')
      .where((word, at) => at === 0 || approach.words.includes(word)),
    parties,
  );
  const isThere =
    preface.has('lies') ||
    (preface.has('goods') && preface.has('be', 'at', 'home'));

  const weightOf = (role: StopRole): number =>
    weigh({
      direction: direction === role && !(isInvited && role === 'dropoff') && 4,
      leadsOn: role === 'pickup' && isTrip && context.leadsOn && 3,
      verb: verb === role && 2,
      heading:
        !verb &&
        (lastRole(headings) ?? lastRole(headings, prepositions)) === role &&
        2,
      sentThere:
        affirmed(sequel.filter(clause => clause.has('there'))).includes(role) &&
        2,
      endOfMove:
        isMove && (lead.governs(ages[role]) || tail.saysOnly(ages[role])) && 2,
      listed:
        role === previous && !since.words[1] && since.has('and', 'or') && 2,
      goodsThere: role === 'pickup' && !verb && isThere && 1.75,
      earlierVerb:
        !verb && affirmed(approach.clauses).findLast(Boolean) === role && 1.5,
      party: !context.isQuestion && speaker === role && 1.25,
      laterVerb:
        !context.nextInSentence &&
        affirmed(
          sequel.filter(clause => clause.last?.shares('sentence', first)),
        ).includes(role) &&
        0.75,
      // "Se on Bulevardi 12 ja pitäisi saada Siilitie 9"
      goesOn:
        role === 'pickup' &&
        !verb &&
        context.next &&
        (lead.last?.is('goods') ||
          (lead.has('be') &&
            context.nextInSentence &&
            context.onward.words[0]?.is('and') &&
            context.onward.has('dropoff'))) &&
        1,
      // "Where shall I bring it?" "Siilitie 9"
      askedFor:
        !lastRole(approach) &&
        lastRole(since.where(({ of }) => of.turn === first.of.turn - 1)) ===
          role &&
        1,
      toward:
        role === 'dropoff' &&
        lead.governs('toward') &&
        !lead.has('home', 'work', 'be', 'come', 'formerly') &&
        1,
    });
  const [pickup, dropoff] = [weightOf('pickup'), weightOf('dropoff')];
  if (pickup === dropoff) return { roleWeight: 0 };
  return {
    role: pickup > dropoff ? 'pickup' : 'dropoff',
    roleWeight: Math.max(pickup, dropoff),
  };
}
