import { describe, expect, it } from 'vitest';
import { sampleFacts } from '../../sample/testing';
import { sampleRegions } from '../../testing';
import { createGeocoder } from '../create-geocoder';
import { searcher } from '../testing/rows';

const { places, rows, firstRow } = searcher(
  createGeocoder(await sampleRegions()),
  sampleFacts.centres.lokkilahti,
);

describe('a Finnish street', () => {
  it.each([
    ['capitals', 'MANNERHEIMINTIE 20 LOKKILAHTI', 'Mannerheimintie 20'],
    ['no spaces', 'bulevardi12', 'Bulevardi 12'],
    ['odd spaces', '\u00a0Bulevardi\u200b\t 12', 'Bulevardi 12'],
    ['the number first', '12 Bulevardi', 'Bulevardi 12'],
    ['the town first', 'Lokkilahti, Bulevardi 12', 'Bulevardi 12'],
    ['no accents', 'hameentie 3', 'Hämeentie 3'],
    ['decomposed accents', 'Ha\u0308meentie 3', 'Hämeentie 3'],
    ['accents spelt out', 'Haemeentie 3', 'Hämeentie 3'],
    ['a compound apart', 'Mannerheimin tie 5', 'Mannerheimintie 5'],
    ['words joined', 'Urho Kekkosenkatu 1', 'Urho Kekkosen katu 1'],
    ['a hyphen for a space', 'Iso-Roobertinkatu 4', 'Iso Roobertinkatu 4'],
    ['no given name', 'Kekkosen katu 1', 'Urho Kekkosen katu 1'],
    ['an initial', 'U. Kekkosen k. 1', 'Urho Kekkosen katu 1'],
    ['a short ending', 'Runebergink. 5', 'Runeberginkatu 5'],
    ['a short middle', 'Mannerh.tie 12', 'Mannerheimintie 12'],
    ['a nickname', 'Mansku 12', 'Mannerheimintie 12'],
    ['half a name', 'Kauppakart 7', 'Kauppakartanonkatu 7'],
    ['a case ending', 'Hämeentieltä 12', 'Hämeentie 12'],
    ['consonant gradation', 'Kalevankadulle 6', 'Kalevankatu 6'],
    ['two inflected words', 'Viidennellä linjalla 4', 'Viides linja 4'],
    ['an inflected number', 'Kalevankatu 6:ssa', 'Kalevankatu 6'],
    ['an ordinal as a digit', '5. linja 4', 'Viides linja 4'],
    ['a Roman ordinal', 'II linja 4', 'Toinen linja 4'],
    ['a dropped letter', 'Manerheimintie 10', 'Mannerheimintie 10'],
    ['swapped letters', 'Bulveardi 12', 'Bulevardi 12'],
    ['a wrong first letter', 'Vulevardi 12', 'Bulevardi 12'],
    ['two typos', 'Manerheimentie 10', 'Mannerheimintie 10'],
    ['a typo and a case ending', 'Manerheimintielle 10', 'Mannerheimintie 10'],
    ['the wrong ending', 'Hämeenkatu 3', 'Hämeentie 3'],
    ['an English ending', 'Mannerheim street 12', 'Mannerheimintie 12'],
    ['its Swedish name', 'Mannerheimvägen 5, Måsvik', 'Mannerheimvägen 5'],
    ['short Swedish words', 'St. Robertsg. 4', 'Stora Robertsgatan 4'],
    ['a Swedish ordinal', '5:e linjen 4', 'Femte linjen 4'],
    ['a Swedish preposition', 'Tavastvägen 3 i Måsvik', 'Tavastvägen 3'],
    [
      'a recipient',
      'Matti Meikäläinen, Bulevardi 12, Lokkilahti',
      'Bulevardi 12',
    ],
    ['a company', 'Esimerkki Oy, Sahaajankatu 5', 'Sahaajankatu 5'],
    ['a post box', 'PL 45, Bulevardi 12', 'Bulevardi 12'],
    ['a floor', 'Bulevardi 12, 3. krs', 'Bulevardi 12'],
  ])('is found with %s: %j', (_, query, label) => {
    expect(firstRow(query)).toBe(`${label}, Lokkilahti`);
  });

  it('keeps its main name in `street` when typed in Swedish', () => {
    expect(places('Tavastvägen 3, Måsvik')[0]).toMatchObject({
      label: 'Tavastvägen 3',
      street: 'Hämeentie',
      town: 'Lokkilahti',
    });
  });
});

