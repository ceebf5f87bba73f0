import { endpoints } from '@cargo-ride/contract';
import type { BaseMap } from '@cargo-ride/geo/base-map';
import type { Geocoder } from '@cargo-ride/geo/geocoder';
import type { Core } from '../../core/core';
import { route, type Route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import type { Settings } from '../../core/settings';
import { eraseAddressBook } from './address-book';
import { addressBookRoutes } from './address-book.routes';
import { createPacer, messageAllowance, searchAllowance } from './places.pace';
import { tileFiles } from './tiles';

function textRoutes(geocoder: Geocoder, settings: Settings): Route[] {
  // Apart, so that a pasted message never slows the typing after it.
  const paceSearch = createPacer(searchAllowance, settings);
  const paceMessage = createPacer(messageAllowance, settings);
  return [
    route(
      endpoints.searchPlaces,
      ({ userId, query }) =>
        paceSearch(userId, () => geocoder.search(query.q, query.near)),
      { budget: 'keystrokesByUser' },
    ),
    route(endpoints.parseMessage, ({ userId, body }) =>
      paceMessage(userId, () => geocoder.parseMessage(body.text, body.near)),
    ),
  ];
}

export const placesModule = (
  { db, settings }: Core,
  { geocoder, baseMap }: { geocoder: Geocoder; baseMap: BaseMap },
): ServerModule => ({
  routes: [
    ...textRoutes(geocoder, settings),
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
    ...addressBookRoutes(db),
  ],
  files: tileFiles(baseMap),
  eraseUser: eraseAddressBook,
});
