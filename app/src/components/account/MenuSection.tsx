import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, ListRow, RowGroup, SectionTitle } from '../ui';

export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="md" style={styles.section}>
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

/** A row whose subtitle only describes it, so screen readers announce the title alone. */
export function MenuRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow accessibilityLabel={props.title} {...props} />;
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
