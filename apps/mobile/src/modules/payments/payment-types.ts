import type { PaymentType } from '@cargo-ride/contract';
import { createAction } from '@reduxjs/toolkit';
import { mayHaveApplePay } from '../../core/device/payer-page';
import type { IconName } from '../../shared/ui';

export interface PaymentChoice {
  type: PaymentType;
  /** Cash and Apple Pay have none. */
  methodId?: string;
}

export const savableTypes = ['card', 'paypal'] as const;

export const paymentIcons: Record<PaymentType, IconName> = {
  card: 'card',
  apple_pay: 'logo-apple',
  paypal: 'logo-paypal',
  cash: 'cash',
};

export const worksOnThisDevice = (type: PaymentType): boolean =>
  type !== 'apple_pay' || mayHaveApplePay();

/** The customer's latest word on what should pay. */
export const defaultMethodChosen = createAction('payments/defaultChosen');
