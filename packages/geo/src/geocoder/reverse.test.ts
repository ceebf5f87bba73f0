import { describe, expect, it } from 'vitest';
import { sampleDoor, sampleFacts } from '../sample/testing';
import { sampleRegions } from '../testing';
import { createGeocoder } from './create-geocoder';
import { gazetteerOf } from './testing/gazetteer';

const { reverse } = createGeocoder(await sampleRegions());

const northOf = ({ lat, lng }, metres) => ({
  lat: lat + metres / 111_000,
  lng,
});

const municipality = (name, south, north) => ({
  name,
  border: {
    type: 'Polygon',
    coordinates: [
      [
        [24, south],
        [26, south],
        [26, north],
        [24, north],
        [24, south],
      ],
    ],
  },
});

describe('reverse lookup', () => {
  it.each([
    ['Bulevardi', '12', 'Lokkilahti'],
    ['Kirkkokatu', '5', 'Koivukoski'],
    ['Vilniaus g.', '12', 'Beržiškės'],
  ])(
    'names %s %s in %s, and leaves the pin where it was put',
    (street, houseNumber, town) => {
      const pin = northOf(sampleDoor(street, houseNumber, town), 5);
      expect(reverse(pin)).toMatchObject({
        ...pin,
        label: `${street} ${houseNumber}`,
        precision: 'house',
        street,
        houseNumber,
        town,
      });
    },
  );

  it('names only the street when the nearest house is a walk away', () => {
    const place = reverse(northOf(sampleFacts.stops.farm, 180));
    expect(place).toMatchObject({ label: 'Koivukoskentie', precision: 'pin' });
    expect(place.houseNumber).toBeUndefined();
  });

  it('gives coordinates and the town far from any house', () => {
    const pin = northOf(sampleFacts.stops.farm, 400);
    expect(reverse(pin)).toMatchObject({
      label: `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`,
      precision: 'pin',
      town: 'Koivukoski',
    });
  });

  it('gives only coordinates off the map', () => {
    expect(reverse({ lat: 10, lng: -20 })).toEqual({
      lat: 10,
      lng: -20,
      label: '10.00000, -20.00000',
      precision: 'pin',
    });
  });

  it('names the town around the pin when the nearest house is over the border', () => {
    const helsinki = { name: 'Helsinki', lat: 60, lng: 25 };
    const geocoder = createGeocoder([
      {
        ...gazetteerOf('FI', [[helsinki, 'Rajatie', ['1']]]),
        municipalities: [
          municipality('Helsinki', 59, 60.0004),
          municipality('Vantaa', 60.0004, 61),
        ],
      },
    ]);
    expect(geocoder.reverse(northOf(helsinki, 60))).toMatchObject({
      label: 'Rajatie 1',
      town: 'Vantaa',
    });
  });
});
