import type { DataExport } from '@quadside/core/accounts';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';

/** What one feature stores about a user, and what exporting and deleting do with it. */
export interface PersonalDataSource {
  /** The foreign keys to `users` that it handles. A test requires every one to have a source. */
  userColumns: PgColumn[];
  exportRecords(context: Context, user: SessionUser): Promise<DataExport['records']>;
  /** Omitted when the records outlive the account. */
  eraseRecords?(transaction: Context, userId: string): Promise<void>;
}
