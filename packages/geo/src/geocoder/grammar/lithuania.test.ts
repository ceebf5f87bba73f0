import { describe, expect, it } from 'vitest';
import { sampleFacts } from '../../sample/testing';
import { sampleRegions } from '../../testing';
import { createGeocoder } from '../create-geocoder';
import { searcher } from '../testing/rows';

const { places, firstRow } = searcher(
  createGeocoder(await sampleRegions()),
  sampleFacts.centres.liepiskis,
);

describe('a Lithuanian street', () => {
  it.each([
    ['its type spelt out', 'Gedimino prospektas 9', 'Gedimino pr. 9'],
    ['its type inflected', 'Ozo gatvėje 25', 'Ozo g. 25'],
    ['its type first', 'pr. Gedimino 9', 'Gedimino pr. 9'],
    ['its English name', 'Gediminas avenue 9', 'Gedimino pr. 9'],
    ['no type', 'Konstitucijos 7A', 'Konstitucijos pr. 7A'],
    ['the wrong type', 'Gedimino g. 9', 'Gedimino pr. 9'],
    ['no accents', 'zalgirio g 90', 'Žalgirio g. 90'],
    ['accents spelt out', 'Zhalgirio 90', 'Žalgirio g. 90'],
    ['no spaces', 'ozog.25', 'Ozo g. 25'],
    ['a typo', 'Gedinimo pr. 9', 'Gedimino pr. 9'],
    ['half a name', 'Konstit 7', 'Konstitucijos pr. 7'],
    ['an initial joined', 'J.Basanaviciaus 5', 'J. Basanavičiaus g. 5'],
    [
      'the given name spelt out',
      'Jono Basanavičiaus g. 5',
      'J. Basanavičiaus g. 5',
    ],
    ['the initial last', 'Kudirkos V. g. 4', 'V. Kudirkos g. 4'],
    ['no initial', 'Basanaviciaus 5', 'J. Basanavičiaus g. 5'],
    ['a second initial', 'Dariaus ir S. Girėno g. 4', 'Dariaus ir Girėno g. 4'],
    ['an inner word left out', 'Dariaus Girėno 4', 'Dariaus ir Girėno g. 4'],
    [
      'a digit in the name',
      'Kryžiokų Sodų 9-oji g. 11',
      'Kryžiokų Sodų 9-oji g. 11',
    ],
    ['a bare ordinal', 'kryzioku sodu 9 g. 11', 'Kryžiokų Sodų 9-oji g. 11'],
    [
      'the ordinal as a word',
      'Kryžiokų Sodų devintoji g. 11',
      'Kryžiokų Sodų 9-oji g. 11',
    ],
    [
      'the ordinal first',
      '9-oji Kryžiokų Sodų g. 8',
      'Kryžiokų Sodų 9-oji g. 8',
    ],
    [
      'the ordinal second',
      'Kryžiokų 9-oji Sodų g. 8',
      'Kryžiokų Sodų 9-oji g. 8',
    ],
    [
      'no word before the ordinal',
      'Kryžiokų 9-oji g. 8',
      'Kryžiokų Sodų 9-oji g. 8',
    ],
    ['a short word', 'Kryžiokų sod. 9-oji g. 8', 'Kryžiokų Sodų 9-oji g. 8'],
    [
      'a letter dropped before a digit',
      'Vasari 16-osios g. 5',
      'Vasario 16-osios g. 5',
    ],
    ['a village’s type', 'Ozo k. 25', 'Ozo g. 25'],
    ['a date for a name', 'Vasario 16 5', 'Vasario 16-osios g. 5'],
    ['an inflected town', 'Ozo g. 25 Liepiškyje', 'Ozo g. 25'],
    [
      'the order of documents',
      'Liepiškio m. sav., Liepiškio m., Ozo g. 25',
      'Ozo g. 25',
    ],
    [
      'that order without commas',
      'Liepiškio m. sav. Liepiškio m. Ozo g. 25',
      'Ozo g. 25',
    ],
    [
      'the order of mail',
      'Gedimino pr. 9, LT-01103 Liepiškis, Lietuva',
      'Gedimino pr. 9',
    ],
    ['a company', 'UAB „Baldai“, Ozo g. 25', 'Ozo g. 25'],
    ['a floor', 'Ozo g. 25, 3 aukštas', 'Ozo g. 25'],
  ])('is found with %s: %j', (_, query, label) => {
    expect(firstRow(query)).toBe(`${label}, Liepiškis`);
  });
});

describe('a Lithuanian door', () => {
  it.each([
    ['90-92', '90 [92]'],
    ['90 – 12', '90 [12]'],
    ['90/12', '90 [12]'],
    ['90, bt. 12', '90 [12]'],
    ['90, 12 butas', '90 [12]'],
    ['90 kab. 301', '90 [301]'],
    ['90-52d', '90 [52D]'],
    ['90/1-5', '90 [5]'],
    ['90 K2-14', '90 [K2 14]'],
    ['90, 12', '90 [12]'],
    ['90 2 korpusas, 305 kab.', '90 [K2 305]'],
    ['90 II korpusas', '90 [II korpusas]'],
    ['90 sandėlis 4', '90 [sandėlis 4]'],
    ['90, 4 vartai', '90 [4 vartai]'],
    ['90-4/2', '90 [4/2]'],
    ['90-4-2', '90 [4-2]'],
    ['90-R2', '90 [R2]'],
    ['90-4, kab. 12', '90 [4, kab. 12]'],
    ['90, Liepiškis, 14', '90 [14]'],
    ['90a', '90A'],
    ['90 A', '90A'],
    ['90A-4', '90A [4]'],
  ])('reads %j as %s', (door, row) => {
    expect(firstRow(`Žalgirio g. ${door}`)).toBe(
      `Žalgirio g. ${row}, Liepiškis`,
    );
  });

  it('never passes the plain house off as a lettered one that the map lacks', () => {
    expect(places('Ozo g. 25B-4')[0]).toMatchObject({
      houseNumber: '25B',
      unit: '4',
      precision: 'street',
      nearestNumber: '25',
    });
  });
});

describe('a Lithuanian locality', () => {
  it.each([
    'Beržiškės',
    'Beržiškėse',
    'Beržiškių k.',
    'Liepiškio r.',
    'Liepiškio raj. sav.',
  ])('picks the street outside the town by %j', locality => {
    expect(firstRow(`Vilniaus g. 12, ${locality}`)).toBe(
      'Vilniaus g. 12, Beržiškės',
    );
  });

  it('keeps the house number of a village without streets', () => {
    expect(places('Pušynėlių k. 5')[0]).toMatchObject({
      label: 'Pušynėliai',
      precision: 'area',
      typedAddress: 'Pušynėlių k. 5',
    });
  });
});
