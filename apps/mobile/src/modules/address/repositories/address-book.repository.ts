import {
  endpoints,
  type NewSavedPlace,
  type PlacedStop,
} from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { reasonOf } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import { newId } from '../../../core/ids';
import { keptOffline, queryClient } from '../../../core/query/query-client';
import { savedAt } from '../rules/same-door';

export const addressBookQuery = queryOptions({
  ...keptOffline,
  queryKey: ['address-book'],
  queryFn: ({ signal }) => request(endpoints.getAddressBook, {}, { signal }),
});

const refresh = (): Promise<void> =>
  queryClient.invalidateQueries(addressBookQuery);

/**
 * Saves one place, however often it is tried and whatever changes between tries.
 * The list is read first, since a try may have been saved without our hearing of it.
 */
export function placeSaver(
  id?: string,
): (body: NewSavedPlace) => Promise<void> {
  let sent: { body: NewSavedPlace; idempotencyKey: string } | undefined;

  return async body => {
    const { saved } = await request(endpoints.getAddressBook);
    const old =
      saved.find(entry => entry.id === id) ??
      (sent && savedAt(saved, sent.body.place)) ??
      savedAt(saved, body.place);

    if (old) {
      const params = { id: old.id };
      await request(endpoints.replaceSavedPlace, { params, body });
    } else {
      if (!sent || !isEqual(sent.body, body))
        sent = { body, idempotencyKey: newId() };
      const { idempotencyKey } = sent;
      await request(endpoints.savePlace, { body }, { idempotencyKey });
    }
    await refresh();
  };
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
