import { endpoints, maxSavedPlaces, type Place } from '@cargo-ride/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../testing/test-server';

const server = useTestServer();
const place: Place = {
  label: 'Bulevardi 12',
  lat: 60.4,
  lng: 25.95,
  precision: 'house',
  unit: 'B 7',
};
const home = {
  name: 'Home',
  place,
  note: 'Gate 1234',
  contactName: 'Virtanen',
  contactPhone: '040 123 4567',
};

const bookOf = (user: TestUser) => user.call(endpoints.getAddressBook);
const visit = (user: TestUser, change: Partial<Place>) =>
  user.call(endpoints.addRecentPlace, {
    body: { place: { ...place, ...change } },
  });

test('a saved place keeps its details, and can be renamed and removed', async () => {
  const user = await server.signIn();
  const { id } = await user.call(endpoints.savePlace, { body: home });
  const body = { ...home, name: 'Koti' };
  await user.call(endpoints.replaceSavedPlace, { params: { id }, body });
  expect((await bookOf(user)).saved).toEqual([
    { ...body, id, contactPhone: '+358401234567' },
  ]);

  await user.call(endpoints.removeSavedPlace, { params: { id } });
  expect((await bookOf(user)).saved).toEqual([]);
});

test('a mistyped contact is refused, not dropped', async () => {
  const user = await server.signIn();
  const body = { ...home, contactPhone: '040 1' };
  await expect(user.call(endpoints.savePlace, { body })).rejects.toThrow(
    'contactPhone: Not a phone number',
  );
});

test('the limit on saved places holds when raced', async () => {
  const user = await server.signIn();
  const replies = await Promise.all(
    Array.from({ length: maxSavedPlaces + 5 }, () =>
      user.send(endpoints.savePlace, { body: home }),
    ),
  );
  expect(replies.filter(reply => reply.status === 409)).toHaveLength(5);
  expect((await bookOf(user)).saved).toHaveLength(maxSavedPlaces);
});

test('a door visited again moves to the top, and another flat or town stays apart', async () => {
  const user = await server.signIn();
  const [otherFlat, otherTown, nudged] = [
    { unit: 'A 1' },
    { lat: 61 },
    { lat: 60.4002 },
  ];
  for (const change of [{}, otherFlat, otherTown, nudged])
    await visit(user, change);
  const { recent } = await bookOf(user);
  expect(recent.map(stop => stop.place)).toMatchObject([
    nudged,
    otherTown,
    otherFlat,
  ]);
});

test("the latest twenty places are kept, and clearing them leaves others'", async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  for (let house = 1; house <= 22; house++)
    await visit(user, { label: `Tie ${house}` });
  await visit(other, {});
  const { recent } = await bookOf(user);
  expect(recent).toHaveLength(20);
  expect(recent.at(-1)?.place.label).toBe('Tie 3');

  await user.call(endpoints.clearRecentPlaces);
  expect((await bookOf(user)).recent).toEqual([]);
  expect((await bookOf(other)).recent).toHaveLength(1);
});

test('a recent place is removed singly, and only by its owner', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  await visit(user, { label: 'Tie 1' });
  await visit(user, { label: 'Tie 2' });
  const [newest, oldest] = (await bookOf(user)).recent;
  const params = { id: newest!.id };

  const refused = await other.send(endpoints.removeRecentPlace, { params });
  expect(refused.status).toBe(404);
  await user.call(endpoints.removeRecentPlace, { params });
  expect((await bookOf(user)).recent).toEqual([oldest]);
});

test('places that 0.1.0 stored open whole, and can be saved again', async () => {
  const user = await server.signIn();
  const { id: userId } = await user.call(endpoints.getProfile);
  const stored = `{"note": "Dock 2", "place": {"lat": 60.4, "lng": 25.95, "town": "Lokkilahti", "unit": "A 4", "label": "Tehtaankatu 17", "street": "Tehtaankatu", "between": ["15", "19"], "country": "FI", "precision": "interpolated", "houseNumber": "17"}, "contactPhone": "+358401234567"}`;
  const { db } = server.core;
  await db.execute(
    sql`insert into saved_places (user_id, name, stop) values (${userId}, 'Shop', ${stored}::text::jsonb)`,
  );
  await db.execute(
    sql`insert into recent_places (user_id, stop) values (${userId}, ${stored}::text::jsonb)`,
  );

  const stop = { ...JSON.parse(stored), id: expect.any(String) };
  const book = await bookOf(user);
  expect(book).toEqual({ saved: [{ ...stop, name: 'Shop' }], recent: [stop] });

  const { id, ...body } = book.saved[0]!;
  await user.call(endpoints.replaceSavedPlace, { params: { id }, body });
  expect(await bookOf(user)).toEqual(book);
});
