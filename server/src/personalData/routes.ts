import { accountEndpoints } from '@quadside/core/accounts';
import type { Context } from '../context';
import { removeSavedCards } from '../payments/paymentAccounts';
import type { Registry } from '../registry';
import { exportPersonalData } from './dataExport';
import { deleteAccount } from './deletion';
import { deleteAccountJob, removeSavedCardsJob } from './jobs';

export function registerPersonalData(registry: Registry, context: Context): void {
  registry.addRoute(accountEndpoints.exportData, ({ user }) => exportPersonalData(context, user));
  registry.addRoute(accountEndpoints.deleteAccount, ({ user }) => deleteAccount(context, user.id));
  registry.addJob(deleteAccountJob, ({ userId }) => deleteAccount(context, userId));
  registry.addJob(removeSavedCardsJob, ({ userId }) => removeSavedCards(context, userId));
}
