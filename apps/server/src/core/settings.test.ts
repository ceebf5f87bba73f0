import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('empty variables count as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual(
    readSettings({}),
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/cargo'],
  ['SMS_WEBHOOK_URL', 'localhost:9000'],
  ['RATE_LIMIT_FACTOR', '0'],
  ['TRUSTED_PROXIES', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
