#!/usr/bin/env node
import 'reflect-metadata';
import { Refusal } from '@intercity/domain/refusal';
import { program } from './cli/program';
import { SettingsError } from './config/settings';

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A busy port or an unreachable database needs its cause, not a stack.
  const isExpected = error instanceof SettingsError || error instanceof Refusal || error.syscall;
  console.error(isExpected ? error.message : error);
  process.exit(1);
});
