import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a photo. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

/** One row of a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column grow>
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
