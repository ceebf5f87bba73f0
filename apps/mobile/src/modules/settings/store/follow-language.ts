import { focusManager } from '@tanstack/react-query';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { deviceLanguage, i18n } from '../../../shared/i18n';
import type { AppStore } from '../../../store/store';
import { preferencesSlice } from './preferences.slice';

const { unsentLanguage, welcomeLanguage } = preferencesSlice.selectors;

/** Speaks the profile's language. Before sign-in, the one chosen on Welcome, or else the phone's. */
export function followLanguage(store: AppStore): void {
  let ofDevice = deviceLanguage();

  function speak(): void {
    const state = store.getState();
    const language =
      unsentLanguage(state) ??
      queryClient.getQueryData(profileQuery.queryKey)?.language ??
      welcomeLanguage(state) ??
      ofDevice;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  store.subscribe(speak);
  queryClient.getQueryCache().subscribe(speak);
  // Android keeps the app running while its language is changed.
  focusManager.subscribe(() => {
    ofDevice = deviceLanguage();
    speak();
  });
}
