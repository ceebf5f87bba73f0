import { formatNear, metresBetween } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import { sampleDoor, sampleFacts } from '../../sample/testing';
import { sampleRegions } from '../../testing';
import { createGeocoder } from '../create-geocoder';

const geocoder = createGeocoder(await sampleRegions());
const stopsIn = (text: string) =>
  geocoder.parseMessage(text, sampleFacts.centres.lokkilahti).stops;

const inFinland = `
  60.2101, 25.0377
  (60.2101000,25.0377000)
  60,2101 25,0377
  25.0377, 60.2101
  60.2101° N, 25.0377° E
  60,2101° P, 25,0377° I
  60°12'36.4"N 25°02'15.7"E
  60°12′36.4″N, 25°2′15.7″E
  N 60° 12.606' E 025° 02.262'
  lat 60.2101 lon 25.0377
  N 6676426 E 391253
  9GG7626Q+23
  https://plus.codes/9GG7626Q+23
  geo:60.2101,25.0377;u=35
  geo:0,0?q=60.2101,25.0377(Koti)
  https://maps.google.com/?q=60.2101,25.0377
  maps.google.com/maps?q=loc:60.2101,+25.0377
  https://www.google.com/maps/search/?api=1&query=60.2101%2C25.0377
  https://www.google.com/maps/@60.2101,25.0377,18z
  https://www.google.fi/maps/place/Kauppa/@60.2,25.01,15z/data=!4m6!3m5!8m2!3d60.2101!4d25.0377!16s%2Fg%2F11
  https://www.google.com/maps/place/60%C2%B012'36.4%22N+25%C2%B002'15.7%22E/@60.2,25.01,15z
  https://www.google.com/maps/dir//60.2101,25.0377/@60.2,25.01,15z
  https://www.google.com/maps/dir/?api=1&destination=60.2101,25.0377
  https://maps.apple.com/?address=Siilitie%209&ll=60.2101,25.0377&q=Pin
  https://maps.apple.com/place?coordinate=60.2101,25.0377&name=Pin
  https://www.openstreetmap.org/?mlat=60.2101&mlon=25.0377#map=15/60.2/25.01
  https://www.openstreetmap.org/#map=19/60.2101/25.0377
  https://waze.com/ul?ll=60.2101,25.0377&navigate=yes
  https://www.waze.com/live-map/directions?to=ll.60.2101%2C25.0377
  https://www.bing.com/maps?cp=60.2101~25.0377&lvl=17
  https://share.here.com/l/60.2101,25.0377
  https://osmand.net/map?pin=60.2101,25.0377#15/60.2/25.01
  https://mapy.cz/zakladni?x=25.0377&y=60.2101&z=17
  https://asiointi.maanmittauslaitos.fi/karttapaikka/?share=customMarker&n=6676426.3&e=391253.1&zoom=11`;

const inLithuania = `
  54,6872° Š, 25,2797° R
  X: 6061949 Y: 582510
  LKS-94 582510, 6061949
  https://www.maps.lt/map/default.aspx?lang=lt#q=54.6872%2C%2025.2797
  https://www.maps.lt/map/default.aspx?lang=lt#obj=582510;6061949;Vieta;&xy=582000,6061000&z=5000
  https://yandex.com/maps/?ll=25.27%2C54.68&z=17&pt=25.2797,54.6872`;

describe.each([
  [{ lat: 60.2101, lng: 25.0377 }, inFinland],
  [{ lat: 54.6872, lng: 25.2797 }, inLithuania],
])('the pin is at %j', (point, forms) => {
  test.each(forms.trim().split(/\n +/))('%s', form => {
    for (const text of [form, `Olen täällä ${form}, tule klo 18.`]) {
      expect(
        stopsIn(text).map(({ place }) => metresBetween(place, point) < 10),
      ).toEqual([true]);
    }
  });
});

test.each([
  'Hinta 60.50, 24.90 toimitus',
  'Mitat 55,5 x 24,5',
  'Tilaukset 6676426 391253',
  'Ovikoodi 2345+67',
  '626Q+23',
  'geo:95.1,25.0',
  'https://www.example.fi/haku?lat=60.2101&lon=25.0377',
])('%s is no pin', text => {
  expect(stopsIn(text)).toEqual([]);
});

test('a short plus code is completed from its town', () => {
  const [stop] = stopsIn('CX22+22 Lokkilahti');
  expect(metresBetween(stop!.place, { lat: 60.4, lng: 25.95 })).toBeLessThan(
    10,
  );
});

test('two pins take their roles from the words around them', () => {
  const { pickup, dropoff } = sampleFacts.trips.finnish;
  expect(
    stopsIn(`Vienti ${formatNear(dropoff)} ja nouto ${formatNear(pickup)}`),
  ).toMatchObject([
    { role: 'dropoff', place: { label: dropoff.address } },
    { role: 'pickup', place: { label: pickup.address } },
  ]);
});

test('an address and a pin at its door are one stop, named by the one and placed by the other', () => {
  const { lat, lng } = sampleDoor('Siilitie', '7');
  expect(
    stopsIn(`Siilitie 9 B 4 https://maps.google.com/?q=${lat},${lng}`),
  ).toMatchObject([{ place: { label: 'Siilitie 9', unit: 'B 4', lat, lng } }]);
  expect(stopsIn('Kirkkokatu 5, Haukivaara geo:60.55,25.99')).toMatchObject([
    {
      place: {
        label: 'Kirkkokatu 5',
        precision: 'pin',
        lat: 60.55,
        lng: 25.99,
      },
    },
  ]);
});
