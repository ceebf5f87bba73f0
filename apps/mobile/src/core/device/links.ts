import { formatNear, type Point } from '@cargo-ride/contract';
import { Linking, Platform } from 'react-native';

/** Resolves to false when no app on the phone takes the link. */
async function open(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

const dialable = (phone: string): string => phone.replace(/[^+\d]/g, '');

export const openSms = (phone: string): Promise<boolean> =>
  open(`sms:${dialable(phone)}`);

export const openDialer = (phone: string): Promise<boolean> =>
  open(`tel:${dialable(phone)}`);

export function openDirections(destination: Point): Promise<boolean> {
  const point = formatNear(destination);
  switch (Platform.OS) {
    case 'ios':
      return open(`https://maps.apple.com/?daddr=${point}&dirflg=d`);
    case 'android':
      return open(`geo:${point}?q=${point}`);
    default:
      return open(`https://www.openstreetmap.org/directions?to=${point}`);
  }
}
