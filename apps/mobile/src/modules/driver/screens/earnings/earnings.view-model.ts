import type { EarningPage } from '@cargo-ride/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listEarnings } from '../../repositories/driver.repository';
import { earningDays, type EarningDay } from '../../rules/earning-days';

/** Reads on until a whole day is at hand, so that each load adds to the list. */
async function listWholeDay(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<EarningPage> {
  let page = await listEarnings(cursor, signal);
  while (page.nextCursor && earningDays(page.earnings, true).length === 0) {
    const more = await listEarnings(page.nextCursor, signal);
    page = { ...more, earnings: [...page.earnings, ...more.earnings] };
  }
  return page;
}

export const useEarningsViewModel = (): UseInfiniteQueryResult<EarningDay[]> =>
  useInfiniteQuery({
    queryKey: ['earnings'],
    queryFn: ({ pageParam, signal }) => listWholeDay(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) =>
      earningDays(
        pages.flatMap(page => page.earnings),
        !!pages.at(-1)?.nextCursor,
      ),
  });
