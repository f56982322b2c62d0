import type { SavedCard } from '@quadside/core/payments';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { assertReturnUrlAllowed } from '../platform/returnUrl';
import { callProcessor } from './processorCalls';

export function listCards(context: Context, userId: string): Promise<SavedCard[]> {
  return callProcessor(context, (payments) => payments.listCards(userId));
}

export function removeCard(context: Context, userId: string, cardId: string): Promise<void> {
  return callProcessor(context, (payments) => payments.removeCard(userId, cardId));
}

export async function removeSavedCards(context: Context, userId: string): Promise<void> {
  if (!context.payments) return;
  for (const card of await listCards(context, userId)) await removeCard(context, userId, card.id);
}

export async function createSetupLink(
  context: Context,
  method: 'createCardSetupLink' | 'createPayoutSetupLink',
  userId: string,
  returnUrl: string,
): Promise<{ url: string }> {
  assertReturnUrlAllowed(context.settings, returnUrl);
  return { url: await callProcessor(context, (payments) => payments[method](userId, returnUrl)) };
}

/** The processor is the source of truth: a redirect from its onboarding page does not imply success. */
export async function syncPayoutAccount(
  context: Context,
  userId: string,
): Promise<{ payoutsEnabled: boolean }> {
  const account = await callProcessor(context, (payments) => payments.findPayoutAccount(userId));
  const payoutsEnabled = account?.payoutsEnabled ?? false;
  await context.db
    .update(users)
    .set({ payoutAccountId: account?.id ?? null, payoutsEnabled })
    .where(eq(users.id, userId));
  context.realtime.emit(`user:${userId}`, 'account.update', {});
  return { payoutsEnabled };
}
