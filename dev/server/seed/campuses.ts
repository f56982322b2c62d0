import { campuses } from '@quadside/server/campuses/tables';
import type { Context } from '@quadside/server/context';
import { getFirstRow } from '@quadside/server/platform/database';
import { EMPTY_CAMPUS_DOMAIN, MAIN_CAMPUS_DOMAIN } from './testDomains';

export async function seedCampuses({ db }: Context) {
  const shared = {
    city: 'Kingston, Ontario',
    centerLat: 44.2253,
    centerLng: -76.4951,
    radiusKm: 5,
    currency: 'CAD',
    timeZone: 'America/Toronto',
    active: true,
    meetSpots: [{ label: 'Stauffer Library', lat: 44.2284, lng: -76.4962 }],
  };
  const insertCampus = async (slug: string, name: string, emailDomains: string[]) =>
    getFirstRow(
      await db
        .insert(campuses)
        .values({ ...shared, slug, name, emailDomains })
        .returning(),
    );
  return {
    mainCampus: await insertCampus('queens', "Queen's University", [
      'queensu.ca',
      MAIN_CAMPUS_DOMAIN,
    ]),
    emptyCampus: await insertCampus('northfield', 'Northfield College', [EMPTY_CAMPUS_DOMAIN]),
  };
}
