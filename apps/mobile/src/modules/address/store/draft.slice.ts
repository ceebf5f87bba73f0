import type { Order, StopRole } from '@cargo-ride/contract';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { storedReducer } from '../../../core/storage/stored-slice';
import { writeAddress } from '../rules/address-text';
import { fromMemory, type Choice } from '../rules/choice';
import {
  afterTyping,
  awaitsNumber,
  draftSchema,
  type Draft,
  type DraftStop,
} from '../rules/draft';
import { fromStop } from '../rules/order-stop';
import type { PlaceOption } from '../rules/place-options';
import { draftMigrations } from './draft.migrations';

type StopAction<Payload> = PayloadAction<Payload & { role: StopRole }>;

const initialState: Draft = {
  pickup: { text: '', followsDevice: true },
  dropoff: { text: '' },
};

/** A doubtful stop keeps a list of the places that it could be instead. */
const holding = (chosen: Choice): DraftStop => ({
  text: chosen.doubt ? writeAddress(chosen.place) : '',
  chosen,
});

/** The draft became this order, and a new one begins. */
export const draftOrdered = createAction<Order>('draft/ordered');

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    textTyped(
      draft,
      { payload: { role, text } }: StopAction<{ text: string }>,
    ) {
      draft[role] = afterTyping(draft[role], text);
    },
    optionPicked(
      draft,
      { payload: { role, option } }: StopAction<{ option: PlaceOption }>,
    ) {
      const field = draft[role];
      const { stop } = option;
      if (option.origin === 'search' && awaitsNumber(field, stop.place))
        draft[role] = { text: `${stop.place.label} `, former: stop };
      // Back from the question returns to the list that the row was in.
      else if (stop.doubt)
        draft[role] = { text: field.text, former: field.former, chosen: stop };
      else draft[role] = holding(stop);
    },
    placeChosen(draft, { payload: { role, ...chosen } }: StopAction<Choice>) {
      draft[role] = holding(chosen);
    },
    deviceFollowed(draft) {
      draft.pickup = initialState.pickup;
    },
    deviceLocated({ pickup }, { payload }: PayloadAction<Choice | undefined>) {
      if (pickup.followsDevice) pickup.chosen = payload;
    },
    stopsSwapped: ({ pickup: { followsDevice, ...pickup }, dropoff }) => ({
      pickup: dropoff,
      dropoff: pickup,
    }),
    orderRepeated: (_, { payload }: PayloadAction<Order>) => ({
      pickup: holding(fromMemory(fromStop(payload.pickup))),
      dropoff: holding(fromMemory(fromStop(payload.dropoff))),
    }),
  },
  extraReducers: builder => builder.addCase(draftOrdered, () => initialState),
});

export const {
  textTyped,
  optionPicked,
  placeChosen,
  deviceFollowed,
  deviceLocated,
  stopsSwapped,
  orderRepeated,
} = draftSlice.actions;

export const selectDraft = draftSlice.selectSlice;

export const draftReducer = storedReducer(draftSlice, {
  version: 2,
  schema: draftSchema,
  migrations: draftMigrations,
});
