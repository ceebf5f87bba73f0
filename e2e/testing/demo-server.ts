import type { ClassCode, Point } from '@cargo-ride/contract';
import type { Region } from '@cargo-ride/geo/region';
import type { Core } from '../../apps/server/src/core/core';
import { readSettings } from '../../apps/server/src/core/settings';
import { startDemo } from '../../apps/server/src/demo/start-demo';
import { findOrCreateUser } from '../../apps/server/src/modules/account/users';
import { startSession } from '../../apps/server/src/modules/auth/sessions';
import {
  cityAt,
  listServedCities,
} from '../../apps/server/src/modules/cities/city-directory';
import { enrolDriver } from '../../apps/server/src/modules/orders/testing/enrol-driver';
import { apiClient } from '../../apps/server/src/testing/api-client';
import { movableClock } from '../../apps/server/src/testing/movable-clock';
import { borrowEmbeddedDatabase } from '../../apps/server/src/testing/test-database';

interface DemoServerOptions {
  regions: Region[];
  dataDir: string;
  webDir?: string;
  drivers?: number;
  /** Keeps the database in `dataDir`, as the demo does. In memory it starts sooner. */
  databaseOnDisk?: boolean;
}

/** Signs people in to a server, with no code. */
export function peopleOf(core: Core, url: string) {
  let phonesMade = 0;
  const newPhone = () => `+35840${7_654_000 + phonesMade++}`;

  async function signIn(user: Parameters<typeof startSession>[1]) {
    const session = await startSession(core, user);
    return { ...session, ...apiClient(url, session.sessionToken) };
  }

  async function addCustomer({
    name = 'Test Customer',
    phone = newPhone(),
  } = {}) {
    return signIn(
      await findOrCreateUser(core.db, {
        phone,
        name,
        createdAt: core.clock.now(),
      }),
    );
  }

  /** Approved for the city that holds `at`, and offline. */
  async function addDriver(at: Point, classCode: ClassCode = 'small_van') {
    const city = cityAt(await listServedCities(core.db), at)!;
    const { id } = city.classes.find(({ code }) => code === classCode)!;
    return signIn(await enrolDriver(core, newPhone(), id));
  }

  return { addCustomer, addDriver };
}

/** The real demo server, with a fresh database and a clock that tests can move. */
export async function startDemoServer({
  dataDir,
  databaseOnDisk,
  drivers = 0,
  ...options
}: DemoServerOptions) {
  const clock = movableClock();
  const { url, core, close } = await startDemo({
    ...options,
    drivers,
    clock,
    database: databaseOnDisk ? undefined : await borrowEmbeddedDatabase(),
    settings: readSettings({
      PORT: '0',
      DATA_DIR: dataDir,
      RATE_LIMIT_FACTOR: '1000',
      LOG_LEVEL: 'error',
    }),
  });

  return { url, dataDir, core, clock, close, ...peopleOf(core, url) };
}

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;
export type Account = Awaited<ReturnType<DemoServer['addCustomer']>>;
