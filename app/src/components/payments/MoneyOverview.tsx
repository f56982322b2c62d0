import type { MoneySummary } from '@quadside/core/payments';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { createStyles, radius, spacing } from '../../theme';
import { Banner, BrandSurface, Column, Row, Text } from '../ui';
import { PendingTransferBanner } from './PendingTransferBanner';

/** The member's four totals, then their pending transfers and any debt. */
export function MoneyOverview({ summary }: { summary: MoneySummary }) {
  const styles = useStyles();
  const { formatMoney } = useCampusFormat();
  return (
    <Column gap="md">
      <BrandSurface style={styles.card}>
        <Row gap="sm" align="stretch">
          <TotalTile label="Held" note="For your open orders" cents={summary.heldCents} />
          <TotalTile label="Refunded" note="Back on your cards" cents={summary.refundedCents} />
        </Row>
        <Row gap="sm" align="stretch">
          <TotalTile label="Earned" note="Sales and rentals" cents={summary.earnedCents} />
          <TotalTile label="Paid out" note="Sent to your bank" cents={summary.paidOutCents} />
        </Row>
      </BrandSurface>
      <PendingTransferBanner kind="refund" cents={summary.pendingRefundCents} />
      <PendingTransferBanner kind="payout" cents={summary.pendingPayoutCents} />
      {summary.incomingCents > 0 && (
        <Banner
          icon="time-outline"
          title={`${formatMoney(summary.incomingCents)} comes to you as open orders complete`}
        />
      )}
      {summary.debtCents > 0 && (
        <Banner
          tone="warning"
          title={`You owe ${formatMoney(summary.debtCents)}`}
          message="An order was refunded after you were paid. It comes out of your next payouts."
        />
      )}
    </Column>
  );
}

function TotalTile({ label, note, cents }: { label: string; note: string; cents: number }) {
  const styles = useStyles();
  const { formatMoney } = useCampusFormat();
  return (
    <Column accessible grow style={styles.figure}>
      <Text variant="smallLabel" color="onFill">
        {label}
      </Text>
      <Text variant="title" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(cents)}
      </Text>
      <Text variant="caption" color="onFillMuted">
        {note}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.sm, borderRadius: radius.card },
  figure: { gap: 2, padding: spacing.md, borderRadius: 14, backgroundColor: colors.onFillTint },
}));