describe('a Finnish door', () => {
  it.each([
    ['12 B 7', 'B 7'],
    ['12B7', 'B 7'],
    ['12 b7', 'B 7'],
    ['12, B 7', 'B 7'],
    ['12-B-7', 'B 7'],
    ['12 B 7b', 'B 7b'],
    ['12 B 7 b', 'B 7b'],
    ['12 B 007', 'B 007'],
    ['12 A b', 'A b'],
    ['12a', 'A'],
    ['12 as. 9', '9'],
    ['12as9', '9'],
    ['12 B as 7', 'B 7'],
    ['12 bst 4', '4'],
    ['12/7', '7'],
    ['12-45', '45'],
    ['12 B-rappu', 'B'],
    ['12 talo B', 'B'],
    ['12, rappu B, asunto 7', 'B 7'],
    ['12, rappu B, 7', 'B 7'],
    ['12 B rappu 3 krs', 'B'],
    ['12 B 7 IV krs', 'B 7'],
    ['12 B 7, 3. krs', 'B 7'],
    ['12 B 7:ään', 'B 7'],
    ['12 Lokkilahti B 7', 'B 7'],
    ['12, 34', '34'],
    ['12 A 1-2', 'A 1-2'],
    ['12/4 C 45', '4 C 45'],
    ['12 B 7/2, Lokkilahti', 'B 7/2'],
    ['12 B 7 huone 3', 'B 7, huone 3'],
    ['12 rak. 4 as 45', '45, rak. 4'],
    ['12 B 7, as 7', 'B 7'],
    ['12 B, rappu B as 7', 'B 7'],
    ['12 B2 7 Lokkilahti', 'B 2 7'],
    ['12 B, Lokkilahti, 7', 'B 7'],
    ['12 B 7, Lokkilahti, 040 123 4567', 'B 7'],
    ['12 B 7, Lokkilahti klo 18', 'B 7'],
    ['12 B 7, Lokkilahti, 50 €', 'B 7'],
    ['12 B 7, 001', 'B 7'],
    ['12 LT 2', 'LT 2'],
    ['12 halli B ovi 3, Lokkilahti', 'halli B, ovi 3'],
    ['12 A 3 laituri nro 2', 'A 3, laituri nro 2'],
    ['12, Dock 4', 'Dock 4'],
    ['12 A 3\n00120 Lokkilahti\nFinland', 'A 3'],
  ])('reads %j as house 12, unit %s', (door, unit) => {
    expect(firstRow(`Bulevardi ${door}`)).toBe(
      `Bulevardi 12 [${unit}], Lokkilahti`,
    );
  });

  it.each([
    ['Siilitie 11a', 'Siilitie 11a'],
    ['Siilitie 11 a', 'Siilitie 11a'],
    ['Fleminginkatu 12A', 'Fleminginkatu 12a'],
    ['Mannerheimintie 15a B 12', 'Mannerheimintie 15a [B 12]'],
    ['Mannerheimintie 15aB12', 'Mannerheimintie 15a [B 12]'],
  ])(
    'takes the letter of %j as the house’s, since the data has it',
    (query, row) => {
      expect(firstRow(query)).toBe(`${row}, Lokkilahti`);
    },
  );

  it('offers a letter both as a house and as a staircase where both exist', () => {
    expect(places('Siilitie 11 B 7').slice(0, 2)).toMatchObject([
      { houseNumber: '11', unit: 'B 7', tied: true },
      { houseNumber: '11b', unit: '7', tied: true },
    ]);
  });

  it('offers the lettered houses of a number that has no plain one', () => {
    expect(places('Fleminginkatu 12')).toMatchObject([
      { houseNumber: '12a', precision: 'house', tied: true },
      { houseNumber: '12b', precision: 'house', tied: true },
    ]);
  });

  it.each(['4-6', '4–6', '4 - 6'])(
    'reads %j as a range, and not as a flat',
    range => {
      expect(firstRow(`Iso Roobertinkatu ${range}`)).toBe(
        'Iso Roobertinkatu 4, Lokkilahti',
      );
    },
  );

  it.each(['15', '17', '15-17'])('finds a stored range by %j', number => {
    expect(firstRow(`Kauppakatu ${number} A 3`)).toBe(
      'Kauppakatu 15-17 [A 3], Lokkilahti',
    );
  });

  it('leaves the house across the street out of a stored range', () => {
    expect(rows('Kauppakatu 16')).toEqual(['Kauppakatu 16, Lokkilahti']);
  });
});
