import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common';
import { REPORT_TARGET_TYPES } from './report';

export const MODERATION_ACTION_TYPES = [
  'hide',
  'unhide',
  'suspend',
  'reinstate',
  'dismiss_reports',
  'refund_order',
  'split_order',
  'dismiss_dispute',
] as const;
export type ModerationActionType = (typeof MODERATION_ACTION_TYPES)[number];

export const ACTION_TARGET_TYPES = [...REPORT_TARGET_TYPES, 'order'] as const;

export const decisionReasonSchema = z.object({
  reason: createTextSchema({
    maxLength: 500,
    requiredMessage: 'Give a reason for your decision.',
    multiline: true,
  }),
});

/** One entry of the action log. */
export const moderationActionSchema = z.object({
  id: idSchema,
  type: z.enum(MODERATION_ACTION_TYPES),
  targetType: z.enum(ACTION_TARGET_TYPES),
  /** The title of the post or order. Null for a member or a message. */
  targetTitle: z.string().nullable(),
  subjectName: z.string(),
  moderatorName: z.string(),
  reason: z.string(),
  /** What the buyer got back, for a refund or a split. */
  refundCents: z.int().nullable(),
  createdAt: timestampSchema,
  isUndone: z.boolean(),
});

export type ModerationAction = z.infer<typeof moderationActionSchema>;

export function isUndoableAction(type: ModerationActionType): type is 'hide' | 'suspend' {
  return type === 'hide' || type === 'suspend';
}
