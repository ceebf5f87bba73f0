import { endpoints, type SavedPlace } from '@cargo-ride/contract';
import {
  noAnswer,
  signInAs,
  standInServer,
} from '../../../testing/stand-in-server';
import { aHouse } from '../testing/a-place';
import { placeSaver } from './address-book.repository';

const first = { name: 'Shop', place: aHouse('Siilitie', '9') };
const changed = { name: 'Shop', place: aHouse('Torikatu', '2') };

it.each(['was saved', 'was not saved'])(
  'a place changed after an unanswered try that %s is saved once',
  async fate => {
    const saved: SavedPlace[] = [];
    await signInAs();
    standInServer.on(endpoints.getAddressBook, () => ({ saved, recent: [] }));
    standInServer.on(endpoints.replaceSavedPlace, ({ body }) =>
      Object.assign(saved[0]!, body),
    );
    standInServer.on(endpoints.savePlace, ({ body }) => {
      const isFirst = body.place.label === first.place.label;
      if (!isFirst || fate === 'was saved')
        saved[isFirst ? 0 : saved.length] = { ...body, id: '1' };
      if (isFirst) throw noAnswer();
      return saved[0]!;
    });

    jest.useFakeTimers({ advanceTimers: true });
    const save = placeSaver();
    const unanswered = expect(save(first)).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(60_000);
    await unanswered;
    await save(changed);

    expect(saved).toMatchObject([changed]);
    const calls = standInServer.callsTo(endpoints.savePlace);
    expect(new Set(calls.map(call => call.idempotencyKey)).size).toBe(
      fate === 'was saved' ? 1 : 2,
    );
  },
);
