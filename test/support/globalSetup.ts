import { runEntryPoint } from '@quadside/server/platform/entryPoint';
import { createTemporaryDatabase } from '../../dev/server/databases';

/** Exits with one message if PostgreSQL is unusable, instead of failing every test file. */
export default function checkDatabaseAccess() {
  return runEntryPoint(async () => {
    const database = await createTemporaryDatabase();
    await database.drop();
  });
}
