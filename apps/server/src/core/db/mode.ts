import type { Db } from './database';
import { onlyRow } from './rows';
import { installation } from './schema';

export type Mode = typeof installation.$inferSelect.mode;

/** Marks a new database as `mode`'s, and returns the mode that it has. */
export async function settleMode(db: Db, mode: Mode): Promise<Mode> {
  await db.insert(installation).values({ mode }).onConflictDoNothing();
  return onlyRow(await db.select().from(installation)).mode;
}

const wrongDatabase: Record<Mode, string> = {
  serve:
    'This database was made by the demo, so its accounts and payments are not real. Point DATABASE_URL at another.',
  demo: 'This database belongs to `cargo-ride serve`, and the demo would let anyone into its accounts. Unset DATABASE_URL, or point it at another.',
};

export async function requireMode(db: Db, mode: Mode): Promise<void> {
  if ((await settleMode(db, mode)) !== mode)
    throw new Error(wrongDatabase[mode]);
}
