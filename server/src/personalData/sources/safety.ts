import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { blocks } from '../../accounts/tables';
import { moderationActions, reports } from '../../moderation/tables';
import { reviews } from '../../reviews/tables';
import type { PersonalDataSource } from '../personalDataSource';

const decisionColumns = {
  type: moderationActions.type,
  targetType: moderationActions.targetType,
  reason: moderationActions.reason,
  createdAt: moderationActions.createdAt,
  undoneAt: moderationActions.undoneAt,
};

/**
 * The export omits what would expose another member: who blocked or reported the user, and sealed
 * reviews. Reports and the moderators' log outlive the account.
 */
export const safetySource: PersonalDataSource = {
  userColumns: [
    blocks.blockerId,
    blocks.blockedId,
    reviews.authorId,
    reviews.subjectId,
    reports.reporterId,
    reports.subjectId,
    moderationActions.moderatorId,
    moderationActions.subjectId,
  ],

  async exportRecords({ db }, user) {
    return {
      blockedMembers: await db.select().from(blocks).where(eq(blocks.blockerId, user.id)),
      reviewsWritten: await db.select().from(reviews).where(eq(reviews.authorId, user.id)),
      reviewsReceived: await db
        .select()
        .from(reviews)
        .where(and(eq(reviews.subjectId, user.id), isNotNull(reviews.publishedAt))),
      reportsFiled: await db
        .select({
          targetType: reports.targetType,
          targetId: reports.targetId,
          reason: reports.reason,
          note: reports.note,
          status: reports.status,
          createdAt: reports.createdAt,
        })
        .from(reports)
        .where(eq(reports.reporterId, user.id)),
      decisionsReceived: await db
        .select(decisionColumns)
        .from(moderationActions)
        .where(
          and(
            eq(moderationActions.subjectId, user.id),
            ne(moderationActions.type, 'dismiss_reports'),
          ),
        ),
      decisionsMade: await db
        .select(decisionColumns)
        .from(moderationActions)
        .where(eq(moderationActions.moderatorId, user.id)),
    };
  },

  async eraseRecords({ db }, userId) {
    await db.delete(blocks).where(eq(blocks.blockerId, userId));
    await db.update(reviews).set({ authorId: null }).where(eq(reviews.authorId, userId));
  },
};
