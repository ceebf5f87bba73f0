import { assertGraphsWhole, type Region } from '@cargo-ride/geo/region';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import { proveFreeSpace } from '../../core/db/free-space';

// Anyone may ask, and each proof leaves a little for the database to clean up.
const proofLastsS = 2;

/** Rejects unless a quote can be routed and stored. */
export function createHealthCheck(
  { db, clock, settings }: Core,
  regions: Region[],
): () => Promise<unknown> {
  let proof: Promise<unknown> | undefined;
  let staleAt = clock.now();
  return async () => {
    await assertGraphsWhole(regions);
    await db.execute('select 1');
    if (settings.databaseUrl && clock.now() >= staleAt) {
      staleAt = addSeconds(clock.now(), proofLastsS);
      proof = proveFreeSpace(db);
    }
    return proof;
  };
}
