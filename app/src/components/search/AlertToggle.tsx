import { formatSearchName, type SavedSearch } from '@quadside/core/search';
import { useSetSavedSearchAlert } from '../../hooks/search/useSavedSearches';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Toggle, useToast } from '../ui';

export function AlertToggle({ search }: { search: SavedSearch }) {
  const { mutateAsync, isPending, variables } = useSetSavedSearchAlert();
  const isOnline = useIsOnline();
  const { showError } = useToast();
  return (
    <Toggle
      label={`Alerts for ${formatSearchName(search.criteria)}`}
      value={isPending ? variables.hasAlert : search.hasAlert}
      disabled={!isOnline}
      onChange={(hasAlert) => mutateAsync({ id: search.id, hasAlert }).catch(showError)}
    />
  );
}
