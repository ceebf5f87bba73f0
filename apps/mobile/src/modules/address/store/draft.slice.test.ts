import type { UnknownAction } from '@reduxjs/toolkit';
import { anOrder } from '../../orders/testing/an-order';
import { nextStep, settledStopOf } from '../rules/draft';
import { toStop } from '../rules/order-stop';
import { aHouse, details } from '../testing/a-place';
import {
  deviceLocated,
  draftSlice,
  orderRepeated,
  placeChosen,
  stopsSwapped,
  textTyped,
} from './draft.slice';

const here = aHouse('Bulevardi', '12');
const there = aHouse('Siilitie', '9');
const fix = deviceLocated({ place: here });
const dropoffChosen = placeChosen({
  role: 'dropoff',
  place: there,
  ...details,
});

const draftAfter = (...actions: UnknownAction[]) =>
  actions.reduce(draftSlice.reducer, draftSlice.getInitialState());

it.each([
  ['typed text', [textTyped({ role: 'pickup', text: 'Tor' })]],
  ['a chosen place', [placeChosen({ role: 'pickup', place: there })]],
  ['a swapped stop', [dropoffChosen, stopsSwapped()]],
])('a late fix leaves %s alone', (_, actions) => {
  expect(draftAfter(...actions, fix)).toEqual(draftAfter(...actions));
});

it('a stop whose text is being edited is not priced, and is let go with its name', () => {
  const typing = (text: string) =>
    draftAfter(dropoffChosen, textTyped({ role: 'dropoff', text })).dropoff;
  expect(settledStopOf(typing('Siilitie 9 '))).toBeUndefined();
  expect(typing('Siilitie 9 ').former).toMatchObject(details);
  expect(typing('S')).toEqual({ text: 'S' });
});

it("a pasted stop's note and contact do not follow to the next one pasted", () => {
  const draft = draftAfter(
    dropoffChosen,
    placeChosen({ role: 'dropoff', place: here }),
  );
  expect(settledStopOf(draft.dropoff)).toEqual({ place: here });
});

it("Retry brings an order's stops back whole", () => {
  const [pickup, dropoff] = [{ place: here }, { place: there, ...details }];
  const order = anOrder({ pickup: toStop(pickup), dropoff: toStop(dropoff) });
  const draft = draftAfter(orderRepeated(order));
  expect([draft.pickup, draft.dropoff].map(settledStopOf)).toEqual([
    pickup,
    dropoff,
  ]);
});

it.each([
  [[dropoffChosen], { name: 'AddressSearch', params: { field: 'pickup' } }],
  [
    [
      dropoffChosen,
      deviceLocated({ place: here, doubt: { reason: 'coarseFix' } }),
    ],
    { name: 'StopDetails', params: { role: 'pickup' } },
  ],
  [[dropoffChosen, fix], { name: 'Quote' }],
])('leads to the step that the draft lacks (%#)', (actions, step) => {
  expect(nextStep(draftAfter(...actions), 'dropoff')).toEqual(step);
});
