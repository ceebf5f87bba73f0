import { endpoints } from '@cargo-ride/contract';
import type { BaseMap } from '@cargo-ride/geo/base-map';
import type { Geocoder } from '@cargo-ride/geo/geocoder';
import type { Core } from '../../core/core';
import { done, route, type Route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { createRateLimit } from '../../core/rate-limits';
import type { Settings } from '../../core/settings';
import {
  addRecentPlace,
  clearRecentPlaces,
  eraseAddressBook,
  readAddressBook,
  removeSavedPlace,
  replaceSavedPlace,
  savePlace,
} from './address-book';
import { tileFiles } from './tiles';

function messageRoute(geocoder: Geocoder, settings: Settings): Route {
  const limitRate = createRateLimit('messageCharactersByUser', settings);
  return route(endpoints.parseMessage, async ({ userId, body }) => {
    await limitRate(userId, body.text.length);
    return geocoder.parseMessage(body.text, body.near);
  });
}

export const placesModule = (
  { db, settings }: Core,
  { geocoder, baseMap }: { geocoder: Geocoder; baseMap: BaseMap },
): ServerModule => ({
  routes: [
    route(
      endpoints.searchPlaces,
      ({ query }) => geocoder.search(query.q, query.near),
      { budget: 'keystrokesByUser' },
    ),
    route(
      endpoints.namePoint,
      ({ query }) => ({ place: geocoder.reverse(query) }),
      { budget: 'keystrokesByUser' },
    ),
    messageRoute(geocoder, settings),
    route(endpoints.getAddressBook, ({ userId }) =>
      readAddressBook(db, userId),
    ),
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
    route(endpoints.clearRecentPlaces, async ({ userId }) => {
      await clearRecentPlaces(db, userId);
      return done;
    }),
  ],
  files: tileFiles(baseMap),
  eraseUser: eraseAddressBook,
});
