import { hasActiveFilters, type HousingFilters } from '@quadside/core/housing';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, Column, Row, Text } from '../ui';

interface EmptyAreaProps {
  hasPinsOutsideViewport: boolean;
  filters: HousingFilters;
  onClearFilters(): void;
  onPost(): void;
}

/** The sheet's empty state. It is one row, so that it fits in the collapsed sheet. */
export function EmptyArea({
  hasPinsOutsideViewport,
  filters,
  onClearFilters,
  onPost,
}: EmptyAreaProps) {
  if (hasPinsOutsideViewport)
    return (
      <EmptyRow title="Try another area" subtitle="Move the map or zoom out to see more places." />
    );
  if (hasActiveFilters(filters)) {
    return (
      <EmptyRow
        title="Nothing matches"
        subtitle="Try fewer filters."
        button={
          <Button isCompact variant="tinted" label="Clear filters" onPress={onClearFilters} />
        }
      />
    );
  }
  return (
    <EmptyRow
      title="No housing yet"
      subtitle="Be the first to post."
      button={<Button isCompact label="Post a place" onPress={onPost} />}
    />
  );
}

function EmptyRow({
  title,
  subtitle,
  button,
}: {
  title: string;
  subtitle: string;
  button?: ReactNode;
}) {
  return (
    <Row gap="md" style={styles.row}>
      <Column grow>
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
          {subtitle}
        </Text>
      </Column>
      {button}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
