import {
  endpoints,
  type NewSavedPlace,
  type PlacedStop,
} from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import { reasonOf } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import { keptOffline, queryClient } from '../../../core/query/query-client';
import { isSameFlat } from '../rules/same-door';

export const addressBookQuery = queryOptions({
  ...keptOffline,
  queryKey: ['address-book'],
  queryFn: ({ signal }) => request(endpoints.getAddressBook, {}, { signal }),
});

const refresh = (): Promise<void> =>
  queryClient.invalidateQueries(addressBookQuery);

/**
 * Replaces the place of that id, or else the one at the same door. The list is
 * read first, since an earlier try may have been saved without our hearing of it.
 */
export async function savePlace(
  body: NewSavedPlace,
  { id, idempotencyKey }: { id?: string; idempotencyKey: string },
): Promise<void> {
  const { saved } = await request(endpoints.getAddressBook);
  const old =
    saved.find(entry => entry.id === id) ??
    saved.find(({ place }) => isSameFlat(place, body.place));
  await (old
    ? request(endpoints.replaceSavedPlace, { params: { id: old.id }, body })
    : request(endpoints.savePlace, { body }, { idempotencyKey }));
  await refresh();
}

function unlessGone(error: unknown): void {
  if (reasonOf(error) !== 'not_found') throw error;
}

export const removeSavedPlace = (id: string): Promise<void> =>
  request(endpoints.removeSavedPlace, { params: { id } })
    .catch(unlessGone)
    .then(refresh);

/** In turn, so that the last one given is the newest. */
export async function addRecentPlaces(stops: PlacedStop[]): Promise<void> {
  for (const body of stops) await request(endpoints.addRecentPlace, { body });
  await refresh();
}

export const removeRecentPlace = (id: string): Promise<void> =>
  request(endpoints.removeRecentPlace, { params: { id } })
    .catch(unlessGone)
    .then(refresh);

export const clearRecentPlaces = (): Promise<void> =>
  request(endpoints.clearRecentPlaces).then(refresh);
