import type { ModerationAction, ModerationActionType } from '@quadside/core/moderation';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import type { Tone } from '../../theme';
import { Column, type IconName, IconTile, Pill, Row, Text } from '../ui';

const ACTION_APPEARANCE: Record<
  ModerationActionType,
  { label: string; icon: IconName; tone: Tone }
> = {
  hide: { label: 'Post hidden', icon: 'eye-off-outline', tone: 'warning' },
  unhide: { label: 'Post restored', icon: 'eye-outline', tone: 'good' },
  suspend: { label: 'Member suspended', icon: 'ban-outline', tone: 'danger' },
  reinstate: { label: 'Suspension lifted', icon: 'lock-open-outline', tone: 'good' },
  dismiss_reports: { label: 'Report dismissed', icon: 'flag-outline', tone: 'muted' },
  refund_order: { label: 'Refunded in full', icon: 'arrow-undo-outline', tone: 'brand' },
  split_order: { label: 'Payment split', icon: 'git-branch-outline', tone: 'brand' },
  dismiss_dispute: { label: 'Dispute dismissed', icon: 'receipt-outline', tone: 'muted' },
};

/** What a moderator did, to whom, why and when. */
export function ActionSummary({ action }: { action: ModerationAction }) {
  const { formatMoney, formatTimestamp } = useCampusFormat();
  const { label, icon, tone } = ACTION_APPEARANCE[action.type];
  const refund = action.refundCents === null ? null : `${formatMoney(action.refundCents)} refunded`;
  return (
    <Row gap="md" align="flex-start">
      <IconTile name={icon} tone={tone} />
      <Column grow gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="label">{label}</Text>
          {action.isUndone && <Pill tone="muted" label="Undone" />}
        </Row>
        <Text variant="smallMedium">
          {[action.subjectName, action.targetTitle, refund].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small">“{action.reason}”</Text>
        <Text variant="caption" color="muted">
          {`By ${action.moderatorName}\n${formatTimestamp(action.createdAt)}`}
        </Text>
      </Column>
    </Row>
  );
}
