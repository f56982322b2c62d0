import { moderationEndpoints, safetyEndpoints } from '@quadside/core/moderation';
import type { Context } from '../context';
import { listFailingTransfers } from '../payments/failingTransfers';
import type { Registry } from '../registry';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { listActions } from './decisions/actionLog';
import { decideReportCase, undoAction } from './decisions/caseDecision';
import { findSuspension } from './decisions/suspension';
import { decideDispute } from './disputes/disputeDecision';
import { getDisputedOrder, listDisputeMessages, listDisputes } from './disputes/disputes';
import { getOverview } from './overview';
import { getReportCase } from './reports/reportCase';
import { listReportCases } from './reports/reportQueue';
import { createReport } from './reports/reports';
import { deleteExpiredReports } from './reports/retention';

function registerMemberRoutes(registry: Registry, context: Context): void {
  registry.addRoute(safetyEndpoints.createReport, ({ user, body }) =>
    createReport(context, user, body),
  );
  registry.addRoute(safetyEndpoints.listBlockedMembers, ({ user, query }) =>
    listBlockedMembers(context, user, query.cursor),
  );
  registry.addRoute(safetyEndpoints.blockMember, ({ user, params }) =>
    blockMember(context, user, params.id),
  );
  registry.addRoute(safetyEndpoints.unblockMember, ({ user, params }) =>
    unblockMember(context, user, params.id),
  );
  registry.addRoute(safetyEndpoints.getSuspension, async ({ user }) => ({
    suspension: await findSuspension(context, user.id),
  }));
}

function registerConsoleRoutes(registry: Registry, context: Context): void {
  registry.addRoute(moderationEndpoints.getOverview, ({ user }) => getOverview(context, user));
  registry.addRoute(moderationEndpoints.listReportCases, ({ user, query }) =>
    listReportCases(context, user, query.cursor),
  );
  registry.addRoute(moderationEndpoints.getReportCase, ({ user, params }) =>
    getReportCase(context, user, params.id),
  );
  registry.addRoute(moderationEndpoints.decideReportCase, ({ user, params, body }) =>
    decideReportCase(context, user, params.id, body),
  );
  registry.addRoute(moderationEndpoints.listDisputes, ({ user, query }) =>
    listDisputes(context, user, query.cursor),
  );
  registry.addRoute(moderationEndpoints.getDisputedOrder, ({ user, params }) =>
    getDisputedOrder(context, user, params.id),
  );
  registry.addRoute(moderationEndpoints.listDisputeMessages, ({ user, params, query }) =>
    listDisputeMessages(context, user, params.id, query.cursor),
  );
  registry.addRoute(moderationEndpoints.decideDispute, ({ user, params, body }) =>
    decideDispute(context, user, params.id, body),
  );
  registry.addRoute(moderationEndpoints.listFailingTransfers, ({ user }) =>
    listFailingTransfers(context, user.campusId),
  );
  registry.addRoute(moderationEndpoints.listActions, ({ user, query }) =>
    listActions(context, user, query.cursor),
  );
  registry.addRoute(moderationEndpoints.undoAction, ({ user, params, body }) =>
    undoAction(context, user, params.id, body.reason),
  );
}

export function registerModeration(registry: Registry, context: Context): void {
  registerMemberRoutes(registry, context);
  registerConsoleRoutes(registry, context);
  registry.addSweep('delete_expired_reports', () => deleteExpiredReports(context));
}
