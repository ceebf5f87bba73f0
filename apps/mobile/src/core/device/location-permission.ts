import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const anyGranted = (statuses: Record<string, PermissionStatus>): boolean =>
  Object.values(statuses).includes(RESULTS.GRANTED);

/** An approximate position counts: each fix tells its own accuracy. */
export async function askForLocation(): Promise<boolean> {
  const permissions =
    Platform.OS === 'ios'
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  return (
    anyGranted(await checkMultiple(permissions)) ||
    anyGranted(await requestMultiple(permissions))
  );
}
