import { HOUR_MS } from '@quadside/core/common';
import { transfers } from '@quadside/server/payments/tables';
import { eq } from 'drizzle-orm';
import { drainJobs } from '../../support/jobQueue';
import { decideCase, fileReport } from '../../support/safety';
import {
  chooseOption,
  fillField,
  findButton,
  goBack,
  openFromMe,
  openTab,
  pressButton,
  pressRow,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectState } from '../support/inspectScreen';
import type { JourneyStack, Member } from '../support/journeyStack';
import { pressOrderCard } from '../support/orderScreens';
import { uploadIconPhoto } from '../support/photos';

const LONG_TITLE =
  'Concert grand piano with bench, humidifier, castors and a quilted winter cover!!';

/** Creates a disputed $10,000 sale, and records its payout as failing. */
async function createLargeDispute(
  { context, clock, orderDriver }: JourneyStack,
  buyer: Member,
  seller: Member,
) {
  const photoIds = await uploadIconPhoto(seller, 'musical-keyboard');
  const trade = await orderDriver.createDisputedSale({
    buyer,
    seller,
    listingOverrides: { title: LONG_TITLE, unitPriceCents: 1_000_000, photoIds },
  });
  await drainJobs(context.db);
  const nextAttemptAt = new Date(clock.now().getTime() + HOUR_MS);
  await context.db
    .update(transfers)
    .set({ completedAt: null, failureCount: 6, nextAttemptAt })
    .where(eq(transfers.orderId, trade.order.id));
  return trade;
}

test('safety tour', async ({ stack, openApp }) => {
  const [buyer, liam, moderator] = await Promise.all(
    (['buyer', 'liam', 'moderator'] as const).map(stack.signInMember),
  );
  const { listing } = await createLargeDispute(stack, buyer, liam);
  await fileReport(buyer, 'listing', listing.id);
  await fileReport(await stack.signInMember('sofia'), 'user', liam.id, { reason: 'unsafe' });

  let page = await openApp(buyer);

  await test.step('review an order', async () => {
    await openFromMe(page, 'Blocked users');
    await inspectState(page, 'blocked-users-empty', "You haven't blocked anyone");
    await goBack(page);
    await pressButton(page, 'Orders');
    await pressRow(page, 'Compact umbrella');
    await chooseOption(page, '4 stars');
    await fillField(page, 'Your review (optional)', 'Opens with one hand, as promised.');
    await inspectState(page, 'review-form', 'Send review');
    await pressButton(page, 'Send review');
    await inspectState(page, 'review-sealed', 'Sealed until Marcus Osei reviews you');
  });

  await test.step('report and block from a profile', async () => {
    await pressRow(page, 'Marcus Osei');
    await inspectState(page, 'member-profile', 'steam tables included');
    await openTab(page, 'Listings');
    await inspectState(page, 'member-profile-listings', 'Traded with');
    await pressButton(page, 'Report or block');
    await inspectState(page, 'safety-menu', 'Ask a moderator to take a look');
    await pressRow(page, 'Report member');
    await chooseOption(page, 'Unsafe');
    await inspectState(page, 'report-sheet', 'Send report');
    await pressButton(page, 'Close');
    await pressButton(page, 'Report or block');
    await pressRow(page, 'Block Marcus Osei');
    await pressButton(page, 'Block');
    await pressButton(page, 'Blocked users');
    await inspectState(page, 'blocked-users', 'Unblock');
  });

  await test.step('work through the console', async () => {
    page = await openApp(moderator);
    await openFromMe(page, 'Moderator console');
    await inspectState(page, 'console-reports', 'I know where you live');
    await pressRow(page, 'Unsafe');
    await inspectState(page, 'report-case-member', 'Their last messages');
    await goBack(page);
    await pressRow(page, LONG_TITLE);
    await inspectState(page, 'report-case', 'As reported');
    await pressButton(page, 'Suspend');
    await inspectState(page, 'report-case-suspend', 'Suspend member');
    await pressButton(page, 'Close');
    await goBack(page);

    await openTab(page, 'Payments');
    await inspectState(page, 'console-payments', 'Failed 6 times');
    await openTab(page, 'Log');
    await inspectState(page, 'console-log', 'Post hidden');
    await openTab(page, 'Disputes');
    await inspectState(page, 'console-disputes', 'Damage claim');
    await pressRow(page, LONG_TITLE);
    await pressButton(page, 'Refund');
    await inspectState(page, 'dispute-case-refund', 'has already been paid');
    await pressButton(page, 'Close');
    await goBack(page);
    await pressRow(page, 'Fishing rod');
    await inspectState(page, 'dispute-case', 'The tip of the rod');
    await inspectState(page, 'dispute-case-evidence', 'Their chat');
    await pressButton(page, 'Split');
    await inspectState(page, 'dispute-case-split', 'Service fee kept');
  });

  await test.step('open the app while suspended', async () => {
    await decideCase(moderator, listing.id, 'suspend', 'Asking buyers to pay outside the app.');
    page = await openApp(liam);
    await inspectState(page, 'suspended', 'Asking buyers to pay outside the app.');
    await pressButton(page, 'Orders');
    await pressOrderCard(page, 'Fishing rod');
    await inspectState(page, 'suspended-order', 'Damage claim');
    await expect(findButton(page, 'Message')).toBeHidden();
  });
});
