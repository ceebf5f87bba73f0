import { QueryClient } from '@tanstack/react-query';
import { retryPolicy } from '../api/retry-policy';

/** Spread into a query's options to keep its data on the phone across restarts. */
export const keptOffline = { gcTime: Infinity, meta: { keptOffline: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: retryPolicy,
    // A tap made offline fails at once, so that it cannot take effect later.
    mutations: { networkMode: 'always' },
  },
});
