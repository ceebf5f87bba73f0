import { memoize } from 'es-toolkit';

// Swedish writes dates as ISO 8601 does.
const formatIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    }),
);

/** Such as 2027-01-31 14:05:09. */
export const localTime = (instant: Date, timeZone: string): string =>
  formatIn(timeZone).format(instant);
