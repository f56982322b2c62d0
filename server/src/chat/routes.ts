import { chatEndpoints, chatEvents } from '@quadside/core/chat';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { findOrderMeetupPlan } from './meetups/meetupPlan';
import { sendMeetupReminders } from './meetups/meetupReminders';
import { answerMeetup, proposeMeetup, proposeOrderMeetup } from './meetups/meetups';
import { listMessages } from './messages/messageHistory';
import { markThreadRead } from './messages/readMarks';
import { sendMessage } from './messages/sendMessage';
import { sendUnreadEmails } from './messages/unreadEmails';
import { answerOffer, makeOffer } from './offers/offers';
import { countUnreadThreads, listThreads } from './threads/inbox';
import { openThread } from './threads/openThread';
import { getThread } from './threads/threadDetail';

export function registerChat(registry: Registry, context: Context): void {
  registry.addRoute(chatEndpoints.openThread, ({ user, body }) => openThread(context, user, body));
  registry.addRoute(chatEndpoints.listThreads, ({ user, query }) =>
    listThreads(context, user, query),
  );
  registry.addRoute(chatEndpoints.countUnreadThreads, async ({ user }) => ({
    unreadCount: await countUnreadThreads(context, user),
  }));
  registry.addRoute(chatEndpoints.getThread, ({ user, params }) =>
    getThread(context, user, params.id),
  );
  registry.addRoute(chatEndpoints.listMessages, ({ user, params, query }) =>
    listMessages(context, user, params.id, query.cursor),
  );

  registry.addRoute(chatEndpoints.makeOffer, ({ user, params, body }) =>
    makeOffer(context, user, params.id, body.amountCents),
  );
  registry.addRoute(chatEndpoints.answerOffer, ({ user, params, body }) =>
    answerOffer(context, user, params.id, body.status),
  );

  registry.addRoute(chatEndpoints.proposeMeetup, ({ user, params, body }) =>
    proposeMeetup(context, user, params.id, body),
  );
  registry.addRoute(chatEndpoints.getOrderMeetupPlan, async ({ user, params }) => ({
    meetupPlan: await findOrderMeetupPlan(context, user, params.id),
  }));
  registry.addRoute(chatEndpoints.proposeOrderMeetup, ({ user, params, body }) =>
    proposeOrderMeetup(context, user, params.id, body),
  );
  registry.addRoute(chatEndpoints.answerMeetup, ({ user, params, body }) =>
    answerMeetup(context, user, params.id, body.status),
  );

  registry.addClientEvent(chatEvents.sendMessage, (user, message) =>
    sendMessage(context, user, message),
  );
  registry.addClientEvent(chatEvents.markRead, (user, readMark) =>
    markThreadRead(context, user, readMark),
  );

  registry.addSweep('send_unread_emails', () => sendUnreadEmails(context));
  registry.addSweep('send_meetup_reminders', () => sendMeetupReminders(context));
}
