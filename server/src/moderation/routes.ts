import { safetyEndpoints } from '@quadside/core/moderation';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { createReport } from './reports';

export function registerModeration(registry: Registry, context: Context): void {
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
}
