import type { Message } from '@quadside/core/chat';
import type { OrderRecord } from '@quadside/core/orders';
import { useDisputeMessages } from '../../hooks/moderation/useDisputes';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { createStyles, radius, spacing } from '../../theme';
import { PhotoStrip } from '../photos';
import {
  Button,
  Card,
  Column,
  QueryView,
  SectionTitle,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../ui';

/** The parties' chat about the order, read-only and oldest first. */
export function DisputeChatCard({ disputeId, order }: { disputeId: string; order: OrderRecord }) {
  const messagesQuery = useDisputeMessages(disputeId);
  return (
    <Card>
      <SectionTitle icon="chatbubbles-outline" title="Their chat" />
      {messagesQuery.hasNextPage && (
        <Button
          variant="plain"
          isCompact
          label="Show earlier messages"
          isLoading={messagesQuery.isFetchingNextPage}
          onPress={() => messagesQuery.fetchNextPage()}
        />
      )}
      <QueryView
        query={messagesQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock width="70%" height={48} borderRadius={radius.control} />
          </Skeleton>
        }
      >
        {(messages) =>
          messages.length === 0 ? (
            <Text color="muted">They haven’t messaged about this item.</Text>
          ) : (
            messages
              .map((message) => (
                <TranscriptMessage key={message.id} message={message} order={order} />
              ))
              .reverse()
          )
        }
      </QueryView>
    </Card>
  );
}

function TranscriptMessage({ message, order }: { message: Message; order: OrderRecord }) {
  const styles = useStyles();
  const { formatTimestamp } = useCampusFormat();
  const role = message.senderId === order.buyer.id ? 'buyer' : 'seller';
  return (
    <Column gap="xs" style={[styles.bubble, styles[role]]}>
      <Text variant="caption" color="muted">
        {order[role].displayName} · {formatTimestamp(message.sentAt)}
      </Text>
      {message.photo ? (
        <PhotoStrip photos={[message.photo]} size={120} />
      ) : (
        <Text selectable>{message.body}</Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '88%', padding: spacing.md, borderRadius: radius.control },
  buyer: { alignSelf: 'flex-start', backgroundColor: colors.mutedTint },
  seller: { alignSelf: 'flex-end', backgroundColor: colors.brandTint },
}));
