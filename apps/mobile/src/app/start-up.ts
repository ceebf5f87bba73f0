import { restoreDevelopmentServer } from '../core/api/server-url';
import { clearNotifications } from '../core/device/notifications';
import { makeQueriesFollowDevice } from '../core/query/follow-device';
import {
  keepOfflineCacheSaved,
  restoreOfflineCache,
} from '../core/query/offline-cache';
import { queryClient } from '../core/query/query-client';
import { onSignedOut, restoreSession } from '../core/session/session';
import { signedOut } from '../core/storage/stored-slice';
import { preferencesSlice } from '../modules/settings/store/preferences.slice';
import { i18n } from '../shared/i18n';
import { createStore, restoreStore, type AppStore } from '../store/store';

function applyChosenLanguage(store: AppStore): void {
  const chosen = preferencesSlice.selectors.chosenLanguage(store.getState());
  if (chosen && chosen !== i18n.language) void i18n.changeLanguage(chosen);
}

function forgetUser(store: AppStore): void {
  store.dispatch(signedOut());
  queryClient.clear();
  void clearNotifications();
}

/** Reads what the phone has kept. It waits for no network. */
export async function startUp(): Promise<AppStore> {
  const store = createStore();
  store.subscribe(() => applyChosenLanguage(store));
  makeQueriesFollowDevice();

  await Promise.allSettled([
    restoreStore(store),
    restoreOfflineCache(),
    restoreDevelopmentServer(),
  ]);
  keepOfflineCacheSaved();

  onSignedOut(() => forgetUser(store));
  await restoreSession();
  return store;
}
