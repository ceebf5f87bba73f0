#!/usr/bin/env node
import { once } from 'es-toolkit';
import { driverErrorOf } from '../core/db/errors';
import { createProgram } from './program';

// A server outlives a full disk, and a command that lost output fails.
process.stdout.on(
  'error',
  once(({ code, message }: NodeJS.ErrnoException) => {
    if (code === 'EPIPE') return;
    console.error('error: cannot write the output:', message);
    process.exitCode = 1;
  }),
);

try {
  await createProgram().parseAsync();
} catch (error) {
  const showsStack = process.env.LOG_LEVEL === 'debug';
  console.error('error:', showsStack ? error : driverErrorOf(error).message);
  process.exit(1);
}
