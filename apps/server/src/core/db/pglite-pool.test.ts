import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { borrowEmbeddedDatabase } from '../../testing/test-database';
import { installation } from './schema';

async function openDb() {
  const { db, close } = await borrowEmbeddedDatabase();
  onTestFinished(close);
  return db;
}

test('a prepared statement still runs after queries that fail, and each caller gets its own answer', async () => {
  const db = await openDb();
  const divide = db
    .select({ quotient: sql`60 / ${sql.placeholder('by')}::int` })
    .from(sql`(select 1) as one`)
    .prepare('divide');

  const answers = await Promise.all(
    range(60).map(at =>
      divide.execute({ by: at % 4 }).then(
        ([{ quotient }]) => quotient,
        error => error.cause.code,
      ),
    ),
  );
  expect(answers).toEqual(range(15).flatMap(() => ['22012', 60, 30, 20]));
});

test('a transaction that fails is undone, and no other query sees into it', async () => {
  const db = await openDb();
  const failing = db.transaction(async tx => {
    await tx.insert(installation).values({ mode: 'demo' });
    await tx.execute(sql`select 1 / ${0}::int`);
  });
  const counts = Promise.all(range(5).map(() => db.$count(installation)));

  await expect(failing).rejects.toMatchObject({ cause: { code: '22012' } });
  expect(await counts).toEqual([0, 0, 0, 0, 0]);
});
