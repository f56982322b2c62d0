import { paymentEndpoints } from '@quadside/core/payments';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { getMoneySummary, listMoneyLines } from './money';
import { createSetupLink, listCards, removeCard, syncPayoutAccount } from './paymentAccounts';
import { enqueueDueTransfers, sendTransfer, sendTransferJob } from './transfers';

export function registerPayments(registry: Registry, context: Context): void {
  registry.addRoute(paymentEndpoints.listCards, ({ user }) => listCards(context, user.id));
  registry.addRoute(paymentEndpoints.removeCard, ({ user, params }) =>
    removeCard(context, user.id, params.cardId),
  );
  registry.addRoute(paymentEndpoints.createCardSetupLink, ({ user, body }) =>
    createSetupLink(context, 'createCardSetupLink', user.id, body.returnUrl),
  );
  registry.addRoute(paymentEndpoints.createPayoutSetupLink, ({ user, body }) =>
    createSetupLink(context, 'createPayoutSetupLink', user.id, body.returnUrl),
  );
  registry.addRoute(paymentEndpoints.syncPayoutAccount, ({ user }) =>
    syncPayoutAccount(context, user.id),
  );
  registry.addRoute(paymentEndpoints.getMoneySummary, ({ user }) =>
    getMoneySummary(context, user.id),
  );
  registry.addRoute(paymentEndpoints.listMoneyLines, ({ user, query }) =>
    listMoneyLines(context, user.id, query),
  );

  registry.addJob(sendTransferJob, ({ transferId }) => sendTransfer(context, transferId));
  registry.addSweep('enqueue_due_transfers', () => enqueueDueTransfers(context), 'orders');
}
