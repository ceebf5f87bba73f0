import { endpoints, type PaymentMethod } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { paymentMethods, type PaymentMethodRow } from '../../core/db/schema';
import { done, route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import {
  addMethod,
  listMethods,
  removeMethod,
  setDefaultMethod,
} from './payment-methods';
import type { PaymentContext } from './processor-calls';

const presentMethod = ({
  id,
  type,
  label,
  isDefault,
}: PaymentMethodRow): PaymentMethod => ({ id, type, label, isDefault });

export function paymentsModule(context: PaymentContext): ServerModule {
  const { db } = context;
  return {
    routes: [
      route(endpoints.listPaymentMethods, async ({ userId }) => ({
        paymentMethods: (await listMethods(db, userId)).map(presentMethod),
      })),
      route(endpoints.addPaymentMethod, ({ userId, creationId, body }) =>
        addMethod(context, { ...body, id: creationId, userId }).then(
          presentMethod,
        ),
      ),
      route(endpoints.setDefaultPaymentMethod, async ({ userId, params }) => {
        await setDefaultMethod(db, userId, params.id);
        return done;
      }),
      route(endpoints.removePaymentMethod, async ({ userId, params }) => {
        await removeMethod(db, userId, params.id);
        return done;
      }),
    ],
    eraseUser: (tx, userId) =>
      tx.delete(paymentMethods).where(eq(paymentMethods.userId, userId)),
  };
}
