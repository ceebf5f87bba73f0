import { describe, expect, test } from 'vitest';
import {
  compile,
  housesOf,
  origins,
  OsmSketch,
  type Spot,
  squareAround,
} from '../testing';

/** Compiles an extract beside a register, whose rows are "number,street,city". */
const withRegister = (osm: OsmSketch, ...rows: [Spot, string][]) =>
  compile({
    'roads.osm.pbf': osm.encode(),
    'addresses.csv': [
      'lat,lon,number,street,city',
      ...rows.map(
        ([spot, row]) => `${Object.values(osm.pointAt(spot))},${row}`,
      ),
    ].join('\n'),
  });

describe("an address's town", () => {
  test('is its own tag, else the border around it, else that of most neighbours', async () => {
    const osm = new OsmSketch();
    osm.border([squareAround([0, 0], 100)], { name: 'Rajala' });
    osm.house([0, 0], 'Tie 1, Omala');
    osm.house([10, 0], 'Tie 2');
    osm.house([2000, 0], 'Kuja 1');
    osm.house([2010, 0], 'Polku 1, Harvala');
    osm.house([2020, 0], 'Polku 2, Naapurila');
    osm.house([2030, 0], 'Polku 3, Naapurila');
    expect((await compile(osm)).addresses).toEqual(
      expect.arrayContaining([
        'Tie 1, Omala',
        'Tie 2, Rajala',
        'Kuja 1, Naapurila',
      ]),
    );
  });

  test('is the nearest village where no neighbour names one', async () => {
    const osm = new OsmSketch();
    osm.node([900, 0], { place: 'village', name: 'Kylälä' });
    osm.house([0, 0], 'Tie 1');
    osm.house([9000, 0], 'Valtatie 1, Kaukola');
    expect((await compile(osm)).addresses[0]).toBe('Tie 1, Kylälä');
  });

  test('has one name, whatever case or language a source uses', async () => {
    const osm = new OsmSketch();
    osm.node([0, 0], { place: 'town', name: 'Kotila', 'name:sv': 'Hemby' });
    osm.house([0, 0], 'Tie 1, KOTILA');
    osm.house([0, 9], 'TIE 2, Hemby');
    expect((await compile(osm)).addresses).toEqual([
      'Tie 1, Kotila',
      'Tie 2, Kotila',
    ]);
  });

  test('is the town itself where a source gives its official name', async () => {
    const osm = new OsmSketch();
    osm.node([0, 0], { place: 'city', name: 'Helsinki' });
    osm.house([0, 0], 'Tie 1, Helsingin kaupunki');
    expect((await compile(osm)).addresses).toEqual(['Tie 1, Helsinki']);
  });

  test('is, in Lithuania, the settlement and not the municipality around it', async () => {
    const osm = new OsmSketch(origins.LT);
    osm.border([squareAround([0, 0], 9000)], {
      name: 'Liepų rajono savivaldybė',
      admin_level: '5',
    });
    osm.border([squareAround([0, 0], 500)], { name: 'Salos' });
    osm.house([0, 0], 'Sodų g. 1');
    const { addresses, municipalities } = await compile(osm);
    expect(addresses).toEqual(['Sodų g. 1, Salos']);
    expect(municipalities).toMatchObject([
      { name: 'Liepų rajono savivaldybė' },
    ]);
  });
});

describe('the same address is listed once', () => {
  test("at the register's point, with what only the extract knows", async () => {
    const osm = new OsmSketch();
    osm.house([0, 0], 'Iso Tie 1a', { 'addr:postcode': '00100' });
    const region = await withRegister(osm, [[30, 0], '1 A,ISO-TIE,Kotila']);
    expect(housesOf(region)).toMatchObject([
      {
        address: 'Iso Tie 1a, Kotila',
        postcode: '00100',
        ...osm.pointAt([30, 0]),
      },
    ]);
    expect(region.report).toMatchObject({ addresses: 1, duplicates: 1 });
  });

  test('at its main door and not at a shop inside', async () => {
    const osm = new OsmSketch();
    osm.house([0, 0], 'Tie 1, Kotila', { shop: 'bakery', name: 'Leipomo' });
    osm.house([20, 0], 'Tie 1 A', { entrance: 'main' });
    expect(housesOf(await compile(osm))).toMatchObject([osm.pointAt([20, 0])]);
  });

  test('when one source shortens the street or its given name', async () => {
    const osm = new OsmSketch(origins.LT);
    osm.house([0, 0], 'J. Zikaro g. 1, Salos');
    osm.house([0, 90], 'Ozo g. 1, Salos');
    osm.house([0, 99], 'Ozo g. 2, Salos');
    const { addresses } = await withRegister(
      osm,
      [[9, 0], '1,Juozo Zikaro g.,Salos'],
      [[9, 90], '1,Ozo gatvė,Salos'],
    );
    expect(addresses).toEqual([
      'Juozo Zikaro g. 1, Salos',
      'Ozo g. 1, Salos',
      'Ozo g. 2, Salos',
    ]);
  });
});

