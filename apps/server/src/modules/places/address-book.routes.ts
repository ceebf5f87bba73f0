import { endpoints } from '@cargo-ride/contract';
import type { Db } from '../../core/db/database';
import { done, route, type Route } from '../../core/http/route';
import {
  addRecentPlace,
  clearRecentPlaces,
  readAddressBook,
  removeRecentPlace,
  removeSavedPlace,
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
    await removeSavedPlace(db, { userId, id: params.id });
    return done;
  }),
  route(endpoints.addRecentPlace, async ({ userId, body }) => {
    await addRecentPlace(db, userId, body);
    return done;
  }),
  route(endpoints.removeRecentPlace, async ({ userId, params }) => {
    await removeRecentPlace(db, { userId, id: params.id });
    return done;
  }),
  route(endpoints.clearRecentPlaces, async ({ userId }) => {
    await clearRecentPlaces(db, userId);
    return done;
  }),
];
