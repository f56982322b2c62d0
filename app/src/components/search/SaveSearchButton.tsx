import type { SearchCriteria } from '@quadside/core/search';
import { hashKey } from '@tanstack/react-query';
import { useSavedSearches, useSaveSearch } from '../../hooks/search/useSavedSearches';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, useToast } from '../ui';

const hashCriteria = (criteria: SearchCriteria) => hashKey(['searches', criteria]);

export function SaveSearchButton({ criteria }: { criteria: SearchCriteria }) {
  const navigation = useAppNavigation();
  const savedSearches = useSavedSearches();
  const { mutate, isPending } = useSaveSearch();
  const { showToast, showError } = useToast();
  const ensureOnline = useOnlineGuard('Reconnect to save this search');

  function saveSearch() {
    if (!ensureOnline()) return;
    mutate(criteria, {
      onError: showError,
      onSuccess: () =>
        showToast({
          title: 'Search saved',
          message: "We'll tell you when something new matches.",
          icon: 'bookmark',
          tone: 'good',
        }),
    });
  }

  const isSaved = savedSearches.data?.some(
    (saved) => hashCriteria(saved.criteria) === hashCriteria(criteria),
  );
  return isSaved ? (
    <Button
      variant="plain"
      isCompact
      icon="bookmark"
      label="Saved"
      onPress={() => navigation.navigate('SavedSearches')}
    />
  ) : (
    <Button
      variant="plain"
      isCompact
      icon="bookmark-outline"
      label="Save search"
      isLoading={isPending}
      onPress={saveSearch}
    />
  );
}
