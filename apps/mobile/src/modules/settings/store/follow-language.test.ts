import { focusManager } from '@tanstack/react-query';
import { findBestLanguageTag } from 'react-native-localize';
import { i18n } from '../../../shared/i18n';
import { createStore } from '../../../store/store';
import { followLanguage } from './follow-language';
import { preferencesSlice } from './preferences.slice';

function returnWithPhoneIn(languageTag: string) {
  focusManager.setFocused(false);
  jest.mocked(findBestLanguageTag).mockReturnValue({ languageTag });
  focusManager.setFocused(true);
}

test("the app follows the phone's language until one is chosen", () => {
  const store = createStore();
  followLanguage(store);

  returnWithPhoneIn('lt');
  expect(i18n.language).toBe('lt');

  store.dispatch(preferencesSlice.actions.languageChosen('fi'));
  expect(i18n.language).toBe('fi');

  returnWithPhoneIn('en');
  expect(i18n.language).toBe('fi');
});
