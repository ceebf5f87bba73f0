import { endpoints } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, onTestFinished, test } from 'vitest';
import { hasPostgres } from '../../testing/test-database';
import { startTestServer } from '../../testing/test-server';

test.runIf(hasPostgres)(
  'while the disk is full, quotes and health are 503',
  async () => {
    const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(server.close);
    const user = await server.signIn();
    async function statuses() {
      server.clock.advance(2);
      const quote = await user.send(endpoints.createQuote, {
        body: sampleFacts.trips.finnish,
      });
      return [quote.status, (await server.send(endpoints.checkHealth)).status];
    }
    expect(await statuses()).toEqual([200, 200]);

    // Stands in for a full disk, with the error that PostgreSQL gives then.
    await server.db.execute(`
    create function no_row() returns trigger language plpgsql as 'begin raise disk_full; end';
    create function no_table() returns event_trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_row before insert on quotes execute function no_row();
    create event trigger no_table on ddl_command_start when tag in ('CREATE TABLE AS') execute function no_table()`);
    expect(await statuses()).toEqual([503, 503]);

    await server.db.execute('drop function no_row, no_table cascade');
    expect(await statuses()).toEqual([200, 200]);
  },
);
