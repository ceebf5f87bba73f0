import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut, type Farewell } from '../storage/stored-slice';

interface SessionState {
  isSignedIn: boolean;
  /** Whether the socket is open. It closes as soon as the phone's network goes. */
  isLive: boolean;
  /** Why the last sign-in ended, unless its user signed out. */
  farewell?: Farewell;
}

const initialState: SessionState = { isSignedIn: false, isLive: false };

/** What screens know of the sign-in. Its tokens stay out of the store. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: () => ({ ...initialState, isSignedIn: true }),
    linkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLive = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (_, { payload }) => ({
      ...initialState,
      farewell: payload,
    })),
  selectors: {
    isSignedIn: state => state.isSignedIn,
    isLive: state => state.isLive,
    farewell: state => state.farewell,
  },
});
