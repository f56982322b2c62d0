import { CAMPUSES_DIRECTORY } from '@quadside/server/bundledPaths';
import { saveCampus } from '@quadside/server/campuses/administration';
import { readCampusDirectory } from '@quadside/server/campuses/campusDirectory';
import { type CampusRow, campuses } from '@quadside/server/campuses/tables';
import type { Context } from '@quadside/server/context';
import { getFirstRow } from '@quadside/server/platform/database';
import { eq } from 'drizzle-orm';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { EMPTY_CAMPUS_DOMAIN, MAIN_CAMPUS_DOMAIN } from './testDomains';

const MAIN_CAMPUS_DIRECTORY = join(CAMPUSES_DIRECTORY, 'queens');
const EMPTY_CAMPUS_DIRECTORY = fileURLToPath(new URL('./northfield', import.meta.url));

async function loadCampus(
  { db }: Context,
  directory: string,
  testDomain: string,
): Promise<CampusRow> {
  const data = await readCampusDirectory(directory);
  const emailDomains = [...new Set([...data.emailDomains, testDomain])];
  const { id } = await saveCampus(db, { ...data, emailDomains });
  // activateCampus() requires a sign-on provider, which the dev stack sets only after seeding.
  return getFirstRow(
    await db.update(campuses).set({ active: true }).where(eq(campuses.id, id)).returning(),
  );
}

export async function seedCampuses(context: Context) {
  return {
    mainCampus: await loadCampus(context, MAIN_CAMPUS_DIRECTORY, MAIN_CAMPUS_DOMAIN),
    emptyCampus: await loadCampus(context, EMPTY_CAMPUS_DIRECTORY, EMPTY_CAMPUS_DOMAIN),
  };
}
