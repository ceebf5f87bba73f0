import { timing, type Fix } from '@cargo-ride/contract';
import { debounce } from 'es-toolkit';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import { askForLocation } from './location-permission';

type DeviceFix = Fix & { accuracyM: number };
export type LocationFailure = 'denied' | 'unavailable';
type LocationResult =
  { status: 'found'; fix: DeviceFix } | { status: LocationFailure };

const permissionDeniedCode = 1;
/** Twice as often as a driver reports, so that each report has a new fix. */
const trackingIntervalMs = (timing.jobFixIntervalS * 1000) / 2;
const stalledAfterMs = 30_000;

const precise = {
  enableHighAccuracy: true,
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  // Android then uses plain GPS for a user who declines Google's accuracy dialog.
  forceRequestLocation: true,
} as const;
const once = { ...precise, timeout: 15_000 };

// An unknown heading or speed is -1 on iOS, and null or NaN in a browser.
const orZero = (reading: number | null): number => Math.max(reading || 0, 0);

const toFix = ({ coords }: GeoPosition): DeviceFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  heading: orZero(coords.heading),
  speed: orZero(coords.speed),
  accuracyM: coords.accuracy,
});

const toFailure = ({ code }: GeoError): LocationFailure =>
  code === permissionDeniedCode ? 'denied' : 'unavailable';

/** Reads the position once, asking for permission if need be. */
export async function locateDevice(): Promise<LocationResult> {
  if (!(await askForLocation())) return { status: 'denied' };

  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve({ status: 'found', fix: toFix(position) }),
      error => resolve({ status: toFailure(error) }),
      { ...once, maximumAge: 10_000 },
    ),
  );
}

/**
 * Reports positions until stopped, in the background too, so it is for drivers only.
 * A receiver that stalls is a failure. It needs the permission of `askForLocation`.
 */
export function trackDevice(
  onFix: (fix: DeviceFix) => void,
  onFailure: (failure: LocationFailure) => void,
): () => void {
  const tracking = new AbortController();
  const { signal } = tracking;
  const expectFix = debounce(() => onFailure('unavailable'), stalledAfterMs, {
    signal,
  });
  const askIfQuiet = debounce(askAgain, trackingIntervalMs, { signal });

  /** Only Android keeps to the interval. A parked browser or iPhone may tell nothing until it is asked. */
  function askAgain(): void {
    if (Platform.OS === 'web') {
      Geolocation.clearWatch(watchId);
      watchId = watch();
    } else if (Platform.OS === 'ios') {
      // Beside the watch, which is what keeps the app running in the background.
      Geolocation.getCurrentPosition(found, askIfQuiet, {
        ...once,
        maximumAge: 0,
      });
    }
  }

  function found(position: GeoPosition): void {
    if (signal.aborted) return;
    expectFix();
    askIfQuiet();
    onFix(toFix(position));
  }

  function failed(error: GeoError): void {
    expectFix.cancel();
    onFailure(toFailure(error));
  }

  const watch = (): number =>
    Geolocation.watchPosition(found, failed, {
      ...precise,
      interval: trackingIntervalMs,
      fastestInterval: trackingIntervalMs,
      showsBackgroundLocationIndicator: true,
    });

  expectFix();
  let watchId = watch();
  return () => {
    tracking.abort();
    Geolocation.clearWatch(watchId);
  };
}
