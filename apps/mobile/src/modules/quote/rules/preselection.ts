import type {
  ClassCode,
  PaymentMethod,
  PaymentType,
  QuoteOption,
} from '@cargo-ride/contract';
import type { PaymentChoice } from '../../payments';
import { misfitOf } from './fit';
import type { LoadItem } from './load';

interface ClassHistory {
  tappedClass?: ClassCode;
  lastClass?: ClassCode;
}

/** The class tapped; else the cheapest that takes the load, or the largest; else last time's. */
export function selectOption(
  options: QuoteOption[],
  items: LoadItem[],
  { tappedClass, lastClass }: ClassHistory,
): QuoteOption | undefined {
  const byCode = (code?: ClassCode) =>
    options.find(option => option.classCode === code);
  const [cheapest] = options
    .filter(option => !misfitOf(items, option))
    .sort((one, other) => one.amount - other.amount);
  const habit = items.length === 0 ? byCode(lastClass) : undefined;
  return byCode(tappedClass) ?? habit ?? cheapest ?? options.at(-1);
}

/** The last choice if this city takes it, else the default method, any method, or cash. */
export function selectPayment(
  allowed: PaymentType[],
  methods: PaymentMethod[],
  last?: PaymentChoice,
): PaymentChoice | undefined {
  const defaultFirst = [...methods].sort(
    (one, other) => Number(other.isDefault) - Number(one.isDefault),
  );
  const choices: PaymentChoice[] = [
    ...defaultFirst.map(({ type, id }) => ({ type, methodId: id })),
    { type: 'cash' },
  ];
  const usable = choices.filter(({ type }) => allowed.includes(type));
  return (
    usable.find(
      ({ type, methodId }) => type === last?.type && methodId === last.methodId,
    ) ?? usable[0]
  );
}
