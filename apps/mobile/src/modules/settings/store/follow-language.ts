import { focusManager } from '@tanstack/react-query';
import { deviceLanguage, i18n } from '../../../shared/i18n';
import type { AppStore } from '../../../store/store';
import { preferencesSlice } from './preferences.slice';

const { chosenLanguage } = preferencesSlice.selectors;

/** Speaks the language chosen in the app or, until one is, the phone's. */
export function followLanguage(store: AppStore): void {
  function speak(unlessChosen: string): void {
    const language = chosenLanguage(store.getState()) ?? unlessChosen;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }
  store.subscribe(() => speak(i18n.language));
  // Android keeps the app running while its language is changed.
  focusManager.subscribe(() => speak(deviceLanguage()));
}
