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
import { followLanguage } from '../modules/settings/store/follow-language';
import { createStore, restoreStore, type AppStore } from '../store/store';

function forgetUser(store: AppStore): void {
  store.dispatch(signedOut());
  queryClient.clear();
  void clearNotifications();
}

/** Reads what the phone has kept. It waits for no network. */
export async function startUp(): Promise<AppStore> {
  const store = createStore();
  followLanguage(store);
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
