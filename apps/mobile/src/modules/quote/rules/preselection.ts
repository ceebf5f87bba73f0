import {
  classCodeSchema,
  paymentTypeSchema,
  type PaymentMethod,
  type PaymentType,
  type QuoteOption,
} from '@cargo-ride/contract';
import { minBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { PaymentChoice } from '../../payments';
import { misfitOf } from './fit';
import type { LoadItem } from './load';

export const classHistorySchema = z.object({
  tappedClass: classCodeSchema.optional(),
  /** The load has changed since the tap. */
  isTapOutdated: z.boolean().optional(),
  lastClass: classCodeSchema.optional(),
});

/**
 * The class tapped, unless the load has since outgrown it. Else, of those that
 * take the load and if possible have a driver, last time's or the cheapest.
 */
export function selectOption(
  options: QuoteOption[],
  items: LoadItem[],
  { tappedClass, isTapOutdated, lastClass }: z.infer<typeof classHistorySchema>,
): QuoteOption | undefined {
  const fitting = options.filter(option => !misfitOf(items, option));
  const manned = fitting.filter(({ etaS }) => etaS !== null);
  const suitable = manned.length > 0 ? manned : fitting;
  const tapped = (isTapOutdated ? fitting : options).find(
    ({ classCode }) => classCode === tappedClass,
  );
  const habit = suitable.find(
    ({ classCode }) => items.length === 0 && classCode === lastClass,
  );
  const cheapest = minBy(suitable, ({ amount }) => amount);
  return tapped ?? habit ?? cheapest ?? options.at(-1);
}

export const chosenPaymentSchema = z.object({
  type: paymentTypeSchema,
  methodId: z.string().optional(),
  /** The default method when this was chosen. Absent from a choice of release 0.1.0. */
  defaultId: z.string().nullish(),
});
export type ChosenPayment = z.infer<typeof chosenPaymentSchema>;

export const defaultIdOf = (methods: PaymentMethod[]): string | null =>
  methods.find(({ isDefault }) => isDefault)?.id ?? null;

/** A new default, perhaps set on another phone, is a later choice, which takes its place. */
const isOverruled = (
  { type, defaultId }: ChosenPayment,
  methods: PaymentMethod[],
): boolean =>
  defaultId === undefined
    ? type !== 'cash'
    : defaultId !== defaultIdOf(methods);

/**
 * The last choice if it still stands and this city takes it, else the default
 * method, any method, or cash. Until the methods are known, nothing is chosen
 * on the customer's behalf that one of them might have come before.
 */
export function selectPayment(
  allowed: PaymentType[],
  methods: PaymentMethod[] | undefined,
  last?: ChosenPayment,
): PaymentChoice | undefined {
  const saved = sortBy(methods ?? [], [({ isDefault }) => !isDefault]).map(
    ({ type, id }) => ({ type, methodId: id }),
  );
  const stands =
    last &&
    !(methods && isOverruled(last, methods)) &&
    (!last.methodId ||
      saved.some(({ methodId }) => methodId === last.methodId));
  const mayAssumeCash = methods || allowed.every(type => type === 'cash');
  const choices: PaymentChoice[] = [
    ...(stands ? [{ type: last.type, methodId: last.methodId }] : []),
    ...saved,
    ...(mayAssumeCash ? [{ type: 'cash' } as const] : []),
  ];
  return choices.find(({ type }) => allowed.includes(type));
}
