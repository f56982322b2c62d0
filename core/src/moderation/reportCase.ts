import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import { idSchema, timestampSchema } from '../common';
import { decisionReasonSchema, moderationActionSchema } from './action';
import { REPORT_REASONS, REPORT_TARGET_TYPES, reportSnapshotSchema } from './report';

/** A case is the open reports of one target. Its id is the id of that target. */
export const reportCaseSummarySchema = z.object({
  id: idSchema,
  targetType: z.enum(REPORT_TARGET_TYPES),
  snapshot: reportSnapshotSchema,
  subjectName: z.string(),
  reasons: z.array(z.enum(REPORT_REASONS)),
  reportCount: z.int(),
  firstReportedAt: timestampSchema,
});

const memberHistorySchema = z.object({
  member: memberSummarySchema,
  joinedAt: timestampSchema,
  isSuspended: z.boolean(),
  upheldReportCount: z.int(),
  dismissedCaseCount: z.int(),
  openCaseCount: z.int(),
  recentActions: z.array(moderationActionSchema),
});

export const reportCaseSchema = z.object({
  id: idSchema,
  targetType: z.enum(REPORT_TARGET_TYPES),
  /** Each distinct version that was reported, oldest first. */
  snapshots: z.array(reportSnapshotSchema),
  /** How the target compares with the newest report's copy. */
  contentState: z.enum(['unchanged', 'edited', 'removed']),
  reports: z.array(
    z.object({
      id: idSchema,
      reason: z.enum(REPORT_REASONS),
      note: z.string(),
      receivedMessages: z.array(z.string()),
      source: z.enum(['member', 'self', 'automatic']),
      createdAt: timestampSchema,
    }),
  ),
  history: memberHistorySchema,
});

export const caseDecisionSchema = decisionReasonSchema.extend({
  action: z.enum(['hide', 'suspend', 'dismiss_reports']),
});

export type ReportCaseSummary = z.infer<typeof reportCaseSummarySchema>;
export type MemberHistory = z.infer<typeof memberHistorySchema>;
export type ReportCase = z.infer<typeof reportCaseSchema>;
export type CaseDecision = z.infer<typeof caseDecisionSchema>;
