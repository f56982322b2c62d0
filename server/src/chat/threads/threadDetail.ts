import type { Thread } from '@quadside/core/chat';
import { OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { getMemberSummaryColumns } from '../../accounts/users';
import { isUserVisibleTo } from '../../accounts/visibility';
import type { Context } from '../../context';
import type { OrderRow } from '../../orders/tables';
import { findThreadHandover } from '../meetups/handovers';
import { buildMeetupPlan } from '../meetups/meetupPlan';
import { findAgreedPrice } from '../offers/agreedPrice';
import { toOffer } from '../rowMapping';
import { offers, threadMembers, threads } from '../tables';
import { createThreadNotFoundError, isThreadMember } from './membership';
import { subjectColumn } from './subjects';
import { listThreadOrders } from './threadOrders';

const otherMembers = alias(threadMembers, 'other_members');

function findCurrentOrder(threadOrders: OrderRow[]): Thread['order'] {
  const openOrder = threadOrders.find((order) => OPEN_ORDER_STATUSES.includes(order.status));
  const order = openOrder ?? threadOrders.at(-1);
  return order ? { id: order.id, isOpen: order === openOrder } : null;
}

export async function getThread(
  context: Context,
  user: SessionUser,
  threadId: string,
): Promise<Thread> {
  const [row] = await context.db
    .select({
      thread: threads,
      pendingOffer: offers,
      subject: subjectColumn,
      otherMember: getMemberSummaryColumns(users),
      readSequence: threadMembers.readSequence,
      otherReadSequence: otherMembers.readSequence,
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .innerJoin(users, eq(users.id, threadMembers.otherUserId))
    .innerJoin(
      otherMembers,
      and(eq(otherMembers.threadId, threads.id), eq(otherMembers.userId, users.id)),
    )
    .leftJoin(offers, and(eq(offers.threadId, threads.id), eq(offers.status, 'pending')))
    .where(and(isThreadMember(threadId, user.id), isUserVisibleTo(user)));
  if (!row) throw createThreadNotFoundError();

  const { thread, pendingOffer, ...fields } = row;
  const threadOrders = await listThreadOrders(context, thread);
  const handover = await findThreadHandover(context, thread, threadOrders);
  return {
    ...fields,
    id: thread.id,
    isOwner: thread.ownerId === user.id,
    pendingOffer: pendingOffer && toOffer(pendingOffer),
    agreedPrice: thread.listingId
      ? await findAgreedPrice(context, thread.listingId, thread.inquirerId)
      : null,
    order: findCurrentOrder(threadOrders),
    meetupPlan: handover
      ? await buildMeetupPlan(context, user, handover, { allowsCustomSpot: true })
      : null,
  };
}
