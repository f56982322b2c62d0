import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, spacing, useTheme } from '../../theme';
import { BrandSurface, Icon, type IconName, Row, Text } from '../ui';
import type { StatusNotice } from './wording/statusNotice';

type HeroTone = StatusNotice['tone'];

export const HERO_COLORS: Record<HeroTone, Record<'fill' | 'content' | 'noteFill', ColorName>> = {
  brand: { fill: 'brandFill', content: 'onFill', noteFill: 'onFillTint' },
  good: { fill: 'goodFill', content: 'onFill', noteFill: 'onFillTint' },
  warning: { fill: 'warningTint', content: 'warning', noteFill: 'card' },
  danger: { fill: 'dangerTint', content: 'danger', noteFill: 'card' },
  muted: { fill: 'mutedTint', content: 'text', noteFill: 'card' },
};

/** The coloured card at the top of an order. */
export function HeroCard({ tone, children }: { tone: HeroTone; children: ReactNode }) {
  const { colors } = useTheme();
  const Surface = tone === 'brand' ? BrandSurface : View;
  return (
    <Surface style={[styles.card, { backgroundColor: colors[HERO_COLORS[tone].fill] }]}>
      {children}
    </Surface>
  );
}

/** The strip at the bottom of a `HeroCard`. */
export function HeroNote({ tone, icon, text }: { tone: HeroTone; icon: IconName; text: string }) {
  const { colors } = useTheme();
  const { content, noteFill } = HERO_COLORS[tone];
  return (
    <Row gap="sm" justify="center" style={[styles.note, { backgroundColor: colors[noteFill] }]}>
      <Icon name={icon} size={18} color={content} />
      <Text variant="smallLabel" color={content}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  note: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.tile,
  },
});
