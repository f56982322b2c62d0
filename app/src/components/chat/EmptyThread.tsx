import type { Thread, ThreadSubject } from '@quadside/core/chat';
import { ScrollView, StyleSheet } from 'react-native';
import { useQueueMessage } from '../../hooks/chat/useOutbox';
import { spacing } from '../../theme';
import { Avatar } from '../members';
import { Chip, ChipRow, Column, Text } from '../ui';

const QUICK_REPLIES: Record<ThreadSubject['type'] | 'order', string[]> = {
  sale: ['Is this still available?', 'Can I pick it up today?', 'Any wear or damage?'],
  rental: ['Is it free this weekend?', 'What comes with it?', 'Can I pick it up on campus?'],
  housing: ['Is this still available?', 'Could I come and see it?', 'Are utilities included?'],
  request: ['I have this. Still looking?', 'When do you need it by?'],
  order: ['When works for you?', "I'm on campus today", "I'm on my way"],
};

export function EmptyThread({ thread }: { thread: Thread }) {
  const queueMessage = useQueueMessage(thread.id);
  const { subject, otherMember } = thread;
  const isAboutOrder = thread.order?.isOpen || thread.isOwner;
  const hasQuickReplies = thread.order?.isOpen || subject.status === 'available';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Column align="center" justify="center" gap="sm" style={styles.introduction}>
        <Avatar member={otherMember} size={64} />
        <Text role="heading" variant="heading" align="center">
          {`Say hello to ${otherMember.displayName}`}
        </Text>
        <Text variant="small" color="muted" align="center">
          {subject.type === 'housing'
            ? 'See the place in person before you send any money.'
            : 'Meet somewhere public and pay in the app, where money is held until pickup.'}
        </Text>
      </Column>
      {hasQuickReplies && (
        <ChipRow>
          {QUICK_REPLIES[isAboutOrder ? 'order' : subject.type].map((body) => (
            <Chip key={body} label={body} onPress={() => queueMessage({ kind: 'text', body })} />
          ))}
        </ChipRow>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  introduction: { flexGrow: 1, paddingHorizontal: 48, paddingVertical: spacing.lg },
});
