#!/usr/bin/env node
import { readSettings, SettingsError } from './config/settings';
import { serve } from './serve';

async function main(): Promise<void> {
  await serve(readSettings(process.env));
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
