import {
  PaymentDeclined,
  type PaymentProcessor,
} from '../../../core/payment-processor';
import { createStandInProcessor } from '../../../demo/stand-in-processor';

export type Operation = 'authorize' | 'capture' | 'release';

/** `unsent`: the call never arrives. `unanswered`: it takes effect, but its reply is lost. */
export type Fault = 'unsent' | 'unanswered' | 'declined';

export interface Hold {
  methodRef: string;
  amount: number;
  state: 'held' | 'captured' | 'released';
  captured: number;
}

/** A processor that keeps books, notes every misuse, and fails on request. */
export function ledgerProcessor() {
  const standIn = createStandInProcessor();
  const answers = new Map<
    string,
    { request: string; answer: Promise<unknown> }
  >();
  const ledger = {
    holds: new Map<string, Hold>(),
    misuses: [] as string[],
    faults: {} as Partial<Record<Operation, Fault>>,
  };

  function close(holdRef: string, state: Hold['state'], captured = 0) {
    const hold = ledger.holds.get(holdRef);
    if (hold?.state === 'held' && captured <= hold.amount) {
      Object.assign(hold, { state, captured });
    } else {
      ledger.misuses.push(`${state} ${captured} of ${JSON.stringify(hold)}`);
    }
  }

  const keyed =
    <Call extends { key: string }, Answer>(
      operation: Operation,
      act: (call: Call) => Promise<Answer>,
    ) =>
    async (call: Call) => {
      const fault = ledger.faults[operation];
      if (fault === 'unsent') throw new Error('The call was lost');
      const request = JSON.stringify(call);
      const first = answers.get(call.key) ?? {
        request,
        answer:
          fault === 'declined'
            ? Promise.reject(new PaymentDeclined('card_declined'))
            : act(call),
      };
      answers.set(call.key, first);
      if (first.request !== request) ledger.misuses.push(`reused ${call.key}`);
      const answer = await first.answer;
      if (fault === 'unanswered') throw new Error('The reply was lost');
      return answer as Answer;
    };

  const processor: PaymentProcessor = {
    ...standIn,
    authorize: keyed('authorize', async call => {
      const { holdRef } = await standIn.authorize(call);
      const { methodRef, amount } = call;
      ledger.holds.set(holdRef, {
        methodRef,
        amount,
        state: 'held',
        captured: 0,
      });
      return { holdRef };
    }),
    capture: keyed('capture', async ({ holdRef, amount }) =>
      close(holdRef, 'captured', amount),
    ),
    release: keyed('release', async ({ holdRef }) =>
      close(holdRef, 'released'),
    ),
  };
  return Object.assign(ledger, { processor });
}
export type Ledger = ReturnType<typeof ledgerProcessor>;
