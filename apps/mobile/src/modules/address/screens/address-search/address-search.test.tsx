import { endpoints } from '@cargo-ride/contract';
import Clipboard from '@react-native-clipboard/clipboard';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { standInServer } from '../../../../testing/stand-in-server';
import { settledStopOf } from '../../rules/draft';
import { placeChosen } from '../../store/draft.slice';
import { aHouse, details } from '../../testing/a-place';
import {
  button,
  here,
  openHome,
  press,
  type,
} from '../../testing/open-booking';

const there = aHouse('Siilitie', '9');

it('a refused permission leads to the settings, and the pickup comes on return', async () => {
  const blocked = {
    [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: 'blocked',
  } as const;
  jest.mocked(checkMultiple).mockResolvedValueOnce(blocked);
  jest.mocked(requestMultiple).mockResolvedValueOnce(blocked);
  const returnToApp = () =>
    act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });
  await openHome();
  await screen.findByText(/Location access is off/);

  // The dialog's closing is a return to the app too.
  await returnToApp();
  expect(checkMultiple).toHaveBeenCalledTimes(1);

  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await returnToApp();
  await button(/^Pickup: Bulevardi 12/);
  expect(requestMultiple).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Location access is off/)).toBeNull();
});

it('a phone at a saved place starts from that place', async () => {
  const shop = { place: { ...here, unit: 'Dock 2' }, ...details };
  const store = await openHome({
    saved: [{ id: '1', name: 'Shop', ...shop }],
    recent: [],
  });
  await button(/^Pickup: Bulevardi 12 Dock 2/);
  expect(settledStopOf(store.getState().draft.pickup)).toEqual(shop);
});

it('Paste reads the clipboard, marks the unsure stop, and offers the other address', async () => {
  const text = 'Siilitie 9 tai Siilitie 13';
  const other = aHouse('Siilitie', '13');
  jest.mocked(Clipboard.getString).mockResolvedValueOnce(text);
  standInServer.on(endpoints.parseMessage, () => ({
    stops: [{ place: there, sure: false, doubt: 'other_address' as const }],
    others: [{ place: other, sure: true, why: 'alternative' as const }],
  }));
  const store = await openHome();
  await press('Where to?');
  await press('Paste');

  await screen.findByText(/^Not certain/);
  expect(standInServer.callsTo(endpoints.parseMessage)).toMatchObject([
    { body: { text } },
  ]);
  await press(/^Siilitie 13.*Use as drop-off/);
  expect(screen.queryByText(/^Not certain/)).toBeNull();
  expect(store.getState().draft.dropoff.chosen).toBeUndefined();

  await press('Use this address');
  expect(settledStopOf(store.getState().draft.dropoff)).toEqual({
    place: other,
  });
});

it('a clipboard that the user will not share leaves a field to paste into', async () => {
  jest.mocked(Clipboard.getString).mockRejectedValueOnce(new Error('Denied'));
  await openHome();
  await press('Where to?');
  await press('Paste');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

it('a message pasted over a filled field of its length is read as a message', async () => {
  standInServer.on(endpoints.parseMessage, () => ({
    stops: [{ place: there, note: 'koodi 4821', sure: true }],
    others: [],
  }));
  const store = await openHome();
  const place = aHouse('Kauppakartanonkatu', '17', { unit: 'B 24' });
  act(
    () =>
      void store.dispatch(placeChosen({ role: 'dropoff', place, ...details })),
  );
  await press('Where to?');

  await type('Drop-off', 'Siilitie 9, koodi 4821');
  await press('Use this address');
  expect(settledStopOf(store.getState().draft.dropoff)).toEqual({
    place: there,
    note: 'koodi 4821',
  });
});

it('a pasted message is read at once, and its edits only after a pause', async () => {
  const textsRead = () =>
    standInServer.callsTo(endpoints.parseMessage).map(({ body }) => body.text);
  const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
  standInServer.on(endpoints.parseMessage, () => ({ stops: [], others: [] }));
  jest.mocked(Clipboard.getString).mockResolvedValueOnce('');
  await openHome();
  await press('Where to?');
  await press('Paste');
  await screen.findByLabelText('Message');

  await type('Message', 'Siilitie');
  await wait(0);
  expect(textsRead()).toEqual(['Siilitie']);

  await type('Message', 'Siilitie 1');
  await wait(399);
  await type('Message', 'Siilitie 13');
  await wait(399);
  expect(textsRead()).toEqual(['Siilitie']);
  await wait(1);
  expect(textsRead()).toEqual(['Siilitie', 'Siilitie 13']);
});

it('a message that names only the other stop leaves its field, though it was edited in the sheet', async () => {
  standInServer.on(endpoints.parseMessage, () => ({
    stops: [{ place: there, role: 'pickup' as const, sure: true }],
    others: [],
  }));
  const store = await openHome();
  await press('Where to?');
  await type('Drop-off', 'Nouto osoitteesta Siilitie 8');
  await button('Use this address');

  await type('Message', 'Nouto osoitteesta Siilitie 9');
  await press('Use this address');
  const { pickup, dropoff } = store.getState().draft;
  expect(settledStopOf(pickup)).toEqual({ place: there });
  expect(dropoff.text).toBe('');
});
