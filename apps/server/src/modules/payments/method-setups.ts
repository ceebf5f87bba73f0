import type {
  MethodSetup,
  MethodType,
  NewPaymentMethod,
} from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  paymentMethods,
  paymentSetups,
  type PaymentMethodRow,
} from '../../core/db/schema';
import type { SavedMethod } from '../../core/payment-processor';
import { noSuch, refusal, RefusalError } from '../../core/refusal';
import { lockUser, readUser } from '../account/users';
import { discardMethods, listMethods, readMethod } from './payment-methods';
import {
  forCustomer,
  processorFor,
  type PaymentContext,
} from './processor-calls';

export const maxPaymentMethods = 20;
/** Well inside the 3 hours for which PayPal's vault knows a repeated request. */
const setupLifetimeS = 3600;

function refuseIfFull(methods: PaymentMethodRow[]): void {
  if (methods.length < maxPaymentMethods) return;
  throw new RefusalError(
    'too_many_payment_methods',
    `At most ${maxPaymentMethods} payment methods can be saved. Remove one first.`,
  );
}

export async function beginSetup(
  context: PaymentContext,
  userId: string,
  type: MethodType,
): Promise<MethodSetup> {
  const { db, clock } = context;
  const processor = processorFor(context, type);
  if (type === 'apple_pay') {
    throw new RefusalError(
      'payment_type_unavailable',
      'Apple Pay is not saved. Order with it, and name no method.',
    );
  }
  refuseIfFull(await listMethods(db, userId));
  const { language } = await readUser(db, userId);
  const setup = await forCustomer(
    context,
    processor.beginSetup(type, language),
  );
  const expiresAt = addSeconds(clock.now(), setupLifetimeS);
  await db.insert(paymentSetups).values({ ...setup, userId, type, expiresAt });
  return setup;
}

/** A card or account that is already saved takes its own place. */
async function storeMethod(
  tx: Db,
  saved: SavedMethod & { userId: string; type: MethodType },
): Promise<PaymentMethodRow> {
  await lockUser(tx, saved.userId);
  const methods = await listMethods(tx, saved.userId);
  const same = methods.find(
    ({ type, fingerprint, methodRef }) =>
      type === saved.type && (fingerprint ?? methodRef) === saved.fingerprint,
  );
  if (!same) refuseIfFull(methods);
  else if (same.methodRef !== saved.methodRef) await discardMethods(tx, [same]);
  return tx
    .insert(paymentMethods)
    .values({ ...saved, id: same?.id, isDefault: methods.length === 0 })
    .onConflictDoUpdate({ target: paymentMethods.id, set: saved })
    .returning()
    .then(onlyRow);
}

/** A repeat gives the method that the first try saved. */
export async function addMethod(
  context: PaymentContext,
  userId: string,
  { type, token }: NewPaymentMethod,
): Promise<PaymentMethodRow> {
  const { db } = context;
  const processor = processorFor(context, type);
  const thisSetup = eq(paymentSetups.token, token);
  const [setup] = await db.select().from(paymentSetups).where(thisSetup);
  const isOwn = setup
    ? setup.userId === userId && setup.type === type
    : processor.isTestToken?.(token);
  if (!isOwn) throw noSuch('set-up');
  if (setup?.methodId) return readMethod(db, userId, setup.methodId);

  const saved = await forCustomer(
    context,
    processor.saveMethod({ type, token }),
  );
  if (!saved && setup)
    throw refusal('payer_action_required', { url: setup.url });
  if (!saved) throw refusal('payment_declined');
  try {
    return await db.transaction(async tx => {
      const method = await storeMethod(tx, { ...saved, userId, type });
      await tx
        .update(paymentSetups)
        .set({ methodId: method.id })
        .where(thisSetup);
      return method;
    });
  } catch (error) {
    if (error instanceof RefusalError) {
      await db.delete(paymentSetups).where(thisSetup);
      await discardMethods(db, [saved]);
    }
    throw error;
  }
}
