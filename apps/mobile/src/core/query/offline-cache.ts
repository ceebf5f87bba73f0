import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/query-persist-client-core';
import { noop } from '@tanstack/react-query';
import { storage } from '../device/storage';
import { activeSession } from '../session/session';
import { queryClient } from './query-client';

/** Raise it when a kept reply changes shape: the old copy is then fetched anew. */
const formatVersion = '1';

const options: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage,
    key: 'queries',
    throttleTime: 250,
  }),
  buster: formatVersion,
  maxAge: Infinity,
  dehydrateOptions: {
    // By data and not by status, so that a failed refetch loses nothing.
    shouldDehydrateQuery: ({ meta, state }) =>
      !!activeSession() &&
      meta?.keptOffline === true &&
      state.data !== undefined,
    // Of a paged list only the first page is kept, so that the copy stays small.
    serializeData: data =>
      data?.pageParams
        ? {
            pages: data.pages.slice(0, 1),
            pageParams: data.pageParams.slice(0, 1),
          }
        : data,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/** Loads the kept queries. A damaged copy is dropped. */
export const restoreOfflineCache = (): Promise<void> =>
  persistQueryClientRestore(options).catch(noop);

export const keepOfflineCacheSaved = (): (() => void) =>
  persistQueryClientSubscribe(options);
