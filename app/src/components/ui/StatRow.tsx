import { createStyles, radius, spacing } from '../../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A row of statistics inside the violet header. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  return (
    <Row align="flex-start" style={useStyles().row}>
      {stats.map(({ label, value }) => (
        <Column key={label} accessible grow align="center">
          <Text variant="heading" color="onFill" align="center" maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="caption" color="onFillMuted" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.onFillTint,
  },
}));
