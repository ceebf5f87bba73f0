import { endpoints, timing, type NewRating } from '@cargo-ride/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createStore, restoreStore } from '../../../store/store';
import { renderHookWithProviders } from '../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
} from '../../../testing/stand-in-server';
import { aDeliveredOrder, orderId, secondsFromNow } from '../testing/an-order';
import { useRatingDelivery } from './use-rating-delivery.hook';
import { useRating } from './use-rating.hook';

const stored = ({ stars }: NewRating, ageS = 0) => ({
  id: 'rating-1',
  orderId,
  stars,
  tags: [],
  comment: null,
  createdAt: secondsFromNow(-ageS),
});
const posts = () => standInServer.callsTo(endpoints.rateOrder);
const edits = () => standInServer.callsTo(endpoints.editRating);
const setOnline = (online: boolean) =>
  act(() => onlineManager.setOnline(online));

async function startApp(order = aDeliveredOrder()) {
  const store = createStore();
  await restoreStore(store);
  const { result, unmount, rerender } = renderHookWithProviders(() => {
    useRatingDelivery();
    return useRating(order);
  }, store);
  await act(async () => {});
  return {
    result,
    quit: unmount,
    redraw: () => rerender(undefined),
    rate: (stars: number) => act(() => result.current.rate({ stars })),
    queueEmptied: () =>
      waitFor(() => expect(result.current.isQueued).toBe(false)),
  };
}

beforeEach(async () => {
  await signInAs();
  standInServer.on(endpoints.rateOrder, ({ body }) => stored(body));
});

it('keeps a rating made offline across a restart, and sends it on return', async () => {
  setOnline(false);
  const before = await startApp();
  await before.rate(4);
  before.quit();

  const after = await startApp();
  expect(after.result.current).toMatchObject({
    isQueued: true,
    rating: { stars: 4 },
  });
  expect(posts()).toEqual([]);

  setOnline(true);
  await after.queueEmptied();
  expect(posts()).toMatchObject([{ body: { stars: 4 } }]);
});

it('says that an unanswered rating is waiting, and resends it with the same key', async () => {
  standInServer.fail(endpoints.rateOrder, noAnswer());
  const app = await startApp();
  await app.rate(4);
  await waitFor(() => expect(posts()).toHaveLength(3));
  await screen.findByText(/send it when the connection is back/);

  setOnline(false);
  standInServer.on(endpoints.rateOrder, ({ body }) => stored(body));
  setOnline(true);
  await app.queueEmptied();
  expect(posts()).toHaveLength(4);
  expect(new Set(posts().map(post => post.idempotencyKey)).size).toBe(1);
});

it('sends a rating edited offline, and then its last version', async () => {
  standInServer.on(endpoints.editRating, ({ body }) => stored(body));
  setOnline(false);
  const app = await startApp();
  for (const stars of [2, 3, 5]) await app.rate(stars);

  setOnline(true);
  await app.queueEmptied();
  expect([...posts(), ...edits()].map(({ body }) => body.stars)).toEqual([
    2, 5,
  ]);
});

it('never replaces a rating that was made on another phone', async () => {
  standInServer.fail(endpoints.rateOrder, refusal('already_rated'));
  setOnline(false);
  const order = aDeliveredOrder();
  const app = await startApp(order);
  order.rating = stored({ stars: 1 });
  app.redraw();
  await app.rate(4);
  await app.rate(5);

  setOnline(true);
  await app.queueEmptied();
  expect(edits()).toEqual([]);
});

it('drops a refused rating and says why', async () => {
  standInServer.fail(endpoints.rateOrder, refusal('already_rated'));
  const app = await startApp();
  await app.rate(4);

  await app.queueEmptied();
  expect(
    screen.getByText('You have already rated this trip.'),
  ).toBeOnTheScreen();
});

it.each([
  [timing.ratingEditS - 60, true],
  [timing.ratingEditS + 60, false],
])('lets a rating %d s old be edited: %s', async (ageS, canRate) => {
  const app = await startApp(
    aDeliveredOrder({ rating: stored({ stars: 4 }, ageS) }),
  );
  expect(app.result.current.canRate).toBe(canRate);
});
