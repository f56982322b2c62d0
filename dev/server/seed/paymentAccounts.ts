import { users } from '@quadside/server/accounts/tables';
import { eq } from 'drizzle-orm';
import type { Seed } from './seed';

/** Gives every member a payout account and a card. The buyer also gets the other test cards. */
export async function seedPaymentAccounts({ context, members, processor }: Seed): Promise<void> {
  await processor.addCard(members.buyer.id, 'slow');
  await processor.addCard(members.buyer.id, 'declines');

  for (const member of Object.values(members)) {
    await processor.addCard(member.id, 'succeeds');
    const account = await processor.enablePayouts(member.id);
    await context.db
      .update(users)
      .set({ payoutAccountId: account.id, payoutsEnabled: account.payoutsEnabled })
      .where(eq(users.id, member.id));
  }
}
