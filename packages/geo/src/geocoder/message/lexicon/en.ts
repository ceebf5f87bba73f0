/**
 * The words of each sense, parted by spaces: `*` is any ending, `_` joins a phrase, and `(a|b)` is either. The
 * longest entry wins, and a word may stand under several senses. English names them all.
 */
export const en = {
  pickup: `pick(|ed|ing|s)_(|it_|them_|this_|that_|everything_)up pick pickup* collect* fetch* grab origin load`,
  dropoff: `deliver* drop dropped dropping dropoff* bring* brought ship shipping shipped destination unload* goes (needs|need|has|have)_to_go (should|must)_go
    taken_to take_(it|them)_to`,
  sender: `seller* sender* shipper`,
  recipient: `buyer* recipient* receiver* consignee`,
  from: `from out_of`,
  to: `to -> taken_to take_(it|them)_to`,
  /** "To" or "at", as the verb has it. */
  toward: ``,
  /** Whoever is asked to come may be fetching or bringing. */
  come: `come coming go drive head welcome send_(the|a)_(driver|van)`,
  moving: `moving move`,
  goods: `sofa* couch* table* desk* bed wardrobe* chair* armchair* cabinet* dresser* shelf bookshelf fridge* freezer machine mattress* bike piano tv
    box boxes pallet* parcel* package* item* stuff things goods furniture`,
  /** Says by itself that the goods are there. */
  lies: `located stored waiting (its|it_is|theyre|they_are)_(currently_|still_|now_|)(at|in)`,
  address: `address* addr place location warehouse storage shop store street premises (my|our)_(address|place)`,
  number: `number no nr house_(number|no) house building`,
  town: `city town location`,
  corner: `corner intersection junction`,
  at: `at in on`,
  be: `is are am be its im were thats theyre was i_am this_is`,
  there: `there here that_(one|address|place)`,
  filler: `the a an it them this that which i we my our your his her their me us you one any anymore longer please pls do does off up of for just only still use
    send take should must will would can could want need yes yeah ok okay thanks exact full anything center centre finland lithuania with he she they have has
    had been ill youll sure great perfect fine good all like`,
  home: `home live lives living staying flat apartment (my|our)_(address|place) mine`,
  work: `work works working workplace office offices job gym school study university daycare dentist meeting*`,
  /** Parking, a way in, and the writer's own whereabouts. */
  aside: `park parking parked entrance enter entry access
    greetings returns registered headquarters hq head_office showroom i_myself leave_the_(van|car|truck) (van|truck|car|driver)_can_(stop|wait)
    loading_(zone|bay)`,
  bought: `bought purchased got_(it|this) got`,
  billing: `billing bill billed invoic* receipt`,
  closing: `regards sincerely cheers br best_wishes --`,
  company: `ltd inc llc gmbh vat team`,
  not: `not no nope dont doesnt isnt arent never ignore disregard forget scratch cancel skip instead_of rather_than no_longer remove delete no_need avoid havent
    hasnt didnt wouldnt shouldnt`,
  cannot: `cant cannot can_not wont unable nobody no_one closed than anywhere_but`,
  wrong: `wrong incorrect outdated invalid mistake no_good cancelled (doesnt|wont|does_not|will_not)_work (not|isnt|no_longer)_(right|correct|valid|possible)
    ignore disregard`,
  old: `old previous former`,
  formerly: `used_to lived previously formerly last_time`,
  moved: `moved relocated we_left`,
  fresh: `new current now correct right these_days nowadays real actual`,
  change: `change changed switch amend`,
  correction: `actually correction meant i_mean typo mistyped instead change changed changes update updated make_(it|that) should_(be|have_been|say|read)
    after_all scratch_that my_(bad|mistake) second_thought* edit wait_no no_(its|it_is|wait) * change_of_(plan|plans) autocorrect scrap_that`,
  /** A correction only right before an address. */
  apology: `sorry oops whoops wait oh ah no nope hang_on hold_on ugh damn argh hmm hm`,
  swap: `(other|wrong)_way_(a|)round vice_versa`,
  unsure: `maybe perhaps probably i_(think|guess|believe) not_sure (cant|dont)_remember (ill|will|let_me)_(check|confirm|double_check) or_something id_say
    somewhere roughly might possibly let_me_ask`,
  and: `and so because since`,
  also: `also then plus too as_well another second first finally on_the_way`,
  but: `but though although however`,
  /** "Not this, but that". */
  rather: ``,
  or: `or either alternatively`,
  if: `if unless otherwise in_case provided as_long_as assuming`,
  code: `(|door|pass|key)code pin buzzer intercom keypad press dial`,
  /** What a code opens. */
  door: `door gate entry entrance access building buzzer key pickup pick-up`,
  /** A button pressed within a code. */
  key: `key bell hash star`,
  floor: `floor`,
  ordinal: `ground first second third fourth fifth sixth seventh eighth ninth top`,
  access: `lift elevator stairs courtyard backyard back_yard (back|side|front|rear|main|blue|red|green)_door (at|by|outside)_the_door doorbell bell buzz* intercom
    loading dock gate entrance reception basement garage park parking front_desk neighbo* ask_for key keys beware (red|yellow|blue|white|grey|green|brick)_(house|building)`,
  call: `call ring text phone`,
  when: `when before arrival`,
  contact: `contact contact_(person|name) attn attention c_o recipient receiver sender buzz buzzer doorbell bell says (on|at)_the_(door|buzzer|intercom)
    im i_am this_is`,
  day: `today tomorrow tonight (mon|tues|wednes|thurs|fri|satur|sun)day morning afternoon evening noon`,
  clock: ``,
  beforeHour: `after before by until till around between`,
  afterHour: `oclock o'clock`,
  measure: `usd pcs inch* meter* metre* minut* hour hours`,
  counted: `bags pieces people men day days week weeks year years seat*`,
  month: `january february march april june july august september october november december`,
  reference: `order invoice ref reference tracking account vat sku (promo|discount|product)_code business_id`,
  postcode: `zip zip_code postcode post(|al)_code`,
  helpDesk: `customer_(service|care) support`,
  sale: `stored kept bought selling price pay offer how_much cost quote`,
  header: `from to cc sent date`,
  wrote: `wrote original_message forwarded_message`,
  abbreviation: `tel mob no st apt mr mrs ms ave attn`,
  nearby: `opposite across near nearby next_to close_to behind beside past via same_building_as`,
  /** "Be" in the past. */
  past: `was already yesterday ago last_(week|month|year)`,
  hour: `three four five six seven eight nine ten eleven noon`,
  /** Calls the trip off, puts it off or splits it. */
  caveat: `cancel* call(|ed)_off postpon* on_hold hold_(off|the|it) never_mind nevermind further_notice get_back_to_you let_you_know half_of the_rest
    sold_(it|out|already) tbc tbd changed_my_mind backed_out to_follow elsewhere somewhere_else is_off no_longer_need(|ed) a_different`,
  /** What a form, a profile or an earlier message had. */
  recorded: `says shows listed saved said gave wrote typed entered profile system account autofill* google on_file`,
  flat: `flat apt apartment unit`,
  /** A name follows, even in small letters. */
  named: `ask_for name surname name_is`,
  /** Makes another street of the name after it. */
  qualifier: `upper lower`,
  /** What people add that moves no stop: courtesies, the state of the goods, paying, carrying, the yard and keeping in touch. */
  smallTalk: `thx good great nice lovely happy enjoy appreciat* forward soon welcome kind* deal questions condition shape used scratch* stain* dent* worn wear clean*
    wash* heav* weigh* big large small size* wide solid wood* metal glass leather colo* white black legs drawer* includ* smok* pet pets available fragile fit fits
    fold* apart assembl* disassembl* dismantl* screw* unscrew* unplug* empty pay* paid cash card money mobilepay charge* fee free total warranty carry* carrie* help*
    pack* wrap* strap* blanket* tools trolley forklift careful* dog* cat baby sleep* asleep knock narrow steep icy slippery rain* messag* email* reply track*
    courier* estimat* time anytime flexible suit* ready gift surprise photo* required needed posted attached know open sign signature porch outside upright the_left
    let`,
  /** No name, and a shield against other senses and languages. */
  other: `hi hello hey dear thank tel mob* whatsapp customer sales subject (dont|do_not)_(forget|worry) no_(problem|worries|rush|hurry) why_not right_now
    good_(morning|afternoon|evening) bring_(a_friend|help|cash|someone|your_own|tools) sorry_(for|about|to)
    if_(possible|you_(can|like|want)|thats_(ok|okay|fine)) youll_find driver* nb ps`,
};

export type Sense = keyof typeof en;
export type Lexicon = Partial<Record<Sense, string>>;
