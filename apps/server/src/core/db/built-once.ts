import type { Db } from './database';

/** Keeps a statement, since writing its SQL costs Drizzle more than running it does. */
export function builtOnce<Statement>(
  build: (db: Db) => Statement,
): (db: Db) => Statement {
  // The transactions on one connection share its session.
  const bySession = new WeakMap<object, Statement>();
  return db => {
    const statement = bySession.get(db._.session) ?? build(db);
    bySession.set(db._.session, statement);
    return statement;
  };
}
