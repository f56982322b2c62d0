import { housingEndpoints } from '@quadside/core/housing';
import { orderEndpoints } from '@quadside/core/orders';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  importAddressFile,
  insertStreetTable,
  publishHousing,
} from '../../../test/support/housing';
import { listNotifications } from '../../../test/support/notifications';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { reports } from '../moderation/tables';
import { housingListings } from './tables';

const { getHousing, listOwnHousing, listPins, setHousingStatus, deleteHousing } = housingEndpoints;
const ABERDEEN = { address: '24 Aberdeen St', lat: 44.2306, lng: -76.4944 };

let server: TestServer;
let owner;
let viewer;

const listPinIds = async () => (await viewer.call(listPins)).map(({ id }) => id);
const setStatus = (caller, id, status) =>
  caller.call(setHousingStatus, { params: { id }, body: { status } });

beforeAll(async () => {
  server = await startTestServer();
  await insertStreetTable(server.context, server.campus.id);
  await importAddressFile(
    server.context,
    server.campus,
    'LAT,LON,NUMBER,STREET\n44.23,-76.49,10,MAPLE ST\n44.45,-76.49,1,REMOTE RD',
  );
});
beforeEach(async () => {
  server.clock.setTime('2027-03-01T15:00:00Z');
  owner = await server.createMember();
  viewer = await server.createMember();
});
afterAll(() => server.stop());

it('Acceptance check 8: Housing is contact-only, so the API makes no order for it', async () => {
  const { id } = await publishHousing(owner);
  await expect(
    viewer.call(orderEndpoints.createOrder, { body: { listingId: id } }),
  ).rejects.toMatchObject({ status: 404 });
});

describe('publishing', () => {
  it('stores the standard address and the geocoded pin', async () => {
    const housing = await publishHousing(owner, { address: '24 aberdeen street', lat: 1, lng: 1 });
    expect(housing).toMatchObject({ ...ABERDEEN, isApproximate: true, status: 'active' });
  });

  it('stores an approximate pin that was moved 190 m', async () => {
    const pin = { lat: ABERDEEN.lat + 0.0017, lng: ABERDEEN.lng };
    expect(await publishHousing(owner, { address: ABERDEEN.address, pin })).toMatchObject(pin);
  });

  it('ignores the pin of an exact address', async () => {
    const housing = await publishHousing(owner, {
      address: '10 Maple St',
      pin: { lat: 44.2301, lng: -76.49 },
    });
    expect(housing).toMatchObject({ lat: 44.23, isApproximate: false });
  });

  it('resolves an ambiguous address by the chosen place id', async () => {
    const housing = await publishHousing(owner, {
      address: '165 King St',
      placeId: 'king-street-west:165:',
    });
    expect(housing.address).toBe('165 King St W');
  });

  it.each([
    [
      { address: ABERDEEN.address, pin: { lat: 44.2325, lng: ABERDEEN.lng } },
      'pin',
      'within 200 m',
    ],
    [{ address: '165 King St' }, 'address', 'More than one address'],
    [{ address: '350 Jonson St' }, 'address', "can't find that street"],
    [{ address: '1 Remote Rd', placeId: 'remote-road:1:' }, 'address', 'within 10 km'],
    [{ startDate: '2027-06-01', endDate: '2027-05-31' }, 'endDate', 'before the start date'],
    [{ endDate: '2027-02-28' }, 'endDate', 'already passed'],
    [{ rentCents: 1_000_001 }, 'rentCents', '$10,000'],
    [{ photoIds: [] }, 'photoIds', 'at least 1 photo'],
  ])('refuses %j at the field', async (overrides, field, message) => {
    await expect(publishHousing(owner, overrides)).rejects.toMatchObject({
      fields: { [field]: expect.stringContaining(message) },
    });
  });

  it('edits the post when its id is sent again', async () => {
    const { id } = await publishHousing(owner);
    await publishHousing(owner, { id, rentCents: 70_000 });
    expect((await owner.call(listOwnHousing)).items).toMatchObject([{ id, rentCents: 70_000 }]);
  });

  it('reports a post that mentions a prohibited item', async () => {
    const { id } = await publishHousing(owner, { description: 'Comes with a bottle of vodka.' });
    expect(await server.context.db.$count(reports, eq(reports.targetId, id))).toBe(1);
  });

  it('announces the post to the campus', async () => {
    const { listEvents } = await viewer.connectSocket();
    await publishHousing(owner);
    await expect.poll(() => listEvents('housing.update')).toEqual([{}]);
  });
});

describe('managing a post', () => {
  it('removes a taken place from the map', async () => {
    const { id } = await publishHousing(owner);
    await setStatus(owner, id, 'taken');
    expect(await listPinIds()).not.toContain(id);
  });

  it('returns a relisted place to the map', async () => {
    const { id } = await publishHousing(owner);
    await setStatus(owner, id, 'taken');
    await setStatus(owner, id, 'active');
    expect(await listPinIds()).toContain(id);
  });

  it('does not restore a deleted post when its id is sent again', async () => {
    const { id } = await publishHousing(owner);
    await owner.call(deleteHousing, { params: { id } });
    await expect(publishHousing(owner, { id })).rejects.toMatchObject({ status: 404 });
  });

  it('refuses to relist a hidden post', async () => {
    const { id } = await publishHousing(owner);
    await server.context.db
      .update(housingListings)
      .set({ status: 'hidden' })
      .where(eq(housingListings.id, id));
    await expect(setStatus(owner, id, 'active')).rejects.toMatchObject({ code: 'housing_hidden' });
  });

  it.each([
    ['edit', (id) => publishHousing(viewer, { id })],
    ['mark taken', (id) => setStatus(viewer, id, 'taken')],
    ['delete', (id) => viewer.call(deleteHousing, { params: { id } })],
  ])('does not let another member %s it', async (_name, changePost) => {
    const { id } = await publishHousing(owner);
    await expect(changePost(id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a post that ends on 5 March', () => {
  let id;
  beforeEach(async () => void ({ id } = await publishHousing(owner, { endDate: '2027-03-05' })));

  it('stays on the map until midnight on campus', async () => {
    server.clock.setTime('2027-03-06T04:55:00Z');
    expect(await listPinIds()).toContain(id);
  });

  describe('after midnight', () => {
    beforeEach(() => server.clock.setTime('2027-03-06T05:00:00Z'));

    it('leaves the map before any sweep has run', async () => {
      expect(await listPinIds()).not.toContain(id);
    });

    it('has the expired status', async () => {
      expect((await viewer.call(getHousing, { params: { id } })).status).toBe('expired');
    });

    it('notifies its owner once', async () => {
      await Promise.all([server.runSweeps(), server.runSweeps()]);
      const items = await listNotifications(owner);
      expect(items).toMatchObject([{ target: { type: 'housing', id } }]);
    });
  });
});
