import type { Campus } from '@quadside/core/campuses';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { getFirstRow } from '../platform/database';
import { campuses, type CampusRow } from './tables';

function toCampus(row: CampusRow): Campus {
  const { id, name, city, emailDomains, radiusKm, currency, timeZone, meetSpots } = row;
  const center = { lat: row.centerLat, lng: row.centerLng };
  return { id, name, city, emailDomains, center, radiusKm, currency, timeZone, meetSpots };
}

export async function getCampus({ db }: Context, campusId: string): Promise<Campus> {
  return toCampus(getFirstRow(await db.select().from(campuses).where(eq(campuses.id, campusId))));
}

export async function listActiveCampuses({ db }: Context): Promise<Campus[]> {
  const rows = await db
    .select()
    .from(campuses)
    .where(eq(campuses.active, true))
    .orderBy(campuses.name);
  return rows.map(toCampus);
}
