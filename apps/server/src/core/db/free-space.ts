import type { Db } from './database';

/**
 * Rejects when the database cannot grow. Rows still fit into old pages of a full
 * disk, so this asks for a new file, where the role is allowed to.
 */
export const proveFreeSpace = async (db: Db): Promise<unknown> =>
  db.execute(`do $$ begin
    create temporary table free_space on commit drop as select 1;
  exception when insufficient_privilege then null;
  end $$`);
