import { scale } from '../evidence';

// What the words around a mention say of it. Its facts are listed where it is read, in addresses.ts and corrections.ts.

const place = 'light|old|fresh&!verb|from|to|come|be';
const leadsOn = 'address* to|toward address* #';
/** Up to the start of a clause in this sentence or the next. */
const soon = '~ (. ~)? $';

const forRole = (
  verb: string,
  other: string,
  way: string,
  party: string,
  age: string,
): string => `
  direction    4     ${way} (${place})* @!relocation                                           -- osoitteesta, to our
  direction    4     ${way} (!verb|from|to|come|be){1,4} (at|address&!from|to / ,) @!relocation  -- from our shop at
  verb         2     ${verb} !${other}* @
  verb         2     ^ !not|cannot* ${verb} !${other}|not* , @
  verb         2     ^ !verb* @ !not* ${verb} !not* $                                          -- Bulevardi 12 (nouto)
  heading      2     ${verb}|${way}&heading ~~!verb @
  sentThere    2     @ ${soon} !not|cannot* (${verb}&!not !not* there / there !not* ${verb}&!not)  -- tuo tänne
  sentThere    2     home _* @ ~~ . !not* ${verb}&!not home
  endOfMove    2     ${age} !goods{0,3} @moving
  endOfMove    2     @moving light* ${age} light* $
  listed       2     # , and|or ${way}? @after${verb}
  earlierVerb  1.5   ^ !not|cannot* ${verb}&!not !not|cannot|${other}* ^ ~~!verb @
  party        1.25  ${party} ~~!sender|recipient @!question
  party        1.25  @${party}&!question
  askedFor     1     ${verb} ~~!verb ; ~~!verb @                                               -- Mihin tuon? Siilitie 9
  laterVerb    0.75  @ ~ , !not|cannot* ${verb}&!not ~ .`;

export const roles = {
  pickup: scale(`${forRole('pickup', 'dropoff', 'from', 'sender', 'old')}
    leadsOn     3     @!relocation ${leadsOn}                                    -- Bulevardi 12 -> Siilitie 9
    goodsThere  1.75  ^ !verb* (lies / goods !verb* be|at|home) !verb* ,? @      -- Sohva on
    goesOn      1     ^ !verb* goods @ ~~~ #
    goesOn      1     be @ , and ~ #`),
  dropoff: scale(`${forRole('dropoff', 'pickup', 'to', 'recipient', 'fresh')}
    invited    -4     come !dropoff* to (${place})* @!relocation                 -- Tule Bulevardille 12
    invited    -4     ^ !dropoff* to @!relocation _* pickup _* $
    toward      1     ^ !home|work|be|come|formerly* toward light* @`),
};
/** From this weight on, the words themselves state the role, and it is no guess. */
export const statedRole = 1.75;

