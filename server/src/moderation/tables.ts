import {
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
  type ReportSnapshot,
} from '@quadside/core/moderation';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn, users } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const reportTargetType = pgEnum('report_target_type', REPORT_TARGET_TYPES);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', REPORT_STATUSES);

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    campusId: createCampusIdColumn(),
    /** Null for a report filed by the prohibited-items check. No response includes it. */
    reporterId: uuid().references(() => users.id),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    /** The reported member, or the author of the reported content. */
    subjectId: createUserIdColumn(),
    reason: reportReason().notNull(),
    note: text().notNull(),
    snapshot: jsonb().$type<ReportSnapshot>().notNull(),
    status: reportStatus().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.campusId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.targetId),
    index().on(table.subjectId),
    index().on(table.reporterId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
