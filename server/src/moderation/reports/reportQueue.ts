import { idSchema, type Page, PAGE_SIZE, timestampSchema } from '@quadside/core/common';
import {
  type ReportCaseSummary,
  type ReportReason,
  type ReportSnapshot,
  SAFETY_REASONS,
} from '@quadside/core/moderation';
import { and, count, countDistinct, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../platform/cursor';
import { getFirstRow } from '../../platform/database';
import { reports } from '../tables';

const cursorSchema = z.tuple([z.boolean(), timestampSchema, idSchema]);

const hasSafetyReason = inArray(reports.reason, SAFETY_REASONS);
// False sorts before true, so ascending order puts the safety cases first.
const isRoutineCase = sql<boolean>`(not bool_or(${hasSafetyReason}))`;
const firstReportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);

/** SQL condition: a report on the campus of `moderator` that is not about them. */
export function isReportVisibleTo(moderator: SessionUser): SQL | undefined {
  return and(eq(reports.campusId, moderator.campusId), ne(reports.subjectId, moderator.id));
}

export function isReportInQueueOf(moderator: SessionUser): SQL | undefined {
  return and(isReportVisibleTo(moderator), eq(reports.status, 'open'));
}

function buildCaseCursorCondition(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [isRoutine, timestamp, id] = decodeCursor(cursor, cursorSchema);
  return sql`(${isRoutineCase}, ${firstReportedAt}, ${reports.targetId}) > (${isRoutine}, ${timestamp}, ${id})`;
}

/** Lists the open reports grouped by target: safety cases first, then the oldest. */
export async function listReportCases(
  { db }: Context,
  moderator: SessionUser,
  cursor: string | undefined,
): Promise<Page<ReportCaseSummary>> {
  const rows = await db
    .select({
      id: reports.targetId,
      targetType: reports.targetType,
      snapshot: sql<ReportSnapshot>`(array_agg(${reports.snapshot} order by ${reports.createdAt}))[1]`,
      subjectName: users.displayName,
      reasons: sql<ReportReason[]>`array_agg(distinct ${reports.reason}::text)`,
      reportCount: count(),
      firstReportedAt,
      isRoutineCase,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.subjectId))
    .where(isReportInQueueOf(moderator))
    .groupBy(reports.targetId, reports.targetType, users.id)
    .having(buildCaseCursorCondition(cursor))
    .orderBy(isRoutineCase, firstReportedAt, reports.targetId)
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => ({ ...row, firstReportedAt: row.firstReportedAt.toISOString() }),
    (row) => [row.isRoutineCase, row.firstReportedAt, row.id],
  );
}

export async function countReportCases({ db }: Context, moderator: SessionUser) {
  const rows = await db
    .select({
      caseCount: countDistinct(reports.targetId),
      safetyCaseCount: countDistinct(
        sql`case when ${hasSafetyReason} then ${reports.targetId} end`,
      ),
    })
    .from(reports)
    .where(isReportInQueueOf(moderator));
  return getFirstRow(rows);
}
