import { housingEndpoints } from '@quadside/core/housing';
import { CAMPUSES_DIRECTORY } from '@quadside/server/bundledPaths';
import { readCampusDirectory } from '@quadside/server/campuses/campusDirectory';
import type { Context } from '@quadside/server/context';
import { importAddresses } from '@quadside/server/geocoding/addressImport';
import { streets } from '@quadside/server/geocoding/tables';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a test campus the bundled Kingston street table, which `publishHousing` needs. */
export async function insertStreetTable({ db }: Context, campusId: string) {
  const data = await readCampusDirectory(join(CAMPUSES_DIRECTORY, 'queens'));
  await db
    .insert(streets)
    .values(data.streets.map((street) => ({ ...street, campusId, source: 'street_table' })))
    .onConflictDoNothing();
}

/** Publishes a sublet with no end date. Pass the `id` of an existing post to replace its fields. */
export async function publishHousing(member, { id = randomUUID(), ...overrides } = {}) {
  return member.call(housingEndpoints.saveHousing, {
    params: { id },
    body: {
      kind: 'sublet',
      address: '350 Johnson St',
      rentCents: 80_000,
      startDate: '2026-01-01',
      endDate: null,
      bedrooms: 2,
      furnished: true,
      description: 'A bright room near campus.',
      photoIds: overrides.photoIds ?? [(await member.uploadPhoto()).id],
      ...overrides,
    },
  });
}

/** Imports `content` as an address file. Returns the import's report. */
export async function importAddressFile(
  { db }: Context,
  campus,
  content: string | Buffer,
  onProgress?,
) {
  const directory = await mkdtemp(join(tmpdir(), 'quadside-addresses-'));
  try {
    const path = join(directory, 'addresses');
    await writeFile(path, content);
    return await importAddresses(db, campus, path, onProgress);
  } finally {
    await rm(directory, { recursive: true });
  }
}
