import type { Notice } from './notice';

/** A browser decides by itself what a hidden tab may do. */
export const keepRunningInBackground: (notice: Notice) => () => void =
  () => () => {};
