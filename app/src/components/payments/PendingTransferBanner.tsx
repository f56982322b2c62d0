import type { TransferKind } from '@quadside/core/payments';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Banner } from '../ui';

/** A refund or payout that the processor has not confirmed. Renders nothing for 0 cents. */
export function PendingTransferBanner({ kind, cents }: { kind: TransferKind; cents: number }) {
  const { formatMoney } = useCampusFormat();
  if (cents === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={`${formatMoney(cents)} ${kind} pending`}
      message="We keep trying until it goes through. You don't need to do anything."
    />
  );
}
