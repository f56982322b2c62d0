import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = 7,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.mutedTint }} />;
}

/** Animates a group of `SkeletonBlock`s and announces it as loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

/** The skeleton of a list of cards that each have a picture and two lines. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={52} height={52} borderRadius={radius.tile} />
            <Column grow gap="sm">
              <SkeletonBlock width="75%" />
              <SkeletonBlock width="45%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
