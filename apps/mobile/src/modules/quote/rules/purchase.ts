import type {
  NewOrder,
  Quote,
  QuoteOption,
  QuoteRequest,
} from '@cargo-ride/contract';
import { isEqual } from 'es-toolkit';
import type { PaymentChoice } from '../../payments';

/** What would be ordered if Request were tapped now. */
export interface Purchase {
  stops: QuoteRequest;
  quote: Quote;
  /** The quote that this one renewed. */
  previous?: Quote;
  option: QuoteOption;
  payment?: PaymentChoice;
  goodsNote: string;
  fitsNoClass: boolean;
  renew: () => Promise<Quote | undefined>;
}

export type PayablePurchase = Purchase & { payment: PaymentChoice };

export const orderOf = ({
  quote,
  option,
  payment,
  goodsNote,
}: PayablePurchase): NewOrder => ({
  classId: option.classId,
  paymentType: payment.type,
  paymentMethodId: payment.methodId,
  goodsNote: goodsNote || undefined,
  quoteId: quote.id,
});

export const priceOf = (
  { options }: Quote,
  classId: string,
): number | undefined =>
  options.find(option => option.classId === classId)?.amount;

/** Whether a tap that accepted one quote for this class also covers the other. */
export const hasSameTerms = (
  one: Quote,
  other: Quote,
  classId: string,
): boolean =>
  priceOf(one, classId) === priceOf(other, classId) &&
  one.currency === other.currency &&
  isEqual(one.tariff, other.tariff);