/** What speaks against a mention being a stop. 1 only lets a rival win, 2 sets it aside, and 4 does so for certain. */
const refused = scale(`
  denied       4   ^ !if* not&!apology (light|old&!verb)* @                 -- "ei enää", but not "ei hissiä"
  denied       4   ^ !if* (not&!apology filler* verb / not&verb) !verb* @   -- Älä tuo sohvaa
  denied       4   ^ !if* (not&!apology filler* come / not&come) _* @
  calledWrong  4   $ _* wrong light* @
  calledWrong  4   @ light* wrong                                           -- Bulevardi 12 ei käy
  takenBack    3   @ light* not light* $
  takenBack    3   @ ${soon} soft* wrong soft* $                            -- That's the wrong address
  takenBack    3   @ ${soon} soft* (not soft* there / there soft* not) soft* $   -- älä tuo sinne
  takenBack    3   @question _* $ soft? not soft{0,2} $
  contrasted   2   not|cannot ~ @ ~ rather ~ #
  hindered     1   cannot ~ @
  hindered     1   @ _* ($ _*)? cannot
  hindered     1   ^ !access* not !access* (, ~)? @!stated
  hindered     1   @!stated (_* $)? !access* not !access* $
  onlyTheHour -3   not _* @ _? beforeHour|when|aTime                        -- Don't come to … before 6
`);
const former = scale(`
  formerly     4   formerly !fresh* @
  formerly     4   @ light* formerly
  movedOut     4   (^ / !goods) moved !verb* from (${place})* @
  movedOut     4   from @ _* moved
  changedFrom  4   change _* @ ${leadsOn}
  old          3   ^ !verb|come|goods|lies* old light* @!moving             -- but not "Nouto vanhasta osoitteesta"
  old          3   @!moving (${soon})? (soft&!verb)* old (soft&!verb)* $
  oldSomething 1   ^ !verb|come|goods|lies* old !goods* @!moving
  was          1   past _* @!moving
  was          1   @!moving past
  narrated     1   ^ !verb|goods* narrates !verb|goods* @!stated|moving   -- Häät pidettiin
  narrated     1   ^ !verb|goods* @!stated|moving !verb* narrates
  onlyWas      1   ^ past @                                                 -- (was Bulevardi 12)
  onRecord     1   recorded _* @                                            -- Tilauksessa lukee
  recordedBut  1   recorded _* @!stated ~ but ~ #
`);
const aside = scale(`
  aside        4   (aside !verb* / nearby light*) @                         -- You can park at
  billed       4   (billing ~~!verb / billing !goods*) @
  signed       4   closing ~~~!verb ^ !be|home|verb* @
  calledAside  2   @ light* aside|nearby|billing light* $
  atWork       2   work _* ,? @!stated
  atWork       2   @!stated _* work _* $
  conceded     2   ^ !moved|fresh* @!stated ~ but ~ #                       -- Asun …, mutta sohva on …
  unprompted   1   (home|bought ~ / company ~~ / (^ _+){3} $) @!stated
  inPassing    1   ^ !verb|come* work !verb|come* @stated                   -- Pääsen töistä …
`);
export const objections = [
  ['refused', refused],
  ['former', former],
  ['not_a_stop', aside],
] as const;

/** That a cue for a correction stands right by it. */
export const isCued = scale(`
  cued   3   correction|apology|wrong ~~~light @                              -- eiku, sorry
  cued   3   ^ soft* not soft* $ ~~~light @                                   -- Ei, se on …
  cued   3   fresh|moved light* @!moving
  cued   3   @!moving light* fresh light* $
  cued   3   @ ,? soft* correction soft* .                                    -- … instead
  cued   3   @number
`);

/** That it takes the place of a certain earlier address. */
export const replaces = scale(`
  cued            3     @cued
  hinted          1.5   @hinted&!cued
  fillsItsPlace   6     @withdrawn&follows|precedes                           -- Älä tuo …, vaan Siilitie 9
  namesItsNumber  3     @number&namesOld                                      -- 14, not 12
  namesItsStreet  3     @number&follows&afterEcho                             -- Bulevardin numero onkin 14
  answersIt       1.5   @asked&later
  sameStreet      1     @sameStreet
  slipOfNumber    1.5   @sameStreet&cued
  sameRole        1     @sameRole
  sameRoleStated  0.5   @sameRole&olderStated
  laterTurn       1     @later&sameRole|sameStreet
  rightAfter      1     # ~~~soft|correction|not|rather|wrong @follows&cued
  contrasts       1     but|rather !not* @follows&sameRole
  contrasts       1     but|rather !not* @follows&!olderRole
  objectedTo      1     @objected&hinted|cued
  otherSpeaker   -1     @otherSpeaker&!asked|sameRole
  otherRole     -20     @otherRole&!number
  otherRole     -20     @otherRole&stated
  added          -9     (^ !correction* also|if ~!correction / or light*) @!withdrawn
  added          -9     @!withdrawn _* also _* $
`);

/** A "no" or a "maybe" beside one of these is about the way in, the time or the price. */
const topic = 'access|aFigure|call|code|flat|sale|when|digits|swap';
const clauseWith = (cue: string): string => `!${topic}* ${cue} !${topic}* $`;
const laterOn = (cue: string): string =>
  `(~~~~ .)? ~!${topic} ${cue} ~!${topic} .`;
const where = 'there|home|address|number|nearby|verb';
/** What stands before a colon only labels the address. */
const unread = '(unread&!heading !verb|heading*)';
/** A stop can be undone in any words, but what people add harmlessly has few subjects. So it is those that are listed. */
const harmless =
  'smallTalk|call|code|sale|heading|closing|digits|aCode|aPhone|aFloor|aOther';
