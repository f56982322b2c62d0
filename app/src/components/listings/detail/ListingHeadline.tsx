import { CATEGORY_LABELS, CONDITION_LABELS, type ListingDetail } from '@quadside/core/listings';
import { StyleSheet } from 'react-native';
import { useCampusFormat } from '../../../hooks/useCampusFormat';
import { spacing } from '../../../theme';
import { Column, Pill, Row, Text } from '../../ui';
import { ListingPrice } from '../ListingPrice';

type CardField = 'type' | 'title' | 'condition' | 'courseCode' | 'unitPriceCents';
type DetailField = 'category' | 'depositCents' | 'agreedPriceCents';

interface ListingHeadlineProps {
  /** A feed card, or the loaded listing. */
  listing: Pick<ListingDetail, CardField> & Partial<Pick<ListingDetail, DetailField>>;
}

export function ListingHeadline({ listing }: ListingHeadlineProps) {
  const { formatPrice, formatPriceWithFee } = useCampusFormat();
  const { type, title, condition, category, courseCode, depositCents, agreedPriceCents } = listing;
  const unitPriceCents = agreedPriceCents ?? listing.unitPriceCents;
  const priceNotes = [
    unitPriceCents > 0 && `${formatPriceWithFee(unitPriceCents)} with fee`,
    depositCents && `${formatPrice(depositCents)} deposit, returned`,
  ];

  return (
    <Column gap="xs">
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      <Row wrap align="baseline" style={styles.price}>
        <ListingPrice isLarge type={type} unitPriceCents={unitPriceCents} />
        <Text variant="small" color="muted">
          {priceNotes.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Row wrap gap="xs" style={styles.pills}>
        {unitPriceCents < listing.unitPriceCents && (
          <Pill
            tone="good"
            icon="pricetag"
            label={`Your agreed price, was ${formatPrice(listing.unitPriceCents)}`}
          />
        )}
        {courseCode ? <Pill icon="school" label={courseCode} /> : null}
        <Pill label={`Condition: ${CONDITION_LABELS[condition]}`} tone="muted" />
        {category && <Pill label={CATEGORY_LABELS[category]} tone="muted" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  price: { columnGap: spacing.sm },
  pills: { paddingVertical: spacing.xs },
});
