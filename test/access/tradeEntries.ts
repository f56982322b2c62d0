import { chatEndpoints, chatEvents } from '@quadside/core/chat';
import type { ClientEvent } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import { paymentEndpoints } from '@quadside/core/payments';
import { randomUUID } from 'node:crypto';
import { DISPUTE_INPUT } from '../support/orders';
import { buildInput, type RouteEntry } from './entry';
import type { PolicyName } from './policies';
import type { Records } from './records';

const SETUP_LINK_INPUT = { body: { returnUrl: 'quadside://payments' } };

export function listOrderEntries(records: Records): RouteEntry[] {
  const { sale, paidOrder, disputedOrder, card, chatPhoto } = records;
  const receiptParams = { id: paidOrder.id, receiptId: paidOrder.receipts[0].id };
  const codeInput = buildInput(paidOrder, { code: paidOrder.pickupCode });
  const evidence = {
    text: 'Scratched.',
    photoIds: [chatPhoto.id],
    claimCents: 2000,
    stage: 'return',
  };
  return [
    [orderEndpoints.listOrders, 'anySession'],
    [orderEndpoints.getOrder, 'privateSessionRecord', buildInput(paidOrder)],
    [orderEndpoints.getReceipt, 'privateSessionRecord', { params: receiptParams }],
    [orderEndpoints.createOrder, 'campusRecord', { body: { listingId: sale.id } }],
    [orderEndpoints.payOrder, 'privateRecord', buildInput(paidOrder, { cardId: card.id })],
    [orderEndpoints.checkPayment, 'privateRecord', buildInput(paidOrder)],
    [orderEndpoints.releaseHold, 'privateRecord', buildInput(paidOrder)],
    [orderEndpoints.cancelOrder, 'privateRecord', buildInput(paidOrder)],
    [orderEndpoints.confirmPickup, 'privateRecord', codeInput],
    [orderEndpoints.renewCode, 'privateRecord', codeInput],
    [orderEndpoints.openDispute, 'privateRecord', buildInput(paidOrder, DISPUTE_INPUT)],
    [orderEndpoints.markReturned, 'privateRecord', buildInput(disputedOrder)],
    [orderEndpoints.claimReturn, 'privateRecord', buildInput(disputedOrder)],
    [orderEndpoints.releaseDeposit, 'privateRecord', buildInput(disputedOrder)],
    [orderEndpoints.withdrawDispute, 'privateRecord', buildInput(disputedOrder)],
    [orderEndpoints.addConditionPhotos, 'privateRecord', buildInput(disputedOrder, evidence)],
    [orderEndpoints.reportDamage, 'privateRecord', buildInput(disputedOrder, evidence)],
    [orderEndpoints.acceptClaim, 'privateRecord', buildInput(disputedOrder, evidence)],
    [orderEndpoints.answerDispute, 'privateRecord', buildInput(disputedOrder, DISPUTE_INPUT)],

    [paymentEndpoints.listCards, 'anyMember'],
    [paymentEndpoints.removeCard, 'anyMember', { params: { cardId: card.id } }],
    [paymentEndpoints.createCardSetupLink, 'anyMember', SETUP_LINK_INPUT],
    [paymentEndpoints.createPayoutSetupLink, 'anyMember', SETUP_LINK_INPUT],
    [paymentEndpoints.syncPayoutAccount, 'anyMember'],
    [paymentEndpoints.getMoneySummary, 'anyMember'],
    [paymentEndpoints.listMoneyLines, 'anyMember'],
  ];
}

export function listChatEntries(records: Records): RouteEntry[] {
  const { sale, housing, request, paidOrder, thread, offer, meetup, meetupProposal } = records;
  return [
    [chatEndpoints.openThread, 'campusRecord', { body: { listingId: sale.id } }],
    [chatEndpoints.openThread, 'campusRecord', { body: { housingId: housing.id } }],
    [chatEndpoints.openThread, 'campusRecord', { body: { requestId: request.id } }],
    [chatEndpoints.openThread, 'privateRecord', { body: { orderId: paidOrder.id } }],
    [chatEndpoints.openThread, 'unpublishedPost', { body: { listingId: records.draftListing.id } }],
    [
      chatEndpoints.openThread,
      'unpublishedPost',
      { body: { listingId: records.hiddenListing.id } },
    ],
    [chatEndpoints.listThreads, 'anyMember'],
    [chatEndpoints.countUnreadThreads, 'anyMember'],
    [chatEndpoints.getThread, 'privateRecord', buildInput(thread)],
    [chatEndpoints.listMessages, 'privateRecord', buildInput(thread)],
    [chatEndpoints.makeOffer, 'privateRecord', buildInput(thread, { amountCents: 3500 })],
    [chatEndpoints.answerOffer, 'privateRecord', buildInput(offer, { status: 'accepted' })],
    [chatEndpoints.proposeMeetup, 'privateRecord', buildInput(thread, meetupProposal)],
    [chatEndpoints.answerMeetup, 'privateRecord', buildInput(meetup, { status: 'agreed' })],
    [chatEndpoints.getOrderMeetupPlan, 'privateSessionRecord', buildInput(paidOrder)],
    [chatEndpoints.proposeOrderMeetup, 'privateRecord', buildInput(paidOrder, meetupProposal)],
  ];
}

export function listEventEntries({
  thread,
  message,
}: Records): [ClientEvent, PolicyName, object][] {
  const content = { kind: 'text', body: 'Hello' };
  return [
    [
      chatEvents.sendMessage,
      'privateRecord',
      { threadId: thread.id, localId: randomUUID(), content },
    ],
    [chatEvents.markRead, 'privateRecord', { threadId: thread.id, sequence: message.sequence }],
  ];
}
