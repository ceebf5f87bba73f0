import { QueryClient } from '@tanstack/react-query';

/** Spread into a query's options to keep its data on the phone across restarts. */
export const keptOffline = { gcTime: Infinity, meta: { keptOffline: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    // `request` has already retried what is safe to retry.
    queries: { retry: false },
    // A tap made offline fails at once, so that it cannot take effect later.
    mutations: { networkMode: 'always' },
  },
});
