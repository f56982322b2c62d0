import type { Meetup, Message, Offer } from '@quadside/core/chat';
import type { MeetupRow, MessageRow, OfferRow } from './tables';

export type MessageCards = Partial<Pick<Message, 'listing' | 'offer' | 'meetup'>>;

export function toOffer(row: OfferRow): Offer {
  const { id, senderId, amountCents, counteredCents, status } = row;
  const expiresAt = row.expiresAt?.toISOString() ?? null;
  return { id, senderId, amountCents, counteredCents, status, expiresAt };
}

export function toMeetup(row: MeetupRow): Meetup {
  const { id, proposerId, purpose, status, spot } = row;
  return { id, proposerId, purpose, status, spot, startsAt: row.startsAt.toISOString() };
}

export function toMessage(
  { listingId, offerId, meetupId, sentAt, ...fields }: MessageRow,
  { listing = null, offer = null, meetup = null }: MessageCards,
): Message {
  return { ...fields, listing, offer, meetup, sentAt: sentAt.toISOString() };
}
