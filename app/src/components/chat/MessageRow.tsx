import { DELETED_MESSAGE_TEXT, type Message, type Thread } from '@quadside/core/chat';
import type { Photo } from '@quadside/core/media';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { spacing } from '../../theme';
import { PhotoImage } from '../photos';
import { Text, Touchable } from '../ui';
import { type Footnote, getPhotoBubbleStyle, MessageFrame, TextBubble } from './Bubble';
import type { ChatSheetName } from './ChatSheets';
import { MeetupCard } from './MeetupCard';
import { OfferCard } from './OfferCard';
import { SharedListingCard } from './SharedListingCard';

const REPORT_ACTIONS = [{ name: 'longpress', label: 'Report or block' }];

export interface MessageHandlers {
  onOpenSheet(name: ChatSheetName): void;
  onOpenPhoto(photo: Photo): void;
  onOpenMenu(message: Message): void;
}

interface MessageContentProps extends MessageHandlers {
  message: Message;
  thread: Thread;
  isLastInGroup: boolean;
}

export const MessageRow = memo(function MessageRow(props: MessageContentProps) {
  const { message, thread, isLastInGroup } = props;
  const time = useCampusFormat().formatTime(message.sentAt);
  const isOwn = message.senderId !== thread.otherMember.id;

  const { body } = message;
  if (body === '') return <Notice text={DELETED_MESSAGE_TEXT} />;
  if (message.kind === 'notice') {
    const actor = isOwn ? 'You' : thread.otherMember.displayName;
    return <Notice text={`${actor} ${body.charAt(0).toLowerCase()}${body.slice(1)}`} />;
  }

  function getFootnote(): Footnote {
    if (!isOwn) return { text: time };
    return message.sequence <= thread.otherReadSequence
      ? { text: `${time} · Read`, icon: 'checkmark-done', color: 'brand' }
      : { text: `${time} · Sent`, icon: 'checkmark' };
  }

  const isLastRead = isOwn && message.sequence === thread.otherReadSequence;
  return (
    <MessageFrame isOwn={isOwn} footnote={isLastInGroup || isLastRead ? getFootnote() : undefined}>
      <MessageContent {...props} />
    </MessageFrame>
  );
});

function Notice({ text }: { text: string }) {
  return (
    <Text variant="smallMedium" color="muted" align="center" style={styles.notice}>
      {text}
    </Text>
  );
}

function MessageContent({
  message,
  thread,
  isLastInGroup,
  onOpenSheet,
  onOpenPhoto,
  onOpenMenu,
}: MessageContentProps) {
  const { offer, meetup, photo } = message;
  if (offer)
    return <OfferCard offer={offer} thread={thread} onCounter={() => onOpenSheet('offer')} />;
  if (meetup) {
    return (
      <MeetupCard
        meetup={meetup}
        plan={thread.meetupPlan}
        onSuggestAnother={() => onOpenSheet('meetup')}
      />
    );
  }
  if (message.kind === 'listing') return <SharedListingCard listing={message.listing} />;

  const isOwn = message.senderId !== thread.otherMember.id;
  const openMenu = () => onOpenMenu(message);
  const menuProps = !isOwn && {
    onLongPress: openMenu,
    accessibilityActions: REPORT_ACTIONS,
    onAccessibilityAction: openMenu,
  };
  if (photo) {
    return (
      <Touchable
        {...menuProps}
        aria-label={isOwn ? 'Your photo' : `Photo from ${thread.otherMember.displayName}`}
        onPress={() => onOpenPhoto(photo)}
      >
        <PhotoImage
          photo={photo}
          size="thumbnail"
          style={getPhotoBubbleStyle(photo.width / photo.height)}
        />
      </Touchable>
    );
  }

  const bubble = <TextBubble text={message.body} isOwn={isOwn} hasTail={isLastInGroup} />;
  if (isOwn) return bubble;
  return (
    <Touchable
      {...menuProps}
      aria-label={`${thread.otherMember.displayName}: ${message.body}`}
      style={styles.bubbleButton}
    >
      {bubble}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  bubbleButton: { maxWidth: '100%' },
});
