import { addCalendarDays, HOUR_MS } from '@quadside/core/common';
import { fillField, findHeading, findText, goBack, openTab, pressButton } from './support/actions';
import { pressCalendarDate } from './support/calendar';
import { START_DATE } from './support/dates';
import { expect, test } from './support/fixtures';
import { inspectState } from './support/inspectScreen';
import { openListing, postListing } from './support/listingForm';
import { completePickup, listReceipts, openOrder } from './support/orderScreens';
import { addPhotos } from './support/photos';

const CAMERA = 'Film camera with 50 mm lens';
const TRIPOD = 'Carbon travel tripod';

test('a deposit comes back by itself, and a damage claim is settled', async ({
  stack,
  openApp,
}) => {
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.signInMember('seller');
  const ownerPage = await openApp(seller, { viewport: { width: 360, height: 640 } });
  await postListing(ownerPage, { type: 'rental', title: CAMERA, price: '10', deposit: '50' });
  const renterPage = await openApp(buyer);

  await test.step('the renter books three days for $81.50', async () => {
    await openTab(renterPage, 'Rentals');
    await openListing(renterPage, CAMERA);
    await pressCalendarDate(renterPage, START_DATE);
    await pressCalendarDate(renterPage, addCalendarDays(START_DATE, 2));
    await pressButton(renterPage, /^Request rental/);
    await inspectState(renterPage, 'checkout-rental', 'Your $50 comes back by itself');
    await pressButton(renterPage, 'Pay $81.50');
    await expect(findHeading(renterPage, 'Ready for pickup')).toBeVisible();
  });

  await test.step('the camera is picked up and returned', async () => {
    await openOrder(ownerPage, CAMERA);
    await completePickup(renterPage, ownerPage);
    await stack.advanceClock(48 * HOUR_MS);
    await pressButton(ownerPage, 'Mark returned');
    await pressButton(ownerPage, "Yes, it's back");
    await expect(findText(renterPage, /4[78] h \d+ min until your refund/)).toBeVisible();
  });

  await test.step('after 48 hours the $50 is refunded, on screen and in the receipt', async () => {
    await stack.advanceClock(48 * HOUR_MS);
    await expect(findText(renterPage, '$50.00 was refunded to your card.')).toBeVisible();
    await expect(findText(ownerPage, '$30.00 paid out')).toBeVisible();
    const [, finalReceipt] = await listReceipts(stack, buyer, CAMERA);
    expect(finalReceipt.text).toMatch(/Deposit refunded:? +\$50\.00/);
  });

  await test.step('a second rental comes back damaged', async () => {
    await stack.orderDriver.createPickedUpRental({
      buyer,
      seller,
      listingOverrides: { title: TRIPOD },
    });
    for (const page of [renterPage, ownerPage]) {
      await goBack(page, 2);
      await openOrder(page, TRIPOD);
    }
    await pressButton(renterPage, 'I returned it');
    await pressButton(renterPage, 'Yes, I returned it');
    await expect(findHeading(renterPage, 'Waiting for the owner')).toBeVisible();
    await expect(findText(ownerPage, "Priya Nair says it's back.")).toBeVisible();

    await pressButton(ownerPage, 'Report damage');
    await fillField(ownerPage, 'Amount to claim', '$12,50');
    await fillField(ownerPage, 'What happened?', 'One leg clamp is cracked.');
    await pressButton(ownerPage, 'Send claim');
    await expect(findText(ownerPage, 'Add at least 1 photo.')).toBeInViewport();
    await addPhotos(ownerPage, ['clamp']);
    await pressButton(ownerPage, 'Send claim');
    await expect(findText(renterPage, 'One leg clamp is cracked.')).toBeVisible();
  });

  await test.step('the renter accepts, and the deposit is split', async () => {
    await pressButton(renterPage, 'Accept claim');
    await pressButton(renterPage, 'Accept and settle');
    await expect(findText(renterPage, '$37.50 was refunded to your card.')).toBeVisible();
    await expect(findText(ownerPage, '$42.50 paid out')).toBeVisible();
  });
});
