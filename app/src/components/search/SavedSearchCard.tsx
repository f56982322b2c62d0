import { formatSearchName, formatSearchScope, type SavedSearch } from '@quadside/core/search';
import { StyleSheet } from 'react-native';
import { useDeleteSavedSearch } from '../../hooks/search/useSavedSearches';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { Thumbnail } from '../photos';
import {
  Column,
  IconButton,
  ListRow,
  Pill,
  Row,
  RowGroup,
  Text,
  useConfirmAction,
  useToast,
} from '../ui';
import { AlertToggle } from './AlertToggle';

export function SavedSearchCard({ search }: { search: SavedSearch }) {
  const { id, criteria, newMatchCount, newestMatchPhoto } = search;
  const navigation = useAppNavigation();
  const { currency } = useAccount().campus;
  const isOnline = useIsOnline();
  const deletion = useDeleteSavedSearch();
  const confirmAction = useConfirmAction();
  const { showError } = useToast();
  const name = formatSearchName(criteria);

  function confirmDelete() {
    return confirmAction({
      title: 'Delete this saved search?',
      message: `You won't hear about new matches for “${name}”.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deletion.mutate(id, { onError: showError }),
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail photo={newestMatchPhoto} size={52} fallbackIcon="search-outline" />}
        title={name}
        subtitle={formatSearchScope(criteria, currency)}
        trailing={
          newMatchCount > 0 && (
            <Pill tone="accent" label={`${newMatchCount > 99 ? '99+' : newMatchCount} new`} />
          )
        }
        onPress={() => navigation.navigate('SavedSearch', { savedSearchId: id })}
      />
      <Row gap="md" style={styles.actions}>
        <AlertToggle search={search} />
        <Column grow>
          <Text variant="smallMedium">Alert me to new matches</Text>
        </Column>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={`Delete ${name}`}
          disabled={!isOnline || deletion.isPending}
          onPress={confirmDelete}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: -spacing.md, paddingTop: spacing.xs } });
