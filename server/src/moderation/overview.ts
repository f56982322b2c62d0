import type { ModerationOverview } from '@quadside/core/moderation';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { listFailingTransfers } from '../payments/failingTransfers';
import { countDisputes } from './disputes/disputes';
import { countReportCases } from './reports/reportQueue';

export async function getOverview(
  context: Context,
  moderator: SessionUser,
): Promise<ModerationOverview> {
  const [caseCounts, disputeCount, failingTransfers] = await Promise.all([
    countReportCases(context, moderator),
    countDisputes(context, moderator),
    listFailingTransfers(context, moderator.campusId),
  ]);
  return { ...caseCounts, disputeCount, failingTransferCount: failingTransfers.length };
}
