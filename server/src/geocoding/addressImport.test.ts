import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { importAddressFile } from '../../../test/support/housing';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { addressPoints } from './tables';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY';
const CLEAN_FILE = `${HEADER}\n-76.49,44.23,10,MAPLE ST,,KINGSTON\n-76.5,44.24,1200,CÔTÉ AVE W,,KINGSTON\n`;
const EXPECTED_POINTS = [
  { streetKey: 'maple street', number: 10, suffix: '', lat: 44.23, lng: -76.49 },
  { streetKey: 'cote avenue west', number: 1200, suffix: '', lat: 44.24, lng: -76.5 },
];

const buildFeature = (number, street, coordinates) =>
  JSON.stringify({
    type: 'Feature',
    properties: { number, street },
    geometry: coordinates && { type: 'Point', coordinates },
  });
const GEOJSON_FILE = `${buildFeature('10', 'MAPLE ST', [-76.49, 44.23])}\n${buildFeature(1200, 'Côté Ave W', [-76.5, 44.24])}\n`;
const STATISTICS_CANADA_FILE = `latitude,longitude,id,street_no,street,str_name,str_type,str_dir
44.23,-76.49,a,10,Maple St,Maple,St,
44.24,-76.5,b,1200.0,,Côté,Ave,W`;

let server: TestServer;
let campus;

const importFile = (content, onProgress?) =>
  importAddressFile(server.context, campus, content, onProgress);
const listPoints = () =>
  server.context.db
    .select()
    .from(addressPoints)
    .where(eq(addressPoints.campusId, campus.id))
    .orderBy(addressPoints.number);
const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_value, index) => `-76.49,44.23,${index % 50},ELM ST,,\n`).join(
    '',
  );

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (campus = await server.createCampus()));
afterAll(() => server.stop());

it.each([
  ['the OpenAddresses layout', CLEAN_FILE],
  ['GeoJSON lines', GEOJSON_FILE],
  ['a comma after each feature', GEOJSON_FILE.replaceAll('\n', ',\n')],
  ['GeoJSON coordinates as text', GEOJSON_FILE.replace('44.23', '"44.23"')],
  ['the Statistics Canada layout', STATISTICS_CANADA_FILE],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  ['lower-case headers', CLEAN_FILE.replace(HEADER, HEADER.toLowerCase())],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,,,\n')],
  ['a title above the header', `Civic addresses, 2021\n\n${CLEAN_FILE}`],
  ['full-width digits', CLEAN_FILE.replace('44.23,10', '４４.２３,１０')],
  ['quoted cells', CLEAN_FILE.replace(/[^,\n]+/g, '"$&"')],
  ['a row for each unit', `${CLEAN_FILE}-76.49,44.23,10,MAPLE ST,2,KINGSTON`],
])('reads the same addresses from a file with %s', async (_name, content) => {
  const { skippedRows } = await importFile(content);
  expect(skippedRows.formatLines()).toEqual([]);
  expect(await listPoints()).toMatchObject(EXPECTED_POINTS);
});

it.each([
  [',,5,ELM ST', 'no coordinates'],
  ['381000,4898000,5,ELM ST', 'coordinates are not decimal degrees'],
  ['44.23,-76.49,5,ELM ST', 'more than 50 km from the campus'],
  ['-76.49,44.23,,ELM ST', 'no house number'],
  ['-76.49,44.23,5-9,ELM ST', 'house number is not like 12, 12A or 12 1/2'],
  ['-76.49,44.23,5,', 'no street name'],
  ['-76.49,44.23,5,EL\0M', 'street name is too long or has a control character'],
])('skips the row %j and reports why', async (row, reason) => {
  const { skippedRows } = await importFile(CLEAN_FILE + row);
  expect(skippedRows.formatLines()).toEqual([`Skipped 1 row: ${reason} (line 4)`]);
});

it('skips GeoJSON lines that have no geometry or are malformed', async () => {
  const { skippedRows } = await importFile(
    `${GEOJSON_FILE}${buildFeature('5', 'ELM ST', null)}\n{"type":`,
  );
  expect(skippedRows.formatLines()).toEqual([
    'Skipped 1 row: no coordinates (line 3)',
    'Skipped 1 row: not a GeoJSON Point feature on one line (line 4)',
  ]);
});

it('skips a row that has a street type but no street name', async () => {
  const { skippedRows } = await importFile(`${STATISTICS_CANADA_FILE}\n44.24,-76.5,c,7,,,Ave,W`);
  expect(skippedRows.formatLines()).toEqual(['Skipped 1 row: no street name (line 4)']);
});

it('replaces the previous import', async () => {
  await importFile(CLEAN_FILE + buildRows(3));
  await importFile(CLEAN_FILE);
  expect(await listPoints()).toMatchObject(EXPECTED_POINTS);
});

it('reports progress after each 10,000 rows', async () => {
  const rowCounts = [];
  await importFile(CLEAN_FILE + buildRows(10_000), (rowCount) => rowCounts.push(rowCount));
  expect(rowCounts).toEqual([10_000]);
});

it.each([
  [
    'an unclosed quote after a full batch',
    `${HEADER}\n${buildRows(10_100)}1,1,1,"ELM`,
    /Quote Not Closed/,
  ],
  ['an unknown header', 'x,y,address\n1,2,3', /expected a CSV header with LON, LAT/],
  ['no usable row', `${HEADER}\n,,5,ELM ST`, /no usable address[^]*no coordinates/],
  ['another encoding', Buffer.from(CLEAN_FILE, 'latin1'), /utf-8/i],
])('keeps the previous import when the file has %s', async (_name, content, message) => {
  await importFile(CLEAN_FILE);
  await expect(importFile(content)).rejects.toThrow(message);
  expect(await listPoints()).toMatchObject(EXPECTED_POINTS);
});
