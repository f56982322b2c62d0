import { randomUUID } from 'node:crypto';
import type { MessageContent, ThreadTarget } from '@quadside/core/chat';
import { addCalendarDays, getCalendarDate, getZonedInstant } from '@quadside/core/common';
import { proposeMeetup } from '@quadside/server/chat/meetups/meetups';
import { markThreadRead } from '@quadside/server/chat/messages/readMarks';
import { sendMessage } from '@quadside/server/chat/messages/sendMessage';
import { makeOffer } from '@quadside/server/chat/offers/offers';
import { threadMembers } from '@quadside/server/chat/tables';
import { openThread } from '@quadside/server/chat/threads/openThread';
import { housingListings } from '@quadside/server/housing/tables';
import { getFirstRow } from '@quadside/server/platform/database';
import { requests } from '@quadside/server/requests/tables';
import { and, eq } from 'drizzle-orm';
import { getSeedListing } from './listings';
import type { MemberKey } from './members';
import { backdateContext, getSessionUser, type Seed } from './seed';

const HOURS_BETWEEN_MESSAGES = 0.06;

type Action = string | MessageContent | { kind: 'offer'; cents: number } | { kind: 'meetup' };
type Turn = [sender: MemberKey, ...actions: Action[]];

/** Sends `turns`. Each sender first reads the thread, so only the last turn stays unread. */
async function seedThread(seed: Seed, target: ThreadTarget, hoursAgo: number, turns: Turn[]) {
  const { timeZone } = seed.campus;
  const [opener] = getFirstRow(turns);
  const { id: threadId, meetupPlan } = await openThread(
    backdateContext(seed.context, hoursAgo),
    getSessionUser(seed, opener),
    target,
  );
  const tomorrow = addCalendarDays(getCalendarDate(seed.context.clock.now(), timeZone), 1);
  const proposal = {
    startsAt: getZonedInstant(tomorrow, timeZone, 16, 30).toISOString(),
    spot: getFirstRow(meetupPlan?.suggestedSpots ?? []),
  };

  let sequence = 0;
  for (const [sender, ...actions] of turns) {
    const user = getSessionUser(seed, sender);
    if (sequence > 0) await markThreadRead(seed.context, user, { threadId, sequence });
    for (const action of actions) {
      sequence += 1;
      const context = backdateContext(seed.context, hoursAgo - sequence * HOURS_BETWEEN_MESSAGES);
      const content =
        typeof action === 'string' ? ({ kind: 'text', body: action } as const) : action;
      if (content.kind === 'offer') await makeOffer(context, user, threadId, content.cents);
      else if (content.kind === 'meetup') await proposeMeetup(context, user, threadId, proposal);
      else await sendMessage(context, user, { threadId, localId: randomUUID(), content });
    }
  }
}

export async function seedChat(seed: Seed): Promise<void> {
  const { db } = seed.context;
  const getListingTarget = async (title: string) => ({
    listingId: (await getSeedListing(seed, title)).id,
  });
  const request = getFirstRow(
    await db.select().from(requests).where(eq(requests.title, 'Mini fridge')),
  );
  const place = getFirstRow(
    await db
      .select()
      .from(housingListings)
      .where(
        and(
          eq(housingListings.ownerId, seed.members.amelie.id),
          eq(housingListings.status, 'active'),
        ),
      ),
  );

  await seedThread(seed, { housingId: place.id }, 49, [
    ['buyer', 'Hi Amélie! Are utilities included in the rent?'],
    ['amelie', "Heat and water are. Internet is $15 each. You're welcome to come and see it."],
    ['buyer', "Great, I'll check my lab schedule and suggest a time."],
  ]);
  await seedThread(seed, { requestId: request.id }, 23, [
    ['sofia', 'I have one that lived under my desk in first year. Still looking?'],
    ['buyer', 'Yes! How tall is it?'],
  ]);
  await seedThread(seed, await getListingTarget('Laser printer'), 2, [
    ['wei', 'Does it come with toner? I could pick it up tonight.', { kind: 'offer', cents: 4500 }],
  ]);
  await seedThread(seed, await getListingTarget('Organic Chemistry, 8th ed.'), 1.5, [
    ['buyer', 'Just paid! Are you on campus tomorrow?'],
    ['seller', 'Thanks! My lab ends at 4, so any time after that.', { kind: 'meetup' }],
  ]);
  await seedThread(seed, await getListingTarget('Road bike, 54 cm, new tires'), 0.6, [
    ['buyer', "Hi! I'm 5'8\". Would the frame fit me?"],
    ['liam', "It should. I'm 5'9\" and the seat goes lower."],
    ['buyer', { kind: 'offer', cents: 9500 }],
    ['liam', 'The tires alone were $50. Meet me halfway?', { kind: 'offer', cents: 10_500 }],
  ]);

  // The mail inbox starts empty, so the seeded messages send no "unread" email.
  await db.update(threadMembers).set({ emailDueAt: null });
}
