import { MAIN_CAMPUS_DOMAIN } from '../../dev/server/seed/testDomains';
import { findButton, findHeading, findText, openPopup, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { fillListingForm, openListing, publishListingForm } from './support/listingForm';
import { chooseCard, completePickup, listReceipts, openOrder } from './support/orderScreens';
import { finishProfileSetup, signInThroughProvider } from './support/signIn';

const TITLE = 'Topology <b>2nd</b> "annotated" edition 📚';

test('one student sells a textbook to another', async ({ stack, openApp }) => {
  const sellerPage = await openApp();
  const buyerPage = await openApp();

  await test.step('a newcomer signs in, sets up payouts and posts the book', async () => {
    await signInThroughProvider(sellerPage, 'newcomer');
    await finishProfileSetup(sellerPage);
    await fillListingForm(sellerPage, { title: TITLE, price: '40' });
    await pressButton(sellerPage, 'Set up payouts');
    await expect(findHeading(sellerPage, 'Payout setup')).toBeVisible();
    await pressButton(await openPopup(sellerPage, 'Set up payouts'), 'Use this account');
    await publishListingForm(sellerPage);
  });

  await test.step('the buyer signs in and has a card declined', async () => {
    await signInThroughProvider(buyerPage, 'buyer');
    await openListing(buyerPage, TITLE);
    await pressButton(buyerPage, /^Buy/);
    await expect(findText(buyerPage, /This item is held for you for 1\d:\d\d/)).toBeVisible();
    await chooseCard(buyerPage, '0002');
    await pressButton(buyerPage, 'Pay $42.00');
    await expect(findText(buyerPage, 'Your card was declined.')).toBeVisible();
  });

  await test.step('the buyer pays with another card', async () => {
    await chooseCard(buyerPage, '4242');
    await pressButton(buyerPage, 'Pay $42.00');
    await expect(findText(buyerPage, 'Your $42.00 is held until pickup.')).toBeVisible();
  });

  await test.step("the seller's code completes the order on both screens", async () => {
    await openOrder(sellerPage, TITLE);
    await completePickup(buyerPage, sellerPage);
    await expect(findText(sellerPage, '$40.00 paid out')).toBeVisible();
    for (const page of [buyerPage, sellerPage]) {
      await expect(findHeading(page, /^How was your trade/)).toBeVisible();
      await expect(findButton(page, 'Cancel order')).toBeHidden();
    }
  });

  await test.step('both receive their receipts', async () => {
    for (const login of ['buyer', 'newcomer']) {
      const receipts = await listReceipts(
        stack,
        { email: `${login}@${MAIN_CAMPUS_DOMAIN}` },
        TITLE,
      );
      const total = expect.stringContaining('$42.00');
      expect(receipts).toMatchObject([
        { subject: expect.stringMatching(/^Payment receipt/), text: total, html: total },
        { subject: expect.stringMatching(/^Final receipt/), text: total, html: total },
      ]);
    }
  });
});
