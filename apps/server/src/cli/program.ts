import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import type { AuditFilter } from './audit';
import { readSettings, type Settings } from './settings';
import { version } from '../../../../package.json';

const SETTINGS_HELP = `
Settings are environment variables:
  HOST, PORT         where to listen (127.0.0.1 and 3000)
  DATA_DIR           the folder for the database and the uploads (./data)
  DATABASE_URL       a PostgreSQL database, in place of the file in DATA_DIR
  TRUST_PROXY        the address of a proxy whose forwarded client address is believed
  NEW_KINDERGARTENS  "closed" lets people join only by invite (open)
  PRIVACY_URL        the address of your privacy page, which the app links to
  DISK_RESERVE_MB    uploads are refused while less than this is free (500)`;

const settings = (): Settings => readSettings(process.env);

function calendarDate(text: string): string {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError('Give a date such as 2027-03-01.');
}

/** Each command is loaded when it is run, so that none waits for another's libraries. */
export function sproutCommand(): Command {
  const program = new Command('sprout')
    .description('Quality management, child assessment and family reports for kindergartens.')
    .version(version)
    .showHelpAfterError('Add --help to see how it is used.')
    .addHelpText('afterAll', SETTINGS_HELP);

  program
    .command('start')
    .description('serve the API and the web app')
    .action(async () => (await import('./start')).start(settings()));

  program
    .command('demo')
    .description('serve a made-up kindergarten from a throw-away database')
    .action(async () => (await import('./demo')).demo(settings()));

  program
    .command('backup')
    .description('save the database and the uploads, even while the server runs')
    .argument('<path>', 'a new file, or a folder in which to make one named by the time')
    .action(async (path: string) => (await import('./backup')).backup(settings(), path));

  program
    .command('restore')
    .description('load a backup into an empty DATA_DIR, or an empty DATABASE_URL')
    .argument('<path>', 'a file made by "sprout backup"')
    .action(async (path: string) => (await import('./backup')).restore(settings(), path));

  program
    .command('reset-password')
    .description('give an account a new random password, and sign it out everywhere')
    .argument('<phone-or-email>', 'what the person signs in with')
    .action(async (login: string) => (await import('./reset-password')).reset(settings(), login));

  program
    .command('audit')
    .description('list who changed what, oldest first')
    .option('--since <date>', 'from this day on, in UTC', calendarDate)
    .option('--user <phone-or-email>', 'only what this person did')
    .option('--json', 'print one JSON object a line')
    .action(async (filter: AuditFilter) => (await import('./audit')).audit(settings(), filter));

  return program;
}
