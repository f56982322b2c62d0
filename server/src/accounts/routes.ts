import { accountEndpoints } from '@quadside/core/accounts';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { saveProfile } from './profile';
import { deleteExpiredSessions, revokeSession } from './sessions';
import { getAccount } from './users';

export function registerAccounts(registry: Registry, context: Context): void {
  registry.addRoute(accountEndpoints.getAccount, ({ user }) => getAccount(context, user.id));
  registry.addRoute(accountEndpoints.setUpProfile, ({ user, body }) =>
    saveProfile(context, user, body),
  );
  registry.addRoute(accountEndpoints.updateProfile, ({ user, body }) =>
    saveProfile(context, user, body),
  );
  registry.addRoute(accountEndpoints.signOut, ({ user }) => revokeSession(context, user.sessionId));
  registry.addSweep('delete_expired_sessions', () => deleteExpiredSessions(context));
}
