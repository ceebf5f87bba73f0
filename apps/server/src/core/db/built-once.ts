import type { Db } from '../../core/db/database';

/** Keeps a statement for each database. Writing its SQL costs Drizzle more than running it does. */
export function builtOnce<Statement>(
  build: (db: Db) => Statement,
): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return db => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}
