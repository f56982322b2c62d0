import { CONDITION_LABELS, type OwnListing } from '@quadside/core/listings';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Thumbnail } from '../photos';
import { Column, Pill, Row, Text } from '../ui';

type SummaryFields = 'type' | 'title' | 'photos' | 'condition' | 'unitPriceCents';

/** The cover, title and price of a listing that may still be incomplete. */
export function ListingSummary({ listing }: { listing: Pick<OwnListing, SummaryFields> }) {
  const { formatListingPrice } = useCampusFormat();
  const { type, title, photos, condition, unitPriceCents } = listing;

  const price = unitPriceCents === null ? 'No price yet' : formatListingPrice(type, unitPriceCents);

  return (
    <Row gap="md">
      <Thumbnail photo={photos[0]} size={76} />
      <Column grow gap="xs">
        <Text variant="label" color={title ? 'text' : 'muted'} numberOfLines={2}>
          {title || 'No title yet'}
        </Text>
        <Text variant="small" color="muted">
          <Text variant="smallLabel">{price}</Text>
          {condition && ` · ${CONDITION_LABELS[condition]}`}
        </Text>
        <Row>
          {type === 'rental' ? (
            <Pill tone="accent" icon="calendar" label="For rent" />
          ) : (
            <Pill icon="pricetag" label="For sale" />
          )}
        </Row>
      </Column>
    </Row>
  );
}
