import {
  PaymentDeclined,
  type PaymentProcessor,
} from '../../../core/payment-processor';
import { createStandInProcessor } from '../../../demo/stand-in-processor';

type Operation = 'authorize' | 'capture' | 'release';

/** `unsent`: the call never arrives. `unanswered`: it takes effect, but its reply is lost. */
type Fault = 'unsent' | 'unanswered' | 'declined';

interface Hold {
  methodRef: string;
  amount: number;
  state: 'held' | 'captured' | 'released';
  captured: number;
}

/** The stand-in, made to keep books, note every misuse, and fail on request. */
export function ledgerProcessor() {
  const standIn = createStandInProcessor();
  const ledger = {
    holds: new Map<string, Hold>(),
    misuses: [] as string[],
    faults: {} as Partial<Record<Operation, Fault>>,
  };

  function close(holdRef: string, state: Hold['state'], captured = 0) {
    const hold = ledger.holds.get(holdRef);
    if (hold?.state === state && hold.captured === captured) return;
    if (hold?.state === 'held' && captured <= hold.amount) {
      Object.assign(hold, { state, captured });
    } else if (hold || captured > 0) {
      ledger.misuses.push(`${state} ${captured} of ${JSON.stringify(hold)}`);
    }
  }

  const faulty =
    <Call, Answer>(
      operation: Operation,
      act: (call: Call) => Promise<Answer>,
    ) =>
    async (call: Call) => {
      const fault = ledger.faults[operation];
      if (fault === 'unsent') throw new Error('The call was lost');
      if (fault === 'declined') throw new PaymentDeclined('card_declined');
      const answer = await act(call);
      if (fault === 'unanswered') throw new Error('The reply was lost');
      return answer;
    };

  const processor: PaymentProcessor = {
    ...standIn,
    authorize: faulty('authorize', async call => {
      const hold = await standIn.authorize(call);
      const { methodRef, amount } = call;
      const entry: Hold = { methodRef, amount, state: 'held', captured: 0 };
      if (hold.state === 'held' && !ledger.holds.has(hold.holdRef))
        ledger.holds.set(hold.holdRef, entry);
      return hold;
    }),
    capture: faulty('capture', call => {
      close(call.holdRef, 'captured', call.amount);
      return standIn.capture(call);
    }),
    release: faulty('release', call => {
      close(call.holdRef, 'released');
      return standIn.release(call);
    }),
  };
  return Object.assign(ledger, { processor });
}
