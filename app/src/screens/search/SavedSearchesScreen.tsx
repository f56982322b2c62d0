import { SavedSearchCard } from '../../components/search/SavedSearchCard';
import { QueryView, Screen, ScrollBody, StateMessage } from '../../components/ui';
import { useSavedSearches } from '../../hooks/search/useSavedSearches';
import { useBrowseAction } from '../../navigation/useBrowseAction';

export function SavedSearchesScreen() {
  const browseAction = useBrowseAction();
  const query = useSavedSearches();
  const emptyState = (
    <StateMessage
      icon="bookmark-outline"
      title="No saved searches yet"
      message="Search for a course or an item, then tap Save search to hear about new matches."
      action={{ ...browseAction, label: 'Start a search' }}
    />
  );

  return (
    <Screen title="Saved searches" offlineDetail="Reconnect to make changes">
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(searches) =>
            searches.length === 0
              ? emptyState
              : searches.map((search) => <SavedSearchCard key={search.id} search={search} />)
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
