import { formatNear, type Point } from '@cargo-ride/contract';
import { Linking, Platform } from 'react-native';

/** Resolves to false when no app on the phone takes the link. */
export async function openLink(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

const dialable = (phone: string): string => phone.replace(/[^+\d]/g, '');

export const openSms = (phone: string): Promise<boolean> =>
  openLink(`sms:${dialable(phone)}`);

export const openDialer = (phone: string): Promise<boolean> =>
  openLink(`tel:${dialable(phone)}`);

export function openDirections(destination: Point): Promise<boolean> {
  const point = formatNear(destination);
  switch (Platform.OS) {
    case 'ios':
      return openLink(`https://maps.apple.com/?daddr=${point}&dirflg=d`);
    case 'android':
      return openLink(`geo:${point}?q=${point}`);
    default:
      return openLink(`https://www.openstreetmap.org/directions?to=${point}`);
  }
}
