import { REPORT_REASON_LABELS, type ReportReason, SAFETY_REASONS } from '@quadside/core/moderation';
import { Pill } from '../ui';

export function ReasonPill({ reason }: { reason: ReportReason }) {
  const label = REPORT_REASON_LABELS[reason];
  return SAFETY_REASONS.includes(reason) ? (
    <Pill label={label} tone="danger" icon="warning" />
  ) : (
    <Pill label={label} tone="warning" />
  );
}
