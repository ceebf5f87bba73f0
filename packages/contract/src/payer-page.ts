/** The browser app's page for payers, and the link from it back to a phone's app. */
export const payerPagePath = '/pay.html';
export const payerReturnLink = 'cargoride://payment';

/** The page's query. PayPal adds fields of its own when it sends a payer back. */
export type PayerPageQuery = { lang: string } & (
  | { step: 'card'; token: string }
  | { step: 'apple_pay'; order: string; total: string; currency: string }
  | { step: 'done' | 'cancelled' }
);

/** What the page needs to load PayPal's script. */
export const payerScriptPath = '/paypal/script';
export interface PayerScript {
  clientId: string;
  sdkBaseUrl: string;
}

export const payerPage = (query: PayerPageQuery): string =>
  `${payerPagePath}?${new URLSearchParams(query)}`;
