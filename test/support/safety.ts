import { moderationEndpoints, safetyEndpoints } from '@quadside/core/moderation';
import { reviewEndpoints } from '@quadside/core/reviews';

export function writeReview(member, orderId: string, stars = 5, text = '') {
  return member.call(reviewEndpoints.createReview, {
    params: { id: orderId },
    body: { stars, text },
  });
}

export function blockMember(blocker, blocked: { id: string }) {
  return blocker.call(safetyEndpoints.blockMember, { params: { id: blocked.id } });
}

export function fileReport(member, type: string, id: string, overrides = {}) {
  return member.call(safetyEndpoints.createReport, {
    body: { target: { type, id }, reason: 'scam', note: '', ...overrides },
  });
}

export function decideCase(
  moderator,
  targetId: string,
  action: string,
  reason = 'Against the rules.',
) {
  return moderator.call(moderationEndpoints.decideReportCase, {
    params: { id: targetId },
    body: { action, reason },
  });
}

export async function listActions(moderator) {
  return (await moderator.call(moderationEndpoints.listActions)).items;
}

export function undoAction(moderator, actionId: string, reason = 'It was a mistake.') {
  return moderator.call(moderationEndpoints.undoAction, {
    params: { id: actionId },
    body: { reason },
  });
}

/** Has a new member report a target and a new moderator apply `action` to it. */
export async function moderateTarget(server, type: string, id: string, action: string) {
  await fileReport(await server.createMember(), type, id);
  await decideCase(await server.createMember({ role: 'moderator' }), id, action);
}
