#!/usr/bin/env node
import { driverErrorOf } from '../core/db/errors';
import { createProgram } from './program';

try {
  await createProgram().parseAsync();
} catch (error) {
  const showsStack = process.env.LOG_LEVEL === 'debug';
  console.error('error:', showsStack ? error : driverErrorOf(error).message);
  process.exit(1);
}
