import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useIsSocketConnected } from '../../hooks/useSocket';
import { useStoreDispatch } from '../../redux/hooks';
import { entryQueued, entryRemoved } from '../../redux/outboxSlice';
import type { OutboxEntry } from '../../services/outboxStorage';
import { spacing } from '../../theme';
import { Button, Row, useConfirm } from '../ui';
import { type Footnote, getPhotoBubbleStyle, MessageFrame, TextBubble } from './Bubble';
import { SharedListingCard } from './SharedListingCard';

function getFootnote({ errorMessage }: OutboxEntry, isConnected: boolean): Footnote {
  if (errorMessage)
    return { text: `Not sent. ${errorMessage}`, icon: 'alert-circle', color: 'danger' };
  return { text: isConnected ? 'Sending' : 'Queued', icon: 'time-outline' };
}

/** A message of this device that is queued, on its way or refused. */
export function OutboxRow({ entry }: { entry: OutboxEntry }) {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const isConnected = useIsSocketConnected();
  const { content } = entry;
  const hasFailed = entry.errorMessage !== undefined;

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It was never sent, so no one else has seen it.',
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(entryRemoved(entry.localId));
  }

  return (
    <View>
      <MessageFrame isOwn footnote={getFootnote(entry, isConnected)}>
        {content.kind === 'text' && (
          <TextBubble isOwn hasTail isWaiting={hasFailed || !isConnected} text={content.body} />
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
          <Button
            isCompact
            variant="tinted"
            label="Try again"
            onPress={() => dispatch(entryQueued(entry))}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { opacity: 0.6 },
  actions: { paddingBottom: spacing.md },
});
