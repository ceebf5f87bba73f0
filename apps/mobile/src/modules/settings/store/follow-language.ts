import type { Language } from '@cargo-ride/contract';
import { focusManager, MutationObserver, noop } from '@tanstack/react-query';
import { profileQuery } from '../../../core/query/profile.query';
import { queryClient } from '../../../core/query/query-client';
import { sessionSlice } from '../../../core/session/session.slice';
import { deviceLanguage, i18n } from '../../../shared/i18n';
import type { AppStore } from '../../../store/store';
import { changeProfile } from '../repositories/account.repository';
import { preferencesSlice } from './preferences.slice';

const { unsentLanguage, welcomeLanguage } = preferencesSlice.selectors;
const { languageSent } = preferencesSlice.actions;
const { isLive } = sessionSlice.selectors;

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

  // The phone switches at once, and the profile follows when it can.
  const sending = new MutationObserver(queryClient, {
    // In turn, so that the last choice is the one that stays.
    scope: { id: 'language' },
    mutationFn: (language: Language) => changeProfile({ language }),
    onSuccess: (_, language) => store.dispatch(languageSent(language)),
  });
  let lastDue: Language | null = null;

  function send(): void {
    const state = store.getState();
    const due = isLive(state) ? unsentLanguage(state) : null;
    if (due && due !== lastDue) sending.mutate(due).catch(noop);
    lastDue = due;
  }

  store.subscribe(speak);
  store.subscribe(send);
  queryClient.getQueryCache().subscribe(speak);
  // Android keeps the app running while its language is changed.
  focusManager.subscribe(() => {
    ofDevice = deviceLanguage();
    speak();
  });
}
