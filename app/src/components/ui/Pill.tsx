import { StyleSheet } from 'react-native';
import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. Place it in a `Row`, where it keeps its intrinsic width. */
export function Pill({ label, tone = 'brand', icon }: PillProps) {
  const { colors } = useTheme();
  return (
    <Row style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={11} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
