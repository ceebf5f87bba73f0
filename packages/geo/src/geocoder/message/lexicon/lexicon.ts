/**
 * What a word can tell the reader. A lexicon lists words under each sense, parted by spaces: `*` is any ending, `_`
 * joins a phrase, and `(a|b)` is either. The longest entry wins, and a word may stand under several senses.
 */
export type Sense =
  // The ends of the trip
  | 'pickup'
  | 'dropoff'
  | 'sender'
  | 'recipient'
  | 'from'
  | 'to'
  | 'toward' // "To" or "at", as the verb has it
  | 'come' // Whoever is asked to come may be fetching or bringing
  | 'moving'
  | 'goods'
  | 'lies' // Says by itself that the goods are there
  // What leads up to a place
  | 'address'
  | 'number'
  | 'town'
  | 'corner'
  | 'at'
  | 'be'
  | 'there'
  | 'filler'
  // Places that may be no stop
  | 'home'
  | 'work'
  | 'aside' // Parking, a way in, the writer's own whereabouts
  | 'nearby'
  | 'bought'
  | 'billing'
  | 'closing'
  | 'company'
  // Second thoughts
  | 'not'
  | 'cannot'
  | 'wrong'
  | 'old'
  | 'formerly'
  | 'moved'
  | 'fresh'
  | 'correction'
  | 'apology' // A correction only right before an address
  | 'swap'
  | 'unsure'
  // What opens a clause
  | 'and'
  | 'also'
  | 'but'
  | 'rather'
  | 'or'
  | 'if'
  // For the driver
  | 'code'
  | 'door' // What a code opens
  | 'key' // A button pressed within a code
  | 'floor'
  | 'ordinal'
  | 'access'
  | 'call'
  | 'when'
  | 'contact'
  | 'day'
  | 'clock'
  | 'beforeHour'
  | 'afterHour'
  // What makes a number, or a line, something else
  | 'measure'
  | 'counted'
  | 'month'
  | 'reference'
  | 'postcode'
  | 'helpDesk'
  | 'sale'
  | 'header'
  | 'wrote'
  | 'abbreviation'
  /** Means nothing, but is no name, and shields its words from other senses and languages. */
  | 'other';

export type Lexicon = Partial<Record<Sense, string>>;
