import { DAY_MS, MINUTE_MS } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import { publishListing } from '../../support/listings';
import { callAsParty, confirmPickup, markReturned, reportDamage } from '../../support/orders';
import {
  findButton,
  findText,
  goBack,
  openFromMe,
  openPopup,
  pressButton,
  pressRow,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { openListing } from '../support/listingForm';
import { openControlPage, openOrder } from '../support/orderScreens';
import { addPhotos, uploadIconPhoto } from '../support/photos';

const LONG_TITLE =
  'Concert grand digital piano with weighted keys, stand, bench and three pedals XL';

test('orders tour: a first purchase of $10,000', async ({ stack, openApp }) => {
  const seller = await stack.signInMember('seller');
  const photoIds = await uploadIconPhoto(seller, 'musical-keyboard');
  await publishListing(seller, { title: LONG_TITLE, unitPriceCents: 1_000_000, photoIds });
  const page = await openApp(
    await stack.createMember({ displayName: 'Sam Reid', payoutsEnabled: false }),
  );

  await openListing(page, LONG_TITLE);
  await pressButton(page, /^Buy/);
  await inspectState(page, 'checkout-no-card', 'No saved card yet');
  await stack.advanceClock(16 * MINUTE_MS);
  await inspectState(page, 'checkout-ended', 'Your hold has ended');
  await pressButton(page, 'Start again');
  await pressRow(await openPopup(page, 'Add a card to pay'), 'ending 0002');
  await pressButton(page, 'Pay $10,500.00');
  await inspectState(page, 'checkout-declined', 'Your card was declined');
  await pressRow(page, 'Saved card');
  const processorPage = await openPopup(page, 'Add a card');
  await inspectState(processorPage, 'processor-card', 'Choose a test card');
  await pressRow(processorPage, 'ending 4242');
  await inspectState(page, 'checkout-cards', 'Visa ending 4242');
  await pressButton(page, 'Close');
  await pressButton(page, 'Pay $10,500.00');

  await inspectState(page, 'order-buyer-paid', 'Ready for pickup');
  await pressButton(page, 'Confirm pickup');
  await page.getByRole('textbox', { name: 'Pickup code' }).fill('482 913');
  await inspectScreen(page, 'order-confirm-pickup');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open dispute');
  await pressButton(page, 'Send to a moderator');
  await inspectState(page, 'order-open-dispute', 'Choose a reason.');
  await goBack(page);

  const controlPage = await openControlPage(page, stack);
  await pressRow(controlPage, 'Make refunds fail');
  await inspectState(controlPage, 'control-page', 'Make refunds succeed');
  await controlPage.close();
  await pressButton(page, 'Cancel order');
  await pressButton(page, 'Yes, cancel it');
  await inspectState(page, 'order-cancelled', 'refund is on its way');
  await pressRow(page, 'Cancellation receipt');
  await inspectState(page, 'receipt-cancelled', 'Order number');
  await goBack(page, 3);
  await openFromMe(page, 'Money');
  await inspectState(page, 'money-pending', /^Refund pending/);
  await goBack(page);
  await pressButton(page, 'Cards');
  await inspectState(page, 'cards', '•••• 0002');
  await pressButton(page, 'Remove Visa ending 0002');
  await pressButton(page, 'Remove card');
  await expect(findButton(page, 'Remove Visa ending 0002')).toBeHidden();
  await goBack(page);
  await pressButton(page, 'Payout setup');
  await inspectState(page, 'payout-setup', 'Tell us where your money goes');
});

test('orders tour: a rental that comes back late and damaged', async ({ stack, openApp }) => {
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.signInMember('seller');
  const title = 'Film camera with 50 mm lens';
  const listingOverrides = { title, photoIds: await uploadIconPhoto(seller, 'camera') };
  const trade = await stack.orderDriver.createPaidRental({ buyer, seller, listingOverrides });

  const ownerPage = await openApp(seller);
  await openOrder(ownerPage, title);
  await inspectState(ownerPage, 'order-code', 'Show this code to the renter');
  await pressButton(ownerPage, 'Add pickup photos');
  await addPhotos(ownerPage, ['camera']);
  await inspectScreen(ownerPage, 'order-condition-photos');
  await pressButton(ownerPage, 'Save photos');
  await expect(findText(ownerPage, 'Pickup photos added')).toBeVisible();
  await confirmPickup(trade);
  await inspectState(ownerPage, 'order-picked-up', 'entered your code');
  await stack.advanceClock(3 * DAY_MS);
  await inspectState(ownerPage, 'order-overdue', 'This rental is overdue');
  await markReturned(trade);
  await inspectState(ownerPage, 'order-returned', 'left to check it');
  await pressButton(ownerPage, 'Report damage');
  await inspectState(ownerPage, 'order-report-damage', 'Amount to claim');
  await reportDamage(trade);

  const page = await openApp(buyer);
  await openOrder(page, title);
  await inspectState(page, 'order-damage-claim', 'is asking for $20.00');
  await pressButton(page, 'Give your side');
  await inspectState(page, 'order-answer', 'You can answer once');
  await goBack(page);
  await callAsParty(trade, 'buyer', orderEndpoints.acceptClaim, { claimCents: 2000 });
  await inspectState(page, 'order-completed', 'How was your trade');
  await inspectState(page, 'order-payment', '$30.00 refunded');
  await pressRow(page, 'Final receipt');
  await inspectState(page, 'receipt', 'Your final cost');
  await goBack(page, 2);
  await inspectState(page, 'orders', 'Rented from');
  await goBack(page);
  await pressButton(page, 'Money');
  await inspectState(page, 'money', title);
});
