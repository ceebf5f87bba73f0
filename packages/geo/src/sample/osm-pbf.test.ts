import { Readable } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { expect, test } from 'vitest';
import { encodeOsmPbf, type OsmData } from './osm-pbf';

async function readBack(data: OsmData) {
  const blocks = Readable.from([encodeOsmPbf(data)]).pipe(new OSMTransform());
  return (await blocks.toArray()).slice(1).flat();
}

test('another parser reads back nodes, ways and relations', async () => {
  const way = { id: 7, refs: [9_000_000_000, 1], tags: { name: 'Ozo g.' } };
  const relation = {
    id: 3,
    members: [
      { type: 'way' as const, ref: 7, role: 'outer' },
      { type: 'node' as const, ref: 1, role: '' },
    ],
  };
  const nodes = [
    { id: 1, lat: 60.1234567, lng: 24.5, tags: { name: 'Måsvik' } },
    { id: 9_000_000_000, lat: -1.5, lng: -2.25 },
  ];

  expect(await readBack({ nodes, ways: [way], relations: [relation] })).toEqual(
    [
      ...nodes.map(({ lng, ...node }) => ({ type: 'node', lon: lng, ...node })),
      { type: 'way', ...way },
      { type: 'relation', ...relation },
    ],
  );
});

test('loses nothing between blocks', async () => {
  const ids = Array.from({ length: 20_000 }, (_, index) => index + 1);
  const nodes = ids.map(id => ({ id, lat: 60, lng: 25 }));

  expect((await readBack({ nodes, ways: [] })).map(({ id }) => id)).toEqual(
    ids,
  );
});
