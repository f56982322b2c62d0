import { findNegotiablePriceCents, type Thread } from '@quadside/core/chat';
import { useQueueMessage } from '../../hooks/chat/useOutbox';
import { AttachListingSheet } from './AttachListingSheet';
import { MeetupSheet } from './MeetupSheet';
import { OfferSheet } from './OfferSheet';

export type ChatSheetName = 'offer' | 'meetup' | 'listing';

/** Returns whether each sheet applies to `thread` in its current state. */
export function getSheetAvailability(thread: Thread): Record<ChatSheetName, boolean> {
  const { subject, isOwner, meetupPlan } = thread;
  return {
    offer: findNegotiablePriceCents(subject) !== undefined,
    meetup: meetupPlan !== null,
    listing: subject.type === 'request' && !isOwner,
  };
}

interface ChatSheetsProps {
  thread: Thread;
  openSheet: ChatSheetName | null;
  onClose(): void;
}

export function ChatSheets({ thread, openSheet, onClose }: ChatSheetsProps) {
  const queueMessage = useQueueMessage(thread.id);
  const { meetupPlan, subject } = thread;

  if (openSheet === 'offer' && subject.priceCents !== null)
    return <OfferSheet thread={thread} askingCents={subject.priceCents} onClose={onClose} />;
  if (openSheet === 'meetup' && meetupPlan)
    return <MeetupSheet target={{ threadId: thread.id }} plan={meetupPlan} onClose={onClose} />;
  if (openSheet !== 'listing') return null;
  return (
    <AttachListingSheet
      onSelect={(listing) => queueMessage({ kind: 'listing', listing })}
      onClose={onClose}
    />
  );
}
