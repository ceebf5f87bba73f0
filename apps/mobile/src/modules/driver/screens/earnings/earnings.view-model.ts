import type { Earning } from '@cargo-ride/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listEarnings } from '../../repositories/driver.repository';

export const useEarningsViewModel = (): UseInfiniteQueryResult<Earning[]> =>
  useInfiniteQuery({
    queryKey: ['earnings'],
    queryFn: ({ pageParam, signal }) => listEarnings(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.earnings),
  });
