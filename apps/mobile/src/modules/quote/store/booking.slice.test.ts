import type { UnknownAction } from '@reduxjs/toolkit';
import { storage } from '../../../core/device/storage';
import { i18n } from '../../../shared/i18n';
import { createStore, restoreStore } from '../../../store/store';
import { draftOrdered, orderRepeated } from '../../address';
import { anOrder } from '../../orders/testing/an-order';
import { defaultMethodChosen } from '../../payments';
import { writeGoodsNote } from '../rules/goods-note';
import { itemsOf } from '../rules/load';
import { selectOption } from '../rules/preselection';
import { aQuote } from '../testing/a-quote';
import {
  bookingLeft,
  bookingSlice,
  classTapped,
  goodsNoteTyped,
  paymentChosen,
  presetCounted,
  quoteOpened,
  selectBooking,
} from './booking.slice';

const sofa = presetCounted({ code: 'sofa', count: 1 });
const box = presetCounted({ code: 'box', count: 1 });

/** The class and the goods that Request would send. */
function orderAfter(...actions: UnknownAction[]) {
  const booking = actions.reduce(
    bookingSlice.reducer,
    bookingSlice.getInitialState(),
  );
  const option = selectOption(aQuote().options, itemsOf(booking.load), booking);
  return [option?.classCode, writeGoodsNote(i18n.t, booking)];
}

it('brings back the goods of an order that is tried again, and adds to them', () => {
  const order = anOrder({ classCode: 'van', goodsNote: '1 sofa, white' });

  expect(
    orderAfter(sofa, draftOrdered(order), orderRepeated(order), box),
  ).toEqual(['van', '1 sofa, 1 box, white']);
});

it('keeps the class of repeated goods whose size it cannot tell', () => {
  const order = anOrder({ classCode: 'van', goodsNote: 'a piano' });

  expect(orderAfter(orderRepeated(order), box)).toEqual([
    'van',
    '1 box, a piano',
  ]);
});

it('follows the chips after the description is edited', () => {
  const noSofa = presetCounted({ code: 'sofa', count: 0 });

  expect(orderAfter(sofa, goodsNoteTyped('fragile'), box, noSofa)).toEqual([
    'small_van',
    '1 box, fragile',
  ]);
});

it('forgets the chosen payment when a default is chosen', () => {
  const chosen = bookingSlice.reducer(
    undefined,
    paymentChosen({ type: 'cash' }),
  );

  expect(
    bookingSlice.reducer(chosen, defaultMethodChosen()).payment,
  ).toBeUndefined();
});

it('remembers a class that was tapped, but not one that the goods chose', () => {
  const ordered = draftOrdered(anOrder({ classCode: 'van' }));

  expect(orderAfter(classTapped('van'), ordered)).toEqual(['van', '']);
  expect(orderAfter(sofa, ordered)).toEqual(['small_van', '']);
});

describe('goods', () => {
  const begun = [
    quoteOpened('Siilitie 9'),
    sofa,
    goodsNoteTyped('white'),
    classTapped('van'),
  ];
  const left = bookingLeft('Siilitie 9');

  it('stay when the drop-off is changed from the quote, or the booking is taken up again', () => {
    const kept = ['van', '1 sofa, white'];

    expect(orderAfter(...begun, quoteOpened('Torikatu 2'))).toEqual(kept);
    expect(
      orderAfter(
        ...begun,
        left,
        quoteOpened('Siilitie 9'),
        quoteOpened('Torikatu 2'),
      ),
    ).toEqual(kept);
  });

  it('of an abandoned booking do not reach the next trip', () => {
    expect(
      orderAfter(
        ...begun,
        left,
        bookingLeft('Torikatu 2'),
        quoteOpened('Torikatu 2'),
      ),
    ).toEqual(['small_van', '']);
  });
});

it('opens what release 0.1.0 stored', async () => {
  await storage.setItem(
    'persist:booking',
    String.raw`{"load":"{\"counts\":{\"sofa\":1,\"box\":0},\"typed\":{\"kg\":\"7,5\"}}","goodsNote":"\"1 sofa, white\"","tappedClass":"\"van\"","lastClass":"\"box_truck\"","payment":"{\"type\":\"card\",\"methodId\":\"7c9e6679-7425-40de-944b-e07fc1f90ae7\"}","unanswered":"{\"idempotencyKey\":\"0f8fad5b-d9cb-469f-a165-70867728950e\",\"body\":{\"classId\":\"16fd2706-8baf-433b-82eb-8c7fada847da\",\"paymentType\":\"cash\",\"goodsNote\":\"1 sofa, white\",\"quoteId\":\"886313e1-3b8a-4372-9b90-0c9aee199e5d\"}}","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  );
  const store = createStore();
  await restoreStore(store);

  expect(selectBooking(store.getState())).toMatchObject({
    load: { counts: { sofa: 1, box: 0 }, typed: { kg: '7,5' } },
    goodsNote: '1 sofa, white',
    tappedClass: 'van',
    lastClass: 'box_truck',
    payment: { type: 'card', methodId: '7c9e6679-7425-40de-944b-e07fc1f90ae7' },
    unanswered: {
      idempotencyKey: '0f8fad5b-d9cb-469f-a165-70867728950e',
      body: {
        classId: '16fd2706-8baf-433b-82eb-8c7fada847da',
        paymentType: 'cash',
        goodsNote: '1 sofa, white',
        quoteId: '886313e1-3b8a-4372-9b90-0c9aee199e5d',
      },
    },
  });
});
