import { createSlice } from '@reduxjs/toolkit';
import { signedOut, type Farewell } from '../storage/stored-slice';

interface SessionState {
  isSignedIn: boolean;
  isSocketConnected: boolean;
  /** Why the last sign-in ended, unless its user signed out. */
  farewell?: Farewell;
}

const initialState: SessionState = {
  isSignedIn: false,
  isSocketConnected: false,
};

/** What screens know of the sign-in. Its tokens stay out of the store. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: () => ({ ...initialState, isSignedIn: true }),
    socketConnected(state) {
      state.isSocketConnected = true;
    },
    socketLost(state) {
      state.isSocketConnected = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (_, { payload }) => ({
      ...initialState,
      farewell: payload,
    })),
  selectors: {
    isSignedIn: state => state.isSignedIn,
    isSocketConnected: state => state.isSocketConnected,
    farewell: state => state.farewell,
  },
});
