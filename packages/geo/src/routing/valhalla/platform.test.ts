import { expect, test } from 'vitest';
import { assertSupportedPlatform } from './platform';

test.each([
  ['win32/x64', 'WSL'],
  ['darwin/x64', 'a Linux container'],
])('%s is told to use %s', (platform, remedy) => {
  expect(() => assertSupportedPlatform(platform)).toThrow(remedy);
});
