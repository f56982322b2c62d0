import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { type Info, parse as createCsvParser } from 'csv-parse';
import { z } from 'zod';
import { SetupError } from '../platform/settings';

/** The unvalidated text of one address. */
export interface AddressFields {
  lat: string;
  lng: string;
  number: string;
  street: string;
}

interface AddressRow {
  lineNumber: number;
  /** Undefined for a line of a GeoJSON file that is not a Point feature. */
  fields: AddressFields | undefined;
}

interface CsvLayout {
  delimiter: string;
  columns: string[];
  headerLineNumber: number;
}

const MAX_HEADER_LINE_NUMBER = 50;
const DELIMITERS = [',', ';', '\t', '|'];

/** Each field's column name in OpenAddresses, then in the Open Database of Addresses. */
const COLUMN_NAMES = {
  lat: ['lat', 'latitude'],
  lng: ['lon', 'longitude'],
  number: ['number', 'streetno'],
  street: ['street'],
};
const STREET_PART_COLUMNS = ['strname', 'strtype', 'strdir'];

const propertySchema = z.union([z.string(), z.number()]).nullish();
const featureSchema = z.object({
  geometry: z.object({ coordinates: z.array(propertySchema) }).nullable(),
  properties: z.object({ number: propertySchema, street: propertySchema }),
});

function openTextStream(path: string): Readable {
  const decoder = new TextDecoderStream('utf-8', { fatal: true });
  return Readable.fromWeb(Readable.toWeb(createReadStream(path)).pipeThrough(decoder));
}

async function* readLines(path: string): AsyncGenerator<{ line: string; lineNumber: number }> {
  const input = openTextStream(path);
  const lines = createInterface({ input, crlfDelay: Infinity });
  let lineNumber = 0;
  try {
    for await (const line of lines) yield { line, lineNumber: ++lineNumber };
  } finally {
    lines.close();
    input.destroy();
  }
}

async function findLayout(path: string): Promise<CsvLayout | 'geojson'> {
  for await (const { line, lineNumber } of readLines(path)) {
    if (line.trimStart().startsWith('{')) return 'geojson';
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map((name) => name.toLowerCase().replace(/[\W_]/g, ''));
      const isHeader = Object.values(COLUMN_NAMES).every((names) =>
        names.some((name) => columns.includes(name)),
      );
      if (isHeader) return { delimiter, columns, headerLineNumber: lineNumber };
    }
    if (lineNumber === MAX_HEADER_LINE_NUMBER) break;
  }
  throw new Error(
    'expected a CSV header with LON, LAT, NUMBER and STREET, a CSV header with latitude, ' +
      'longitude, street_no and street, or one GeoJSON Feature on each line',
  );
}

async function* readCsvRows(
  path: string,
  { delimiter, columns, headerLineNumber }: CsvLayout,
): AsyncGenerator<AddressRow> {
  const records: AsyncIterable<{ record: string[]; info: Info }> = openTextStream(path).compose(
    createCsvParser({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: headerLineNumber + 1,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      info: true,
    }),
  );
  for await (const { record, info } of records) {
    if (record.every((cell) => cell === '')) continue;
    const getCells = (names: string[]) =>
      names.map((name) => record[columns.indexOf(name)]).filter(Boolean);
    const getField = (field: keyof AddressFields) => getCells(COLUMN_NAMES[field])[0] ?? '';
    const streetParts = getCells(['strname']).length > 0 ? getCells(STREET_PART_COLUMNS) : [];
    const street = getField('street') || streetParts.join(' ');
    yield {
      lineNumber: info.lines,
      fields: { lat: getField('lat'), lng: getField('lng'), number: getField('number'), street },
    };
  }
}

function parseFeature(line: string): AddressFields | undefined {
  try {
    // In a FeatureCollection that has one feature on each line, the lines end with a comma.
    const { geometry, properties } = featureSchema.parse(JSON.parse(line.replace(/,\s*$/, '')));
    const [lng = '', lat = ''] = geometry?.coordinates.map(String) ?? [];
    return {
      lat,
      lng,
      number: String(properties.number ?? ''),
      street: String(properties.street ?? ''),
    };
  } catch {
    return undefined;
  }
}

async function* readGeoJsonRows(path: string): AsyncGenerator<AddressRow> {
  for await (const { line, lineNumber } of readLines(path)) {
    if (line.trim() !== '') yield { lineNumber, fields: parseFeature(line) };
  }
}

/** Streams the non-empty rows of an address file. Throws a `SetupError` if it cannot be read. */
export async function* readAddressRows(path: string): AsyncGenerator<AddressRow> {
  try {
    const layout = await findLayout(path);
    yield* layout === 'geojson' ? readGeoJsonRows(path) : readCsvRows(path, layout);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new SetupError(`Cannot read ${path}: ${error.message}\nNothing was imported.`);
  }
}
