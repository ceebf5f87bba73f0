import { storage } from '../../../core/device/storage';
import { restoreOfflineCache } from '../../../core/query/offline-cache';
import { queryClient } from '../../../core/query/query-client';
import { createStore, restoreStore } from '../../../store/store';
import phone from '../../../testing/phone-0.1.0.json';
import { addressBookQuery } from '../repositories/address-book.repository';
import { settledStopOf, textOf } from '../rules/draft';
import { knownOptions } from '../rules/place-options';

async function draftFrom(stored: string) {
  await storage.setItem('persist:draft', stored);
  const store = createStore();
  await restoreStore(store);
  return store.getState().draft;
}

const storedWith = (dropoff: string) =>
  JSON.stringify({ ...JSON.parse(phone['persist:draft']), dropoff });

const missing = `{"label":"Tehtaankatu 17","precision":"interpolated","lat":60.39,"lng":25.95,"street":"Tehtaankatu","town":"Lokkilahti","houseNumber":"17","between":["15","19"]}`;

describe('what 0.1.0 stored on a phone', () => {
  it('opens with both stops whole', async () => {
    const { pickup, dropoff } = await draftFrom(phone['persist:draft']);
    const old = JSON.parse(JSON.parse(phone['persist:draft']).dropoff);
    expect([textOf(pickup), pickup.followsDevice]).toEqual([
      'Bulevardi 12',
      true,
    ]);
    expect(settledStopOf(dropoff)).toEqual({
      place: old.place,
      note: 'ovikoodi 1379',
    });
  });

  it('keeps a question that was still open', async () => {
    const { dropoff } = await draftFrom(
      storedWith(
        `{"text":"tehtaankatu 17","source":"customer","place":${missing},"anchor":${missing},"doubt":"inexact","contactPhone":"+358401234567"}`,
      ),
    );
    expect(dropoff).toMatchObject({
      text: 'tehtaankatu 17',
      chosen: {
        place: JSON.parse(missing),
        doubt: { reason: 'inexact' },
        contactPhone: '+358401234567',
      },
    });
  });

  it('knows a pin that had been moved to its door', async () => {
    const moved = missing.replace('60.39', '60.3902');
    const { dropoff } = await draftFrom(
      storedWith(
        `{"text":"","source":"customer","place":${moved},"anchor":${missing}}`,
      ),
    );
    expect(settledStopOf(dropoff)?.place).toMatchObject({
      lat: 60.3902,
      precision: 'pin',
    });
  });

  it("keeps half-typed text, and its note with the note's own door", async () => {
    const { dropoff } = await draftFrom(
      storedWith(
        `{"note":"Gate","source":"customer","anchor":${missing},"text":"Tehtaankatu 1"}`,
      ),
    );
    expect(dropoff.chosen).toBeUndefined();
    expect(dropoff).toMatchObject({
      text: 'Tehtaankatu 1',
      former: { place: { label: 'Tehtaankatu 17' }, note: 'Gate' },
    });
  });

  it('offers its saved and recent places with no server', async () => {
    await storage.setItem('queries', phone.queries);
    await restoreOfflineCache();
    const book = queryClient.getQueryData(addressBookQuery.queryKey)!;
    const options = knownOptions(book);
    const entries = [...book.saved, ...book.recent];

    expect(new Set(options.map(({ origin }) => origin))).toEqual(
      new Set(['saved', 'recent']),
    );
    for (const { key, stop } of options) {
      const { id, name, ...stored } = {
        name: '',
        ...entries.find(one => one.id === key),
      };
      expect(stop).toEqual(stored);
    }
  });
});
