import { INBOX_FILTERS, INBOX_SEARCH_MAX_LENGTH, type InboxFilter } from '@quadside/core/chat';
import { formatCount } from '@quadside/core/common';
import { useState } from 'react';
import { ThreadCard } from '../../components/chat/ThreadCard';
import { ActivityButton } from '../../components/notifications/ActivityButton';
import {
  Chip,
  ChipRow,
  PagedList,
  SearchField,
  StateMessage,
  type StateMessageProps,
  TabScreen,
} from '../../components/ui';
import { useInbox, useUnreadThreadCount } from '../../hooks/chat/useInbox';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const FILTER_LABELS: Record<InboxFilter, string> = {
  all: 'All',
  unread: 'Unread',
  buying: 'Buying',
  selling: 'Selling',
  housing: 'Housing',
};

export function InboxScreen() {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const inbox = useInbox(filter, search);
  const unreadCount = useUnreadThreadCount();

  function showAllThreads() {
    setFilter('all');
    setSearchText('');
  }

  function getEmptyState(): StateMessageProps {
    if (filter === 'all' && search === '') {
      return {
        icon: 'chatbubbles-outline',
        title: 'No chats yet',
        message: 'Tap Message on a listing to ask a question, make an offer or plan a meet-up.',
        action: {
          label: 'Browse Marketplace',
          onPress: () => navigation.navigate('Tabs', { screen: 'Marketplace' }),
        },
      };
    }
    const action = { label: 'Show all chats', onPress: showAllThreads };
    if (search !== '') {
      const message = "Try a person's name or a word from the item's title.";
      return { icon: 'search-outline', title: 'No chats match', message, action };
    }
    const title = `No ${FILTER_LABELS[filter].toLowerCase()} chats`;
    return { icon: 'checkmark-done-outline', title, message: 'New ones show up here.', action };
  }

  return (
    <TabScreen
      title="Inbox"
      overline={
        unreadCount > 0 ? formatCount(unreadCount, 'unread chat') : 'Chats, offers and meet-ups'
      }
      headerAction={<ActivityButton />}
      headerContent={
        <SearchField
          placeholder="Search people or items"
          maxLength={INBOX_SEARCH_MAX_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        query={inbox}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        emptyState={<StateMessage {...getEmptyState()} />}
        header={
          <ChipRow>
            {INBOX_FILTERS.map((option) => (
              <Chip
                key={option}
                label={FILTER_LABELS[option]}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        }
      />
    </TabScreen>
  );
}
