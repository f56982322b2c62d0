import type { ReactNode } from 'react';
import { createStyles, radius, spacing, type Tone } from '../../theme';
import { Column, type IconName, IconTile, Pill, type PillProps, Row, Text } from '../ui';

interface MessageCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  status: PillProps;
  children: ReactNode;
}

/** The frame of an offer, a meet-up or a shared listing in a thread. */
export function MessageCard({ icon, tone, title, status, children }: MessageCardProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.card}>
      <Row gap="sm">
        <IconTile name={icon} tone={tone} size={32} />
        <Text variant="smallLabel" style={styles.title}>
          {title}
        </Text>
        <Pill {...status} />
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    width: 280,
    maxWidth: '100%',
    marginVertical: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  title: { flex: 1 },
}));
