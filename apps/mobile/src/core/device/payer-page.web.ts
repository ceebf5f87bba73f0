import { payerReturnLink } from '@cargo-ride/contract';

declare const ApplePaySession: { canMakePayments(): boolean };

export function hasApplePay(): boolean {
  try {
    return ApplePaySession.canMakePayments();
  } catch {
    // Other browsers lack the class, and Safari refuses the question without HTTPS.
    return false;
  }
}

export const openPayerPage = (url: string): void =>
  void window.open(url, '_blank', 'noopener');

/** The page tells its last step on a channel, and closes when it is answered. */
export function onPayerReturn(
  listener: (hasCancelled: boolean) => void,
): () => void {
  const channel = new BroadcastChannel(payerReturnLink);
  const onFocus = (): void => listener(false);
  channel.onmessage = ({ data: step }) => {
    if (step === 'heard') return;
    channel.postMessage('heard');
    listener(step === 'cancelled');
  };
  window.addEventListener('focus', onFocus);
  return () => {
    channel.close();
    window.removeEventListener('focus', onFocus);
  };
}
