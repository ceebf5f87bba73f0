import type { Point } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { realRegions, sampleRegions } from '@cargo-ride/geo/testing';
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { startDemoServer, type Account, type DemoServer } from './demo-server';
import { newPhone, watchForFaults, type PhoneOptions } from './phone';

export { expect };

/** The trip that `customer` and `driver` stand at the start of. */
export const trip = sampleFacts.trips.finnish;

/** Someone signed in, with the app open and an API client of their own. */
export type Person = Account & { page: Page };

interface Fixtures {
  onRealData: boolean;
  databaseOnDisk: boolean;
  simulatedDrivers: number;
  /** Where `customer` and `driver` stand. */
  whereabouts: Point;
  server: DemoServer;
  openApp: (options?: PhoneOptions) => Promise<Page>;
  customer: Person;
  driver: Person;
}

export const test = base.extend<Fixtures>({
  onRealData: [false, { option: true }],
  databaseOnDisk: [false, { option: true }],
  simulatedDrivers: [0, { option: true }],
  whereabouts: [trip.pickup, { option: true }],

  async server({ onRealData, databaseOnDisk, simulatedDrivers }, use, info) {
    const server = await startDemoServer({
      regions: await (onRealData ? realRegions() : sampleRegions()),
      dataDir: info.outputPath('data'),
      webDir: process.env.E2E_WEB_DIR,
      drivers: simulatedDrivers,
      databaseOnDisk,
    });
    await use(server);
    await server.close();
  },

  async openApp({ browser, server }, use) {
    const phones: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (options = {}) => {
      const phone = await newPhone(browser, options);
      phones.push(phone);
      watchForFaults(phone, server.url, fault => faults.push(fault));
      const page = await phone.newPage();
      await page.goto(server.url);
      return page;
    });

    await Promise.all(phones.map(phone => phone.close()));
    expect(faults).toEqual([]);
  },

  async customer({ server, openApp, whereabouts }, use) {
    const account = await server.addCustomer();
    await use({
      ...account,
      page: await openApp({ account, at: whereabouts }),
    });
  },

  async driver({ server, openApp, whereabouts }, use) {
    const account = await server.addDriver(whereabouts);
    await use({
      ...account,
      page: await openApp({ account, at: whereabouts }),
    });
  },
});
