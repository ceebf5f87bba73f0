import type { PayPalNamespace } from '@paypal/paypal-js/sdk-v5';
import type {
  ApplePayConfig,
  ApplePayContact,
  ApplePayOneTimePaymentSession,
  ApplePayPaymentToken,
} from '@paypal/paypal-js/sdk-v6';
import { add, finish, lang, loadPayPal, param, texts } from './page';

/** The package types these calls only for the script's next version. */
type WithApplePay = PayPalNamespace & {
  Applepay?: () => Pick<
    ApplePayOneTimePaymentSession,
    'validateMerchant' | 'confirmOrder'
  > & { config(): Promise<ApplePayConfig & { countryCode: string }> };
};

/** The part of Safari's own class that is used here. */
declare class ApplePaySession {
  static readonly STATUS_SUCCESS: number;
  static readonly STATUS_FAILURE: number;
  static canMakePayments(): boolean;
  constructor(version: number, request: object);
  onvalidatemerchant: (event: { validationURL: string }) => void;
  onpaymentauthorized: (event: {
    payment: { token: ApplePayPaymentToken; billingContact: ApplePayContact };
  }) => void;
  begin(): void;
  abort(): void;
  completeMerchantValidation(merchantSession: object): void;
  completePayment(result: { status: number }): void;
}

const displayName = 'Cargo Transport Ride';

export async function payWithApplePay(): Promise<void> {
  add('h1', { textContent: texts.types.apple_pay });
  const [amount, currency] = [param('total'), param('currency')];
  if (!ApplePaySession.canMakePayments()) throw new Error('No Apple Pay');
  const paypal: WithApplePay | null = await loadPayPal('applepay', currency);
  const applePay = paypal?.Applepay?.();
  const config = await applePay?.config();
  if (!applePay || !config?.isEligible) throw new Error('It is not enabled');

  const sum = Number(amount).toLocaleString(lang, {
    style: 'currency',
    currency,
  });
  add('p', { textContent: texts.page.hold.replace('{{sum}}', () => sum) });
  const alert = add('p', { role: 'alert' });
  const button = add('button', {
    className: 'apple-pay',
    ariaLabel: texts.types.apple_pay,
  });

  // Safari opens the sheet only straight from a tap.
  button.onclick = () => {
    alert.textContent = '';
    const session = new ApplePaySession(4, {
      countryCode: config.countryCode,
      merchantCapabilities: config.merchantCapabilities,
      supportedNetworks: config.supportedNetworks,
      currencyCode: currency,
      requiredBillingContactFields: ['postalAddress'],
      total: { label: displayName, amount, type: 'final' },
    });
    session.onvalidatemerchant = ({ validationURL: validationUrl }) =>
      void applePay.validateMerchant({ validationUrl, displayName }).then(
        ({ merchantSession }) =>
          session.completeMerchantValidation(merchantSession),
        () => {
          alert.textContent = texts.page.unavailable;
          session.abort();
        },
      );
    session.onpaymentauthorized = ({ payment: { token, billingContact } }) =>
      void applePay
        .confirmOrder({ orderId: param('order'), token, billingContact })
        .then(
          () => {
            session.completePayment({ status: ApplePaySession.STATUS_SUCCESS });
            finish();
          },
          () => {
            alert.textContent = texts.page.failed;
            session.completePayment({ status: ApplePaySession.STATUS_FAILURE });
          },
        );
    session.begin();
  };
}
