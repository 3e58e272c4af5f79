import 'reflect-metadata';
import { Option, program } from 'commander';
import { withoutQueryValues } from './platform/log';
import { addAdmin, makeKey, migrate, resetAuthenticator, rotateKeys } from './production/commands';
import { serve } from './production/serve';

program.name('rowan').description('Settings come from the environment: see docs/operations.md.');

program
  .command('serve', { isDefault: true })
  .description('migrate, then answer requests and work the job queue')
  .addOption(new Option('--only <part>', 'do just one of the two').choices(['api', 'worker']))
  .action(serve);

program.command('migrate').description('bring the database up to date').action(migrate);

program
  .command('add-admin')
  .description('add the first admin, who adds other staff in the console')
  .requiredOption('--email <address>')
  .requiredOption('--name <name>')
  .action(addAdmin);

program
  .command('reset-authenticator')
  .description('sign a member of staff out and let them set up a new authenticator')
  .requiredOption('--email <address>')
  .action(resetAuthenticator);

program
  .command('make-key')
  .description('print a new entry for ENCRYPTION_KEYS')
  .argument('[id]', 'a number from 1 to 255 that no other key has', '1')
  .action(makeKey);

program
  .command('rotate-keys')
  .description('encrypt everything again with the first of ENCRYPTION_KEYS')
  .action(rotateKeys);

await program.parseAsync().catch((error) => program.error(withoutQueryValues(error).message));
