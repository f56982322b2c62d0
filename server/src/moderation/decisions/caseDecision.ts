import { type CaseDecision, isPostType, isUndoableAction } from '@quadside/core/moderation';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { updateUserAndTier } from '../../accounts/trustTier';
import { type Context, runTransaction } from '../../context';
import { createConflictError, createFieldError, createNotFoundError } from '../../platform/errors';
import { createAlreadyDecidedError, createOwnCaseError } from '../errors';
import { notifyReporters, notifySubject } from '../notices';
import type { PostReference } from '../reports/reportedContent';
import { isReportVisibleTo } from '../reports/reportQueue';
import { type ModerationActionRow, moderationActions, type ReportRow, reports } from '../tables';
import { isActionVisibleTo, logAction } from './actionLog';
import { hidePost, unhidePost } from './postHiding';
import { reinstateMember, suspendMember } from './suspension';

function toPostReference({
  targetType,
  targetId,
}: Pick<ModerationActionRow, 'targetType' | 'targetId'>): PostReference {
  if (!isPostType(targetType)) throw createFieldError({ action: 'Only a post can be hidden.' });
  return { type: targetType, id: targetId };
}

function adjustUpheldReportCount(transaction: Context, userId: string, delta: 1 | -1) {
  return updateUserAndTier(transaction, userId, {
    upheldReportCount: sql`${users.upheldReportCount} + ${delta}`,
  });
}

/** Locks the reports of `targetId`, so that of two concurrent decisions the second finds none open. */
async function lockOpenReports(
  { db }: Context,
  moderator: SessionUser,
  targetId: string,
): Promise<[ReportRow, ...ReportRow[]]> {
  const rows = await db
    .select()
    .from(reports)
    .where(and(eq(reports.targetId, targetId), isReportVisibleTo(moderator)))
    .orderBy(reports.createdAt, reports.id)
    .for('update');
  if (rows.length === 0) throw createNotFoundError('case');

  const [firstReport, ...laterReports] = rows.filter((row) => row.status === 'open');
  if (!firstReport) throw createAlreadyDecidedError();
  return [firstReport, ...laterReports];
}

/** Decides every open report of `targetId` at once. Upholding them counts as one upheld report. */
export function decideReportCase(
  context: Context,
  moderator: SessionUser,
  targetId: string,
  { action: type, reason }: CaseDecision,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const openReports = await lockOpenReports(transaction, moderator, targetId);
    if (openReports.some((report) => report.reporterId === moderator.id))
      throw createOwnCaseError();

    const [{ targetType, subjectId, snapshot }] = openReports;
    const isUpheld = type !== 'dismiss_reports';
    const previousStatus =
      type === 'hide' ? await hidePost(transaction, toPostReference(openReports[0])) : null;
    if (type === 'suspend') await suspendMember(transaction, subjectId);
    if (isUpheld) await adjustUpheldReportCount(transaction, subjectId, 1);

    const action = await logAction(transaction, moderator, {
      type,
      targetType,
      targetId,
      targetTitle: isPostType(targetType) ? snapshot.title : null,
      subjectId,
      reason,
      previousStatus,
    });
    const reportIds = openReports.map((report) => report.id);
    await transaction.db
      .update(reports)
      .set({ status: isUpheld ? 'actioned' : 'dismissed', actionId: action.id })
      .where(inArray(reports.id, reportIds));

    // The subject never hears of a dismissed report, since that could identify its reporter.
    if (isUpheld) await notifySubject(transaction, type, action);
    await notifyReporters(transaction, action, openReports);
  });
}

async function lockUndoableAction({ db }: Context, moderator: SessionUser, actionId: string) {
  const [action] = await db
    .select()
    .from(moderationActions)
    .where(and(eq(moderationActions.id, actionId), isActionVisibleTo(moderator)))
    .for('no key update');
  if (!action) throw createNotFoundError('action');
  if (!isUndoableAction(action.type))
    throw createConflictError('not_undoable', 'Only hiding and suspending can be undone.');
  if (action.undoneAt) throw createAlreadyDecidedError();

  const ownReportCount = await db.$count(
    reports,
    and(eq(reports.actionId, actionId), eq(reports.reporterId, moderator.id)),
  );
  if (ownReportCount > 0) throw createOwnCaseError();
  return action;
}

/** Reverses a hide or a suspension, and its upheld report. Cancelled orders stay cancelled. */
export function undoAction(
  context: Context,
  moderator: SessionUser,
  actionId: string,
  reason: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const action = await lockUndoableAction(transaction, moderator, actionId);
    const { targetType, targetId, targetTitle, subjectId, previousStatus } = action;
    await transaction.db
      .update(moderationActions)
      .set({ undoneAt: transaction.clock.now() })
      .where(eq(moderationActions.id, actionId));

    if (previousStatus) await unhidePost(transaction, toPostReference(action), previousStatus);
    await adjustUpheldReportCount(transaction, subjectId, -1);
    if (action.type === 'suspend') await reinstateMember(transaction, subjectId);

    const type = action.type === 'hide' ? 'unhide' : 'reinstate';
    const reversal = await logAction(transaction, moderator, {
      type,
      targetType,
      targetId,
      targetTitle,
      subjectId,
      reason,
    });
    await notifySubject(transaction, type, reversal);
  });
}
