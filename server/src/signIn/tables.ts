import { bigserial, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

/** A sign-in that awaits the identity provider. Its id is the `state` or `RelayState`. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: createIdColumn(),
    campusId: createCampusIdColumn(),
    returnUrl: text().notNull(),
    /** The PKCE challenge of the device. */
    codeChallenge: text().notNull(),
    /** Binds the provider's response to this attempt: the OIDC PKCE verifier or SAML request ID. */
    requestToken: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export type SignInAttempt = typeof signInAttempts.$inferSelect;

/** An identity that the provider has asserted and that has no session yet. */
export const pendingIdentities = pgTable(
  'pending_identities',
  {
    id: createIdColumn(),
    campusId: createCampusIdColumn(),
    identityHash: text().notNull(),
    email: text(),
    isEmailVerified: boolean().notNull(),
    suggestedName: text().notNull(),
    codeChallenge: text().notNull(),
    /** Null once the return code has been used. */
    returnCodeHash: text().unique('pending_identities_return_code_hash_unique'),
    /** Set when the return code is exchanged for a ticket to the emailed-code step. */
    ticketHash: text().unique('pending_identities_ticket_hash_unique'),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export type PendingIdentity = typeof pendingIdentities.$inferSelect;

/** Rows outlive their pending identity, because the rate limit counts them. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    pendingIdentityId: uuid().references(() => pendingIdentities.id, { onDelete: 'set null' }),
    identityHash: text().notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    failureCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.pendingIdentityId),
    index().on(table.identityHash),
    index().on(table.email),
    index().on(table.createdAt),
  ],
);

/** node-saml's outstanding request IDs and received assertion IDs, shared by all processes. */
export const samlCacheEntries = pgTable(
  'saml_cache_entries',
  {
    key: text().primaryKey(),
    value: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
