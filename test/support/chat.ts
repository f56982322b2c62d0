import { randomUUID } from 'node:crypto';
import { chatEndpoints, chatEvents, type ThreadTarget } from '@quadside/core/chat';
import type { ClientEvent } from '@quadside/core/common';
import { publishListing } from './listings';
import { saveRequest } from './requests';

/** Sends one event on a new socket. Rejects with `{ status, code, message }` on a refusal. */
export async function sendEvent(member, event: ClientEvent, payload) {
  const { socket } = await member.connectSocket();
  const result = await socket.emitWithAck(event.name, payload);
  socket.close();
  if (!result.ok) throw Object.assign(new Error(), result.error, { status: result.status });
  return result.data;
}

export function openThread(member, target: ThreadTarget) {
  return member.call(chatEndpoints.openThread, { body: target });
}

/** Creates two members, a listing and their empty thread. */
export async function createListingThread(server, listingOverrides = {}) {
  const buyer = await server.createMember();
  const seller = await server.createMember();
  const listing = await publishListing(seller, listingOverrides);
  const { id: threadId } = await openThread(buyer, { listingId: listing.id });
  return { buyer, seller, listing, threadId };
}

/** Creates two members, a request and their empty thread. */
export async function createRequestThread(server) {
  const requester = await server.createMember();
  const responder = await server.createMember();
  const request = await saveRequest(requester);
  const { id: threadId } = await openThread(responder, { requestId: request.id });
  return { requester, responder, threadId };
}

/** Creates the thread of a request by `buyer`, in which `seller` has attached a listing. */
export async function createAttachedListingThread(server) {
  const { requester: buyer, responder: seller, threadId } = await createRequestThread(server);
  const listing = await publishListing(seller);
  await sendMessage(seller, threadId, { kind: 'listing', listingId: listing.id });
  return { buyer, seller, listing, threadId };
}

export function getThread(member, threadId: string) {
  return member.call(chatEndpoints.getThread, { params: { id: threadId } });
}

/** `content` is the text, or a `MessageContent`. */
export function sendMessage(member, threadId: string, content, localId = randomUUID()) {
  return sendEvent(member, chatEvents.sendMessage, {
    threadId,
    localId,
    content: typeof content === 'string' ? { kind: 'text', body: content } : content,
  });
}

export function markRead(member, threadId: string, sequence: number) {
  return sendEvent(member, chatEvents.markRead, { threadId, sequence });
}

/** Returns the bodies of the newest page of messages, oldest first. */
export async function listMessageBodies(member, threadId: string) {
  const page = await member.call(chatEndpoints.listMessages, { params: { id: threadId } });
  return page.items.map((message) => message.body).reverse();
}

export function makeOffer(member, threadId: string, amountCents: number) {
  return member.call(chatEndpoints.makeOffer, { params: { id: threadId }, body: { amountCents } });
}

export function answerOffer(member, offerId: string, status = 'accepted') {
  return member.call(chatEndpoints.answerOffer, { params: { id: offerId }, body: { status } });
}

export function proposeMeetup(member, threadId: string, proposal) {
  return member.call(chatEndpoints.proposeMeetup, { params: { id: threadId }, body: proposal });
}

export function answerMeetup(member, meetupId: string, status = 'agreed') {
  return member.call(chatEndpoints.answerMeetup, { params: { id: meetupId }, body: { status } });
}
