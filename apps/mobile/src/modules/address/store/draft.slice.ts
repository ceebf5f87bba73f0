import type { Order, Place, PlacedStop, StopRole } from '@cargo-ride/contract';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { storedReducer } from '../../../core/storage/stored-slice';
import { fromStop } from '../rules/address-text';
import {
  draftSchema,
  type Doubt,
  type Draft,
  type DraftStop,
} from '../rules/draft';

type StopAction<Payload> = PayloadAction<Payload & { role: StopRole }>;
type Details = Pick<DraftStop, 'note' | 'contactPhone'>;

const initialState: Draft = {
  pickup: { text: '', source: 'device' },
  dropoff: { text: '', source: 'customer' },
};

// What the customer typed outlives a change of address. A saved place's door code does not.
const typedDetails = ({ source, note, contactPhone }: DraftStop): Details =>
  source === 'addressBook' ? {} : { note, contactPhone };

const heldStill = (stop: DraftStop): DraftStop =>
  stop.source === 'device' ? { ...stop, source: 'customer' } : stop;

const knownStop = ({ place, note, contactPhone }: PlacedStop): DraftStop => ({
  text: '',
  source: 'addressBook',
  place,
  anchor: place,
  note,
  contactPhone,
});

/** The draft became this order, and a new one begins. */
export const draftOrdered = createAction<Order>('draft/ordered');

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    textTyped(
      draft,
      {
        payload: { role, ...typed },
      }: StopAction<{ text: string; anchor?: Place }>,
    ) {
      const stop = draft[role];
      draft[role] = {
        ...typedDetails(stop),
        source: 'customer',
        anchor: stop.anchor,
        ...typed,
      };
    },
    placeChosen(
      draft,
      { payload }: StopAction<PlacedStop & { doubt?: Doubt; text?: string }>,
    ) {
      const { role, place, doubt, text = '' } = payload;
      const kept = typedDetails(draft[role]);
      draft[role] = {
        // Back from a doubtful choice returns to the list that it came from.
        text: doubt ? text : '',
        source: 'customer',
        place,
        anchor: place,
        doubt,
        note: payload.note ?? kept.note,
        contactPhone: payload.contactPhone ?? kept.contactPhone,
      };
    },
    knownStopChosen(draft, { payload }: StopAction<PlacedStop>) {
      draft[payload.role] = knownStop(payload);
    },
    deviceFollowed(draft) {
      draft.pickup = { ...typedDetails(draft.pickup), ...initialState.pickup };
    },
    deviceLocated(
      { pickup },
      { payload }: PayloadAction<Pick<DraftStop, 'place' | 'doubt'>>,
    ) {
      if (pickup.source !== 'device') return;
      pickup.place = pickup.anchor = payload.place;
      pickup.doubt = payload.doubt;
    },
    detailsTyped(
      draft,
      {
        payload: { role, unit, ...details },
      }: StopAction<Details & { unit?: string }>,
    ) {
      const stop = draft[role];
      draft[role] = {
        ...stop,
        ...details,
        source: 'customer',
        place: stop.place && { ...stop.place, unit },
      };
    },
    pinConfirmed(
      draft,
      {
        payload: { role, ...pin },
      }: StopAction<{ place: Place; anchor: Place }>,
    ) {
      draft[role] = {
        ...heldStill(draft[role]),
        ...pin,
        text: '',
        doubt: undefined,
      };
    },
    stopsSwapped: ({ pickup, dropoff }) => ({
      pickup: dropoff,
      dropoff: heldStill(pickup),
    }),
    orderRepeated(draft, { payload }: PayloadAction<Order>) {
      draft.pickup = knownStop(fromStop(payload.pickup));
      draft.dropoff = knownStop(fromStop(payload.dropoff));
    },
  },
  extraReducers: builder => builder.addCase(draftOrdered, () => initialState),
});

export const {
  textTyped,
  placeChosen,
  knownStopChosen,
  deviceFollowed,
  deviceLocated,
  detailsTyped,
  pinConfirmed,
  stopsSwapped,
  orderRepeated,
} = draftSlice.actions;

export const selectDraft = draftSlice.selectSlice;

export const draftReducer = storedReducer(draftSlice, {
  version: 1,
  schema: draftSchema,
});
