import { randomBytes } from 'node:crypto';
import { accountEndpoints } from '@quadside/core/accounts';
import { DAY_MS } from '@quadside/core/common';
import { notificationEndpoints } from '@quadside/core/notifications';
import { searchEndpoints } from '@quadside/core/search';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { openThread, proposeMeetup, sendMessage } from './chat';
import { insertStreetTable, publishHousing } from './housing';
import { publishListing } from './listings';
import type { createOrderDriver } from './orders';
import { saveRequest } from './requests';
import { blockMember, fileReport, writeReview } from './safety';
import type { TestServer } from './testServer';

/**
 * Creates a member who has used every feature and whose one purchase is settled. `marker` is in
 * each text of theirs that deleting the account must erase, and `photos` are their uploads.
 */
export async function createActiveMember(
  server: TestServer,
  driver: ReturnType<typeof createOrderDriver>,
) {
  const marker = `m${randomBytes(4).toString('hex')}`;
  const member = await server.createMember({ email: `${marker}@campus.test` });
  const photos = await Promise.all(
    ['public', 'public', 'public', 'private', 'public'].map((visibility) =>
      member.uploadPhoto(visibility),
    ),
  );
  const [avatar, listingPhoto, housingPhoto, chatPhoto] = photos;
  await member.call(accountEndpoints.updateProfile, {
    body: { displayName: `Name ${marker}`, programme: marker, photoId: avatar.id },
  });
  await member.call(notificationEndpoints.updateSettings, {
    params: { kind: 'alert' },
    body: { push: true, email: false },
  });

  await publishListing(member, { description: marker, photoIds: [listingPhoto.id] });
  await insertStreetTable(server.context, server.campus.id);
  await publishHousing(member, { description: marker, photoIds: [housingPhoto.id] });
  await saveRequest(member, { title: `Desk ${marker}`, description: marker });

  const trade = await driver.createCompletedSale({ buyer: member });
  await writeReview(member, trade.order.id, 5, 'Quick handover.');
  await writeReview(trade.seller, trade.order.id, 4, 'On time.');

  const otherListing = await publishListing(trade.seller);
  const thread = await openThread(member, { listingId: otherListing.id });
  await sendMessage(member, thread.id, { kind: 'photo', photoId: chatPhoto.id });
  const startsAt = addMilliseconds(server.clock.now(), DAY_MS).toISOString();
  await proposeMeetup(member, thread.id, { startsAt, spot: marker });
  await sendMessage(member, thread.id, marker);

  await member.call(searchEndpoints.addFavourite, { params: { id: otherListing.id } });
  await member.call(searchEndpoints.saveSearch, {
    body: { criteria: { type: 'sale', text: marker }, hasAlert: true },
  });
  const stranger = await server.createMember();
  await fileReport(member, 'user', stranger.id);
  await blockMember(member, stranger);

  server.clock.advanceBy(3 * DAY_MS);
  await server.runSweeps();
  return { member, marker, photos, trade };
}
