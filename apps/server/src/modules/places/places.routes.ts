import { endpoints } from '@cargo-ride/contract';
import type { BaseMap } from '@cargo-ride/geo/base-map';
import type { Geocoder } from '@cargo-ride/geo/geocoder';
import type { Core } from '../../core/core';
import { route, type Route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { createRateLimit } from '../../core/rate-limits';
import type { Settings } from '../../core/settings';
import { eraseAddressBook } from './address-book';
import { addressBookRoutes } from './address-book.routes';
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
    route(
      endpoints.listEntrances,
      ({ query }) => ({ entrances: geocoder.entrances(query) }),
      { budget: 'keystrokesByUser' },
    ),
    messageRoute(geocoder, settings),
    ...addressBookRoutes(db),
  ],
  files: tileFiles(baseMap),
  eraseUser: eraseAddressBook,
});
