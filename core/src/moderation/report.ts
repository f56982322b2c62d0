import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';
import { photoSchema } from '../media';

const POST_TYPES = ['listing', 'housing', 'request'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const REPORT_TARGET_TYPES = ['user', ...POST_TYPES, 'message'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_TARGET_NOUNS: Record<ReportTargetType, string> = {
  user: 'member',
  listing: 'listing',
  housing: 'housing post',
  request: 'request',
  message: 'message',
};

export const REPORT_REASONS = ['scam', 'prohibited_item', 'harassment', 'unsafe', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Scam',
  prohibited_item: 'Prohibited item',
  harassment: 'Harassment',
  unsafe: 'Unsafe',
  other: 'Other',
};

/** Reports with one of these reasons sort first in the moderators' queue. */
export const SAFETY_REASONS: readonly ReportReason[] = ['harassment', 'unsafe'];

/** A report and its copy of the content are deleted this long after the decision. */
export const REPORT_RETENTION_DAYS = 180;

/** A report of a member copies this many of their messages to the reporter, which a block hides. */
export const REPORTED_MESSAGE_COUNT = 10;

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

const reportTargetSchema = z.object({ type: z.enum(REPORT_TARGET_TYPES), id: idSchema });

export const reportInputSchema = z
  .object({
    target: reportTargetSchema,
    reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
    note: createTextSchema({ maxLength: 1000, multiline: true }),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    message: 'Tell us what the problem is.',
  });

/** A copy of the reported content, which outlives edits and deletion of the original. */
export const reportSnapshotSchema = z.object({
  title: z.string(),
  text: z.string(),
  priceCents: z.int().nullable(),
  photos: z.array(photoSchema),
});

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportInput = z.infer<typeof reportInputSchema>;
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;

export function isPostType(type: string): type is PostType {
  return POST_TYPES.some((postType) => postType === type);
}
