import { addCalendarDays, DAY_MS } from '@quadside/core/common';
import { publishListing } from '../../support/listings';
import { openDispute } from '../../support/orders';
import { findButton, findText, goBack, pressButton } from '../support/actions';
import { START_DATE } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { inspectState } from '../support/inspectScreen';
import { openListing } from '../support/listingForm';
import { openOrder, pressOrderCard } from '../support/orderScreens';
import { uploadIconPhoto } from '../support/photos';

test('orders tour: a free item, a late renter, an early release and a debt', async ({
  stack,
  openApp,
}) => {
  const { orderDriver } = stack;
  const member = await stack.createMember({ displayName: 'Sam Reid' });
  const partner = await stack.signInMember('seller');
  await publishListing(partner, {
    title: 'Spare stool',
    unitPriceCents: 0,
    photoIds: await uploadIconPhoto(partner, 'chair'),
  });
  const earlierRental = await orderDriver.createPickedUpRental({
    seller: partner,
    listingOverrides: {
      title: 'Star telescope',
      photoIds: await uploadIconPhoto(partner, 'telescope'),
    },
  });
  await orderDriver.createPaidRental({
    buyer: member,
    seller: partner,
    listing: earlierRental.listing,
    startDate: addCalendarDays(START_DATE, 4),
  });
  await orderDriver.createReturnedRental({
    buyer: partner,
    seller: member,
    listingOverrides: { title: 'Film camera', photoIds: await uploadIconPhoto(member, 'camera') },
  });
  const completedSale = await orderDriver.createCompletedSale({
    buyer: partner,
    seller: member,
    listingOverrides: { title: 'Iron teapot', photoIds: await uploadIconPhoto(member, 'teapot') },
  });
  await stack.runSweeps();
  await orderDriver.decideDispute(await openDispute(completedSale), { type: 'refund' });
  await stack.runSweeps();
  const page = await openApp(member);

  async function inspectOffline(name: string, disabledButtonName: string) {
    await expect(findButton(page, disabledButtonName)).toBeEnabled();
    await page.context().setOffline(true);
    await expect(findButton(page, disabledButtonName)).toBeDisabled();
    await inspectState(page, name, /^Offline/);
    await page.context().setOffline(false);
  }

  await test.step('checkout and pickup of a free item are disabled offline', async () => {
    await openListing(page, 'Spare stool');
    await pressButton(page, 'Claim for free');
    await inspectOffline('checkout-free-offline', 'Reserve for free');
    await pressButton(page, 'Reserve for free');
    await inspectOffline('order-offline', 'Confirm pickup');
    await goBack(page, 2);
  });

  await test.step('the owner releases a deposit early', async () => {
    await openOrder(page, 'Film camera');
    await pressButton(page, 'Release deposit');
    await inspectState(page, 'order-release-deposit', 'Is everything fine?');
    await pressButton(page, 'Yes, all good');
    await expect(findText(page, 'Marcus Osei gets $50.00 back.')).toBeVisible();
    await goBack(page);
  });

  await test.step('the next renter is warned of an overdue rental', async () => {
    await pressOrderCard(page, 'Star telescope');
    await inspectState(page, 'order-booked', "You're booked");
    await expect(findButton(page, 'Confirm pickup')).toBeHidden();
    await stack.advanceClock(3 * DAY_MS);
    await inspectState(page, 'order-previous-renter-late', 'The previous renter is late');
    await goBack(page);
  });

  await test.step('a refund after the payout leaves the seller in debt', async () => {
    await pressOrderCard(page, 'Iron teapot');
    await inspectState(page, 'order-refunded', 'A moderator decided on a full refund.');
    await goBack(page, 2);
    await pressButton(page, 'Money');
    // The $40 refund, less the $30 of rent earned since.
    await inspectState(page, 'money-debt', 'You owe $10.00');
  });
});
