import { z } from 'zod';
import { campusSchema } from '../campuses';
import { idSchema, timestampSchema } from '../common';
import { photoSchema } from '../media';
import { TRUST_TIERS } from './trustTier';

export const SESSION_LIFETIME_DAYS = 120;

export const USER_ROLES = ['member', 'moderator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** The fields that other members may see. It never includes the email address. */
export const memberSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photo: photoSchema.nullable(),
  trustTier: z.enum(TRUST_TIERS),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  completedTrades: z.int(),
});

/** The signed-in user's own account. */
export const accountSchema = memberSummarySchema.extend({
  email: z.string(),
  programme: z.string().nullable(),
  role: z.enum(USER_ROLES),
  /** False until profile setup is finished. */
  hasProfile: z.boolean(),
  suspended: z.boolean(),
  upheldReportCount: z.int(),
  payoutsEnabled: z.boolean(),
  /** False when the server runs without a `Payments` implementation. */
  paymentsAvailable: z.boolean(),
  createdAt: timestampSchema,
  campus: campusSchema,
});

export type MemberSummary = z.infer<typeof memberSummarySchema>;
export type Account = z.infer<typeof accountSchema>;
