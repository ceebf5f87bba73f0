import { endpoints } from '@cargo-ride/contract';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { endSession, reportSessionTo } from '../../../core/session/session';
import { sessionSlice } from '../../../core/session/session.slice';
import { i18n } from '../../../shared/i18n';
import { createStore } from '../../../store/store';
import {
  noAnswer,
  signInAs,
  standInServer,
} from '../../../testing/stand-in-server';
import { followLanguage } from './follow-language';
import { preferencesSlice } from './preferences.slice';

const { actions } = preferencesSlice;
const store = createStore();
followLanguage(store);
reportSessionTo(store.dispatch);

function returnWithPhoneIn(languageTag: string) {
  focusManager.setFocused(false);
  jest.mocked(findBestLanguageTag).mockReturnValue({ languageTag });
  focusManager.setFocused(true);
}

test("the app follows the phone's language until one is chosen", () => {
  returnWithPhoneIn('lt');
  expect(i18n.language).toBe('lt');

  store.dispatch(actions.welcomeLanguageChosen('fi'));
  expect(i18n.language).toBe('fi');

  returnWithPhoneIn('en');
  expect(i18n.language).toBe('fi');
});

test("on a shared phone the profile's language wins, and no choice passes to the next user", async () => {
  store.dispatch(actions.welcomeLanguageChosen('en'));
  await signInAs({ language: 'fi' });
  expect(i18n.language).toBe('fi');
  expect(store.getState().preferences.unsentLanguage).toBeNull();

  store.dispatch(actions.profileLanguageChosen('lt'));
  store.dispatch(actions.notificationsSwitched(false));
  expect(i18n.language).toBe('lt');

  await endSession();
  expect(i18n.language).toBe('en');
  expect(store.getState().preferences).toMatchObject({
    unsentLanguage: null,
    wantsNotifications: true,
  });
});

test('a choice reaches the profile once the link is up, and is sent again if it was lost', async () => {
  const user = await signInAs();
  const sent = () => standInServer.callsTo(endpoints.changeProfile);
  const reconnect = () =>
    [false, true].map(sessionSlice.actions.linkChanged).forEach(store.dispatch);
  standInServer.fail(endpoints.changeProfile, noAnswer());
  store.dispatch(actions.profileLanguageChosen('lt'));
  reconnect();
  await waitFor(() => expect(sent()).toHaveLength(1));

  standInServer.on(endpoints.changeProfile, ({ body }) => ({
    ...user,
    ...body,
  }));
  reconnect();
  await waitFor(() =>
    expect(store.getState().preferences.unsentLanguage).toBeNull(),
  );
  expect(sent()).toHaveLength(2);
  expect(i18n.language).toBe('lt');
});
