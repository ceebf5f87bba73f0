import {
  endpoints,
  type AddressBook,
  type PlacedEntrance,
  type Point,
} from '@cargo-ride/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { layOutMap } from '../../../../testing/stand-in-maps';
import { noAnswer, standInServer } from '../../../../testing/stand-in-server';
import { fromSearch, type Choice } from '../../rules/choice';
import { placeChosen } from '../../store/draft.slice';
import { aHouse, details, north, suggested } from '../../testing/a-place';
import {
  button,
  openHome,
  press,
  serverNamesPoints,
  type,
} from '../../testing/open-booking';

const house = north(aHouse('Siilitie', '9', { unit: 'A 4' }), 2000);
const stop = { place: house, ...details };
const pointAt = (metres: number): Point =>
  north({ lat: house.lat, lng: house.lng }, metres);
const at = ({ lat, lng }: Point, action?: string) => ({
  nativeEvent: { action, coordinate: { latitude: lat, longitude: lng } },
});
const dragPin = (metres: number) =>
  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', at(pointAt(metres)));
const field = (label: string) => screen.getByLabelText(label);

async function openDetails(chosen: Choice = stop, book?: AddressBook) {
  const store = await openHome(book);
  await button(/^Pickup: /);
  act(() => void store.dispatch(placeChosen({ role: 'dropoff', ...chosen })));
  await press('Where to?');
  await press('Drop-off pin and details');
  await button('Confirm drop-off');
  layOutMap();
  return () => store.getState().draft.dropoff.chosen;
}

it('a held and dragged pin keeps its address nearby, and its details only at that address', async () => {
  const dropoff = await openDetails();
  serverNamesPoints(aHouse('Torikatu', '2'));
  expect(field('Pin').props.draggable).toBe(true);
  dragPin(30);
  expect(screen.getByRole('heading', { name: 'Siilitie 9' })).toBeOnTheScreen();

  dragPin(200);
  await screen.findByRole('heading', { name: 'Torikatu 2' });
  await type('Contact name', 'Korhonen');
  for (const label of ['Stair, flat', 'Note for the driver', 'Contact phone'])
    expect(field(label)).toHaveDisplayValue('');

  await press('Keep Siilitie 9');
  await press('Confirm drop-off');
  await waitFor(() =>
    expect(dropoff()).toEqual({
      ...details,
      contactName: 'Korhonen',
      place: { ...house, ...pointAt(200), precision: 'pin' },
    }),
  );
});

it('an edited flat or note does not carry the old door’s to another', async () => {
  const dropoff = await openDetails({ place: house, note: details.note });
  serverNamesPoints(aHouse('Torikatu', '2'));
  await type('Stair, flat', 'C 4');
  await type('Note for the driver', `${details.note}, 3rd floor`);
  await type('Contact name', 'Korhonen');
  dragPin(200);
  await screen.findByRole('heading', { name: 'Torikatu 2' });
  await press('Confirm drop-off');
  await waitFor(() =>
    expect(dropoff()).toEqual({
      place: aHouse('Torikatu', '2', { ...pointAt(200), precision: 'pin' }),
      contactName: 'Korhonen',
    }),
  );
});

it('a house far from the customer is asked about by its town', async () => {
  await openDetails(
    fromSearch(suggested(house, { sure: false, farOff: true })),
  );
  await screen.findByText(/^This is in Lokkilahti, far from you/);
  await button('See the others');
});

it('an edit is taken whole or not at all, and half a phone number erases nothing', async () => {
  const dropoff = await openDetails();
  dragPin(30);
  await type('Note for the driver', 'Back gate');
  await type('Contact phone', '040 12');
  await press('Confirm drop-off');
  await screen.findByText('Check the phone number.');
  expect(dropoff()).toEqual(stop);

  await press('Back');
  await press('Discard');
  await button('See prices');
  expect(dropoff()).toEqual(stop);
});

it('a missing number that is confirmed where it was guessed stays approximate', async () => {
  const place = { ...house, precision: 'street' as const, nearestNumber: '5' };
  await openDetails({ place, doubt: { reason: 'inexact' } });
  await screen.findByText(/The pin is at number 5/);
  await press('Confirm drop-off');
  await waitFor(() =>
    expect(standInServer.callsTo(endpoints.createQuote)[0]).toMatchObject({
      body: { dropoff: { precision: 'street' } },
    }),
  );
});

it('a question met on the way from Home gives way to the list, and is asked anew of the next row', async () => {
  const shop = { id: '1', name: 'Shop', place: house };
  const store = await openHome({ saved: [shop], recent: [] });
  const [first, second] = ['2', '4'].map(number => aHouse('Torikatu', number));
  standInServer.on(endpoints.searchPlaces, () => ({
    places: [suggested(second!, { sure: false, tied: true })],
  }));
  await button(/^Pickup: /);
  const doubt = { reason: 'tie' } as const;
  act(
    () =>
      void store.dispatch(
        placeChosen({ role: 'pickup', place: first!, doubt }),
      ),
  );

  await press(/^Shop/);
  await press('See the others');
  await press(/^Torikatu 4/);
  await screen.findByRole('heading', { name: 'Torikatu 4' });
});

it('a tapped door sets pin and staircase, and a typed staircase moves the pin', async () => {
  const entrances = ['B', 'C'].map((ref, index): PlacedEntrance => ({
    ...pointAt(40 + 40 * index),
    kind: 'staircase',
    ref,
  }));
  standInServer.on(endpoints.listEntrances, () => ({ entrances }));
  const dropoff = await openDetails();

  fireEvent.press(await screen.findByLabelText('Door C'));
  fireEvent.press(
    screen.getByTestId('google-map'),
    at(pointAt(78), 'marker-press'),
  );
  expect(field('Stair, flat')).toHaveDisplayValue('C 4');
  expect(field('Door B').props.zIndex).toBeGreaterThan(
    field('Pin').props.zIndex,
  );
  expect(field('Pin').props.coordinate.latitude).toBe(pointAt(80).lat);

  await type('Stair, flat', 'B 7');
  await press('Confirm drop-off');
  await waitFor(() =>
    expect(dropoff()).toEqual({
      ...details,
      place: {
        ...house,
        ...pointAt(40),
        unit: 'B 7',
        entrance: { kind: 'staircase', ref: 'B' },
      },
    }),
  );
});

it('a place is saved once, through a double tap, a lost reply and a new name', async () => {
  const book: AddressBook = { saved: [], recent: [] };
  standInServer.on(endpoints.savePlace, ({ body, idempotencyKey: id = '' }) => {
    if (!book.saved.some(entry => entry.id === id))
      book.saved.push({ ...body, id });
    throw noAnswer();
  });
  standInServer.on(endpoints.replaceSavedPlace, ({ body, params }) =>
    Object.assign(book.saved[0]!, body, params),
  );
  await openDetails(stop, book);
  await press('Save this place');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Shop');
  const save = await button('Save');
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await screen.findByText(/could not reach the server/);

  await type('Name', 'Workshop');
  await press('Save');
  await waitFor(() =>
    expect(book.saved).toMatchObject([{ name: 'Workshop', ...stop }]),
  );
});
