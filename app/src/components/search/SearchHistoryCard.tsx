import { formatSearchName, listActiveFilters, type SearchCriteria } from '@quadside/core/search';
import { StyleSheet } from 'react-native';
import type { SearchHistory } from '../../hooks/search/useSearchHistory';
import { useAccount } from '../../hooks/useAccount';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useConfirmAction,
} from '../ui';

interface SearchHistoryCardProps {
  history: SearchHistory;
  onSelect(entry: SearchCriteria): void;
}

export function SearchHistoryCard({ history, onSelect }: SearchHistoryCardProps) {
  const { currency } = useAccount().campus;
  const confirmAction = useConfirmAction();

  function confirmClear() {
    return confirmAction({
      title: 'Clear your recent searches?',
      message: 'Your saved searches stay.',
      confirmLabel: 'Clear history',
      isDestructive: true,
      onConfirm: () => history.clearEntries(),
    });
  }

  if (history.entries.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text role="heading" variant="label">
          Recent searches
        </Text>
        <Button
          variant="plain"
          isCompact
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={confirmClear}
        />
      </Row>
      {history.entries.map((entry) => {
        const name = formatSearchName(entry);
        const filterLabels = listActiveFilters(entry, currency).map((filter) => filter.label);
        return (
          <Row key={name}>
            <Touchable onPress={() => onSelect(entry)} style={styles.entry}>
              <Icon name="time-outline" size={18} color="muted" />
              <Column grow>
                <Text numberOfLines={1}>{name}</Text>
                {filterLabels.length > 0 && (
                  <Text variant="caption" color="muted" numberOfLines={1}>
                    {filterLabels.join(' · ')}
                  </Text>
                )}
              </Column>
            </Touchable>
            <IconButton
              variant="plain"
              icon="close"
              label={`Forget ${name}`}
              onPress={() => history.removeEntry(entry)}
            />
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  entry: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
