import { restoreDevelopmentServer } from '../core/api/server-url';
import { makeQueriesFollowDevice } from '../core/network';
import {
  keepOfflineCacheSaved,
  restoreOfflineCache,
} from '../core/query/offline-cache';
import { reportSessionTo, restoreSession } from '../core/session/session';
import { followLanguage } from '../modules/settings/store/follow-language';
import { createStore, restoreStore, type AppStore } from '../store/store';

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

  reportSessionTo(store.dispatch);
  await restoreSession();
  return store;
}
