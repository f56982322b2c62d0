import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const photos = pgTable(
  'photos',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    campusId: createCampusIdColumn(),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text().notNull(),
    isPrivate: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** When the cleanup sweep next checks this photo. It is deleted if it has no attachment then. */
    cleanupDueAt: createTimestampColumn(),
  },
  (table) => [index().on(table.ownerId), index().on(table.cleanupDueAt)],
);

/** Links a photo to a record that shows it, which keeps the photo from being cleaned up. */
export const photoAttachments = pgTable(
  'photo_attachments',
  {
    /** The id of the listing, order, message or other record that shows the photo. */
    recordId: uuid().notNull(),
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
    /** The users, besides the uploader, who may download the photo if it is private. */
    viewerIds: uuid().array().notNull(),
    isVisibleToModerators: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.photoId] }), index().on(table.photoId)],
);
