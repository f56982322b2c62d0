import type { Page } from '@playwright/test';
import { orderEndpoints } from '@quadside/core/orders';
import { publishListing } from '../support/listings';
import { writeReview } from '../support/safety';
import {
  chooseOption,
  fillField,
  findText,
  goBack,
  openFromMe,
  openTab,
  pressButton,
  pressRow,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pressOrderCard } from './support/orderScreens';
import { expectTransientText } from './support/transientText';

const REPORTED_TITLE = 'Noise-cancelling earbuds';

/** Gives `reason` in a moderator's open decision sheet, and confirms it. */
async function confirmDecision(page: Page, confirmLabel: string, reason: string) {
  await fillField(page, 'Reason', reason);
  await pressButton(page, confirmLabel);
}

test('safety: review, report, block, hide, suspend, split a damage dispute, delete an account', async ({
  stack,
  openApp,
}) => {
  const [buyer, seller, liam, amelie, moderator] = await Promise.all(
    (['buyer', 'seller', 'liam', 'amelie', 'moderator'] as const).map(stack.signInMember),
  );
  await publishListing(liam, { title: REPORTED_TITLE });
  const buyerPage = await openApp(buyer);
  const moderatorPage = await openApp(moderator);
  const liamPage = await openApp(liam);

  await test.step('a member reports a listing', async () => {
    await pressRow(buyerPage, REPORTED_TITLE);
    await pressButton(buyerPage, 'More options');
    await pressRow(buyerPage, 'Report listing');
    await chooseOption(buyerPage, 'Scam');
    await fillField(buyerPage, 'What happened?', 'The photo is from a store website.');
    await expectTransientText(buyerPage, 'Report sent', () =>
      pressButton(buyerPage, 'Send report'),
    );
  });

  await test.step('blocking its owner takes the listing out of the feed', async () => {
    await pressButton(buyerPage, 'More options');
    await pressRow(buyerPage, 'Block Liam Gallagher');
    await pressButton(buyerPage, 'Block');
    await expect(buyerPage.getByRole('searchbox')).toBeVisible();
    await expect(findText(buyerPage, REPORTED_TITLE)).toBeHidden();
  });

  await test.step('a review stays sealed until both are in', async () => {
    await openFromMe(buyerPage, 'Orders');
    await pressRow(buyerPage, 'Compact umbrella');
    await chooseOption(buyerPage, '5 stars');
    await fillField(buyerPage, 'Your review (optional)', 'Kept me dry all week.');
    await pressButton(buyerPage, 'Send review');
    await expect(findText(buyerPage, 'Sealed until Marcus Osei reviews you')).toBeVisible();

    const { items: orders } = await seller.call(orderEndpoints.listOrders);
    const order = orders.find(({ title }) => title === 'Compact umbrella');
    await writeReview(seller, order.id, 5, 'A pleasure, as always.');
    await expect(findText(buyerPage, 'A pleasure, as always.')).toBeVisible();
    await pressRow(buyerPage, 'Marcus Osei');
    await expect(findText(buyerPage, 'Traded with')).toBeVisible();
    await expect(findText(buyerPage, 'Kept me dry all week.')).toBeVisible();
  });

  await test.step('a moderator hides the listing, and both members are told', async () => {
    await openFromMe(moderatorPage, 'Moderator console');
    await pressRow(moderatorPage, REPORTED_TITLE);
    await expect(findText(moderatorPage, 'The photo is from a store website.')).toBeVisible();
    await pressButton(moderatorPage, 'Hide');
    await expectTransientText(buyerPage, 'We acted on your report', () =>
      expectTransientText(liamPage, 'Your listing was hidden', () =>
        confirmDecision(moderatorPage, 'Hide listing', 'Use photos of the actual item.'),
      ),
    );
  });

  await test.step('a suspension leaves an open app with only its orders', async () => {
    await pressRow(moderatorPage, 'I know where you live');
    await pressButton(moderatorPage, 'Suspend');
    await confirmDecision(moderatorPage, 'Suspend member', 'Threatening another member.');
    await expect(findText(liamPage, 'Account suspended')).toBeVisible();
    await expect(liamPage.getByRole('tab')).toHaveCount(0);
    await pressButton(liamPage, 'Orders');
    await pressOrderCard(liamPage, 'Fishing rod and tackle box');
  });

  await test.step('a moderator splits a damage dispute', async () => {
    await openTab(moderatorPage, 'Disputes');
    await pressRow(moderatorPage, 'Fishing rod and tackle box');
    await expect(findText(moderatorPage, "There's some tape near the tip")).toBeVisible();
    await pressButton(moderatorPage, 'Split');
    await fillField(moderatorPage, 'Refund to Liam Gallagher', '57,50');
    // $18 of rent and an $80 deposit, less the refund.
    await expect(findText(moderatorPage, '$40.50')).toBeVisible();
    await confirmDecision(moderatorPage, 'Confirm split', 'The tip was already taped.');
    await expect(findText(moderatorPage, 'No open disputes')).toBeVisible();
    await expect(findText(liamPage, 'From the moderator')).toBeVisible();
    const emails = await stack.listEmailsTo(liam.email);
    expect(emails.find(({ subject }) => subject.includes('Final receipt')).text).toContain(
      '$57.50',
    );
  });

  await test.step('lifting the suspension gives the app back', async () => {
    await openTab(moderatorPage, 'Log');
    await pressButton(moderatorPage, 'Lift suspension');
    await confirmDecision(moderatorPage, 'Lift suspension', 'He has apologised.');
    await expect(liamPage.getByRole('tab', { name: 'Marketplace' })).toBeVisible();
  });

  await test.step('a member unblocks under Me', async () => {
    await goBack(buyerPage, 3);
    await pressButton(buyerPage, 'Blocked users');
    await pressButton(buyerPage, 'Unblock Liam Gallagher');
    await pressButton(buyerPage, 'Unblock');
    await expect(findText(buyerPage, "You haven't blocked anyone")).toBeVisible();
  });

  await test.step("a deleted account's review stays, without its name", async () => {
    const ameliePage = await openApp(amelie);
    await openFromMe(ameliePage, 'Delete account');
    await pressButton(ameliePage, 'Delete my account');
    await pressButton(ameliePage, 'Delete for good');
    await expect(findText(ameliePage, /not affiliated/)).toBeVisible();

    await goBack(buyerPage);
    await pressButton(buyerPage, 'Public profile');
    await expect(findText(buyerPage, 'Took great care of it.')).toBeVisible();
    await expect(findText(buyerPage, 'Amélie Roy')).toBeHidden();
  });
});
