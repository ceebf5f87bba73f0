import type { Order } from '@cargo-ride/contract';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { hashKey } from '@tanstack/react-query';
import {
  isTransient,
  reasonOf,
  type FailureReason,
} from '../../../core/api/api-error';
import { newId } from '../../../core/ids';
import { flushStoredState } from '../../../core/storage/stored-slice';
import { i18n } from '../../../shared/i18n';
import { showToast } from '../../../shared/ui';
import { draftOrdered, settledStopOf, toStop, type Draft } from '../../address';
import {
  createOrder,
  findActiveOrderOf,
} from '../repositories/quote.repository';
import { writeGoodsNote } from '../rules/goods-note';
import { hasSameTerms, orderOf, type PayablePurchase } from '../rules/purchase';
import { fulfils } from '../rules/same-order';
import {
  bookingLeft,
  orderAnswered,
  orderSent,
  type Booking,
} from './booking.slice';

type Thunk<Result> = ThunkAction<
  Result,
  { draft: Draft; booking: Booking },
  undefined,
  UnknownAction
>;

interface Placed {
  order: Order;
  /** It is an earlier request's, whose reply was lost, and the booking has changed since. */
  isOutdated?: boolean;
}

/**
 * Makes at most one order, however often a reply is lost. The key is on disk
 * before the request leaves, and an unanswered request is repeated or looked
 * up before any other is sent. If it did become an order, that is the result.
 */
const orderOnce =
  (purchase: PayablePurchase): Thunk<Promise<Placed>> =>
  async (dispatch, getState) => {
    const body = orderOf(purchase);
    const { unanswered } = getState().booking;
    const isRepeat =
      unanswered && hashKey([unanswered.body]) === hashKey([body]);

    const landed =
      unanswered &&
      !isRepeat &&
      (await findActiveOrderOf(unanswered.body.quoteId));
    if (landed) {
      dispatch(orderAnswered());
      const { classCode } = purchase.option;
      const wish = { ...body, ...purchase.stops, classCode };
      return { order: landed, isOutdated: !fulfils(landed, wish) };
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

// The server deletes a quote some time after it expires.
const quoteGone: FailureReason[] = ['quote_expired', 'not_found'];

/** A tap on a quote that has just expired still counts, if its renewal has the same terms. */
export const placeOrder =
  (tap: PayablePurchase): Thunk<Promise<Placed>> =>
  dispatch =>
    dispatch(orderOnce(tap)).catch(async error => {
      const quote = quoteGone.includes(reasonOf(error)) && (await tap.renew());
      if (!quote || !hasSameTerms(tap.quote, quote, tap.option.classId))
        throw error;
      return dispatch(orderOnce({ ...tap, quote }));
    });

/** Marks the booking as left, and settles a request whose reply never came. */
export const leaveBooking =
  (activeOrders: Order[] = []): Thunk<void> =>
  (dispatch, getState) => {
    const { draft, booking } = getState();
    const [pickup, dropoff] = [draft.pickup, draft.dropoff]
      .map(settledStopOf)
      .map(stop => stop && toStop(stop));
    dispatch(bookingLeft(dropoff?.address ?? ''));

    const landed = activeOrders.find(
      ({ quoteId }) => quoteId === booking.unanswered?.body.quoteId,
    );
    if (!landed) return;
    const isStillWanted = fulfils(landed, {
      // A pickup that follows the phone has moved by nobody's choice.
      pickup: draft.pickup.followsDevice ? landed.pickup : pickup,
      dropoff,
      classCode: booking.tappedClass,
      goodsNote: writeGoodsNote(i18n.t, booking),
    });
    dispatch(isStillWanted ? draftOrdered(landed) : orderAnswered());
    if (!isStillWanted) showToast(i18n.t('quote.earlier.title'), 'info');
  };
