import { ensureRegion } from '@cargo-ride/geo/region';
import { writeFile } from 'node:fs/promises';
import { encodeOsmPbf } from '../packages/geo/src/sample/osm-pbf';
import { addCard, quoteTo, shown } from './testing/booking';
import { button, radio, sheet } from './testing/controls';
import { startDemoServer } from './testing/demo-server';
import { test as base, expect } from './testing/fixtures';

/** A degree of latitude on the sphere that Valhalla measures on. */
const metresPerDegree = 111_319.84;
const along = (metres: number) => ({
  lat: 62 + metres / metresPerDegree,
  lng: 25,
});

const house = (number: number, metres: number) => ({
  id: 100 + number,
  ...along(metres),
  tags: { 'addr:street': 'Suoratie', 'addr:housenumber': String(number) },
});

/** Two houses 10 km apart on a 30 km/h road, which makes 20 minutes. */
const straightRoad = {
  nodes: [
    { id: 1, ...along(-500) },
    { id: 2, ...along(10_500) },
    house(1, 0),
    house(9, 10_000),
  ],
  ways: [
    {
      id: 1,
      refs: [1, 2],
      tags: { highway: 'primary', maxspeed: '30', name: 'Suoratie' },
    },
  ],
};

const test = base.extend({
  whereabouts: along(0),
  async server({ simulatedDrivers: drivers }, use, info) {
    const source = info.outputPath('straight-road.osm.pbf');
    await writeFile(source, encodeOsmPbf(straightRoad));
    const { region } = await ensureRegion({
      source,
      regionsDir: info.outputPath('regions'),
    });
    const server = await startDemoServer({
      regions: [region],
      dataDir: info.outputPath('data'),
      webDir: process.env.E2E_WEB_DIR,
      drivers,
    });
    await use(server);
    await server.close();
  },
});

test('check 3, quote formula: 10 km and 20 min at × 1.5 cost €28.50', async ({
  customer,
}) => {
  const { page } = customer;
  await addCard(customer);

  const { quote } = await quoteTo(page, 'Suoratie 9');
  expect(quote.tariff).toMatchObject({ baseFare: 300, perKm: 120, perMin: 20 });
  expect(quote.options[1]).toMatchObject({
    multiplier: 1.5,
    distanceM: 10_000,
    durationS: 1200,
    amount: 2850,
  });

  await radio(page, /^Van, €28\.50/).click();
  await expect(
    shown(
      page,
      /^We hold €34\.20.*10\smin, then €0\.20.*2\smin.*€4\.00; €8\.00/,
    ),
  ).toBeVisible();
  await button(page, 'Price details').click();
  await expect(sheet(page)).toContainText(
    /€3\.00.*€12\.00.*€4\.00.*€9\.50.*€28\.50/,
  );
});
