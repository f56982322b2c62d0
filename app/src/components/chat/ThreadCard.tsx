import { DELETED_MESSAGE_TEXT, type ThreadSummary } from '@quadside/core/chat';
import { View } from 'react-native';
import { useDraft, useOutboxEntries } from '../../hooks/chat/useOutbox';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { OutboxContent } from '../../services/outboxStorage';
import { type ColorName, createStyles, radius, spacing } from '../../theme';
import { Avatar } from '../members';
import { Thumbnail } from '../photos';
import { Card, Column, CountBadge, Row, Text } from '../ui';
import { formatSubjectPrice, getSubjectPill, SUBJECT_ICONS } from './subjectAppearance';

interface Preview {
  text: string;
  prefix?: string;
  prefixColor?: ColorName;
}

function describeContent(content: OutboxContent): string {
  if (content.kind === 'text') return content.body;
  return content.kind === 'photo' ? 'Photo' : content.listing.title;
}

/** Returns the last line of the thread. What this device has not sent yet takes precedence. */
function usePreview({ id, lastMessage, otherMember, unreadCount }: ThreadSummary): Preview {
  const [draft] = useDraft(id);
  const entry = useOutboxEntries(id).at(-1);
  if (entry?.errorMessage)
    return { prefix: 'Not sent', prefixColor: 'danger', text: describeContent(entry.content) };
  if (entry)
    return { prefix: 'Queued', prefixColor: 'warning', text: describeContent(entry.content) };
  if (draft.trim() && unreadCount === 0)
    return { prefix: 'Draft', prefixColor: 'accent', text: draft };
  const isOwn = lastMessage.senderId !== otherMember.id;
  return { prefix: isOwn ? 'You' : undefined, text: lastMessage.body || DELETED_MESSAGE_TEXT };
}

export function ThreadCard({ thread }: { thread: ThreadSummary }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const format = useCampusFormat();
  const { subject, otherMember, unreadCount } = thread;
  const { text, prefix, prefixColor = 'muted' } = usePreview(thread);
  const timestamp = format.formatShortTimestamp(thread.lastMessage.sentAt);
  const isUnread = unreadCount > 0;
  const subjectNote =
    subject.status === 'available'
      ? formatSubjectPrice(subject, format)
      : getSubjectPill(subject).label;
  const labelParts = [
    otherMember.displayName,
    subject.title,
    isUnread && `${unreadCount} unread`,
    prefix ? `${prefix}: ${text}` : text,
    timestamp,
  ];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
      style={styles.card}
    >
      <View>
        <Thumbnail photo={subject.photo} fallbackIcon={SUBJECT_ICONS[subject.type]} size={58} />
        <View style={styles.avatar}>
          <Avatar member={otherMember} size={26} />
        </View>
      </View>
      <Column grow style={styles.details}>
        <Row gap="sm">
          <Text variant="label" numberOfLines={1} style={styles.grow}>
            {otherMember.displayName}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {timestamp}
          </Text>
        </Row>
        <Text variant="smallMedium" color="brand" numberOfLines={1}>
          {subjectNote ? `${subjectNote} · ${subject.title}` : subject.title}
        </Text>
        <Row gap="sm">
          <Text
            variant={isUnread ? 'smallLabel' : 'small'}
            color={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.grow}
          >
            {prefix ? <Text variant="smallMedium" color={prefixColor}>{`${prefix}: `}</Text> : null}
            {text}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 14 },
  avatar: {
    position: 'absolute',
    right: -8,
    bottom: -6,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  details: { gap: 2 },
  grow: { flex: 1 },
}));
