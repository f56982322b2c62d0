import { DAY_MS } from '@quadside/core/common';
import { REPORT_RETENTION_DAYS } from '@quadside/core/moderation';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { eq, inArray, lte } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { detachPhotos } from '../../media/attachments';
import { moderationActions, reports } from '../tables';

/** Deletes the reports decided REPORT_RETENTION_DAYS ago, and releases the photos that they kept. */
export function deleteExpiredReports(context: Context): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const cutoff = subMilliseconds(clock.now(), REPORT_RETENTION_DAYS * DAY_MS);
    const expiredReportIds = db
      .select({ id: reports.id })
      .from(reports)
      .innerJoin(moderationActions, eq(moderationActions.id, reports.actionId))
      .where(lte(moderationActions.createdAt, cutoff));
    await detachPhotos(transaction, expiredReportIds);
    await db.delete(reports).where(inArray(reports.id, expiredReportIds));
  });
}
