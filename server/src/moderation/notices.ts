import { REPORT_TARGET_NOUNS } from '@quadside/core/moderation';
import { and, eq, not, notInArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { notifyUser } from '../notifications/delivery';
import type { ModerationActionRow, ReportRow } from './tables';

type SubjectNoticeType = 'hide' | 'unhide' | 'suspend' | 'reinstate';

const TARGET_NOUNS = { ...REPORT_TARGET_NOUNS, order: 'order' };

function buildSubjectNotice(type: SubjectNoticeType, action: ModerationActionRow) {
  const noun = TARGET_NOUNS[action.targetType];
  switch (type) {
    case 'hide':
      return {
        title: `Your ${noun} was hidden`,
        summary: `A moderator hid “${action.targetTitle}”.`,
      };
    case 'unhide':
      return {
        title: `Your ${noun} is no longer hidden`,
        summary: `A moderator reversed the decision to hide “${action.targetTitle}”.`,
      };
    case 'suspend':
      return {
        title: 'Your account is suspended',
        summary: 'You can still view your orders, sign out or delete your account.',
      };
    case 'reinstate':
      return {
        title: 'A suspension of your account was reversed',
        summary: 'It no longer counts against you.',
      };
  }
}

/** Tells the member that `action` is about what was done, and why. */
export function notifySubject(
  transaction: Context,
  type: SubjectNoticeType,
  action: ModerationActionRow,
): Promise<void> {
  const { title, summary } = buildSubjectNotice(type, action);
  return notifyUser(transaction, {
    userId: action.subjectId,
    kind: 'account',
    title,
    body: `${summary} Reason: ${action.reason}`,
    target: null,
  });
}

/** The reason for upholding a report is written for its subject, so reporters do not receive it. */
function buildReporterNotice({ type, targetType, targetTitle, reason }: ModerationActionRow) {
  const target = targetTitle ? `“${targetTitle}”` : `the ${TARGET_NOUNS[targetType]} you reported`;
  if (type === 'dismiss_reports') {
    return {
      title: 'We reviewed your report',
      body: `A moderator looked at ${target} and took no action. Reason: ${reason}`,
    };
  }
  const outcome = type === 'hide' ? 'hid it' : 'suspended the account';
  return {
    title: 'We acted on your report',
    body: `A moderator looked at ${target} and ${outcome}. Thanks for speaking up.`,
  };
}

export async function notifyReporters(
  transaction: Context,
  action: ModerationActionRow,
  decidedReports: ReportRow[],
): Promise<void> {
  const reporterIds = new Set(decidedReports.flatMap((report) => report.reporterId ?? []));
  const notice = buildReporterNotice(action);
  for (const userId of reporterIds)
    await notifyUser(transaction, { ...notice, userId, kind: 'account', target: null });
}

/** Tells the moderators of `campusId`, except `involvedUserIds`, that a safety case is waiting. */
export async function notifyModerators(
  transaction: Context,
  campusId: string,
  involvedUserIds: string[],
): Promise<void> {
  const moderators = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.campusId, campusId),
        eq(users.role, 'moderator'),
        not(users.suspended),
        notInArray(users.id, involvedUserIds),
      ),
    )
    .orderBy(users.id);
  for (const { id } of moderators) {
    await notifyUser(transaction, {
      userId: id,
      kind: 'account',
      title: 'An urgent report is waiting',
      body: 'A member reported harassment or a safety concern. Open the moderator console under Me.',
      target: null,
      collapseKey: 'urgent_report',
    });
  }
}
