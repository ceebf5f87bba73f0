import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { printFacts, printTable } from './print-table';

function printed(print: () => void) {
  using log = vi.spyOn(console, 'log').mockReturnValue();
  print();
  return log.mock.calls.join('\n');
}

const tricks = [
  '\n',
  '\r',
  '\t',
  '\x1b[2J',
  '\x9b',
  '\u2028',
  '\u202e',
  '|',
  '\\',
  'ä',
];
const userText = fc.string({ unit: fc.constantFrom(...tricks), minLength: 1 });
const unprintable = /[^ -~ä]/;

test("users' text stays in its own cell or line", () => {
  fc.assert(
    fc.property(userText, text => {
      const rows = printed(() =>
        printTable([{ name: text, next: 1 }], ''),
      ).split('\n');
      expect(rows).toHaveLength(3);
      expect(rows[2].match(/(?<!\\)\|/g)).toHaveLength(3);
      expect(rows[2]).not.toMatch(unprintable);
      expect(printed(() => printFacts({ text }))).not.toMatch(unprintable);
    }),
    { seed: 1 },
  );
});
