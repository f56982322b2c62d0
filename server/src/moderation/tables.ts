import {
  ACTION_TARGET_TYPES,
  MODERATION_ACTION_TYPES,
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
  type ReportSnapshot,
} from '@quadside/core/moderation';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn, users } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const reportTargetType = pgEnum('report_target_type', REPORT_TARGET_TYPES);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', REPORT_STATUSES);
export const moderationActionType = pgEnum('moderation_action_type', MODERATION_ACTION_TYPES);
export const moderationTargetType = pgEnum('moderation_target_type', ACTION_TARGET_TYPES);

/** The action log. Undoing an action sets its `undoneAt` and appends a row. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: createIdColumn(),
    campusId: createCampusIdColumn(),
    moderatorId: createUserIdColumn(),
    type: moderationActionType().notNull(),
    targetType: moderationTargetType().notNull(),
    targetId: uuid().notNull(),
    targetTitle: text(),
    /** The member that the action is about. For an order, the seller. */
    subjectId: createUserIdColumn(),
    reason: text().notNull(),
    /** The status that a hidden post had. Null if it was already deleted. */
    previousStatus: text(),
    refundCents: integer(),
    createdAt: createTimestampColumn().notNull(),
    undoneAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.campusId, table.createdAt, table.id),
    index().on(table.subjectId, table.createdAt),
  ],
);

export type ModerationActionRow = typeof moderationActions.$inferSelect;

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
    /** For a report of a member, their latest messages to the reporter, oldest first. */
    receivedMessages: text().array().notNull().default([]),
    status: reportStatus().notNull(),
    /** The decision. Null while the report is open. */
    actionId: uuid().references(() => moderationActions.id),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.campusId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.targetId),
    index().on(table.subjectId),
    index().on(table.reporterId),
    index().on(table.actionId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
