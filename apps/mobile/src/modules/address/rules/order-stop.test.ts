import { stopSchema, type Place } from '@cargo-ride/contract';
import { aHouse, anUnmappedAddress, details } from '../testing/a-place';
import { unnamedPin } from './address-text';
import { fromStop, toStop } from './order-stop';

const door = { kind: 'staircase', ref: 'B' } as const;

it.each<[string, Place]>([
  [
    'Siilitie 9, Lokkilahti',
    aHouse('Siilitie', '9', { unit: 'B 7', entrance: door }),
  ],
  [
    'Kala, Liha & Co, Kauppakatu 8, Lokkilahti',
    aHouse('Kauppakatu', '8', { label: 'Kala, Liha & Co', precision: 'place' }),
  ],
  [
    'Tehtaankatu 17, Lokkilahti',
    aHouse('Tehtaankatu', '17', {
      precision: 'interpolated',
      between: ['15', '19'],
    }),
  ],
  ['Koulukatu 3, Haukivaara', anUnmappedAddress('Koulukatu 3')],
  ['60.40000, 25.95000', unnamedPin({ lat: 60.4, lng: 25.95 })],
])('an order carries "%s" whole, with its precision', (address, place) => {
  const ordered = stopSchema.parse(toStop({ place, ...details }));
  expect(ordered).toMatchObject({ address, precision: place.precision });
  expect(fromStop(ordered)).toEqual({ place, ...details });
});

it.each([
  'Siilitie 9, Lokkilahti',
  'Lokkimarket, Kauppakatu 8, Lokkilahti',
  '60.40000, 25.95000',
])('sends an order of 0.1.0 to "%s" again unchanged', address => {
  const stop = {
    lat: 60.4,
    lng: 25.95,
    address,
    street: 'Siilitie',
    unit: 'B 7',
    note: 'Gate',
    contactPhone: '+358401234567',
  };
  expect(toStop(fromStop(stop))).toMatchObject(stop);
});
