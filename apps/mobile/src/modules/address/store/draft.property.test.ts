import {
  isApproximate,
  metresBetween,
  stopRoleSchema,
  type AddressBook,
  type Place,
  type PlacedStop,
  type StopRole,
  type Suggestion,
} from '@cargo-ride/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { nameOf } from '../rules/address-text';
import { fromMessage } from '../rules/choice';
import { stopAtDevice } from '../rules/device-stop';
import { draftSchema, settledStopOf, textOf } from '../rules/draft';
import { addressAfterMove, isNudge, movedTo, pinnedAt } from '../rules/pin';
import {
  knownOptions,
  optionOnEnter,
  rankOptions,
} from '../rules/place-options';
import { searchFrom, searchTermsOf } from '../rules/search-terms';
import { aHouse, north, suggested } from '../testing/a-place';
import {
  deviceFollowed,
  deviceLocated,
  draftSlice,
  optionPicked,
  placeChosen,
  stopsSwapped,
  textTyped,
} from './draft.slice';

// Doors that are easily mixed up: neighbours, a namesake, and one that the map lacks.
const doors = [
  aHouse('Siilitie', '1'),
  north(aHouse('Siilitie', '11'), 70),
  north(aHouse('Siilitie', '1', { town: 'Koivukoski' }), 20_000),
  north(aHouse('Torikatu', '1'), 140),
  north(aHouse('Torikatu', '7', { precision: 'interpolated' }), 900),
];
const doorOf = (place: Place) =>
  doors.findIndex(
    door => door.label === nameOf(place) && door.town === place.town,
  );

/** Each detail says which door it was given for. */
const detailsFor = (door: number) => ({
  note: `code for ${door}`,
  contactName: `seller at ${door}`,
  contactPhone: `+35840123456${door}`,
});
const stopAt = (door: number): PlacedStop => ({
  place: { ...doors[door]!, unit: `C 5${door}` },
  ...detailsFor(door),
});

/** A stand-in for search, in which a name with a trailing "x" is only a guess. */
function search(query: string): Suggestion[] {
  const [, street, slip, number, unit] =
    /^(\w+?)(x)? (\d+)(?: ([A-Z] \d+))?/.exec(query) ?? [];
  const town = /, (\w+)$/.exec(query)?.[1];
  return doors
    .filter(door => door.label === `${street} ${number}`)
    .filter(door => !town || door.town === town)
    .map(door =>
      suggested(
        { ...door, unit },
        { sure: !slip && !isApproximate(door), guessed: slip && street },
      ),
    );
}

const role = fc.constantFrom(...stopRoleSchema.options);
const door = fc.nat(doors.length - 1);
const step = <Kind extends string, Rest extends object>(
  kind: Kind,
  rest: { [Key in keyof Rest]: fc.Arbitrary<Rest[Key]> },
) =>
  fc
    .tuple(role, fc.record(rest))
    .map(([role, rest]) => ({ kind, role, ...rest }));

const steps = fc.array(
  fc.oneof(
    step('type', { door, slip: fc.boolean() }),
    step('add a flat', {}),
    step('delete', { count: fc.nat(12) }),
    step('enter', {}),
    step('tap', { row: fc.nat(3) }),
    step('paste', { door, sure: fc.boolean(), isBare: fc.boolean() }),
    step('pin', { door, metres: fc.nat(30), writes: fc.boolean() }),
    step('confirm', {}),
    step('locate', { door, isCoarse: fc.boolean() }),
    step('swap', {}),
    step('restart', {}),
  ),
  { minLength: 10, maxLength: 40 },
);
type Step = typeof steps extends fc.Arbitrary<(infer One)[]> ? One : never;

/** Drives the draft as the screens do, and notes apart from it which stops are owed a question. */
class Customer {
  draft = draftSlice.getInitialState();
  book: AddressBook = {
    saved: [{ id: 'shop', name: 'Shop', ...stopAt(3) }],
    recent: [0, 4].map(at => ({ id: `recent ${at}`, ...stopAt(at) })),
  };
  /** A flat that stands in the text goes with whichever row is picked for it. */
  typedFlats = new Set<string>();
  isOwed = { pickup: false, dropoff: false };
  /** The door that was last confirmed, for as long as its field holds it. */
  confirmed: Partial<Record<StopRole, number>> = {};

  dispatch(action: UnknownAction) {
    this.draft = draftSlice.reducer(this.draft, action);
  }

  type(role: StopRole, text: string) {
    this.dispatch(textTyped({ role, text }));
  }

