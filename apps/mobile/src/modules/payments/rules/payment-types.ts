import type { PaymentType } from '@cargo-ride/contract';
import type { IconName } from '../../../shared/ui';

export interface PaymentChoice {
  type: PaymentType;
  /** Cash and Apple Pay have none. */
  methodId?: string;
}

export const paymentIcons: Record<PaymentType, IconName> = {
  card: 'card',
  apple_pay: 'logo-apple',
  paypal: 'logo-paypal',
  cash: 'cash',
};
