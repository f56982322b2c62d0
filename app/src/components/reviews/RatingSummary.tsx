import { formatCount } from '@quadside/core/common';
import type { MemberProfile } from '@quadside/core/reviews';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../ui';
import { ProgressBar } from '../ui/ProgressBar';
import { Stars } from './Stars';

/** The average rating beside one bar for each star value. */
export function RatingSummary({ profile }: { profile: MemberProfile }) {
  const { ratingAvg, ratingCount, ratingBreakdown } = profile;
  return (
    <Card>
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.average}>
            {ratingAvg.toFixed(1)}
          </Text>
          <Stars rating={ratingAvg} />
          <Text variant="caption" color="muted">
            {formatCount(ratingCount, 'review')}
          </Text>
        </Column>
        <Column grow gap="xs">
          {ratingBreakdown.map(({ stars, reviewCount }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, 'star')}: ${formatCount(reviewCount, 'review')}`}
              gap="sm"
            >
              <Text variant="caption" color="muted" style={styles.starValue}>
                {stars}
              </Text>
              <Column grow>
                <ProgressBar fraction={reviewCount / ratingCount} color="star" />
              </Column>
              <Text variant="caption" color="muted" align="right" style={styles.reviewCount}>
                {reviewCount}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { fontSize: 40, lineHeight: 46 },
  starValue: { fontVariant: ['tabular-nums'] },
  reviewCount: { minWidth: 20 },
});
