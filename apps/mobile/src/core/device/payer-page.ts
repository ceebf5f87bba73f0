import { payerReturnLink } from '@cargo-ride/contract';
import { AppState, Linking, Platform, Settings } from 'react-native';

/** AppDelegate asks PassKit at each launch, and leaves the answer in the app's settings. */
export const hasApplePay = (): boolean =>
  Platform.OS === 'ios' && !!Settings.get('hasApplePay');

/** In the system browser. If none opens, the sheet behind offers it again. */
export const openPayerPage = (url: string): void =>
  void Linking.openURL(url).catch(() => {});

/** A payer comes back by the page's link, or by switching apps. */
export function onPayerReturn(
  listener: (hasCancelled: boolean) => void,
): () => void {
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(payerReturnLink)) listener(url.endsWith('/cancelled'));
    }),
    AppState.addEventListener('change', state => {
      if (state === 'active') listener(false);
    }),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
