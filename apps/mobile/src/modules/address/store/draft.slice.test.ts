import type { UnknownAction } from '@reduxjs/toolkit';
import { nextStep, settledStopOf } from '../rules/draft';
import { aHouse } from '../testing/a-place';
import {
  detailsTyped,
  deviceLocated,
  draftSlice,
  knownStopChosen,
  pinConfirmed,
  placeChosen,
  stopsSwapped,
  textTyped,
} from './draft.slice';

const here = aHouse('Bulevardi', '12');
const there = aHouse('Siilitie', '9');
const fix = deviceLocated({ place: here });
const dropoffChosen = placeChosen({ role: 'dropoff', place: there });

const draftAfter = (...actions: UnknownAction[]) =>
  actions.reduce(draftSlice.reducer, draftSlice.getInitialState());

it.each([
  ['typed text', [textTyped({ role: 'pickup', text: 'Tor' })]],
  ['a chosen place', [placeChosen({ role: 'pickup', place: there })]],
  [
    'a confirmed pin',
    [pinConfirmed({ role: 'pickup', place: there, anchor: there })],
  ],
  ['a swapped stop', [dropoffChosen, stopsSwapped()]],
])('a late fix leaves %s alone', (_, actions) => {
  expect(draftAfter(...actions, fix)).toEqual(draftAfter(...actions));
});

it('editing an address drops its point and keeps the typed note', () => {
  const { dropoff } = draftAfter(
    dropoffChosen,
    detailsTyped({ role: 'dropoff', note: 'Gate' }),
    textTyped({ role: 'dropoff', text: 'Siilitie 1' }),
  );
  expect(settledStopOf(dropoff)).toBeUndefined();
  expect(dropoff.note).toBe('Gate');
});

it("a saved place's note does not follow to another address", () => {
  const draft = draftAfter(
    knownStopChosen({ role: 'dropoff', place: here, note: 'Code 4821' }),
    dropoffChosen,
  );
  expect(settledStopOf(draft.dropoff)).toEqual({ place: there });
});

it.each([
  [[dropoffChosen], { name: 'AddressSearch', params: { field: 'pickup' } }],
  [
    [dropoffChosen, deviceLocated({ place: here, doubt: 'coarseFix' })],
    { name: 'StopDetails', params: { role: 'pickup' } },
  ],
  [[dropoffChosen, fix], { name: 'Quote' }],
])('leads to the step that the draft lacks (%#)', (actions, step) => {
  expect(nextStep(draftAfter(...actions), 'dropoff')).toEqual(step);
});
