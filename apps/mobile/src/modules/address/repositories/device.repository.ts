import { timing } from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import {
  locateDevice,
  type LocationFailure,
} from '../../../core/device/location';
import type { Choice } from '../rules/choice';
import { doubtAboutFix } from '../rules/device-stop';
import { pointNameQuery } from './places.repository';

/** One or the other. */
type DeviceWhereabouts = { fix?: Choice; failure?: LocationFailure };

const fixLifetimeMs = timing.fixLifetimeS * 1000;

export const deviceQuery = queryOptions({
  queryKey: ['device-whereabouts'],
  async queryFn({ client }): Promise<DeviceWhereabouts> {
    const result = await locateDevice();
    if (result.status !== 'found') return { failure: result.status };
    const place = await client.fetchQuery(pointNameQuery(result.fix));
    return { fix: { place, doubt: doubtAboutFix(result.fix.accuracyM) } };
  },
  networkMode: 'always',
  refetchOnMount: false,
  refetchOnReconnect: 'always',
  // Closing the permission dialog counts as a return to the app, and must not ask again.
  staleTime: ({ state }) => (state.data?.failure ? 5_000 : fixLifetimeMs),
});
