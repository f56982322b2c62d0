import { HOUR_MS } from '@quadside/core/common';
import { transfers } from '@quadside/server/payments/tables';
import { eq } from 'drizzle-orm';
import { renderPicture } from '../../../dev/server/seed/pictures';
import { drainJobs } from '../../support/jobQueue';
import { createOrderDriver } from '../../support/orders';
import { decideCase, fileReport } from '../../support/safety';
import { chooseOption, fillField, findText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import type { JourneyStack } from '../support/journeyStack';
import { openCard, openFromMe } from '../support/safetyActions';

const LONG_TITLE =
  'Concert grand piano with bench, humidifier, castors and a quilted winter cover!!';

/** Creates a disputed $10,000 sale, and records its payout as failing. */
async function createLargeDispute({ context, clock, processor }: JourneyStack, buyer, seller) {
  const picture = await renderPicture({ icons: ['musical-keyboard'], backgroundIndex: 2 });
  const photo = await seller.uploadPhoto('public', picture.full);
  const driver = createOrderDriver({ clock, campus: { timeZone: 'America/Toronto' } }, processor);
  const trade = await driver.createDisputedSale({
    buyer,
    seller,
    listingOverrides: { title: LONG_TITLE, unitPriceCents: 1_000_000, photoIds: [photo.id] },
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
  async function inspectAt(text: string | RegExp, name: string) {
    await findText(page, text).scrollIntoViewIfNeeded();
    await inspectScreen(page, name);
  }

  await test.step('review an order', async () => {
    await openFromMe(page, 'Blocked users');
    await inspectAt("You haven't blocked anyone", 'blocked-users-empty');
    await pressButton(page, 'Back');
    await pressButton(page, 'Orders');
    await openCard(page, 'Compact umbrella');
    await chooseOption(page, '4 stars');
    await fillField(page, 'Your review (optional)', 'Opens with one hand, as promised.');
    await inspectAt('Send review', 'review-form');
    await pressButton(page, 'Send review');
    await inspectAt('Sealed until Marcus Osei reviews you', 'review-sealed');
  });

  await test.step('report and block from a profile', async () => {
    await openCard(page, 'Marcus Osei');
    await inspectAt('steam tables included', 'member-profile');
    await openTab(page, 'Listings');
    await inspectAt('Traded with', 'member-profile-listings');
    await pressButton(page, 'Report or block');
    await inspectAt('Ask a moderator to take a look', 'safety-menu');
    await openCard(page, 'Report member');
    await chooseOption(page, 'Unsafe');
    await inspectAt('Send report', 'report-sheet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Report or block');
    await openCard(page, 'Block Marcus Osei');
    await pressButton(page, 'Block');
    await pressButton(page, 'Blocked users');
    await inspectAt('Unblock', 'blocked-users');
  });

  await test.step('work through the console', async () => {
    page = await openApp(moderator);
    await openFromMe(page, 'Moderator console');
    await inspectAt('I know where you live', 'console-reports');
    await openCard(page, 'Unsafe');
    await inspectAt('Their last messages', 'report-case-member');
    await pressButton(page, 'Back');
    await openCard(page, LONG_TITLE);
    await inspectAt('As reported', 'report-case');
    await pressButton(page, 'Suspend');
    await inspectAt('Suspend member', 'report-case-suspend');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await openTab(page, 'Payments');
    await inspectAt('Failed 6 times', 'console-payments');
    await openTab(page, 'Log');
    await inspectAt('Post hidden', 'console-log');
    await openTab(page, 'Disputes');
    await inspectAt('Damage claim', 'console-disputes');
    await openCard(page, LONG_TITLE);
    await pressButton(page, 'Refund');
    await inspectAt('has already been paid', 'dispute-case-refund');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await openCard(page, 'Fishing rod');
    await inspectAt('The tip of the rod', 'dispute-case');
    await inspectAt('Their chat', 'dispute-case-evidence');
    await pressButton(page, 'Split');
    await inspectAt('Service fee kept', 'dispute-case-split');
  });

  await test.step('open the app while suspended', async () => {
    await decideCase(moderator, listing.id, 'suspend', 'Asking buyers to pay outside the app.');
    page = await openApp(liam);
    await inspectAt('Asking buyers to pay outside the app.', 'suspended');
  });
});
