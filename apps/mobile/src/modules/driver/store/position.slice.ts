import type { Fix } from '@cargo-ride/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { LocationFailure } from '../../../core/device/location';
import { storedReducer } from '../../../core/storage/stored-slice';

export type TimedFix = Fix & { at: number };

export type LocationTrouble = LocationFailure | 'approximate';

/** The server allows for no greater error than this. */
const maxErrorM = 100;

interface PositionState {
  fix: TimedFix | null;
  failure: LocationFailure | null;
  /** Heeded only by a demo server's drivers. */
  prefersSimulation: boolean;
}

const initialState: PositionState = {
  fix: null,
  failure: null,
  prefersSimulation: true,
};

export const positionSlice = createSlice({
  name: 'driverPosition',
  initialState,
  reducers: {
    found(state, { payload }: PayloadAction<TimedFix>) {
      // A phone at rest reads no heading, but the van still points the way it did.
      const { heading } = payload.speed > 0 ? payload : (state.fix ?? payload);
      state.fix = { ...payload, heading };
      state.failure = null;
    },
    lost(state, { payload }: PayloadAction<LocationFailure | null>) {
      state.fix = null;
      state.failure = payload;
    },
    simulationSwitched(state, { payload }: PayloadAction<boolean>) {
      state.prefersSimulation = payload;
    },
  },
  selectors: {
    fix: state => state.fix,
    hasFix: state => state.fix !== null,
    trouble: ({ failure, fix }): LocationTrouble | null =>
      (fix?.accuracyM ?? 0) > maxErrorM ? 'approximate' : failure,
    prefersSimulation: state => state.prefersSimulation,
  },
});

export const positionReducer = storedReducer(positionSlice, {
  version: 1,
  schema: z.object({ prefersSimulation: z.boolean() }),
});
