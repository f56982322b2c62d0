import { TRUST_TIER_LABELS } from '@quadside/core/accounts';
import { CONDITION_LABELS, type ListingCard } from '@quadside/core/listings';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import { useDistanceBand } from '../../hooks/search/useDistanceBand';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, radius, spacing } from '../../theme';
import { findUnavailablePill } from '../listings/listingAppearance';
import { ListingPrice } from '../listings/ListingPrice';
import { TierPill } from '../members';
import { PhotoImage } from '../photos';
import { Column, Icon, Pill, Row, Text, Touchable } from '../ui';
import { FavouriteButton } from './FavouriteButton';

export const TILE_PHOTO_ASPECT_RATIO = 1.1;

function formatHeadline({ title, courseCode }: ListingCard): string {
  return courseCode && !title.toUpperCase().includes(courseCode)
    ? `${courseCode} · ${title}`
    : title;
}

export const ListingTile = memo(function ListingTile({ card }: { card: ListingCard }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatListingPrice, formatPriceWithFee } = useCampusFormat();
  const getBand = useDistanceBand();

  const { type, unitPriceCents } = card;
  const feeNote = unitPriceCents > 0 ? `${formatPriceWithFee(unitPriceCents)} with fee` : undefined;
  const headline = formatHeadline(card);
  const condition = CONDITION_LABELS[card.condition];
  const band = getBand({ lat: card.meetLat, lng: card.meetLng });
  const statusPill = findUnavailablePill(card);
  const labelParts = [
    headline,
    statusPill?.label,
    formatListingPrice(type, unitPriceCents),
    feeNote,
    condition,
    band?.label,
    `${TRUST_TIER_LABELS[card.ownerTrustTier]} member`,
  ];

  function openListing() {
    Keyboard.dismiss();
    navigation.navigate('ListingDetail', { listingId: card.id, card });
  }

  return (
    <View testID="listing-tile" style={styles.tile}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={openListing}
        style={styles.link}
      >
        <View>
          <PhotoImage
            photo={card.coverPhoto}
            size="thumbnail"
            style={[styles.photo, statusPill && styles.unavailablePhoto]}
          />
          {band && (
            <Row style={styles.distance}>
              <Icon name="navigate" size={10} color="brand" />
              <Text variant="badge" maxFontSizeMultiplier={1.5}>
                {band.shortLabel}
              </Text>
            </Row>
          )}
        </View>
        <Column style={styles.details}>
          <Row wrap align="baseline" style={styles.priceRow}>
            <ListingPrice type={type} unitPriceCents={unitPriceCents} />
            <Text variant="caption" color="muted" style={type === 'rental' && styles.rentalFee}>
              {feeNote}
            </Text>
          </Row>
          <Text variant="smallMedium" numberOfLines={2}>
            {headline}
          </Text>
          <Row wrap justify="space-between" style={styles.footer}>
            <Text variant="caption" color="muted">
              {condition}
            </Text>
            <TierPill tier={card.ownerTrustTier} />
          </Row>
        </Column>
        {statusPill && (
          <Row style={styles.status}>
            <Pill {...statusPill} />
          </Row>
        )}
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton listingId={card.id} isCompact />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  link: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: TILE_PHOTO_ASPECT_RATIO },
  unavailablePhoto: { opacity: 0.7 },
  details: { flexGrow: 1, gap: 2, padding: 10 },
  priceRow: { columnGap: spacing.xs },
  // Some daily rates leave no room for the note, so every rental puts it on its own line.
  rentalFee: { width: '100%' },
  footer: { marginTop: 'auto', paddingTop: 2, gap: 2 },
  distance: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  status: { position: 'absolute', top: spacing.md, left: 10 },
  favourite: { position: 'absolute', top: 2, right: 2 },
}));
