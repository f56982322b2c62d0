import { type DisputeDecision, type OrderRecord, previewSettlement } from '@quadside/core/orders';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { createStyles, radius, spacing } from '../../theme';
import { Banner, Column, ValueRow } from '../ui';

interface SettlementPreviewProps {
  order: OrderRecord;
  decision: DisputeDecision;
}

/** Who gets what if `decision` is applied, and a warning if it takes back a payout. */
export function SettlementPreview({ order, decision }: SettlementPreviewProps) {
  const styles = useStyles();
  const { formatMoney } = useCampusFormat();
  const { refundedCents, sellerCents, feeCents, clawbackCents } = previewSettlement(
    order,
    decision,
  );
  const sellerName = order.seller.displayName;
  return (
    <Column gap="sm">
      <Column gap="sm" aria-live="polite" style={styles.amounts}>
        <ValueRow label={`${order.buyer.displayName} gets`} value={formatMoney(refundedCents)} />
        <ValueRow label={`${sellerName} gets`} value={formatMoney(sellerCents)} />
        <ValueRow label="Service fee kept" value={formatMoney(feeCents)} />
      </Column>
      {clawbackCents > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={`${sellerName} has already been paid`}
          message={`Their balance goes ${formatMoney(clawbackCents)} negative, and their later payouts settle it.`}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  amounts: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.brandTint },
}));
