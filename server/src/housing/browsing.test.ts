import { housingEndpoints } from '@quadside/core/housing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertBlock } from '../../../test/support/accounts';
import { insertStreetTable, publishHousing } from '../../../test/support/housing';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { users } from '../accounts/tables';
import { housingListings } from './tables';

const { getHousing, listHousing, listPins } = housingEndpoints;

let server: TestServer;

async function createCampusMembers() {
  const { id: campusId } = await server.createCampus();
  await insertStreetTable(server.context, campusId);
  return {
    owner: await server.createMember({ campusId }),
    viewer: await server.createMember({ campusId }),
  };
}

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime('2027-03-01T15:00:00Z');
});
afterAll(() => server.stop());

describe('filters', () => {
  let viewer;
  const listRents = (items) => items.map(({ rentCents }) => rentCents / 100).sort();

  beforeAll(async () => {
    const members = await createCampusMembers();
    viewer = members.viewer;
    for (const overrides of [
      { rentCents: 60_000, bedrooms: 0, startDate: '2027-05-01', endDate: '2027-08-31' },
      { rentCents: 70_000, bedrooms: 6, startDate: '2027-09-01', kind: 'roommate' },
      { rentCents: 80_000, bedrooms: 2, endDate: '2027-04-30', address: '165 King St W' },
    ])
      await publishHousing(members.owner, overrides);
  });

  it.each([
    [{}, [600, 700, 800]],
    [{ kind: 'roommate' }, [700]],
    [{ minRentCents: 70_000 }, [700, 800]],
    [{ maxRentCents: 70_000 }, [600, 700]],
    [{ bedrooms: 0 }, [600]],
    [{ bedrooms: 2 }, [800]],
    [{ bedrooms: 4 }, [700]],
    [{ startDate: '2027-05-01', endDate: '2027-08-31' }, [600]],
    [{ startDate: '2027-08-31' }, [600, 700]],
  ])('applies %j to both the pins and the list', async (query, expectedRents) => {
    expect(listRents(await viewer.call(listPins, { query }))).toEqual(expectedRents);
    expect(listRents((await viewer.call(listHousing, { query })).items)).toEqual(expectedRents);
  });

  it('lists only the places inside the bounds', async () => {
    const query = { south: 44.22, north: 44.225, west: -76.5, east: -76.49 };
    expect(listRents((await viewer.call(listHousing, { query })).items)).toEqual([800]);
  });
});

it('pages through posts that share a timestamp without repeating one', async () => {
  const { db } = server.context;
  const { owner, viewer } = await createCampusMembers();
  const { id } = await publishHousing(owner);
  const [row] = await db.select().from(housingListings).where(eq(housingListings.id, id));
  await db.insert(housingListings).values(Array(24).fill({ ...row, id: undefined }));

  const firstPage = await viewer.call(listHousing);
  const secondPage = await viewer.call(listHousing, { query: { cursor: firstPage.nextCursor } });
  const ids = [...firstPage.items, ...secondPage.items].map((item) => item.id);
  expect([ids.length, new Set(ids).size]).toEqual([25, 25]);
});

describe('visibility', () => {
  async function expectInvisible(viewer, id) {
    expect(await viewer.call(listPins)).toEqual([]);
    expect((await viewer.call(listHousing)).items).toEqual([]);
    await expect(viewer.call(getHousing, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  }

  const updateRow = (table, id, changes) =>
    server.context.db.update(table).set(changes).where(eq(table.id, id));

  it.each([
    [
      'its owner blocked the viewer',
      ({ owner, viewer }) => insertBlock(server.context, owner, viewer),
    ],
    [
      'the viewer blocked its owner',
      ({ owner, viewer }) => insertBlock(server.context, viewer, owner),
    ],
    ['its owner is suspended', ({ owner }) => updateRow(users, owner.id, { suspended: true })],
    ['it is hidden', ({ id }) => updateRow(housingListings, id, { status: 'hidden' })],
    [
      'it is deleted',
      ({ owner, id }) => owner.call(housingEndpoints.deleteHousing, { params: { id } }),
    ],
  ])('hides a post when %s', async (_name, applyChange) => {
    const { owner, viewer } = await createCampusMembers();
    const { id } = await publishHousing(owner);
    await applyChange({ owner, viewer, id });
    await expectInvisible(viewer, id);
  });

  it('hides a post from another campus', async () => {
    const { id } = await publishHousing((await createCampusMembers()).owner);
    await expectInvisible(await server.createMember(), id);
  });
});
