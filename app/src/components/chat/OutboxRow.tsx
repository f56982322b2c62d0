import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useIsSocketConnected } from '../../hooks/useSocket';
import { useStoreDispatch } from '../../redux/hooks';
import { entryQueued, entryRemoved } from '../../redux/outboxSlice';
import type { OutboxEntry } from '../../services/outboxStorage';
import { spacing } from '../../theme';
import { Button, Row, useConfirmAction } from '../ui';
import { type Footnote, getPhotoBubbleStyle, MessageFrame, TextBubble } from './Bubble';
import { SharedListingCard } from './SharedListingCard';

interface OutboxRowProps {
  entry: OutboxEntry;
  /** True when the thread no longer accepts messages, which the screen already explains. */
  isThreadUnavailable?: boolean;
}

/** A message of this device that is queued, in flight or refused. */
export function OutboxRow({ entry, isThreadUnavailable }: OutboxRowProps) {
  const dispatch = useStoreDispatch();
  const confirmAction = useConfirmAction();
  const isConnected = useIsSocketConnected();
  const { content, errorMessage } = entry;
  const hasFailed = errorMessage !== undefined;

  function getFootnote(): Footnote {
    if (!hasFailed) return { text: isConnected ? 'Sending' : 'Queued', icon: 'time-outline' };
    const text = isThreadUnavailable ? 'Not sent.' : `Not sent. ${errorMessage}`;
    return { text, icon: 'alert-circle', color: 'danger' };
  }

  function confirmDelete() {
    return confirmAction({
      title: 'Delete this message?',
      message: 'It was never sent, so no one else has seen it.',
      confirmLabel: 'Delete message',
      isDestructive: true,
      onConfirm: () => dispatch(entryRemoved(entry.localId)),
    });
  }

  return (
    <View>
      <MessageFrame isOwn footnote={getFootnote()}>
        {content.kind === 'text' && (
          <TextBubble isOwn hasTail isUnsent={hasFailed || !isConnected} text={content.body} />
        )}
        {content.kind === 'photo' && (
          <Image
            source={{ uri: content.uri }}
            accessibilityLabel="Your photo"
            style={[getPhotoBubbleStyle(1), styles.photo]}
          />
        )}
        {content.kind === 'listing' && <SharedListingCard listing={content.listing} />}
      </MessageFrame>
      {hasFailed && (
        <Row justify="flex-end" style={styles.actions}>
          <Button isCompact variant="plainDanger" label="Delete" onPress={confirmDelete} />
          {!isThreadUnavailable && (
            <Button
              isCompact
              variant="tinted"
              label="Try again"
              onPress={() => dispatch(entryQueued(entry))}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { opacity: 0.6 },
  actions: { paddingBottom: spacing.md },
});
