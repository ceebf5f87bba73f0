import { z } from 'zod';
import {
  addressBookSchema,
  newSavedPlaceSchema,
  savedPlaceSchema,
} from '../address-book';
import type { Endpoint } from '../endpoint';
import { pointQuerySchema } from '../geometry';
import { messageSchema, parsedMessageSchema } from '../messages';
import { placedEntranceSchema, placedStopSchema, placeSchema } from '../places';
import { placeQuerySchema, searchResultSchema } from '../search';
import { byIdSchema, doneSchema } from '../values';

export const placeEndpoints = {
  searchPlaces: {
    method: 'get',
    path: '/places',
    summary: 'Suggest places for typed text, best first',
    query: placeQuerySchema,
    reply: searchResultSchema,
  },
  namePoint: {
    method: 'get',
    path: '/places/reverse',
    summary: 'Name a point, leaving it where it is',
    query: pointQuerySchema,
    reply: z.object({ place: placeSchema }),
  },
  listEntrances: {
    method: 'get',
    path: '/places/entrances',
    summary:
      'List the doors of the building at a point, or of an address near it',
    query: pointQuerySchema.extend(
      placeSchema.pick({ street: true, houseNumber: true }).shape,
    ),
    reply: z.object({ entrances: z.array(placedEntranceSchema) }),
  },
  parseMessage: {
    method: 'post',
    path: '/places/parse',
    summary: 'Find the stops in a pasted message',
    body: messageSchema,
    reply: parsedMessageSchema,
  },
  getAddressBook: {
    method: 'get',
    path: '/me/places',
    summary: 'List saved and recent places',
    reply: addressBookSchema,
  },
  savePlace: {
    method: 'post',
    path: '/me/places/saved',
    summary: 'Save a place',
    creates: true,
    body: newSavedPlaceSchema,
    reply: savedPlaceSchema,
    refusals: ['too_many_saved_places'],
  },
  replaceSavedPlace: {
    method: 'put',
    path: '/me/places/saved/{id}',
    summary: 'Rename or change a saved place',
    params: byIdSchema,
    body: newSavedPlaceSchema,
    reply: savedPlaceSchema,
  },
  removeSavedPlace: {
    method: 'delete',
    path: '/me/places/saved/{id}',
    summary: 'Remove a saved place',
    params: byIdSchema,
    reply: doneSchema,
  },
  addRecentPlace: {
    method: 'put',
    path: '/me/places/recent',
    summary: 'Put a place first among the recent ones',
    body: placedStopSchema,
    reply: doneSchema,
  },
  removeRecentPlace: {
    method: 'delete',
    path: '/me/places/recent/{id}',
    summary: 'Remove one recent place',
    params: byIdSchema,
    reply: doneSchema,
  },
  clearRecentPlaces: {
    method: 'delete',
    path: '/me/places/recent',
    summary: 'Clear the recent places',
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
