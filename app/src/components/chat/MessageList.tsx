import type { Message, Thread } from '@quadside/core/chat';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useOutboxEntries } from '../../hooks/chat/useOutbox';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { createStyles, spacing, useTheme } from '../../theme';
import { Button, Column, IconButton, Pill, QueryFallback, Row } from '../ui';
import { ChatSkeleton } from './ChatSkeleton';
import { EmptyThread } from './EmptyThread';
import { type MessageHandlers, MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import { buildTimeline, type TimelineItem } from './timeline';

/** Within this offset of the newest message, the list follows new ones. */
const AUTOSCROLL_THRESHOLD = 160;
const JUMP_BUTTON_OFFSET = 480;

interface MessageListProps extends MessageHandlers {
  thread: Thread;
  query: PagedQuery<Message>;
}

export function MessageList({ thread, query, ...handlers }: MessageListProps) {
  const styles = useStyles();
  const account = useAccount();
  const { formatDay } = useCampusFormat();
  const entries = useOutboxEntries(thread.id);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const [isJumpButtonVisible, setIsJumpButtonVisible] = useState(false);
  const items = useMemo(
    () => buildTimeline(query.data ?? [], entries, account),
    [query.data, entries, account],
  );

  const newestLocalId = entries.at(-1)?.localId;
  useEffect(() => {
    if (newestLocalId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestLocalId]);

  function renderItem({ item }: { item: TimelineItem }) {
    if (item.type === 'outbox') return <OutboxRow entry={item.entry} />;
    if (item.type === 'day') {
      return (
        <Row justify="center" style={styles.divider}>
          <Pill tone="muted" label={formatDay(item.timestamp)} />
        </Row>
      );
    }
    const { message, isLastInGroup } = item;
    return (
      <MessageRow {...handlers} thread={thread} message={message} isLastInGroup={isLastInGroup} />
    );
  }

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (query.data && items.length === 0) return <EmptyThread thread={thread} />;
  return (
    <Column grow>
      {/* FlashList 2.0 has no inverted mode, which is what keeps the newest message by the keyboard. */}
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        onScroll={(event) =>
          setIsJumpButtonVisible(event.nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)
        }
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        ListFooterComponent={<HistoryStatus query={query} onLoadMore={loadOlderMessages} />}
        contentContainerStyle={styles.content}
      />
      {isJumpButtonVisible && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            label="Go to the newest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </Column>
  );
}

/** What shows above the oldest loaded message. */
function HistoryStatus({ query, onLoadMore }: { query: PagedQuery<Message>; onLoadMore(): void }) {
  const { colors } = useTheme();
  if (!query.data) return <QueryFallback query={query} skeleton={<ChatSkeleton />} />;
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading earlier messages" color={colors.brand} />;
  if (!query.hasNextPage) return null;
  return <Button isCompact variant="plain" label="Load earlier messages" onPress={onLoadMore} />;
}

const useStyles = createStyles(({ shadows }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  divider: { paddingVertical: spacing.md },
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: 14,
    boxShadow: shadows.floating,
  },
}));
