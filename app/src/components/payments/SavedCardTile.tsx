import { formatCard, type SavedCard } from '@quadside/core/payments';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import { BrandSurface, Icon, Row, Text } from '../ui';
import { RemoveCardButton } from './RemoveCardButton';

export function SavedCardTile({ card }: { card: SavedCard }) {
  return (
    <BrandSurface style={styles.tile}>
      <Row gap="sm">
        <Icon name="card" size={24} color="onFill" />
        <Text
          role="heading"
          aria-label={formatCard(card)}
          variant="heading"
          color="onFill"
          style={styles.brand}
        >
          {card.brand}
        </Text>
        <RemoveCardButton card={card} variant="onFill" />
      </Row>
      <Text
        aria-hidden
        variant="title"
        color="onFill"
        maxFontSizeMultiplier={1.2}
        style={styles.number}
      >
        •••• •••• •••• {card.last4}
      </Text>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.card },
  brand: { flex: 1 },
  number: { letterSpacing: 2 },
});