  async pick(role: StopRole, row?: number) {
    const field = this.draft[role];
    const { text } = field;
    const { places } = await searchFrom(searchTermsOf(field), async query => ({
      places: search(query),
    }));
    const options = rankOptions(
      { text, places },
      knownOptions(this.book),
      field.chosen ?? field.former,
    );
    const option = row === undefined ? optionOnEnter(options) : options[row];
    if (!option) return;
    if (row === undefined) expect(option.origin).not.toBe('recent');

    const { place } = option.stop;
    if (text.includes(` ${place.unit}`))
      this.typedFlats.add(`${doorOf(place)} ${place.unit}`);
    this.dispatch(optionPicked({ role, option }));
    this.isOwed[role] =
      places.some(({ guessed }) => guessed) ||
      (isApproximate(place) && this.confirmed[role] !== doorOf(place));
  }

  confirm(role: StopRole, stop: PlacedStop) {
    this.dispatch(placeChosen({ role, ...stop }));
    this.isOwed[role] = false;
    this.confirmed[role] = doorOf(stop.place);
  }

  async take(step: Step) {
    const { role } = step;
    const { chosen } = this.draft[role];
    const text = textOf(this.draft[role]);
    switch (step.kind) {
      case 'type': {
        const { street, houseNumber } = doors[step.door]!;
        return this.type(
          role,
          `${street}${step.slip ? 'x' : ''} ${houseNumber}`,
        );
      }
      case 'add a flat':
        return this.type(role, `${text} B 4`);
      case 'delete':
        return this.type(role, text.slice(0, -step.count));
      case 'enter':
        return !chosen && text.trim() && this.pick(role);
      case 'tap':
        return this.pick(role, step.row);
      case 'paste': {
        const stop = step.isBare
          ? { place: doors[step.door]! }
          : stopAt(step.door);
        const sure = step.sure && !isApproximate(stop.place);
        this.isOwed[role] = !sure;
        this.confirmed[role] = undefined;
        return this.dispatch(
          placeChosen({ role, ...fromMessage({ ...stop, sure }) }),
        );
      }
      case 'pin': {
        if (!chosen) return;
        const found = north(doors[step.door]!, step.metres);
        const address = isNudge(chosen.place, found)
          ? chosen.place
          : addressAfterMove(chosen.place, found);
        const moved = movedTo(chosen, pinnedAt(address, found));
        return this.confirm(role, {
          ...moved,
          ...(step.writes && detailsFor(doorOf(address))),
        });
      }
      case 'confirm':
        return chosen && this.confirm(role, movedTo(chosen, chosen.place));
      case 'locate': {
        const place = pinnedAt(doors[step.door]!, doors[step.door]!);
        const doubt = step.isCoarse
          ? ({ reason: 'coarseFix' } as const)
          : undefined;
        this.isOwed.pickup = step.isCoarse;
        this.dispatch(deviceFollowed());
        return this.dispatch(
          deviceLocated(stopAtDevice({ place, doubt }, this.book.saved)),
        );
      }
      case 'swap': {
        const { isOwed, confirmed } = this;
        this.isOwed = { pickup: isOwed.dropoff, dropoff: isOwed.pickup };
        this.confirmed = {
          pickup: confirmed.dropoff,
          dropoff: confirmed.pickup,
        };
        return this.dispatch(stopsSwapped());
      }
      case 'restart': {
        const stored = draftSchema.parse(
          JSON.parse(JSON.stringify(this.draft)),
        );
        expect(stored).toEqual(this.draft);
        this.draft = stored;
      }
    }
  }
}

function expectOnlyItsOwn(
  { place, ...given }: PlacedStop,
  typedFlats: Set<string>,
) {
  const at = doorOf(place);
  expect([detailsFor(at), {}]).toContainEqual(given);
  if (!typedFlats.has(`${at} ${place.unit}`))
    expect([undefined, `C 5${at}`]).toContain(place.unit);
  // An address that the map lacks may be pinned anywhere along its street.
  if (!isApproximate(doors[at]!))
    expect(metresBetween(place, doors[at]!)).toBeLessThan(200);
}

it('no detail ever reaches another door, and no unsure stop is priced unasked', async () => {
  let pricedWithDetails = 0;
  await fc.assert(
    fc.asyncProperty(steps, async taken => {
      const customer = new Customer();
      for (const next of taken) {
        await customer.take(next);
        for (const end of stopRoleSchema.options) {
          const priced = settledStopOf(customer.draft[end]);
          if (!priced) continue;
          expect(customer.isOwed[end]).toBe(false);
          expectOnlyItsOwn(priced, customer.typedFlats);
          if (priced.note) pricedWithDetails++;
        }
      }
    }),
    { seed: 10, numRuns: 400 },
  );
  expect(pricedWithDetails).toBeGreaterThan(400);
});
