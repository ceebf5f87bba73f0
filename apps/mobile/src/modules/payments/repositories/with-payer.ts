import { queryOptions, skipToken } from '@tanstack/react-query';
import { isTransient, refusalOf } from '../../../core/api/api-error';
import { serverUrlOf } from '../../../core/api/server-url';
import { onPayerReturn, openPayerPage } from '../../../core/device/payer-page';
import { queryClient } from '../../../core/query/query-client';

/** A payer who is away at a page, as `PayerSheet` shows them. */
interface PayerVisit {
  url?: string;
  /** Why the last look did not end the visit. */
  failure?: unknown;
  isChecking: boolean;
  check: () => void;
  cancel: () => void;
}

export const payerVisitQuery = queryOptions<PayerVisit | null>({
  queryKey: ['payer-visit'],
  queryFn: skipToken,
});

const show = (visit: PayerVisit | null): unknown =>
  queryClient.setQueryData(payerVisitQuery.queryKey, visit);

function payerUrlOf(error: unknown): string | undefined {
  const url = refusalOf(error)?.url;
  return url?.startsWith('/') ? serverUrlOf(url) : url;
}

/**
 * Makes a call that may need the payer. Their page then opens, and the call is
 * repeated each time they come back, until it ends or they give up.
 */
export async function withPayer<Reply>(
  call: () => Promise<Reply>,
): Promise<Reply> {
  let url: string | undefined;
  let isCancelled = false;
  let wake = (): void => {};
  const check = (): void => wake();
  const cancel = (): void => {
    isCancelled = true;
    show(null);
    wake();
  };
  const stopListening = onPayerReturn(hasCancelled => {
    if (url) (hasCancelled ? cancel : check)();
  });

  try {
    for (;;) {
      // Made before the call, so that a return during it is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      try {
        return await call();
      } catch (error) {
        const asked = payerUrlOf(error);
        if (isCancelled || !(asked || (url && isTransient(error)))) throw error;
        const isNewPage = !!asked && asked !== url;
        if (isNewPage) openPayerPage((url = asked));
        const failure = isNewPage ? undefined : error;
        show({ url, failure, isChecking: false, check, cancel });
        await woken;
        if (isCancelled) throw error;
        show({ url, isChecking: true, check, cancel });
      }
    }
  } finally {
    stopListening();
    if (url) show(null);
  }
}
