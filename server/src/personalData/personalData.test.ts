import { accountEndpoints } from '@quadside/core/accounts';
import { PRIVACY_NOTICE } from '@quadside/core/legal';
import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { describe, expect, it } from 'vitest';
import { createActiveMember } from '../../../test/support/activeMember';
import { readOrder } from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';
import { blockMember, fileReport, writeReview } from '../../../test/support/safety';
import { listTableNames } from '../../../test/support/tables';
import { PERSONAL_DATA_SOURCES } from './sources/index';

const { server, driver } = await setUpOrderTests();
const { db } = server.context;

const TABLES_BY_NOTICE_PHRASE = {
  'Your profile:': ['users'],
  'Your sign-ins': ['sessions', 'email_codes'],
  'Unfinished sign-ins': ['pending_identities', 'sign_in_attempts', 'saml_cache_entries'],
  'listings, housing posts and requests': [
    'listings',
    'listing_events',
    'housing_listings',
    'requests',
  ],
  'with their photos': ['photos', 'photo_attachments'],
  'blocked dates': ['blocked_dates'],
  'words from listing titles': ['known_words'],
  'messages, offers and meet-ups': [
    'threads',
    'messages',
    'socket_io_attachments',
    'offers',
    'meetups',
  ],
  'how far you have read': ['thread_members'],
  'checkouts, orders, receipts': ['orders', 'order_events', 'ledger_entries'],
  'refunds, payouts': ['transfers'],
  'and disputes': ['disputes'],
  'reviews, favourites, saved searches, blocks': [
    'reviews',
    'favourites',
    'saved_searches',
    'blocks',
  ],
  'alerts, notifications': ['pending_alert_emails', 'request_matches', 'notifications'],
  'notification settings': ['notification_settings'],
  'copies their last 10 messages': ['reports'],
  "moderators' decisions": ['moderation_actions'],
};
const TABLES_WITHOUT_USER_RECORDS = [
  'campuses',
  'streets',
  'address_points',
  'job_worker_heartbeats',
];

const exportAsText = async (member) =>
  JSON.stringify(await member.call(accountEndpoints.exportData));

it('has a source for every foreign key to users', async () => {
  const { rows } = await db.execute(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'users'::regclass`);
  const handledColumns = PERSONAL_DATA_SOURCES.flatMap((source) => source.userColumns).map(
    (column) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
  );
  expect(handledColumns.sort()).toEqual(rows.map((row) => row.name).sort());
});

it('covers every table in the privacy notice', async () => {
  const noticeText = JSON.stringify(PRIVACY_NOTICE);
  const describedTables = Object.entries(TABLES_BY_NOTICE_PHRASE)
    .filter(([phrase]) => noticeText.includes(phrase))
    .flatMap(([, tableNames]) => tableNames);
  expect([...describedTables, ...TABLES_WITHOUT_USER_RECORDS].sort()).toEqual(
    await listTableNames(db),
  );
});

describe('the export', () => {
  it('has the records of every feature', async () => {
    const { member, marker, trade } = await createActiveMember(server, driver);
    const { records } = await member.call(accountEndpoints.exportData);
    expect(records).toMatchObject({
      account: [{ email: member.email, programme: marker }],
      photos: { length: 5 },
      listings: [{ description: marker }],
      housing: [{ description: marker }],
      requests: [{ description: marker }],
      orders: [{ id: trade.order.id, status: 'completed' }],
      checkouts: [{ card: trade.order.card }],
      sentMessages: [{ kind: 'photo' }, { kind: 'meetup' }, { body: marker }],
      meetups: [{ spot: marker }],
      favourites: { length: 1 },
      savedSearches: [{ criteria: { text: marker } }],
      notificationSettings: [{ kind: 'alert', email: false }],
      blockedMembers: { length: 1 },
      reviewsWritten: [{ text: 'Quick handover.' }],
      reviewsReceived: [{ text: 'On time.' }],
      reportsFiled: [{ reason: 'scam' }],
    });
  });

  it("has neither the seller's email nor the pickup code", async () => {
    const trade = await driver.createPaidSale();
    const { pickupCode } = await readOrder(trade, 'seller');
    const text = await exportAsText(trade.buyer);
    expect(text).not.toContain(trade.seller.email);
    expect(text).not.toMatch(new RegExp(`\\b${pickupCode}\\b`));
  });

  it('has no sealed review of the member', async () => {
    const { order, buyer, seller } = await driver.createCompletedSale();
    await writeReview(buyer, order.id, 1, 'Still sealed');
    expect(await exportAsText(seller)).not.toContain('Still sealed');
  });

  it('does not reveal who reported or blocked the member', async () => {
    const [member, reporter] = [await server.createMember(), await server.createMember()];
    await fileReport(reporter, 'user', member.id);
    await blockMember(reporter, member);
    expect(await exportAsText(member)).not.toContain(reporter.id);
  });
});
