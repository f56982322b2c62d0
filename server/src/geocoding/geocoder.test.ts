import { geocodingEndpoints } from '@quadside/core/geocoding';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importAddressFile, insertStreetTable } from '../../../test/support/housing';
import { startTestServer, type TestServer } from '../../../test/support/testServer';

// The coordinates are made up.
const ADDRESS_FILE = `LAT,LON,NUMBER,STREET
44.231,-76.491,350,JOHNSON ST
44.232,-76.492,351,JOHNSON ST
44.233,-76.493,655,PRINCESS ST
44.234,-76.494,561,PRINCESS ST
44.235,-76.495,561 1/2,PRINCESS ST
44.236,-76.496,165,KING ST E
44.237,-76.497,165,KING ST W
44.238,-76.498,12B,ST. RÉMY PL
44.239,-76.499,10,UNITY RD
44.241,-76.501,8,O’NEIL AVE
44.400,-76.200,20,ONTARIO ST
44.242,-76.502,20,ONTARIO ST
44.450,-76.495,4177,MANGAN BLVD`;

let server: TestServer;
let member;

const geocodeText = (text, caller = member) =>
  caller.call(geocodingEndpoints.geocodeAddress, { query: { text } });
const listSuggestions = async (text, caller = member) =>
  (await geocodeText(text, caller)).suggestions.map(({ address }) => address);

beforeAll(async () => {
  server = await startTestServer();
  member = await server.createMember();
  await insertStreetTable(server.context, server.campus.id);
  await importAddressFile(server.context, server.campus, ADDRESS_FILE);
});
afterAll(() => server.stop());

describe('with imported addresses', () => {
  it.each([
    ['350 Johnson St', '350 Johnson St', 44.231],
    ['350 johnson street, Kingston ON K7L 1Y8', '350 Johnson St', 44.231],
    ['  #350   JOHNSON  ', '350 Johnson St', 44.231],
    ['4-655 Princess St', '655 Princess St, Unit 4', 44.233],
    ['#4 – 655 Princess St', '655 Princess St, Unit 4', 44.233],
    ['655 Princess St. Apt 4', '655 Princess St, Unit 4', 44.233],
    ['Unit 4, 655 Princess', '655 Princess St, Unit 4', 44.233],
    ['655 Princess St unit b', '655 Princess St, Unit B', 44.233],
    ['561 Princess St', '561 Princess St', 44.234],
    ['561 1/2 Princess St', '561 1/2 Princess St', 44.235],
    ['561½ Princess St', '561 1/2 Princess St', 44.235],
    ['165 King Street West', '165 King St W', 44.237],
    ['165 king e', '165 King St E', 44.236],
    ['12 b Saint Remy Place', '12B St. Rémy Pl', 44.238],
    ['10 Unity Rd', '10 Unity Rd', 44.239],
    ['8 O’Neil Av', "8 O'Neil Ave", 44.241],
    ['20 Ontario, Kingston', '20 Ontario St', 44.242],
  ])('matches "%s" exactly', async (text, address, lat) => {
    expect((await geocodeText(text)).match).toMatchObject({ address, lat, isApproximate: false });
  });

  it('offers a misspelt street as a suggestion, at its exact point', async () => {
    expect(await geocodeText('350 Jonson St')).toMatchObject({
      isMatch: false,
      suggestions: [{ address: '350 Johnson St', lat: 44.231, lng: -76.491 }],
    });
  });

  it.each([
    ['350 Joh', '350 Johnson St'],
    ['350 Johnson Stre', '350 Johnson St'],
    ['350 Johnson Ave', '350 Johnson St'],
    ['350 Johnson St, Toronto', '350 Johnson St'],
    ['100 st', '100 Stuart St'],
  ])('suggests an address for "%s"', async (text, expected) => {
    expect(await listSuggestions(text)).toContain(expected);
  });

  it('gives a choice between East and West', async () => {
    expect(await listSuggestions('165 King St')).toEqual(['165 King St E', '165 King St W']);
  });

  it('places an unknown number at the nearest point on its side of the street', async () => {
    expect((await geocodeText('352 Johnson St')).match).toMatchObject({
      lat: 44.231,
      isApproximate: true,
    });
  });

  it('interpolates when the nearest imported number is far away', async () => {
    expect((await geocodeText('610 Johnson St')).match).toMatchObject({
      lat: 44.2315,
      lng: -76.503,
    });
  });

  it.each([
    ['4177 Mangan Blvd', 'Housing must be within 10 km of campus. This address is 25.0 km away.'],
    ['5 Zzyzx Rd', "We can't find that street near campus. Check the spelling."],
    ['Johnson St', 'Enter the house number, then the street.'],
    ['99999999999 Johnson St', 'Enter the house number, then the street.'],
    ['12 %', 'Enter the house number, then the street.'],
  ])('refuses "%s" with the reason', async (text, reason) => {
    expect(await geocodeText(text)).toEqual({ isMatch: false, reason, suggestions: [] });
  });
});

describe('with only the street table', () => {
  let otherMember;

  beforeAll(async () => {
    const campus = await server.createCampus();
    await insertStreetTable(server.context, campus.id);
    otherMember = await server.createMember({ campusId: campus.id });
  });

  it('interpolates between the points of the street', async () => {
    const { match } = await geocodeText('24 Aberdeen St', otherMember);
    expect(match).toMatchObject({ lat: 44.2306, lng: -76.4944, isApproximate: true });
  });

  it('places a number beyond the range at the end of the street', async () => {
    expect((await geocodeText('900 Aberdeen St', otherMember)).match.lat).toBe(44.2314);
  });

  it('gives a choice between East and West', async () => {
    expect(await listSuggestions('165 King St', otherMember)).toEqual([
      '165 King St E',
      '165 King St W',
    ]);
  });

  it("does not use another campus's imported addresses", async () => {
    expect((await geocodeText('10 Unity Rd', otherMember)).isMatch).toBe(false);
  });
});
