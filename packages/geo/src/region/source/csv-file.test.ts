import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { RegionError } from '../region-error';
import { compile, housesOf } from '../testing';

const header = 'lon,lat,number,street,street_alt,city,district,postcode';
const rows = [
  '25.001,61.001,12,Hämeentie,Tavastvägen,Kotila,Etu-Töölö,00100',
  '25.002,61.002,5-7,Hämeentie,Tavastvägen,Kotila,Kallio,00530',
  '25.003,61.003,1a,Iso Kuja,,Kotila,,90800',
];
const clean = `${[header, ...rows].join('\n')}\n`;

const read = (content: string | Buffer) =>
  compile({ 'addresses.csv': content });
const eachLine = (change: (cells: string[]) => string[]) =>
  clean.replace(/.+/g, line => change(line.split(',')).join());

describe('an address file gives the same houses', () => {
  test.each(
    Object.entries({
      'as a program writes it': clean,
      'with semicolons and decimal commas': clean
        .replaceAll(',', ';')
        .replaceAll('.', ','),
      'with quoted decimal commas': clean.replace(/(\d+)\.(\d+)/g, '"$1,$2"'),
      'with tabs': clean.replaceAll(',', '\t'),
      'with a BOM and CRLF': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
      'with CR alone': clean.replaceAll('\n', '\r'),
      'with every field quoted, and CRLF': eachLine(cells =>
        cells.map(cell => `"${cell}"`),
      ).replaceAll('\n', '\r\n'),
      'under a title': `Osoitteet 2026,,,\n\n${clean}`,
      'under a title with quotes in it': `"Kotila" osoitteet\n${clean}`,
      'with its columns reversed': eachLine(cells => cells.reverse()),
      'with a header in capitals': clean.replace(header, header.toUpperCase()),
      'with padded cells': eachLine(cells =>
        cells.map(cell => ` ${cell}\u00a0`),
      ),
      'with blank rows': `${clean.replace('\n', '\n\n')},,,,,,,\n\n`,
      'with no last line break': clean.trim(),
      'with decomposed accents': clean.normalize('NFD'),
      'with full-width digits': clean.replace(/[\d.-]/g, narrow =>
        String.fromCharCode(narrow.charCodeAt(0) + 0xfee0),
      ),
      'with direction marks around numbers': clean.replace(
        /[\d.]+/g,
        '\u200e$&\u200e',
      ),
      'with postcodes read as numbers': clean.replace(/,0+/g, ','),
      'with words for empty cells': clean.replaceAll(',,', ',NULL,'),
      'in UTF-16': Buffer.from(`\ufeff${clean}`, 'utf16le'),
      'in big-endian UTF-16': Buffer.from(`\ufeff${clean}`, 'utf16le').swap16(),
      'under other headings': clean
        .replace('city', 'Municipality')
        .replace('postcode', 'Postal code'),
      'joined to a copy of itself': clean + clean,
    }),
  )('%s', async (_, content) => {
    const region = await read(content);
    expect(
      housesOf(region).map(house => Object.values(house).join('|')),
    ).toEqual([
      'Hämeentie 5-7, Kotila|00530|Kallio|61.002|25.002',
      'Hämeentie 12, Kotila|00100|Etu-Töölö|61.001|25.001',
      'Iso Kuja 1a, Kotila|90800||61.003|25.003',
    ]);
    expect(region.streets.map(({ altName }) => altName)).toEqual([
      'Tavastvägen',
      undefined,
    ]);
    expect(region.report.skipped).toEqual([]);
  });
});

test('bad rows are counted and reported by their line in the file', async () => {
  const { report } = await read(
    [
      'A title',
      header,
      '25,61,1,"Two\nlines",,Kotila,,',
      '25,61,2,,,Kotila,,',
      '25,61,3,Undefined,,Kotila,,',
      '25,,4,Tie,,Kotila,,',
      '0,0,5,Tie,,Kotila,,',
      '61,25,6,Tie,,Kotila,,',
      '25,61,5.7.2026,Tie,,Kotila,,',
      '25,61,8,Tie,with a comma,,Kotila,,00100',
      '25,61,9,H\ufffdmeentie,,Kotila,,',
      ...rows,
    ].join('\n'),
  );
  expect(report.addresses).toBe(4);
  expect(
    report.skipped.map(({ locations, reason }) => `${locations}: ${reason}`),
  ).toEqual([
    'line 5,line 6: the street is missing',
    'line 7: lon or lat is missing or not a number',
    'line 8: the point is outside Finland and Lithuania',
    'line 9: longitude and latitude are swapped',
    'line 10: the number is not a house number',
    'line 11: the row has more fields than the header',
    'line 12: a letter of the street is garbled',
  ]);
});

test.each([
  ['opens a field', clean.replace('Kallio', '"Kallio')],
  ['ends a field', clean.replace('Kallio', 'Kallio"')],
  ['opens the row', clean.replace('25.002', '"25.002')],
  [
    'is among quoted fields',
    eachLine(cells => cells.map(cell => `"${cell}"`)).replace(
      'Kallio',
      'Kal"lio',
    ),
  ],
])('a stray quote that %s costs only its row', async (_, content) => {
  const { addresses, report } = await read(content);
  expect(addresses).toEqual(['Hämeentie 12, Kotila', 'Iso Kuja 1a, Kotila']);
  expect(report.skipped).toMatchObject([
    { reason: 'a quote is not closed', locations: ['line 3'] },
  ]);
});

