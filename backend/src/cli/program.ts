import { readEmail, readText } from '@intercity/domain/input';
import { NAME_LENGTH } from '@intercity/domain/limits';
import { Command } from 'commander';
import { readSettings } from '../config/read-settings';
import type { Settings } from '../config/settings';
import { serve } from '../serve';
import { applyMigrations, reconcile } from './maintenance';
import { withNewPassword } from './operator-commands';

const settings = (): Settings => readSettings(process.env, { isServing: false });

export const program = new Command('intercity-ridesharing')
  .description('Intercity ride sharing, car rental and a wallet for Egypt.')
  .addHelpText('after', '\nSettings are environment variables, listed in docs/deployment.md.')
  .showHelpAfterError();

program
  .command('serve', { isDefault: true })
  .description('migrate, then serve the API, the app and the console (the default)')
  .action(() => serve(readSettings(process.env)));

program
  .command('migrate')
  .description('bring the database up to date')
  .action(() => applyMigrations(settings()));

program
  .command('reconcile')
  .description('recompute the books from the ledger; exits with 1 unless they balance')
  .action(() => reconcile(settings()));

program
  .command('add-operator <email> <name>')
  .description('add an operator and print their password')
  .action((email: string, name: string) =>
    withNewPassword(settings(), readEmail(email), (operators, credentials) =>
      operators.add(readText(name, NAME_LENGTH), credentials),
    ),
  );

program
  .command('reset-password <email>')
  .description('give an operator a new password and print it')
  .action((email: string) =>
    withNewPassword(settings(), readEmail(email), (operators, credentials) =>
      operators.resetPassword(credentials),
    ),
  );
