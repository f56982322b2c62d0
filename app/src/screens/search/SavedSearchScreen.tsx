import { formatSearchName, formatSearchScope, type SavedSearch } from '@quadside/core/search';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertToggle } from '../../components/search/AlertToggle';
import { ListingGrid } from '../../components/search/ListingGrid';
import { ResultsHeading } from '../../components/search/ResultsHeading';
import {
  Column,
  ListRow,
  QueryFallback,
  RowGroup,
  Screen,
  ScrollBody,
  StateMessage,
} from '../../components/ui';
import { useFeed } from '../../hooks/search/useFeed';
import { useMarkSavedSearchViewed, useSavedSearches } from '../../hooks/search/useSavedSearches';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function SavedSearchScreen({ navigation, route }: ScreenProps<'SavedSearch'>) {
  const query = useSavedSearches();
  const search = query.data?.find(({ id }) => id === route.params.savedSearchId);
  if (search) return <SavedSearchResults search={search} />;

  return (
    <Screen title="Saved search">
      <ScrollBody>
        {query.isSuccess && query.fetchStatus === 'idle' ? (
          <StateMessage
            icon="bookmark-outline"
            tone="muted"
            title="This search is no longer saved"
            message="You can search for it and save it again."
            action={{ label: 'Saved searches', onPress: () => navigation.replace('SavedSearches') }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function SavedSearchResults({ search }: { search: SavedSearch }) {
  const { id, criteria } = search;
  const { currency } = useAccount().campus;
  const { query, correctedText } = useFeed(criteria, 'newest');
  const { mutate: markViewed } = useMarkSavedSearchViewed();

  // Cached results can lack the new matches, so the count is reset only after a fresh load.
  const loadAndMarkViewed = useEffectEvent(async () => {
    const { isSuccess } = await query.refetch();
    if (isSuccess) markViewed(id);
  });
  useEffect(() => void loadAndMarkViewed(), [id]);

  return (
    <Screen title={formatSearchName(criteria)} subtitle={formatSearchScope(criteria, currency)}>
      <ListingGrid
        query={query}
        header={
          <Column gap="sm">
            <View style={styles.alertCard}>
              <RowGroup>
                <ListRow
                  icon="notifications-outline"
                  title="Alert me to new matches"
                  trailing={<AlertToggle search={search} />}
                />
              </RowGroup>
            </View>
            {correctedText ? (
              <ResultsHeading criteria={criteria} correctedText={correctedText} />
            ) : null}
          </Column>
        }
        emptyState={
          <StateMessage
            icon="search-outline"
            title="No matches yet"
            message="Listings that match this search show up here, newest first."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ alertCard: { paddingHorizontal: spacing.lg } });
