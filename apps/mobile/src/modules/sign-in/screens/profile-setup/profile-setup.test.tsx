import { endpoints, maxPhotoBytes } from '@cargo-ride/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { renderWithProviders } from '../../../../testing/render';
import {
  refusal,
  signInAs,
  standInServer,
  standInUser,
} from '../../../../testing/stand-in-server';
import { ProfileSetupScreen } from './profile-setup.screen';

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const typeName = (name: string) =>
  fireEvent.changeText(screen.getByLabelText('Name'), name);

function pickPhoto(base64?: string) {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg', base64 }] });
  return press('Add a photo');
}

beforeEach(async () => {
  await signInAs({ name: '' });
  standInServer.on(endpoints.changeProfile, () => standInUser);
  standInServer.on(endpoints.setPhoto, () => standInUser);
  renderWithProviders(<ProfileSetupScreen />);
});

test.each(['   ', '\u200b'])(
  'a name is required, and %j is none',
  async name => {
    typeName(name);
    await press('Continue');

    expect(await screen.findByText(/Enter your name/)).toBeOnTheScreen();
    expect(standInServer.callsTo(endpoints.changeProfile)).toEqual([]);
  },
);

test('the photo and the trimmed name are saved in one call', async () => {
  typeName(' Test Customer ');
  await pickPhoto('cGhvdG8=');
  await press('Continue');

  await waitFor(() =>
    expect(standInServer.callsTo(endpoints.setPhoto)).toMatchObject([
      { body: { name: 'Test Customer', base64: 'cGhvdG8=' } },
    ]),
  );
  expect(standInServer.callsTo(endpoints.changeProfile)).toEqual([]);
});

test('a stored photo can be removed', async () => {
  await signInAs({ photoUrl: '/photos/1' });
  renderWithProviders(<ProfileSetupScreen />);
  await press('Remove photo');
  await press('Continue');
  await waitFor(() =>
    expect(standInServer.callsTo(endpoints.changeProfile)).toMatchObject([
      { body: { photoUrl: null } },
    ]),
  );
});

test('a refused photo is dropped, and the rest can still be saved', async () => {
  standInServer.fail(endpoints.setPhoto, refusal('invalid_photo'));
  typeName('Test Customer');
  await pickPhoto('cGhvdG8=');
  await press('Continue');
  await screen.findByText(/could not read that photo/);

  await press('Continue');

  await waitFor(() =>
    expect(standInServer.callsTo(endpoints.changeProfile)).toHaveLength(1),
  );
});

test.each([
  [/not a photo/, undefined],
  [/too large/, 'A'.repeat(maxPhotoBytes * 2)],
])('a file that is %s is refused on the phone', async (message, base64) => {
  await pickPhoto(base64);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
