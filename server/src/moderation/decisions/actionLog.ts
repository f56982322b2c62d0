import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ModerationAction } from '@quadside/core/moderation';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { buildBeforeCursorCondition, buildPage } from '../../platform/cursor';
import { getFirstRow } from '../../platform/database';
import { type ModerationActionRow, moderationActions } from '../tables';

const RECENT_ACTION_COUNT = 5;

const moderators = alias(users, 'moderators');

type NewAction = Omit<
  typeof moderationActions.$inferInsert,
  'campusId' | 'moderatorId' | 'createdAt'
>;

interface NamedAction {
  action: ModerationActionRow;
  subjectName: string;
  moderatorName: string;
}

export async function logAction(
  { db, clock }: Context,
  moderator: SessionUser,
  action: NewAction,
): Promise<ModerationActionRow> {
  const { id: moderatorId, campusId } = moderator;
  const values = { ...action, campusId, moderatorId, createdAt: clock.now() };
  return getFirstRow(await db.insert(moderationActions).values(values).returning());
}

function selectNamedActions({ db }: Context, condition: SQL | undefined) {
  return db
    .select({
      action: moderationActions,
      subjectName: users.displayName,
      moderatorName: moderators.displayName,
    })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.subjectId))
    .innerJoin(moderators, eq(moderators.id, moderationActions.moderatorId))
    .where(condition)
    .orderBy(desc(moderationActions.createdAt), desc(moderationActions.id));
}

function toModerationAction({ action, ...names }: NamedAction): ModerationAction {
  return {
    ...action,
    ...names,
    createdAt: action.createdAt.toISOString(),
    isUndone: action.undoneAt !== null,
  };
}

/** SQL condition: on the campus of `moderator`, and not about them, as it could identify a reporter. */
export function isActionVisibleTo(moderator: SessionUser): SQL | undefined {
  return and(
    eq(moderationActions.campusId, moderator.campusId),
    ne(moderationActions.subjectId, moderator.id),
  );
}

export async function listActions(
  context: Context,
  moderator: SessionUser,
  cursor: string | undefined,
): Promise<Page<ModerationAction>> {
  const rows = await selectNamedActions(
    context,
    and(
      isActionVisibleTo(moderator),
      buildBeforeCursorCondition(cursor, moderationActions.createdAt, moderationActions.id),
    ),
  ).limit(PAGE_SIZE + 1);
  return buildPage(rows, toModerationAction, ({ action }) => [action.createdAt, action.id]);
}

export async function listRecentActionsAbout(
  context: Context,
  subjectId: string,
): Promise<ModerationAction[]> {
  const rows = await selectNamedActions(context, eq(moderationActions.subjectId, subjectId)).limit(
    RECENT_ACTION_COUNT,
  );
  return rows.map(toModerationAction);
}
