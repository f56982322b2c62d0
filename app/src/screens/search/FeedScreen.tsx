import { MINUTE_MS } from '@quadside/core/common';
import type { ListingType } from '@quadside/core/listings';
import { MAX_SEARCH_TEXT_LENGTH, type SearchCriteria } from '@quadside/core/search';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ActivityButton } from '../../components/notifications/ActivityButton';
import { AppliedFilterChips, CategoryChips } from '../../components/search/FeedChips';
import { FilterButton } from '../../components/search/FilterButton';
import { ListingGrid } from '../../components/search/ListingGrid';
import { LocationPrompt } from '../../components/search/LocationPrompt';
import { ResultsHeading } from '../../components/search/ResultsHeading';
import { SearchHistoryCard } from '../../components/search/SearchHistoryCard';
import { Column, PostButton, Row, SearchField, StateMessage, TabScreen } from '../../components/ui';
import { useFeed } from '../../hooks/search/useFeed';
import { type FeedSearch, useFeedSearch } from '../../hooks/search/useFeedSearch';
import { useSearchHistory } from '../../hooks/search/useSearchHistory';
import { useServerTime } from '../../hooks/useServerTime';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const TAB_CONTENT = {
  sale: {
    title: 'Marketplace',
    placeholder: 'Search items, courses, ISBNs',
    emptyIcon: 'storefront-outline',
    emptyMessage: 'Sell a textbook or a desk to someone at your school.',
  },
  rental: {
    title: 'Rentals',
    placeholder: 'Search things to borrow',
    emptyIcon: 'calendar-outline',
    emptyMessage: 'Lend a camera or a tent, at your own rate and deposit.',
  },
} as const;

export function MarketplaceScreen() {
  return <FeedScreen type="sale" />;
}

export function RentalsScreen() {
  return <FeedScreen type="rental" />;
}

function formatGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function FeedScreen({ type }: { type: ListingType }) {
  const navigation = useAppNavigation();
  const now = useServerTime(10 * MINUTE_MS);
  const search = useFeedSearch(type);
  const history = useSearchHistory(type);
  const { query, correctedText } = useFeed(search.criteria, search.sort);
  // Not tied to focus: dragging the list hides the keyboard, and must not shift the list.
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  useEffect(() => navigation.addListener('blur', () => setIsHistoryOpen(false)), [navigation]);

  function recordSearch() {
    const text = search.inputText.trim();
    if (text === '') return;
    history.addEntry({ ...search.criteria, text });
    setIsHistoryOpen(false);
  }

  function repeatSearch(entry: SearchCriteria) {
    Keyboard.dismiss();
    search.replaceCriteria(entry);
    history.addEntry(entry);
    setIsHistoryOpen(false);
  }

  return (
    <TabScreen
      title={TAB_CONTENT[type].title}
      overline={formatGreeting(now.getHours())}
      headerAction={
        <Row gap="sm">
          <ActivityButton />
          <PostButton onPress={() => navigation.navigate('ListingForm', { type })} />
        </Row>
      }
      headerContent={
        <SearchField
          placeholder={TAB_CONTENT[type].placeholder}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={search.inputText}
          onChangeText={search.setInputText}
          onFocus={() => setIsHistoryOpen(true)}
          onBlur={recordSearch}
          trailing={<FilterButton search={search} />}
        />
      }
    >
      <ListingGrid
        query={query}
        scrollResetKey={JSON.stringify([search.criteria, search.sort])}
        emptyState={<EmptyFeed search={search} />}
        header={
          <Column gap="sm">
            {isHistoryOpen && search.inputText === '' && (
              <SearchHistoryCard history={history} onSelect={repeatSearch} />
            )}
            <CategoryChips search={search} />
            <AppliedFilterChips search={search} />
            {search.isFiltered && (
              <ResultsHeading criteria={search.criteria} correctedText={correctedText} />
            )}
            {!search.isFiltered && Boolean(query.data?.length) && <LocationPrompt />}
          </Column>
        }
      />
    </TabScreen>
  );
}

function EmptyFeed({ search }: { search: FeedSearch }) {
  const navigation = useAppNavigation();
  const { type } = search.criteria;
  if (search.isFiltered) {
    return (
      <StateMessage
        icon="search-outline"
        title="No matches yet"
        message="Try fewer words or filters, or save this search to hear when something turns up."
        action={{
          label: 'Show everything',
          variant: 'tinted',
          onPress: () => search.replaceCriteria({ type }),
        }}
      />
    );
  }
  return (
    <StateMessage
      icon={TAB_CONTENT[type].emptyIcon}
      title="Nothing here yet — be the first to list"
      message={TAB_CONTENT[type].emptyMessage}
      action={{
        label: 'Post',
        icon: 'add',
        onPress: () => navigation.navigate('ListingForm', { type }),
      }}
    />
  );
}
