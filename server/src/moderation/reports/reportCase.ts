import { isDeepStrictEqual } from 'node:util';
import {
  type MemberHistory,
  type ReportCase,
  reportSnapshotSchema,
} from '@quadside/core/moderation';
import { and, countDistinct, eq } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { getMemberSummaryColumns, getUser } from '../../accounts/users';
import type { Context } from '../../context';
import { createNotFoundError } from '../../platform/errors';
import { listRecentActionsAbout } from '../decisions/actionLog';
import { type ReportRow, reports } from '../tables';
import { findReportedContent } from './reportedContent';
import { isReportInQueueOf } from './reportQueue';

async function getMemberHistory(context: Context, memberId: string): Promise<MemberHistory> {
  const user = await getUser(context, memberId);
  const caseCounts = await context.db
    .select({ status: reports.status, caseCount: countDistinct(reports.targetId) })
    .from(reports)
    .where(eq(reports.subjectId, memberId))
    .groupBy(reports.status);
  const getCaseCount = (status: ReportRow['status']) =>
    caseCounts.find((row) => row.status === status)?.caseCount ?? 0;

  return {
    member: getMemberSummaryColumns(user),
    joinedAt: user.createdAt.toISOString(),
    isSuspended: user.suspended,
    upheldReportCount: user.upheldReportCount,
    dismissedCaseCount: getCaseCount('dismissed'),
    openCaseCount: getCaseCount('open'),
    recentActions: await listRecentActionsAbout(context, memberId),
  };
}

async function getContentState(
  context: Context,
  { targetType, targetId, snapshot }: ReportRow,
): Promise<ReportCase['contentState']> {
  const content = await findReportedContent(context, { type: targetType, id: targetId });
  if (!content) return 'removed';
  return isDeepStrictEqual(reportSnapshotSchema.parse(content), snapshot) ? 'unchanged' : 'edited';
}

function getReportSource({ reporterId }: ReportRow, moderator: SessionUser) {
  if (reporterId === null) return 'automatic';
  return reporterId === moderator.id ? 'self' : 'member';
}

export async function getReportCase(
  context: Context,
  moderator: SessionUser,
  targetId: string,
): Promise<ReportCase> {
  const rows = await context.db
    .select()
    .from(reports)
    .where(and(eq(reports.targetId, targetId), isReportInQueueOf(moderator)))
    .orderBy(reports.createdAt);
  const newestReport = rows.at(-1);
  if (!newestReport) throw createNotFoundError('case');

  const snapshotByJson = new Map(rows.map(({ snapshot }) => [JSON.stringify(snapshot), snapshot]));
  return {
    id: targetId,
    targetType: newestReport.targetType,
    snapshots: [...snapshotByJson.values()],
    contentState: await getContentState(context, newestReport),
    reports: rows.map((row) => ({
      id: row.id,
      reason: row.reason,
      note: row.note,
      receivedMessages: row.receivedMessages,
      source: getReportSource(row, moderator),
      createdAt: row.createdAt.toISOString(),
    })),
    history: await getMemberHistory(context, newestReport.subjectId),
  };
}
