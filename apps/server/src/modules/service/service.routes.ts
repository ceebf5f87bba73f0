import { endpoints, type Point, type Service } from '@cargo-ride/contract';
import type { Geocoder } from '@cargo-ride/geo/geocoder';
import { assertGraphsWhole, type Region } from '@cargo-ride/geo/region';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { proveFreeSpace } from '../../core/db/free-space';
import { route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import type { PaymentProcessor } from '../../core/payment-processor';
import { cityAt, listServedCities } from '../cities/city-directory';
import { browserAppFiles } from './browser-app';
import { findOperator } from './operator';

interface Offering {
  regions: Region[];
  geocoder: Geocoder;
  processor: PaymentProcessor | null;
  demo: Service['demo'];
  webDir?: string;
}

async function describeService(
  db: Db,
  { regions, geocoder, processor, demo }: Offering,
  near?: Point,
): Promise<Service> {
  const cities = await listServedCities(db);
  const cityHere = near && cityAt(cities, near);
  const credits = new Set(regions.map(region => region.attribution));
  return {
    cities: cities.map(({ id, name, centre, cashAllowed }) => ({
      id,
      name,
      centre,
      country: geocoder.reverse(centre).country,
      cashAllowed,
    })),
    cityIdHere: cityHere?.id ?? null,
    methodTypes: [...(processor?.methodTypes ?? [])],
    attribution: [...credits].join(' · '),
    operator: await findOperator(db),
    demo,
  };
}

// Anyone may ask, and each proof leaves a little for the database to clean up.
const proofLastsS = 2;

/** Rejects unless a quote can be routed and stored. */
function createHealthCheck(
  { db, clock, settings }: Core,
  regions: Region[],
): () => Promise<void> {
  let proof: Promise<unknown> | undefined;
  let staleAt = clock.now();
  return async () => {
    await assertGraphsWhole(regions);
    await db.execute('select 1');
    if (settings.databaseUrl && clock.now() >= staleAt) {
      staleAt = addSeconds(clock.now(), proofLastsS);
      proof = proveFreeSpace(db);
    }
    await proof;
  };
}

export function serviceModule(core: Core, offering: Offering): ServerModule {
  const checkHealth = createHealthCheck(core, offering.regions);
  return {
    routes: [
      route(endpoints.checkHealth, checkHealth),
      route(endpoints.getService, ({ query }) =>
        describeService(core.db, offering, query.near),
      ),
    ],
    files: browserAppFiles(offering.webDir),
  };
}
