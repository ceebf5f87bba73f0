import type { NewOrder, Order } from '@cargo-ride/contract';
import type { Dispatch } from '@reduxjs/toolkit';
import { hashKey } from '@tanstack/react-query';
import { isTransient } from '../../../core/api/api-error';
import { newId } from '../../../core/ids';
import { flushStoredState } from '../../../core/storage/stored-slice';
import {
  createOrder,
  findActiveOrderOf,
} from '../repositories/quote.repository';
import {
  orderAnswered,
  orderSent,
  selectBooking,
  type Booking,
} from './booking.slice';

/**
 * Makes at most one order, however often a reply is lost. The key is on disk
 * before the request leaves, and an unanswered request is repeated or looked
 * up before any other is sent. If it did become an order, that is the result.
 */
export const placeOrder =
  (body: NewOrder) =>
  async (
    dispatch: Dispatch,
    getState: () => { booking: Booking },
  ): Promise<{ order: Order; isEarlier?: true }> => {
    const { unanswered } = selectBooking(getState());
    const isRepeat =
      unanswered && hashKey([unanswered.body]) === hashKey([body]);

    const landed =
      unanswered &&
      !isRepeat &&
      (await findActiveOrderOf(unanswered.body.quoteId));
    if (landed) {
      dispatch(orderAnswered());
      return { order: landed, isEarlier: true };
    }

    const sent = isRepeat ? unanswered : { idempotencyKey: newId(), body };
    dispatch(orderSent(sent));
    await flushStoredState(dispatch);
    try {
      return { order: await createOrder(sent.body, sent.idempotencyKey) };
    } catch (error) {
      if (!isTransient(error)) dispatch(orderAnswered());
      throw error;
    }
  };
