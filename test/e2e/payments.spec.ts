import { MINUTE_MS } from '@quadside/core/common';
import { MAX_PICKUP_ATTEMPTS } from '@quadside/core/orders';
import { publishListing } from '../support/listings';
import { readListingStatus } from '../support/orders';
import {
  chooseOption,
  fillField,
  findHeading,
  findText,
  goBack,
  pressButton,
  pressRow,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { openListing } from './support/listingForm';
import { waitForPostResponse } from './support/network';
import {
  chooseCard,
  completePickup,
  listReceipts,
  openControlPage,
  openOrder,
  pressOrderCard,
  readPickupCode,
  submitPickupCode,
} from './support/orderScreens';
import { expectTransientText } from './support/transientText';

test('a slow payment, a locked code and a withdrawn dispute', async ({ stack, openApp }) => {
  const title = 'Brass reading lamp';
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.signInMember('seller');
  await publishListing(seller, { title });
  const buyerPage = await openApp(buyer);
  const sellerPage = await openApp(seller);

  await test.step('a slow payment completes while the app is closed', async () => {
    await openListing(buyerPage, title);
    await pressButton(buyerPage, /^Buy/);
    await chooseCard(buyerPage, '4444');
    await expectTransientText(buyerPage, 'Your bank is confirming the payment', () =>
      pressButton(buyerPage, 'Pay $42.00'),
    );
    await buyerPage.goto('about:blank');

    await expect.poll(() => listReceipts(stack, buyer, title)).toHaveLength(1);
    await buyerPage.goto(process.env.PREVIEW_URL);
    await openOrder(buyerPage, title);
    await expect(findText(buyerPage, 'Paid with Mastercard ending 4444')).toBeVisible();
  });

  await test.step('five wrong tries lock the code on both screens', async () => {
    await openOrder(sellerPage, title);
    const wrongCode = (await readPickupCode(sellerPage)) === '000 000' ? '111111' : '000000';
    await pressButton(buyerPage, 'Confirm pickup');
    for (let attemptsLeft = MAX_PICKUP_ATTEMPTS - 1; attemptsLeft > 0; attemptsLeft--) {
      await submitPickupCode(buyerPage, wrongCode);
      await expect(findText(buyerPage, `That code isn't right. ${attemptsLeft}`)).toBeVisible();
    }
    await submitPickupCode(buyerPage, wrongCode);
    await expect(findHeading(buyerPage, 'The code is locked')).toBeVisible();
    await expect(findHeading(sellerPage, 'Your code is locked')).toBeVisible();
    await inspectScreen(sellerPage, 'order-code-locked');
  });

  await test.step('a new code completes the sale', async () => {
    await pressButton(sellerPage, 'New code');
    await completePickup(buyerPage, sellerPage);
  });

  await test.step('the buyer disputes it, the seller answers and the buyer withdraws', async () => {
    await pressButton(buyerPage, 'Open dispute');
    await chooseOption(buyerPage, 'Not as described');
    await fillField(buyerPage, 'What happened?', "It doesn't turn on.");
    await pressButton(buyerPage, 'Send to a moderator');
    await expect(findText(sellerPage, "It doesn't turn on.")).toBeVisible();

    await pressButton(sellerPage, 'Give your side');
    await fillField(sellerPage, 'What happened?', 'The switch is on the cord.');
    await pressButton(sellerPage, 'Send your answer');
    await expect(findText(buyerPage, 'The switch is on the cord.')).toBeVisible();

    await pressButton(buyerPage, 'Withdraw dispute');
    await pressButton(buyerPage, 'Yes, withdraw it');
    await expect(findHeading(sellerPage, 'All settled')).toBeVisible();
  });
});

test('an abandoned checkout, a cancellation and the 7-day refund', async ({ stack, openApp }) => {
  const title = 'Folding drying rack';
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.signInMember('seller');
  const listing = await publishListing(seller, { title });
  const page = await openApp(buyer);
  const sellerPage = await openApp(seller);

  await test.step('leaving checkout frees the item for someone else', async () => {
    await openListing(page, title);
    await pressButton(page, /^Buy/);
    await expect(findText(page, 'This item is held for you')).toBeVisible();
    await expect(stack.orderDriver.createHeldSale({ seller, listing })).rejects.toMatchObject({
      status: 409,
    });
    const releaseResponse = waitForPostResponse(page);
    await goBack(page);
    await releaseResponse;
    await stack.orderDriver.createPaidSale({ seller, listing });
  });

  await test.step('the seller cancels that order', async () => {
    await openOrder(sellerPage, title);
    await pressButton(sellerPage, 'Cancel order');
    await pressButton(sellerPage, 'Yes, cancel it');
    await expect(findText(sellerPage, /You cancelled it\. .* gets \$42\.00 back\./)).toBeVisible();
  });

  await test.step('the buyer pays, cancels and gets everything back', async () => {
    await stack.orderDriver.createPaidSale({ buyer, seller, listing });
    await goBack(page);
    await openOrder(page, title);
    await pressButton(page, 'Cancel order');
    await pressButton(page, 'Yes, cancel it');
    await expect(
      findText(page, 'You cancelled it. $42.00 was refunded to your card.'),
    ).toBeVisible();
  });

  await test.step('an order that is not picked up is refunded after 7 days', async () => {
    const trade = await stack.orderDriver.createPaidSale({
      buyer,
      seller,
      listingOverrides: { title: 'Ironing board' },
    });
    await stack.advanceClock(MINUTE_MS);
    await goBack(page);
    await pressOrderCard(page, 'Ironing board');
    await expect(findText(page, '6 days 23 h left to pick it up')).toBeVisible();

    await pressRow(await openControlPage(page, stack), 'Forward 7 days');

    await expect(
      findText(page, "It wasn't picked up in time. $42.00 was refunded to your card."),
    ).toBeVisible();
    expect(await readListingStatus(trade)).toBe('active');
  });
});
