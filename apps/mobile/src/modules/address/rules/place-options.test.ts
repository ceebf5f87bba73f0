import type { Place, Suggestion } from '@cargo-ride/contract';
import {
  aHouse,
  anUnmappedAddress,
  details,
  north,
  suggested,
} from '../testing/a-place';
import { unnamedPin } from './address-text';
import type { Choice } from './choice';
import { knownOptions, optionOnEnter, rankOptions } from './place-options';
import { pinnedAt } from './pin';

const warehouse = aHouse('Hämeentie', '20');
const house = aHouse('Siilitie', '11');
const flat = { ...house, unit: 'B 7' };
const home = aHouse('Torikatu', '2');
const known = knownOptions({
  saved: [
    { id: '1', name: 'Warehouse', place: north(warehouse, 30), note: 'Dock 2' },
    { id: '2', name: 'Home', place: { ...home, unit: 'A 1' } },
  ],
  recent: [
    { id: 'saved too', place: warehouse },
    { id: 'recent', place: flat, ...details },
  ],
});

const rowsFor = (text: string, ...found: Place[]) =>
  rankOptions({ text, places: found.map(one => suggested(one)) }, known).map(
    ({ origin, title }) => `${origin}: ${title}`,
  );

const onEnter = (text: string, places: Suggestion[], held?: Choice) =>
  optionOnEnter(rankOptions({ text, places }, known, held))?.stop;

describe('known places', () => {
  it('are offered for an empty field, saved and then recent, each once', () => {
    expect(rowsFor('')).toEqual([
      'saved: Warehouse',
      'saved: Home',
      'recent: Siilitie 11',
    ]);
  });

  it.each(['ware', 'HAMEEN', 'hämeentie 20, lokki'])(
    'are found by "%s"',
    text => {
      expect(rowsFor(text)).toEqual(['saved: Warehouse']);
    },
  );

  it.each([
    'Siilitie 1',
    'Siilitie 7',
    'Siilitie 11 A',
    'Siilitie 11 B 70',
    'Siilitie 11 B 7 Koivukoski',
  ])('do not offer Siilitie 11 B 7 for "%s"', text => {
    expect(rowsFor(text)).toEqual([]);
  });

  it('rank above the search, and drop their double', () => {
    expect(rowsFor('hämeentie', aHouse('Hämeentie', '2'), warehouse)).toEqual([
      'saved: Warehouse',
      'search: Hämeentie 2',
    ]);
  });

  it('keep the same address in another town apart', () => {
    expect(
      rowsFor('hämeentie 20', { ...warehouse, town: 'Koivukoski' }),
    ).toEqual(['saved: Warehouse', 'search: Hämeentie 20']);
  });

  it('bring their own pin and note when saved and found through a typo', () => {
    expect(onEnter('hameetie 20', [suggested(warehouse)])).toEqual({
      note: 'Dock 2',
      place: north(warehouse, 30),
    });
  });

  it('give Enter no flat, note or contact that was not asked for', () => {
    expect(rowsFor('Siilitie 11', house)).toEqual([
      'search: Siilitie 11',
      'recent: Siilitie 11',
    ]);
    expect(onEnter('Siilitie 11', [suggested(house)])).toEqual({
      place: house,
    });
    expect(onEnter('Siilitie 11 B 7', [suggested(flat)])).toEqual({
      place: flat,
    });
    expect(onEnter('Torikatu 2', [suggested(home)])).toEqual({ place: home });
    expect(onEnter('Siilit', [])).toBeUndefined();
  });

  it('are asked about while their pin is approximate', () => {
    const place = { ...house, precision: 'interpolated' as const };
    expect(
      knownOptions({ saved: [], recent: [{ id: '1', place }] }),
    ).toMatchObject([{ stop: { doubt: { reason: 'inexact' } } }]);
  });
});

it.each([
  [{ ignored: '06100' }, { reason: 'partMatch', words: '06100' }],
  [{ guessed: 'Silikatu' }, { reason: 'guess', words: 'Silikatu' }],
  [{ tied: true }, { reason: 'tie' }],
  [{}, { reason: 'partMatch' }],
])(
  'every row for a text that is not sure asks, known or not: %j',
  (reasons, doubt) => {
    const places = [warehouse, flat, aHouse('Bulevardi', '12')].map(place =>
      suggested(place, { sure: false, ...reasons }),
    );
    const options = rankOptions({ text: 'something else', places }, known);
    expect(new Set(options.map(({ origin }) => origin)).size).toBe(3);
    for (const { stop } of options) expect(stop.doubt).toEqual(doubt);
  },
);

describe('in a field that held a stop', () => {
  const plain = aHouse('Bulevardi', '12');
  const entrance = { kind: 'staircase', ref: 'B' } as const;
  const atDoor = north({ ...plain, unit: 'B 4', entrance }, 20);

  it('another address gets nothing of it', () => {
    const held = { place: { ...plain, unit: 'C 55' }, ...details };
    for (const place of [
      aHouse('Bulevardi', '14'),
      { ...plain, town: 'Koivukoski' },
    ])
      expect(onEnter(place.label, [suggested(place)], held)).toEqual({ place });
  });

  it('a flat keeps the details, and moves the pin to its staircase', () => {
    expect(
      onEnter('Bulevardi 12 B 4', [suggested(atDoor)], {
        place: plain,
        ...details,
      }),
    ).toEqual({ place: atDoor, ...details });
  });

  it('the address without its flat is the plain address', () => {
    expect(
      onEnter('Bulevardi 12', [suggested(plain)], {
        place: atDoor,
        ...details,
      }),
    ).toEqual({ place: plain });
  });

  const unmapped = anUnmappedAddress('Koulukatu 3');
  it.each([
    ['a dock', pinnedAt(plain, north(plain, 45)), [suggested(atDoor)]],
    [
      'an address that the map lacks',
      pinnedAt(unmapped, north(unmapped, 3000)),
      [suggested({ ...unmapped, unit: 'B 4' }, { sure: false })],
    ],
    ['a nameless spot', unnamedPin(plain), [suggested(house)]],
  ])('a flat keeps the pin of %s, unasked', (_, place, rows) => {
    expect(onEnter(`${place.label} B 4`, rows, { place, ...details })).toEqual({
      place: { ...place, unit: 'B 4' },
      ...details,
    });
  });

  it('a flat does not answer a question that is still open', () => {
    const doubt = { reason: 'other_address' } as const;
    expect(
      onEnter('Bulevardi 12 B 4', [suggested(atDoor)], { place: plain, doubt }),
    ).toMatchObject({ doubt });
  });
});
