import { maxLength, parsedMessageSchema } from '@cargo-ride/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { sampleFacts } from '../../sample/testing';
import { hasSharedData, realRegions, sampleRegions } from '../../testing';
import { createGeocoder } from '../create-geocoder';
import type { Geocoder } from '../geocoder';
import { readCases } from '../testing/case-files';
import {
  judge,
  madeUpMessages,
  outlineOf,
  type MessageCase,
} from './testing/message-cases';

const sample = createGeocoder(await sampleRegions());
const onSample = (text: string) =>
  text
    .replace(/Helsinki/gi, 'Lokkilahti')
    .replace('Helsingfors', 'Måsvik')
    .replace(/Vilnius/g, 'Liepiškis');
const parse = (text: string) =>
  sample.parseMessage(onSample(text), sampleFacts.centres.lokkilahti);

test.each(madeUpMessages)(
  '$kind: $text',
  ({ text, stops, others = [], notice }) => {
    const parsed = parse(text);
    expect(outlineOf(parsed)).toEqual(stops);
    expect(
      parsed.others.map(({ place, why }) => `${place.label}: ${why}`),
    ).toEqual(others);
    expect(parsed.notice).toBe(notice);
  },
);

test('decomposed accents, hard spaces and Windows line ends change nothing', () => {
  for (const { text } of madeUpMessages) {
    const saved = text
      .normalize('NFD')
      .replaceAll(' ', '\u00a0')
      .replace(/\r?\n/g, '\r\n');
    expect(parse(`\ufeff${saved}`), text).toEqual(parse(text));
  }
});

// Kirkkokatu is in Lokkilahti and in Koivukoski. The map has no streets in Haukivaara or Gandrava.
test.each([
  ['Kirkkokatu 5', 'Lokkilahti'],
  ['Kirkkokatu 5\n90100 KOIVUKOSKI', 'Koivukoski'],
  ['Kirkkokatu 5, ovikoodi 1234, 90100', 'Koivukoski'],
  ['Se on Koivukoskella, Kirkkokatu 5', 'Koivukoski'],
  [
    'Nouto Koivukoskelta Kirkkokatu 5 ja vienti Lokkilahteen Kirkkokatu 6',
    'Koivukoski,Lokkilahti',
  ],
  ['Kirkkokatu 5, Haukivara', 'Haukivaara'],
  ['Haukivaaran keskustassa, Kirkkokatu 5', 'Haukivaara'],
  [
    'Osoite: Kirkkokatu 5\nPostinumero: 45100\nKaupunki: Haukivaara',
    'Haukivaara',
  ],
  ['Sijainti: Haukivaara\nHinta: 40 €\nNouto Kirkkokatu 5', 'Haukivaara'],
  ['Asun Haukivaarassa ja osoite on Kirkkokatu 5', 'Haukivaara'],
  ['Kirkkokatu 5. Se on Haukivaarassa.', 'Haukivaara'],
  ['Nouto Haukivaarasta. Mun osoite on Kirkkokatu 5', 'Haukivaara'],
  ['Tietäjänmäki 5, 45100 Haukivaara', 'Haukivaara'],
  ['Gyvenu Gandravoje. Adresas Ozo g. 25', 'Gandrava'],
  [
    'Terveisiä Haukivaarasta! Sohvan voi hakea osoitteesta Kirkkokatu 5',
    'Lokkilahti',
  ],
  ['Kävin eilen Haukivaarassa. Osoite on Kirkkokatu 5', 'Lokkilahti'],
  ['Olen Haukivaarassa, mutta vaimo on kotona. Kirkkokatu 5', 'Lokkilahti'],
  ['Sohva on Haukivaarassa, toimitus Kirkkokatu 5', 'Lokkilahti'],
  ['Tuo Haukivaarasta Kirkkokadulle 5', 'Lokkilahti'],
  ['Vie sohva Kirkkokadulta 5 Haukivaaraan', 'Lokkilahti'],
])('town: %j is in %s', (text, towns) => {
  expect(
    parse(text)
      .stops.map(({ place }) => place.town)
      .join(),
  ).toBe(towns);
});

test('a town without streets keeps the address as it was written', () => {
  expect(
    parse('Nouto Haukivaarasta, Vanha Kirkkokatu 5 A 4').stops,
  ).toMatchObject([
    {
      place: {
        precision: 'area',
        typedAddress: 'Vanha Kirkkokatu 5',
        unit: 'A 4',
      },
    },
  ]);
});

test('a word that is also a hamlet does not move a house that exists', () => {
  const house = { label: 'Ozo g. 25' };
  expect(outlineOf(parse('Pušynėlių Ozo g. 25'))).toEqual([house]);
  expect(outlineOf(parse('Ozo g. 25, Pušynėliai'))).toEqual([
    { ...house, ignored: 'Pušynėliai' },
  ]);
  expect(outlineOf(parse('Ozo g. 25, Pušynėlių k.'))).toEqual([
    { label: 'Pušynėliai', precision: 'area' },
  ]);
});

