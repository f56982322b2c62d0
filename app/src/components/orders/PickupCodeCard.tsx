import { MAX_PICKUP_ATTEMPTS, type Order } from '@quadside/core/orders';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { Button, type ButtonProps, Icon, Row, Text } from '../ui';
import { HeroCard, HeroNote } from './HeroCard';

const KEEP_ITEM_NOTE = 'Keep the item until this card turns green and says “Picked up”';

/** The seller's card while the order awaits pickup. */
export function PickupCodeCard({ code, kind }: { code: string; kind: Order['kind'] }) {
  return (
    <HeroCard tone="brand">
      <Text variant="small" color="onFillMuted" align="center">
        Show this code to the {kind === 'sale' ? 'buyer' : 'renter'}
      </Text>
      <Text
        role="heading"
        aria-label={`Pickup code ${[...code].join(' ')}`}
        color="onFill"
        align="center"
        allowFontScaling={false}
        style={styles.code}
      >
        {code.slice(0, 3)} {code.slice(3)}
      </Text>
      <HeroNote tone="brand" icon="hand-left-outline" text={KEEP_ITEM_NOTE} />
    </HeroCard>
  );
}

/** Replaces the `PickupCodeCard` after too many wrong tries. */
export function LockedCodeCard({ renewButton }: { renewButton: ButtonProps | undefined }) {
  return (
    <HeroCard tone="warning">
      <Row gap="sm">
        <Icon name="lock-closed-outline" size={26} color="warning" />
        <Text role="heading" variant="title" color="warning">
          Your code is locked
        </Text>
      </Row>
      <Text color="warning">
        A wrong code was entered {MAX_PICKUP_ATTEMPTS} times. Keep the item, and get a new code to
        try again.
      </Text>
      {renewButton && <Button icon="refresh" {...renewButton} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.extraBold, fontSize: 46, lineHeight: 52, letterSpacing: 4 },
});