test('an initial stays where two names fit it, or the full name is in another town', async () => {
  const addresses = [
    'J. Zikaro g. 1, Salos',
    'J. Zikaro g. 1, Neravai',
    'Jono Zikaro g. 1, Salos',
    'Juozo Zikaro g. 1, Salos',
  ];
  const osm = new OsmSketch(origins.LT);
  addresses.forEach((address, index) => osm.house([index * 500, 0], address));
  expect((await compile(osm)).addresses.sort()).toEqual(addresses.sort());
});

test('houses run by number and then letter, and namesakes in two towns stay apart', async () => {
  const osm = new OsmSketch();
  for (const number of ['10', '2b', '2', '2a'])
    osm.house([0, 0], `Tie ${number}, Kotila`);
  osm.house([400, 0], 'Tie 10, Muula');
  const { addresses, streets } = await compile(osm);
  expect(addresses.map(address => address.split(/,? /)[1])).toEqual([
    '2',
    '2a',
    '2b',
    '10',
    '10',
  ]);
  expect(streets).toMatchObject([
    { town: 'Kotila', firstHouse: 0, houseCount: 4 },
    { town: 'Muula', firstHouse: 4, houseCount: 1 },
  ]);
});

test('a named road with no houses is one street of its town, however many ways it has', async () => {
  const osm = new OsmSketch();
  osm.border([squareAround([0, 0], 9000)], { name: 'Kotila' });
  for (const x of [0, 100, 5000]) {
    osm.way(
      [
        [x, 0],
        [x + 100, 0],
      ],
      { highway: 'residential', name: 'Siilitie', 'name:sv': 'Igelkottsvägen' },
    );
  }
  expect((await compile(osm)).streets).toMatchObject([
    {
      name: 'Siilitie',
      altName: 'Igelkottsvägen',
      town: 'Kotila',
      houseCount: 0,
    },
  ]);
});

test("a name that joins a street's two languages is that street", async () => {
  const osm = new OsmSketch();
  osm.house([0, 0], 'Rantatie 1, Kotila', { 'addr:street:sv': 'Strandvägen' });
  osm.house([9, 0], 'Rantatie - Strandvägen 2');
  osm.house([20, 0], 'Strandvägen/Rantatie 3');
  osm.house([30, 0], 'Rantatie - Satama 1');
  expect((await compile(osm)).streets).toMatchObject([
    { name: 'Rantatie', altName: 'Strandvägen', houseCount: 3 },
    { name: 'Rantatie - Satama' },
  ]);
});

test('a place mapped twice is one, but two branches of a chain are two', async () => {
  const osm = new OsmSketch();
  const shop = { shop: 'supermarket', name: 'Lähikauppa' };
  osm.way(squareAround([0, 0], 10), { building: 'yes', name: 'Lähikauppa' });
  osm.house([0, 0], 'Tie 1, Kotila', shop);
  osm.house([0, 30], 'Tie 2, Kotila', shop);
  const { places } = await compile(osm);
  expect(
    places.map(({ kind, houseNumber }) => `${kind} ${houseNumber}`).sort(),
  ).toEqual(['supermarket 1', 'supermarket 2']);
});

test('a house with no district takes the nearest one of its town', async () => {
  const osm = new OsmSketch();
  osm.node([300, 0], { place: 'suburb', name: 'Kallio' });
  osm.house([0, 0], 'Tie 1, Kotila');
  osm.house([9, 0], 'Tie 2, Kotila', { 'addr:suburb': 'Harju' });
  osm.house([5000, 0], 'Tie 3, Kotila');
  expect(housesOf(await compile(osm)).map(({ district }) => district)).toEqual([
    'Kallio',
    'Harju',
    '',
  ]);
});

