import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pushService } from '../core/push/push-service';
import { preferencesSlice } from '../modules/settings/store/preferences.slice';
import { renderWithProviders } from '../testing/render';
import { SessionTasks } from './session-tasks.component';

const message = {
  id: 'order-1',
  title: 'Your driver is here',
  body: 'ABC-123',
};
const push = () => act(async () => pushService.emit(message));

beforeEach(() => {
  AppState.currentState = 'background';
});

test('a push becomes a local notification', async () => {
  renderWithProviders(<SessionTasks />);

  await push();

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining(message),
  );
});

test.each([
  ['the app is on screen', () => (AppState.currentState = 'active')],
  [
    'the user turned them off',
    store =>
      store.dispatch(preferencesSlice.actions.notificationsSwitched(false)),
  ],
  [
    'the system blocks them',
    () =>
      jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus.DENIED,
      }),
  ],
])('none is shown when %s', async (_, arrange) => {
  const { store } = renderWithProviders(<SessionTasks />);
  act(() => void arrange(store));

  await push();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
