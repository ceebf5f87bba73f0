import type { PaymentType } from '@cargo-ride/contract';
import { Platform } from 'react-native';
import type { IconName } from '../../shared/ui';

export interface PaymentChoice {
  type: PaymentType;
  /** Cash has none. */
  methodId?: string;
}

export const paymentIcons: Record<PaymentType, IconName> = {
  card: 'card',
  apple_pay: 'logo-apple',
  paypal: 'logo-paypal',
  cash: 'cash',
};

export const worksOnThisDevice = (type: PaymentType): boolean =>
  type !== 'apple_pay' || Platform.OS === 'ios';
