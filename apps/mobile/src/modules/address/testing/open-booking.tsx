import { endpoints, type AddressBook, type Place } from '@cargo-ride/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { MainStack } from '../../../navigation/main-stack.navigator';
import { renderWithProviders } from '../../../testing/render';
import { signInAs, standInServer } from '../../../testing/stand-in-server';
import { aHouse } from './a-place';

export const here = aHouse('Bulevardi', '12');

export const button = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

export async function press(name: string | RegExp) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}

export const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const serverNamesPoints = (place: Place) =>
  standInServer.on(endpoints.namePoint, ({ query }) => ({
    place: { ...place, lat: Number(query.lat), lng: Number(query.lng) },
  }));

/** The signed-in app, on Home, with the phone at `here`. */
export async function openHome(book: AddressBook = { saved: [], recent: [] }) {
  jest.useFakeTimers();
  const coords = { latitude: here.lat, longitude: here.lng, accuracy: 10 };
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(found => found({ coords } as GeoPosition));
  await signInAs();
  serverNamesPoints(here);
  standInServer.on(endpoints.getAddressBook, () => ({
    ...book,
    saved: [...book.saved],
  }));
  standInServer.on(endpoints.searchPlaces, () => ({ places: [] }));
  return renderWithProviders(<MainStack />).store;
}
