import {
  findProhibitedTerms,
  REPORT_TARGET_NOUNS,
  type ReportInput,
  SAFETY_REASONS,
} from '@quadside/core/moderation';
import { and, eq, isNull } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { attachPhotos } from '../../media/attachments';
import { getFirstRow } from '../../platform/database';
import { createConflictError, createNotFoundError } from '../../platform/errors';
import { notifyModerators } from '../notices';
import { reports } from '../tables';
import {
  findPostContent,
  findReportedContent,
  type PostReference,
  type ReportedContent,
} from './reportedContent';
import { canReadMessage, listReceivedMessages } from './reporterChats';

const MAX_OPEN_REPORTS_PER_TARGET = 3;

async function insertReport(
  transaction: Context,
  reporterId: string | null,
  { target, reason, note }: ReportInput,
  { campusId, subjectId, ...snapshot }: ReportedContent,
): Promise<void> {
  const receivedMessages =
    reporterId && target.type === 'user'
      ? await listReceivedMessages(transaction, reporterId, subjectId)
      : [];
  const report = getFirstRow(
    await transaction.db
      .insert(reports)
      .values({
        campusId,
        reporterId,
        targetType: target.type,
        targetId: target.id,
        subjectId,
        reason,
        note,
        snapshot,
        receivedMessages,
        status: 'open',
        createdAt: transaction.clock.now(),
      })
      .returning({ id: reports.id }),
  );
  await attachPhotos(transaction, report.id, snapshot.photos, { isVisibleToModerators: true });
}

/** Files a report. Repeating an open report changes nothing, so a retry is safe. */
export function createReport(
  context: Context,
  user: SessionUser,
  input: ReportInput,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const noun = REPORT_TARGET_NOUNS[input.target.type];
    const content = await findReportedContent(transaction, input.target);
    if (content?.campusId !== user.campusId) throw createNotFoundError(noun);
    if (
      input.target.type === 'message' &&
      !(await canReadMessage(transaction, user.id, input.target.id))
    )
      throw createNotFoundError(noun);
    if (content.subjectId === user.id)
      throw createConflictError('own_content', "You can't report yourself or your own posts.");

    const openReports = await transaction.db
      .select({ reason: reports.reason, note: reports.note })
      .from(reports)
      .where(
        and(
          eq(reports.targetId, input.target.id),
          eq(reports.reporterId, user.id),
          eq(reports.status, 'open'),
        ),
      );
    if (openReports.some(({ reason, note }) => reason === input.reason && note === input.note))
      return;
    if (openReports.length >= MAX_OPEN_REPORTS_PER_TARGET) {
      throw createConflictError(
        'already_reported',
        `You've already reported this ${noun}. We'll tell you what a moderator decides.`,
      );
    }
    await insertReport(transaction, user.id, input, content);
    if (SAFETY_REASONS.includes(input.reason))
      await notifyModerators(transaction, user.campusId, [user.id, content.subjectId]);
  });
}

/**
 * Queues a published post for a moderator if it matches the prohibited-items list. The post stays
 * visible. Call it after each write of the post's text. The same matches are queued only once.
 */
export async function flagProhibitedPost(transaction: Context, post: PostReference): Promise<void> {
  const content = await findPostContent(transaction, post);
  if (!content) return;
  const matches = findProhibitedTerms(`${content.title}\n${content.text}`);
  if (matches.length === 0) return;

  const note = matches
    .map(({ term, label }) => `Mentions “${term}”. ${label} aren't allowed.`)
    .join('\n');
  const duplicateCount = await transaction.db.$count(
    reports,
    and(eq(reports.targetId, post.id), isNull(reports.reporterId), eq(reports.note, note)),
  );
  if (duplicateCount > 0) return;
  await insertReport(transaction, null, { target: post, reason: 'prohibited_item', note }, content);
}