test('streets, places and municipalities keep the other names that they go by', async () => {
  const osm = new OsmSketch(origins.LT);
  osm.border([squareAround([0, 0], 900)], {
    name: 'Salos',
    admin_level: '5',
    'name:pl': 'Soły',
  });
  osm.node([0, 50], { shop: 'mall', name: 'Turgus', 'name:uk': 'Ринок' });
  osm.way(
    [
      [0, 0],
      [100, 0],
    ],
    {
      highway: 'residential',
      name: 'Ozo g.',
      'name:ru': 'улица Озо',
      alt_name: 'Senoji g.;Ozo g.;Plati g.',
    },
  );
  osm.house([0, 9], 'Ozo g. 1');
  expect(await compile(osm)).toMatchObject({
    streets: [{ altName: 'Senoji g.', otherNames: ['улица Озо', 'Plati g.'] }],
    places: [{ otherNames: ['Ринок'] }],
    municipalities: [{ otherNames: ['Soły'] }],
  });
});

describe('Lithuanian villages that share a name', () => {
  const osm = new OsmSketch(origins.LT);
  osm.border([squareAround([-10_000, 0], 10_000)], {
    name: 'Vakarų r. sav.',
    admin_level: '5',
  });
  osm.border([squareAround([10_000, 0], 10_000)], {
    name: 'Rytų r. sav.',
    admin_level: '5',
  });
  osm.node([-1100, 0], { place: 'village', name: 'Salos' });
  const streetsOf = async (...houses: [x: number, number: number][]) => {
    const { streets, places } = await withRegister(
      osm,
      ...houses.map(([x, number]): [Spot, string] => [
        [x, 0],
        `${number},Sodų g.,Salos`,
      ]),
    );
    return {
      streets: streets
        .map(
          ({ houseCount, municipality }) => `${houseCount} in ${municipality}`,
        )
        .sort(),
      villages: places.map(({ town }) => town),
    };
  };

  test('stay apart across a border or a wide gap, and each becomes a place', async () => {
    expect(
      await streetsOf([-1000, 1], [-900, 2], [1000, 3], [9000, 1]),
    ).toEqual({
      streets: [
        '1 in Rytų r. sav.',
        '1 in Rytų r. sav.',
        '2 in Vakarų r. sav.',
      ],
      villages: ['Vakarų r. sav.', 'Rytų r. sav.', 'Rytų r. sav.'],
    });
  });

  test('are not made out of one by a roughly drawn border', async () => {
    expect(await streetsOf([-1000, 1], [-900, 2], [40, 3])).toEqual({
      streets: ['3 in Vakarų r. sav.'],
      villages: ['Vakarų r. sav.'],
    });
  });

  test('keep both houses of one number when they adjoin', async () => {
    expect((await streetsOf([-1000, 1], [-700, 1])).streets).toEqual([
      '2 in Vakarų r. sav.',
    ]);
  });
});

describe('a street named in its second language', () => {
  const road = (osm: OsmSketch, y: number, tags: Record<string, string>) =>
    osm.way(
      [
        [0, y],
        [100, y],
      ],
      { highway: 'residential', ...tags },
    );

  test("joins its town's street of both names, whichever comes first", async () => {
    const osm = new OsmSketch();
    road(osm, 0, { name: 'Strandvägen', 'name:fi': 'Rantatie' });
    osm.house([0, 9], 'Rantatie 1, Kotila', {
      'addr:street:sv': 'Strandvägen',
    });
    osm.house([9, 9], 'Strandvägen 1, Kotila');
    osm.house([20, 9], 'Strandvägen 3, Kotila');
    osm.house([9000, 9], 'Strandvägen 5, Muula');
    expect((await compile(osm)).streets).toMatchObject([
      { name: 'Rantatie', altName: 'Strandvägen', houseCount: 2 },
      { name: 'Strandvägen', town: 'Muula' },
    ]);
  });

  test('is not the road that once had its name', async () => {
    const osm = new OsmSketch();
    road(osm, 0, { name: 'Uusi tie', alt_name: 'Vanha tie' });
    road(osm, 90, { name: 'Vanha tie' });
    osm.house([0, 99], 'Vanha tie 1, Kotila');
    expect((await compile(osm)).addresses).toEqual(['Vanha tie 1, Kotila']);
  });
});
