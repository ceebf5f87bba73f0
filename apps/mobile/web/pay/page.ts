import {
  payerPage,
  payerScriptPath,
  type PayerScript,
} from '@cargo-ride/contract';
import { loadScript, type PayPalNamespace } from '@paypal/paypal-js/sdk-v5';
import { payments as en } from '../../src/shared/i18n/locales/en/payments';
import { payments as fi } from '../../src/shared/i18n/locales/fi/payments';
import { payments as lt } from '../../src/shared/i18n/locales/lt/payments';

const query = new URLSearchParams(location.search);
export const param = (name: string): string => query.get(name) ?? '';

export const lang =
  (['fi', 'lt'] as const).find(code => code === param('lang')) ?? 'en';
export const texts = { en, fi, lt }[lang];

/** Adds an element to the end of the page. */
export function add<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  props: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), props);
  document.querySelector('main')?.append(element);
  return element;
}

export const finish = (): void =>
  location.replace(payerPage({ step: 'done', lang }));

export const addCancelLink = (): HTMLElement =>
  add('a', {
    textContent: texts.page.cancel,
    href: payerPage({ step: 'cancelled', lang }),
  });

/** The script's address comes from the server, never from this page's query. */
export async function loadPayPal(
  components: 'card-fields' | 'applepay',
  currency?: string,
): Promise<PayPalNamespace | null> {
  const script = (await (await fetch(payerScriptPath)).json()) as PayerScript;
  return loadScript({
    ...script,
    components,
    currency,
    intent: 'authorize',
    locale: { en: 'en_GB', fi: 'fi_FI', lt: 'lt_LT' }[lang],
  });
}
