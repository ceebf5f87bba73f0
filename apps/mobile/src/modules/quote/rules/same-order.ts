import {
  metresBetween,
  type NewOrder,
  type Order,
  type QuoteRequest,
  type Stop,
} from '@cargo-ride/contract';

/** What the customer wants now. A choice that is left out may be anything. */
type Wish = Partial<QuoteRequest> &
  Partial<Pick<Order, 'classCode' | 'paymentType'>> &
  Pick<NewOrder, 'goodsNote' | 'paymentMethodId'>;

/** A phone's own position wanders this much. */
const samePointM = 25;
const texts = [
  'address',
  'unit',
  'note',
  'contactName',
  'contactPhone',
] as const;

const isSameText = (one?: string | null, other?: string | null): boolean =>
  (one ?? '').trim() === (other ?? '').trim();

const isSameStop = (ordered: Stop, wanted?: Stop): boolean =>
  !!wanted &&
  metresBetween(ordered, wanted) < samePointM &&
  texts.every(key => isSameText(ordered[key], wanted[key]));

/** Whether an order whose reply was lost is still what the customer wants. */
export const fulfils = (order: Order, wish: Wish): boolean =>
  isSameStop(order.pickup, wish.pickup) &&
  isSameStop(order.dropoff, wish.dropoff) &&
  isSameText(order.goodsNote, wish.goodsNote) &&
  (['classCode', 'paymentType', 'paymentMethodId'] as const).every(
    key => !wish[key] || wish[key] === order[key],
  );