const everyday = `${harmless}|goods|access|flat|aTime|when|asking`;
const strange = `unread&!${everyday}`;
const tellsOf = (cue: string): string => `!${harmless}* ${cue} !${harmless}* $`;

/** That some words bear on a stop, and nothing accounts for them. Any row makes the app ask. */
export const isUnclear = scale(`
  calledOff  1   @ ~~~~!if caveat ~!counted .                                  -- but not "Cancel within 14 days"
  calledOff  1   . ~!if caveat ~~~ @                                           -- Perun tilauksen osoitteeseen
  hedged     1   ^ !verb|come* unsure !verb|come* @
  hedged     1   @ (~ ,)? ${clauseWith('unsure')}
  hedged     1   @ (${soon})? _* (unsure _* number|address / number|address _* unsure)
  condition  1   @ ~!access|call|code if ~!access|call|code .
  condition  1   . ${clauseWith('if')} ~ @
  bygone     1   past _* @                                                     -- Sohva on jo haettu
  bygone     1   @!heir !goods|access* past
  bygone     1   @!stated|heir !goods|access* old
  bygone     1   recorded _* @!stated|heir
  bygone     1   goods moved|narrates _* @                                      -- I need a sofa moved from
  denied     1   @ ${clauseWith('not|cannot')}
  denied     1   ^ !${topic}* not|cannot !${topic}* @!stated|heir              -- Nobody at
  denied     1   @last ${laterOn(`(not _* ${where} / ${where} _* not)`)}
  turned     1   @last ~ , but|or !goods|${topic}* $                           -- …, or wherever he says
  turned     1   @last&!heir ~~~~ . (not? apology|but|or&!not|filler / unread filler? , !and|or) ~!goods|access|call|sale|digits|flat|swap .
  amended    1   @last&!heir ${laterOn('correction|wrong|change|moved')}
  amended    1   @last ~~~~ $ _* correction|apology|or&!filler ~!${topic} ${where} ~!digits|flat .
  amended    1   @last ${soon} _* (moved / address _* correction|wrong|also / correction|wrong|also _* address)
  amended    1   @last ~~~~ $ _* be filler* unread address|home $              -- se on isän osoite
  sentOn     1   @last ~~ . !not* verb work                                    -- Tuo töihin
  sentOn     1   ^ !home* @last ~~~~ $ !not|${topic}* (to&home|work / to filler home|work|unread)
  stray      1   @ ~~~~!digits|aTime|aOther correction ~!flat|sale|at|letter|digits|aFigure digits
  stray      1   @ . (unknown|apology|not ,?){0,2} digits $                    -- a number on a line of its own
  stray      1   @ ~~ digits|aTime ~~ . correction light* digits
  anyShop    1   ^ !verb* @place&!capital                                      -- Bulevardi 12 kioskille
  oneUnread  1   unread (!capital _*)? @rivalled&!stated|heir                  -- Myin asunnon Bulevardi 12
  oneUnread  1   @rivalled&!stated|heir _* unread
  oneUnread  1   . !verb|goods* unread !verb|goods* @rivalled&!heir !verb* .   -- I got evicted from
  oneUnread  1   ^ !verb* @!stated|heir light|fresh* unread $                  -- Sandėlis Ozo g. 25 sudegė
  twoUnread  1   ^ !verb* ${unread}{2} @ !verb* $
  twoUnread  1   ^ !verb* ${unread} @ !verb* unread !verb* $
  twoUnread  1   ^ !verb* @ (!verb* unread){2} !verb* $
  manyUnread 1   (unread&!heading !heading*){3} @ _* $
  manyUnread 1   @ (_* unread){3}
  event      1   @ ~~~~ $ ${tellsOf('narrates&!smallTalk')}                    -- Kauppa kariutui
  event      1   . ${tellsOf('narrates&!smallTalk')} ~~~ @!heir                -- Plans fell through
  ofThePlace 1   @ ~~~~ $ ${tellsOf(`there|address|lies !${everyday}* ${strange}`)}  -- Там теперь автомойка
  ofThePlace 1   @ ~~~~ . ${tellsOf(`${strange} !${everyday}* there|address`)}
  offTopic   1   @ (!${everyday}* ${strange}){2} !${everyday}* $               -- … once the seller confirms
  offTopic   1   @ (_* , / ~~~~ .) (~!${everyday}|unread ${strange}){3} ~!${everyday} .
`);
