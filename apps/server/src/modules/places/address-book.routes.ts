import { endpoints } from '@cargo-ride/contract';
import type { Db } from '../../core/db/database';
import { recentPlaces, savedPlaces } from '../../core/db/schema';
import { route, type Route } from '../../core/http/route';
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
  route(endpoints.removeSavedPlace, ({ userId, params }) =>
    removePlace(db, savedPlaces, { userId, id: params.id }),
  ),
  route(endpoints.addRecentPlace, ({ userId, body }) =>
    addRecentPlace(db, userId, body),
  ),
  route(endpoints.removeRecentPlace, ({ userId, params }) =>
    removePlace(db, recentPlaces, { userId, id: params.id }),
  ),
  route(endpoints.clearRecentPlaces, ({ userId }) =>
    clearRecentPlaces(db, userId),
  ),
];
