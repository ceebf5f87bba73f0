import { metresBetween, type PlacedStop } from '@cargo-ride/contract';
import { fromMemory, type Choice, type Doubt } from './choice';
import { isSameAddress } from './same-door';

/** A fix any wider could be the next building. */
const preciseFixM = 50;
/** This close to a saved pin, the phone is at it, whatever the map calls the spot. */
const atPinM = 25;

export const doubtAboutFix = (accuracyM: number): Doubt | undefined =>
  accuracyM > preciseFixM ? { reason: 'coarseFix' } : undefined;

/** A phone at one saved place is that place. Between two, it is the plain address. */
export function stopAtDevice(fix: Choice, saved: PlacedStop[] = []): Choice {
  if (fix.doubt) return fix;
  const atAddress = saved.filter(({ place }) =>
    isSameAddress(place, fix.place),
  );
  const atPin = saved.filter(
    ({ place }) => metresBetween(place, fix.place) <= atPinM,
  );
  const [only, another] = atAddress.length === 1 ? atAddress : atPin;
  return only && !another ? fromMemory(only) : fix;
}
