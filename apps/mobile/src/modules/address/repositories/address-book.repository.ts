import {
  endpoints,
  type NewSavedPlace,
  type PlacedStop,
  type SavedPlace,
} from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import { request } from '../../../core/api/request';
import { newId } from '../../../core/ids';
import { keptOffline, queryClient } from '../../../core/query/query-client';

export const addressBookQuery = queryOptions({
  ...keptOffline,
  queryKey: ['address-book'],
  queryFn: ({ signal }) => request(endpoints.getAddressBook, {}, { signal }),
});

const refresh = (): Promise<void> =>
  queryClient.invalidateQueries(addressBookQuery);

export const addSavedPlace = (body: NewSavedPlace): Promise<void> =>
  request(endpoints.savePlace, { body }, { idempotencyKey: newId() }).then(
    refresh,
  );

export const replaceSavedPlace = ({ id, ...body }: SavedPlace): Promise<void> =>
  request(endpoints.replaceSavedPlace, { params: { id }, body }).then(refresh);

export const removeSavedPlace = (id: string): Promise<void> =>
  request(endpoints.removeSavedPlace, { params: { id } }).then(refresh);

/** In turn, so that the last one given is the newest. */
export async function addRecentPlaces(stops: PlacedStop[]): Promise<void> {
  for (const body of stops) await request(endpoints.addRecentPlace, { body });
  await refresh();
}

export const clearRecentPlaces = (): Promise<void> =>
  request(endpoints.clearRecentPlaces).then(refresh);
