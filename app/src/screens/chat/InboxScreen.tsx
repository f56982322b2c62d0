import { INBOX_FILTERS, INBOX_SEARCH_MAX_LENGTH, type InboxFilter } from '@quadside/core/chat';
import { formatCount } from '@quadside/core/common';
import { useState } from 'react';
import { ThreadCard } from '../../components/chat/ThreadCard';
import { ActivityButton } from '../../components/notifications/ActivityButton';
import {
  FilterChips,
  PagedList,
  SearchField,
  StateMessage,
  type StateMessageProps,
  TabScreen,
} from '../../components/ui';
import { useInbox, useUnreadThreadCount } from '../../hooks/chat/useInbox';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useBrowseAction } from '../../navigation/useBrowseAction';

const FILTER_LABELS: Record<InboxFilter, string> = {
  all: 'All',
  unread: 'Unread',
  buying: 'Buying',
  selling: 'Selling',
  housing: 'Housing',
};

export function InboxScreen() {
  const browseAction = useBrowseAction();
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
        message: 'Tap Message on a listing to ask a question or make an offer.',
        action: browseAction,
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
          <FilterChips<InboxFilter>
            options={INBOX_FILTERS}
            getLabel={(option) => FILTER_LABELS[option]}
            value={filter}
            onChange={setFilter}
          />
        }
      />
    </TabScreen>
  );
}
