import { CAMPUS_COMMANDS } from './campuses/commands';
import { createDatabase, createPool } from './platform/database';
import { runEntryPoint } from './platform/entryPoint';
import { createLogger } from './platform/logger';
import { migrateDatabase } from './platform/migrations';
import { SetupError } from './platform/settings';

const POOL_SIZE = 2;

const USAGE = [
  'Usage: npm run campus -- COMMAND',
  ...CAMPUS_COMMANDS.map(
    ({ name, parameters, summary }) => `  ${[name, ...parameters].join(' ').padEnd(32)}${summary}`,
  ),
].join('\n');

await runEntryPoint(async () => {
  const [name = '--help', ...values] = process.argv.slice(2);
  if (name === '--help') return console.log(USAGE);

  const command = CAMPUS_COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new SetupError(`Unknown command "${name}".\n${USAGE}`);
  if (values.length !== command.parameters.length)
    throw new SetupError(`Usage: npm run campus -- ${[name, ...command.parameters].join(' ')}`);

  const { DATABASE_URL: databaseUrl, INIT_CWD: invocationDirectory } = process.env;
  if (!databaseUrl)
    throw new SetupError(
      'Set DATABASE_URL to a URL like postgres://user:password@host:5432/quadside',
    );
  // npm runs scripts in the package root, but path arguments are relative to the caller's directory.
  if (invocationDirectory) process.chdir(invocationDirectory);

  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  try {
    await migrateDatabase(pool, logger);
    await command.run({ db: createDatabase(pool), print: console.log }, ...values);
  } finally {
    await pool.end();
  }
});