test('two stray quotes do not swallow the rows between them', async () => {
  const { addresses, report } = await read(
    clean.replace('Etu-', '"Etu-').replace('90800', '90800"'),
  );
  expect(addresses).toEqual(['Hämeentie 5-7, Kotila']);
  expect(report.skipped).toMatchObject([{ locations: ['line 2', 'line 4'] }]);
});

test('each column is used or named, and a letter keeps houses apart', async () => {
  const { addresses, report } = await read(
    'id,lon,lat,number,letter,street,municipality,floors\n1,25,61,3,A,Tie,Kotila,2\n2,25,61,3,B,Tie,Kotila,2\n',
  );
  expect(addresses).toEqual(['Tie 3a, Kotila', 'Tie 3b, Kotila']);
  expect(report.notes).toEqual([
    'addresses.csv: read municipality as city.',
    'addresses.csv: columns not used: id, floors.',
    expect.stringContaining('no border for Kotila.'),
  ]);
});

test('a number that was saved as a decimal keeps its letter', async () => {
  const { addresses } = await read(
    'lon;lat;number;letter;street;city\n25;61;3.0;A;Tie;Kotila\n25;61;3,00;B;Tie;Kotila\n',
  );
  expect(addresses).toEqual(['Tie 3a, Kotila', 'Tie 3b, Kotila']);
});

describe('a gzipped file', () => {
  const readPacked = (content: Buffer) =>
    compile({ 'addresses-2026.csv.gz': content });

  test('reads like the plain one', async () => {
    expect(housesOf(await readPacked(gzipSync(clean)))).toEqual(
      housesOf(await read(clean)),
    );
  });

  test.each([
    ['is truncated', gzipSync(clean).subarray(0, -20)],
    ['not packed with gzip', Buffer.from(clean)],
  ])('is refused with "%s"', async (cause, content) => {
    await expect(readPacked(content)).rejects.toThrow(cause);
  });
});

test('a long file keeps its letters and line numbers across the pieces it is read in', async () => {
  const many = Array.from(
    { length: 6000 },
    (_, row) => `25,61,${row + 1},Ääkkösväylä,,Äänekoski,,`,
  );
  const { streets, report } = await read(
    [header, ...many, '25,61,,Tie,,,,'].join('\r\n'),
  );
  expect(streets).toMatchObject([
    { name: 'Ääkkösväylä', town: 'Äänekoski', houseCount: 6000 },
  ]);
  expect(report.skipped).toMatchObject([
    { count: 1, locations: ['line 6002'] },
  ]);
});

test.each([
  ['longitude and latitude are swapped', clean.replace('lon,lat', 'lat,lon')],
  ['projected, not WGS84', clean.replace(/25\.00(\d),61\./g, '38600$1,6672')],
  ['is not UTF-8', Buffer.from(clean, 'latin1')],
  ['is not UTF-8', Buffer.from(header, 'utf16le')],
  ['holds NUL characters', clean.replace('Kallio', 'Kal\0lio')],
  ['is packed with gzip', gzipSync(clean)],
  ['is truncated: line 4', clean.slice(0, -12)],
  [
    'is truncated: it ends in the middle of a letter',
    Buffer.from(`${clean}25,61,1,Hä`).subarray(0, -1),
  ],
  ['is truncated: line 5', `${clean}25,61,1,"Hämeen`],
  ['a line that does not end', clean + 'x'.repeat(5e6)],
  ['no column named street', clean.replace('street,', 'katu,')],
  ['two columns named lat', clean.replace('district', 'Lat')],
  ['is empty', '\n'],
])('a file is refused with "%s"', async (cause, content) => {
  await expect(read(content)).rejects.toThrow(
    new RegExp(`addresses.csv.*${cause}`),
  );
});

test('a file with any text spliced in is read or refused with a cause', async () => {
  const noise = fc.string({ unit: fc.constantFrom(...'",;\r\n\0\t1.-ä😀 ') });
  await fc.assert(
    fc.asyncProperty(fc.nat(clean.length), noise, async (at, text) => {
      await read(clean.slice(0, at) + text + clean.slice(at)).then(
        ({ houses }) =>
          expect(houses.lat.every(lat => lat > 52 && lat < 72)).toBe(true),
        error => expect(error).toBeInstanceOf(RegionError),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each(['658864', '658 864', '"658,864"', '658.864', '658864.0'])(
  'a place file reads the population %s',
  async population => {
    const { places } = await compile({
      'places.csv': `Name,Kind,Lat,Lon,Name_alt,Population\nKotila,Town,61,25,Hemby,${population}\n`,
    });
    expect(places).toEqual([
      {
        name: 'Kotila',
        altName: 'Hemby',
        kind: 'town',
        lat: 61,
        lng: 25,
        population: 658_864,
      },
    ]);
  },
);
