// The page that a payer sees in the system browser, on a phone as well.
import { payerReturnLink } from '@cargo-ride/contract';
import { payWithApplePay } from './apple-pay';
import { saveCard } from './card';
import { add, addCancelLink, lang, param, texts } from './page';

const browserAppAnswersInMs = 1000;

/** The browser app answers on a channel. If it does not, the payer came from a phone's app. */
function returnToApp(step: 'done' | 'cancelled'): void {
  const href = `${payerReturnLink}/${step}`;
  add('h1', { textContent: texts.page[step] });
  add('a', { className: 'primary', textContent: texts.page.back, href });
  const leaving = setTimeout(
    () => location.assign(href),
    browserAppAnswersInMs,
  );
  const channel = new BroadcastChannel(payerReturnLink);
  channel.onmessage = () => {
    clearTimeout(leaving);
    window.close();
  };
  channel.postMessage(step);
}

document.documentElement.lang = lang;
const step = param('step');
if (step === 'card' || step === 'apple_pay') {
  void (step === 'card' ? saveCard() : payWithApplePay())
    .catch(() =>
      add('p', { role: 'alert', textContent: texts.page.unavailable }),
    )
    .then(addCancelLink);
} else {
  returnToApp(step === 'cancelled' ? step : 'done');
}