test.each([
  [
    'Nouto Kalustetalo Ankkurista, toimitus Siilitie 9',
    ['Kalustetalo Ankkuri', 'Siilitie 9'],
  ],
  [
    'Vie ne Bulevardilta 12 Kaupungintalolle',
    ['Bulevardi 12', 'Kaupungintalo'],
  ],
  [
    'Pick up from Rautakauppa Vasara and bring to Siilitie 9',
    ['Rautakauppa Vasara', 'Siilitie 9'],
  ],
  ['Paimti iš Rotušės, nuvežti į Žalgirio 90', ['Rotušė', 'Žalgirio g. 90']],
  ['Nouto Kalustetalo Ankkurista, Teollisuuskatu 21', ['Teollisuuskatu 21']],
  ['Ostin sen Kalustetalo Ankkurista. Nouto Siilitie 9', ['Siilitie 9']],
  ["It's near Kaupungintalo: Siilitie 9", ['Siilitie 9']],
])('a shop is a stop only when the words make it one: %j', (text, labels) => {
  expect(parse(text).stops.map(({ place }) => place.label)).toEqual(labels);
});

test.each([
  'Nouto Mannerheimintien ja Bulevardin kulmasta',
  'Pick up at the corner of Mannerheimintie and Bulevardi',
  'Забрать на углу Пилимо и Гедимино',
  'Paimti Pylimo g. ir Gedimino pr. sankryžoje',
])('a corner is one stop: %j', text => {
  expect(parse(text).stops).toMatchObject([
    { role: 'pickup', place: { kind: 'corner' } },
  ]);
});

test('a stop that the map lacks, or more addresses than are read, leave the rest in doubt', () => {
  const crowd = Array.from({ length: 20 }, (_, at) => `ei Hämeentie ${at + 1}`);
  for (const rest of ['nouto Kuusamakujanpolku 7', crowd.join(', ')])
    expect(parse(`Toimitus Siilitie 9, ${rest}`).stops).toMatchObject([
      { sure: false, doubt: 'unclear' },
    ]);
});

test.each([
  'Siilitie 9 B 4',
  'Hämeentie 999',
  'Fleminginkatu 12',
  'Kalevakatu 6',
  'Kirkkokatu 5, Haukivaara',
  'Hämeentie 12, 20540',
  'Hämeentie 12, Tukholma',
  'Ozo g. 25, Darius',
])('%j has the same verdict typed as pasted', text => {
  const verdict = ['sure', 'tied', 'ignored', 'guessed'] as const;
  const [typed] = sample.search(text, sampleFacts.centres.lokkilahti).places;
  const [pasted] = parse(`Toimitus ${text}. Kiitos!`).stops;
  expect(pasted?.place.label).toBe(typed?.label);
  for (const field of verdict) expect(pasted?.[field]).toBe(typed?.[field]);
});

// A pattern that backtracks without bound never returns at this length.
test('any text up to the limit gets a valid reply', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...madeUpMessages.flatMap(({ text }) => text.split(/(?<= )/)),
    ),
    fc.constantFrom(
      ...'\n ,.-/+*_(@%°18ﷺ',
      '60.1234,',
      'geo:',
      'https://google.com/maps/dir/',
      '626Q+23 ',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const phrase = fc
    .array(word, { minLength: 1, maxLength: 40, size: 'max' })
    .map(words => words.join(''));
  const flood = fc
    .tuple(phrase, fc.array(word, { minLength: 1, maxLength: 3 }))
    .map(([start, words]) => start.padEnd(maxLength.message, words.join('')));
  fc.assert(
    fc.property(fc.oneof(phrase, phrase, flood), text => {
      expect(
        parsedMessageSchema.parse(parse(text)).stops.length,
      ).toBeLessThanOrEqual(2);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe.skipIf(!hasSharedData)('on real data', () => {
  const helsinki = { lat: 60.1699, lng: 24.9384 };
  let real: Geocoder;
  beforeAll(async () => {
    real = createGeocoder(await realRegions());
  });

  test.each(['messages.jsonl', 'conversations.jsonl'])(
    'every message of %s is read right, without a needless question',
    file => {
      const cases = readCases<MessageCase>(file);
      expect(
        cases.filter(each => judge(real, each).outcome !== 'Right'),
      ).toEqual([]);
    },
  );

  test('the made-up messages are read as on the sample', () => {
    for (const { text, stops } of madeUpMessages) {
      expect
        .soft(outlineOf(real.parseMessage(text, helsinki)), text)
        .toEqual(stops);
    }
  });

  test.each([
    'Laukiu Ozo g. 25',
    'Sofa, Ozo g. 25',
    'Ozo g. 25, Vartai žali',
    'Kalevankatu 6, Kiitos',
    'Kalevankatu 6 kello kuusi',
  ])('no word of %j is taken for a town', text => {
    expect(real.parseMessage(text, helsinki).stops).toMatchObject([
      { place: { precision: 'house' }, sure: true },
    ]);
  });

  test('a town that is only mentioned, but has the house too, makes a tie', () => {
    const { stops } = real.parseMessage(
      'Olen itse Oulussa töissä, mutta vaimo on kotona. Kirkkokatu 5',
      helsinki,
    );
    expect(stops).toMatchObject([{ tied: true }]);
  });
});
