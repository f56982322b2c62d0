import {
  type Coordinates,
  coordinatesSchema,
  createTextSchema,
  getDistanceKm,
} from '@quadside/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { campuses, type CampusRow } from '../campuses/tables';
import type { Database } from '../platform/database';
import { SetupError } from '../platform/settings';
import { runDatabaseTransaction } from '../platform/transactions';
import { type AddressFields, readAddressRows } from './addressFile';
import { type HouseNumber, parseHouseNumber } from './addressText';
import { SkippedRows } from './skippedRows';
import { formatStreetName, getStreetKey } from './streetNames';
import { addressPoints, streets } from './tables';

const BATCH_SIZE = 10_000;
/** Addresses beyond the housing radius are kept too, so that a refusal can state their distance. */
const IMPORT_RADIUS_FACTOR = 10;

const streetNameSchema = createTextSchema({ maxLength: 80 });

interface ImportedAddress extends HouseNumber, Coordinates {
  streetKey: string;
  streetName: string;
}

interface ImportReport {
  rowCount: number;
  /** The units of a building share one point. */
  pointCount: number;
  skippedRows: SkippedRows;
}

function parseDegrees(text: string): number {
  // Degrees have no thousands separator, so a comma is always a decimal comma.
  return Number(text.normalize('NFKC').replace(',', '.').replace('−', '-'));
}

function parseFields(
  fields: AddressFields | undefined,
  campus: CampusRow,
): ImportedAddress | { skipReason: string } {
  if (!fields) return { skipReason: 'not a GeoJSON Point feature on one line' };
  if (fields.lat === '' || fields.lng === '') return { skipReason: 'no coordinates' };
  const point = { lat: parseDegrees(fields.lat), lng: parseDegrees(fields.lng) };
  if (!coordinatesSchema.safeParse(point).success)
    return { skipReason: 'coordinates are not decimal degrees' };

  const maxDistanceKm = campus.radiusKm * IMPORT_RADIUS_FACTOR;
  if (getDistanceKm({ lat: campus.centerLat, lng: campus.centerLng }, point) > maxDistanceKm)
    return { skipReason: `more than ${maxDistanceKm} km from the campus` };

  // Data frames export an integer column that has gaps as floats: "350.0".
  const houseNumber = parseHouseNumber(
    fields.number
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/[.,]0$/, ''),
  );
  if (!houseNumber) return { skipReason: 'no house number' };
  const { number, suffix, remainder } = houseNumber;
  if (remainder !== '') return { skipReason: 'house number is not like 12, 12A or 12 1/2' };

  const streetName = streetNameSchema.safeParse(fields.street).data;
  if (streetName === undefined)
    return { skipReason: 'street name is too long or has a control character' };
  const streetKey = getStreetKey(streetName);
  if (streetKey === '') return { skipReason: 'no street name' };
  return { ...point, number, suffix, streetKey, streetName };
}

async function insertBatch(db: Database, campusId: string, batch: ImportedAddress[]) {
  if (batch.length === 0) return;
  const nameByKey = new Map(batch.map(({ streetKey, streetName }) => [streetKey, streetName]));
  const streetRows = [...nameByKey].map(([key, name]) => ({
    campusId,
    key,
    name: formatStreetName(name.normalize().replaceAll('’', "'")),
    source: 'address_file' as const,
    points: [],
  }));
  await db.insert(streets).values(streetRows).onConflictDoNothing();
  // One JSON parameter is much cheaper to build and bind than six parameters for each row.
  await db.execute(sql`
    insert into ${addressPoints} (campus_id, street_key, number, suffix, lat, lng)
    select ${campusId}, * from json_to_recordset(${JSON.stringify(batch)})
      as address("streetKey" text, number integer, suffix text, lat float8, lng float8)
    on conflict do nothing`);
}

async function deleteImportedAddresses(db: Database, campusId: string) {
  // The row lock serializes concurrent imports for one campus.
  await db.select().from(campuses).where(eq(campuses.id, campusId)).for('no key update');
  await db.delete(addressPoints).where(eq(addressPoints.campusId, campusId));
  await db
    .delete(streets)
    .where(and(eq(streets.campusId, campusId), eq(streets.source, 'address_file')));
}

/** Replaces the campus's imported addresses with those in the file at `path`, in one transaction. */
export function importAddresses(
  db: Database,
  campus: CampusRow,
  path: string,
  onProgress?: (rowCount: number) => void,
): Promise<ImportReport> {
  return runDatabaseTransaction(db, async (transaction) => {
    await deleteImportedAddresses(transaction, campus.id);
    const skippedRows = new SkippedRows();
    const batch: ImportedAddress[] = [];
    let rowCount = 0;

    for await (const { lineNumber, fields } of readAddressRows(path)) {
      const result = parseFields(fields, campus);
      if ('skipReason' in result) skippedRows.addRow(result.skipReason, lineNumber);
      else batch.push(result);
      rowCount += 1;
      if (rowCount % BATCH_SIZE === 0) {
        await insertBatch(transaction, campus.id, batch.splice(0));
        onProgress?.(rowCount);
      }
    }
    await insertBatch(transaction, campus.id, batch);

    const pointCount = await transaction.$count(
      addressPoints,
      eq(addressPoints.campusId, campus.id),
    );
    if (pointCount === 0) {
      const summary = `${path} has no usable address. Nothing was imported.`;
      throw new SetupError([summary, ...skippedRows.formatLines()].join('\n'));
    }
    return { rowCount, pointCount, skippedRows };
  });
}
