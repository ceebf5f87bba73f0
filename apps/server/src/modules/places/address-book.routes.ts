import { endpoints } from '@cargo-ride/contract';
import type { Db } from '../../core/db/database';
import { recentPlaces, savedPlaces } from '../../core/db/schema';
import { done, route, type Route } from '../../core/http/route';
import {
  addRecentPlace,
  clearRecentPlaces,
  readAddressBook,
  removePlace,
  replaceSavedPlace,
  savePlace,
} from './address-book';

export const addressBookRoutes = (db: Db): Route[] => [
  route(endpoints.getAddressBook, ({ userId }) => readAddressBook(db, userId)),
  route(endpoints.savePlace, ({ userId, creationId, body }) =>
    savePlace(db, { userId, id: creationId }, body),
  ),
  route(endpoints.replaceSavedPlace, ({ userId, params, body }) =>
    replaceSavedPlace(db, { userId, id: params.id }, body),
  ),
  route(endpoints.removeSavedPlace, async ({ userId, params }) => {
    await removePlace(db, savedPlaces, { userId, id: params.id });
    return done;
  }),
  route(endpoints.addRecentPlace, async ({ userId, body }) => {
    await addRecentPlace(db, userId, body);
    return done;
  }),
  route(endpoints.removeRecentPlace, async ({ userId, params }) => {
    await removePlace(db, recentPlaces, { userId, id: params.id });
    return done;
  }),
  route(endpoints.clearRecentPlaces, async ({ userId }) => {
    await clearRecentPlaces(db, userId);
    return done;
  }),
];
