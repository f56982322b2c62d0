import { randomUUID } from 'node:crypto';
import { listingInputSchema } from '@quadside/core/listings';
import { sendMessage } from '@quadside/server/chat/messages/sendMessage';
import { openThread } from '@quadside/server/chat/threads/openThread';
import { saveListing } from '@quadside/server/listings/saveListing';
import { decideReportCase } from '@quadside/server/moderation/decisions/caseDecision';
import { createReport } from '@quadside/server/moderation/reports/reports';
import { getSeedListing } from './listings';
import type { MemberKey } from './members';
import { uploadPicture } from './pictures';
import { backdateContext, getSessionUser, type Seed } from './seed';

/** Returns the leading arguments of an operation that `memberKey` performed `hoursAgo`. */
function getArguments(seed: Seed, memberKey: MemberKey, hoursAgo: number) {
  return [backdateContext(seed.context, hoursAgo), getSessionUser(seed, memberKey)] as const;
}

async function publishSale(
  seed: Seed,
  ownerKey: MemberKey,
  hoursAgo: number,
  { icon, ...fields }: { icon: string; title: string; description: string; unitPriceCents: number },
): Promise<string> {
  const picture = { icons: [icon], backgroundIndex: fields.title.length };
  const photo = await uploadPicture(seed.context, seed.members[ownerKey], picture);
  const input = listingInputSchema.parse({
    ...fields,
    type: 'sale',
    isDraft: false,
    category: 'other',
    condition: 'like_new',
    photoIds: [photo.id],
    meetSpot: seed.campus.meetSpots[0],
  });
  const listing = await saveListing(...getArguments(seed, ownerKey, hoursAgo), randomUUID(), input);
  return listing.id;
}

/** The prohibited-items check queues all three. Two of them are then decided. */
async function seedFlaggedListings(seed: Seed): Promise<void> {
  const beerId = await publishSale(seed, 'liam', 480, {
    icon: 'clinking-beer-mugs',
    title: 'Case of beer, left over from a party',
    description: 'Eighteen cans. Pickup only.',
    unitPriceCents: 2500,
  });
  await decideReportCase(...getArguments(seed, 'moderator', 476), beerId, {
    action: 'hide',
    reason: "Alcohol can't be sold on Quadside.",
  });

  const novelId = await publishSale(seed, 'theo', 300, {
    icon: 'open-book',
    title: 'Dandelion Wine, paperback',
    description: 'Ray Bradbury. Read once.',
    unitPriceCents: 600,
  });
  await decideReportCase(...getArguments(seed, 'moderator', 290), novelId, {
    action: 'dismiss_reports',
    reason: "It's a novel.",
  });

  await publishSale(seed, 'wei', 70, {
    icon: 'page-facing-up',
    title: 'ECON 110 test bank, printed',
    description: 'Every question from the last three finals, with solutions.',
    unitPriceCents: 3000,
  });
}

async function seedScamCase(seed: Seed): Promise<void> {
  const id = await publishSale(seed, 'liam', 90, {
    icon: 'admission-tickets',
    title: 'Two floor tickets for Saturday',
    description: "Don't buy here. E-transfer me first and I'll email them.",
    unitPriceCents: 9000,
  });
  await createReport(...getArguments(seed, 'jun', 30), {
    target: { type: 'listing', id },
    reason: 'scam',
    note: 'Wants an e-transfer up front and refuses to meet.',
  });
  await createReport(...getArguments(seed, 'noor', 8), {
    target: { type: 'listing', id },
    reason: 'scam',
    note: 'The same seats are for sale in two other groups.',
  });
}

/** Writes the chat of the seeded damage dispute, and reports its last message. */
async function seedHarassmentCase(seed: Seed): Promise<void> {
  const listing = await getSeedListing(seed, 'Fishing rod and tackle box');
  const thread = await openThread(...getArguments(seed, 'liam', 95), { listingId: listing.id });
  const sendText = (senderKey: MemberKey, hoursAgo: number, body: string) =>
    sendMessage(...getArguments(seed, senderKey, hoursAgo), {
      threadId: thread.id,
      localId: randomUUID(),
      content: { kind: 'text', body },
    });

  await sendText('liam', 92, "Got it, thanks. There's some tape near the tip, is that normal?");
  await sendText('sofia', 91, "That's only holding a line guide. Go easy on it and it's fine.");
  await sendText('sofia', 46, "The tip is snapped right off. I've put in a claim for the part.");
  const message = await sendText('liam', 20, 'Drop the claim. I know where you live.');
  await createReport(...getArguments(seed, 'sofia', 19), {
    target: { type: 'message', id: message.id },
    reason: 'harassment',
    note: 'This felt like a threat.',
  });
}

export async function seedReports(seed: Seed): Promise<void> {
  await seedFlaggedListings(seed);
  await seedScamCase(seed);
  await seedHarassmentCase(seed);
}
