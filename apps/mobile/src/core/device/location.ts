import { timing, type Fix } from '@cargo-ride/contract';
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

const precise = {
  enableHighAccuracy: true,
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
} as const;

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
      { ...precise, timeout: 15_000, maximumAge: 10_000 },
    ),
  );
}

/**
 * Reports positions until stopped, in the background too, so it is for
 * drivers only. It needs the permission that `locateDevice` asks for.
 */
export function trackDevice(
  onFix: (fix: DeviceFix) => void,
  onFailure?: (failure: LocationFailure) => void,
): () => void {
  const watchId = Geolocation.watchPosition(
    position => onFix(toFix(position)),
    error => onFailure?.(toFailure(error)),
    {
      ...precise,
      interval: trackingIntervalMs,
      fastestInterval: trackingIntervalMs,
      showsBackgroundLocationIndicator: true,
    },
  );
  return () => Geolocation.clearWatch(watchId);
}
