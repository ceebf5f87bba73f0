import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf, refusalOf } from '../../../core/api/api-error';
import { serverNow } from '../../../core/api/server-clock';
import { useIsOnline } from '../../../core/network';
import { useFormat } from '../../../shared/format';
import { useCountdown } from '../../../shared/hooks/use-countdown.hook';
import { errorText } from '../../../shared/i18n';

export interface AttemptStatus {
  isPending: boolean;
  /** Offline, or told by the server to wait. Nothing is queued meanwhile. */
  isBlocked: boolean;
  /** Why the last try failed, unless it was a wrong code. */
  problem?: string;
}

interface Attempt<Input> extends AttemptStatus {
  run: (input: Input) => void;
}

interface Outcomes<Input> {
  onSuccess?: (input: Input) => void;
  onWrongCode?: () => void;
}

/** A sign-in call, with the countdown that follows too many tries. */
export function useAttempt<Input>(
  call: (input: Input) => Promise<void>,
  { onSuccess, onWrongCode }: Outcomes<Input>,
): Attempt<Input> {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const [retryAt, setRetryAt] = useState(0);
  const waitS = useCountdown(retryAt);

  const { mutate, isPending, error } = useMutation({
    mutationFn: call,
    onSuccess: (_, input) => onSuccess?.(input),
    onError(failure) {
      const retryAfterS = refusalOf(failure)?.retryAfterS;
      if (retryAfterS) setRetryAt(serverNow() + retryAfterS * 1000);
      if (reasonOf(failure) === 'wrong_code') onWrongCode?.();
    },
  });
  const isBlocked = !isOnline || waitS > 0;

  function describeProblem(): string | undefined {
    if (waitS > 0) {
      const isOthersDoing = reasonOf(error) === 'sms_allowance_spent';
      return t(isOthersDoing ? 'signIn.busy' : 'signIn.wait', {
        time: format.countdown(waitS),
      });
    }
    const isToldElsewhere =
      reasonOf(error) === 'wrong_code' || refusalOf(error)?.retryAfterS;
    return error && !isToldElsewhere ? errorText(error) : undefined;
  }

  return {
    run(input) {
      if (!isBlocked && !isPending) mutate(input);
    },
    isPending,
    isBlocked,
    problem: describeProblem(),
  };
}
