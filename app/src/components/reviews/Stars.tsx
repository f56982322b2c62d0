import { formatCount } from '@quadside/core/common';
import { STAR_VALUES } from '@quadside/core/reviews';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Row, Touchable } from '../ui';

function getStarIcon(rating: number, starValue: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating === starValue - 0.5 ? 'star-half' : 'star-outline';
}

/** A read-only rating, drawn to the nearest half star. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}
      style={styles.stars}
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(rating, starValue)} size={size} color="star" />
      ))}
    </Row>
  );
}

/** `value` is 0 until a star is chosen. */
export function StarInput({ value, onChange }: { value: number; onChange(stars: number): void }) {
  return (
    <Row role="radiogroup" aria-label="Rating" justify="center">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={formatCount(starValue, 'star')}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.starButton}
        >
          <Icon name={getStarIcon(value, starValue)} size={36} color="star" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 2 },
  starButton: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
});
