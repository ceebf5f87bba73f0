import { payerReturnLink } from '@cargo-ride/contract';

export const mayHaveApplePay = (): boolean => 'ApplePaySession' in window;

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
