import { bigserial, customType, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Holds the socket.io adapter's payloads that exceed the 8 kB limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createTimestampColumn().defaultNow(),
  payload: bytea(),
});

export const jobWorkerHeartbeats = pgTable('job_worker_heartbeats', {
  poolId: text().primaryKey(),
  updatedAt: createTimestampColumn().notNull(),
});
