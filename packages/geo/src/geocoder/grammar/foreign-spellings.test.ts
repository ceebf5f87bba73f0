import { expect, it } from 'vitest';
import { createGeocoder } from '../create-geocoder';
import { gazetteerOf } from '../testing/gazetteer';
import { searcher } from '../testing/rows';

const vilnius = { name: 'Vilnius', lat: 54.7, lng: 25.3 };
const map = gazetteerOf(
  'LT',
  [
    'Aušros Vartų g.',
    'Žirmūnų g.',
    'Gedimino pr.',
    'Kalvarijų g.',
    'Pylimo g.',
    'Vokiečių g.',
    'Žalgirio g.',
    'Šeškinės g.',
    'A. Mickevičiaus g.',
  ].map(name => [vilnius, name, ['2', '12', '12A']]),
);
map.streets[0].otherNames = ['ulica Ostrobramska'];
const { places } = searcher(createGeocoder([map]), vilnius);

it.each([
  ['ул. Жирмуну 12, кв. 45', 'Žirmūnų g. 12', '45'],
  ['вул. Жирмуну, буд. 12, кв. 4, Вільнюс', 'Žirmūnų g. 12', '4'],
  ['ulica Zhirmunu 12 kv 45', 'Žirmūnų g. 12', '45'],
  ['Жирмуну 12 подъезд 2', 'Žirmūnų g. 12', undefined],
  ['проспект Гедиминаса 12 в Вильнюсе', 'Gedimino pr. 12', undefined],
  ['Kalvarijų g. 12А', 'Kalvarijų g. 12A', undefined],
  ['Калварию 12а', 'Kalvarijų g. 12A', undefined],
  ['ul. Kalwaryjska 12/3, Wilno', 'Kalvarijų g. 12', '3'],
  ['г. Вильнюс, ул. Пилимо, д. 12', 'Pylimo g. 12', undefined],
  ['улица Вокечю 12', 'Vokiečių g. 12', undefined],
  ['Жальгирё 12-5', 'Žalgirio g. 12', '5'],
  ['ul. Žalgirio 12 m. 7', 'Žalgirio g. 12', '7'],
  ['Szeszkines 12', 'Šeškinės g. 12', undefined],
  ['ul. Mickiewicza 12', 'A. Mickevičiaus g. 12', undefined],
  ['ul. Ostrobramska 12', 'Aušros Vartų g. 12', undefined],
])('%j is %j', (query, label, unit) => {
  expect(places(query)[0]).toMatchObject({ label, unit, sure: true });
});

it('asks when the typed kind of street is another', () => {
  expect(places('ул. Гедиминаса 12')[0]).toMatchObject({
    label: 'Gedimino pr. 12',
    sure: false,
  });
});
