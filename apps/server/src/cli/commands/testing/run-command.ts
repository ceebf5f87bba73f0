import type { Command } from 'commander';
import { vi } from 'vitest';

/** Runs an operator's command in this process, and resolves to what it printed. */
export async function runCommand(create: () => Command, ...args: string[]) {
  using log = vi.spyOn(console, 'log').mockReturnValue();
  const command = create();
  for (const each of command.commands) {
    each.exitOverride().configureOutput({ writeErr() {} });
  }
  await command.parseAsync(args, { from: 'user' });
  return log.mock.calls.join('\n');
}
