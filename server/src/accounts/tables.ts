import { TRUST_TIERS, USER_ROLES } from '@quadside/core/accounts';
import type { Photo } from '@quadside/core/media';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const userRole = pgEnum('user_role', USER_ROLES);
export const trustTier = pgEnum('trust_tier', TRUST_TIERS);

/** A deleted account keeps its row, without personal data, because orders reference it. */
export const users = pgTable('users', {
  id: createIdColumn(),
  campusId: createCampusIdColumn(),
  /** SHA-256 of the identity provider's issuer and subject. */
  identityHash: text().unique('users_identity_hash_unique'),
  /** Null once the account is deleted. */
  email: text(),
  displayName: text().notNull(),
  photo: jsonb().$type<Photo>(),
  programme: text(),
  role: userRole().notNull().default('member'),
  trustTier: trustTier().notNull().default('new'),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  completedTrades: integer().notNull().default(0),
  upheldReportCount: integer().notNull().default(0),
  payoutAccountId: text(),
  payoutsEnabled: boolean().notNull().default(false),
  suspended: boolean().notNull().default(false),
  /** Set by profile setup. Until then the user is not a member. */
  rulesAcceptedAt: createTimestampColumn(),
  unsubscribeToken: uuid().notNull().defaultRandom().unique('users_unsubscribe_token_unique'),
  createdAt: createTimestampColumn().notNull(),
  deletedAt: createTimestampColumn(),
});

export type UserRow = typeof users.$inferSelect;

export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id);
}

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: createUserIdColumn(),
    blockedId: createUserIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);
