import { addCalendarDays } from '@quadside/core/common';
import { publishListing } from '../../support/listings';
import {
  chooseOption,
  findButton,
  findText,
  goBack,
  openFromMe,
  openTab,
  pressButton,
} from '../support/actions';
import { pressCalendarDate } from '../support/calendar';
import { START_DATE } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { fillListingForm, openListing } from '../support/listingForm';
import { uploadIconPhoto } from '../support/photos';

const LONG_TITLE =
  'Concert-grade digital piano with 88 weighted keys, three pedals, bench and cover';
const RENTAL_TITLE = 'Instant camera with flash';

test('listings tour: detail, My listings and the form', async ({ stack, openApp }) => {
  const seller = await stack.signInMember('seller');
  const buyer = await stack.signInMember('buyer');
  const getFutureDate = (dayCount: number) => addCalendarDays(START_DATE, dayCount);

  async function publishWithPicture(icon: string, overrides: object) {
    const photoIds = await uploadIconPhoto(seller, icon);
    return publishListing(seller, { photoIds, ...overrides });
  }
  const piano = await publishWithPicture('musical-keyboard', {
    title: LONG_TITLE,
    category: 'music',
    unitPriceCents: 1_000_000,
  });
  const rental = await publishWithPicture('camera-with-flash', {
    type: 'rental',
    title: RENTAL_TITLE,
    blockedDates: [getFutureDate(12)],
  });
  await publishListing(seller, {
    isDraft: true,
    title: 'Mini fridge',
    unitPriceCents: null,
    photoIds: [],
  });
  await stack.orderDriver.createHeldSale({ seller, listing: piano });
  await stack.orderDriver.createPaidRental({
    seller,
    listing: rental,
    startDate: getFutureDate(2),
  });

  const buyerPage = await openApp(buyer);
  await openListing(buyerPage, 'Calculus, 9th ed.');
  await inspectScreen(buyerPage, 'listing-sale');
  await inspectState(buyerPage, 'listing-meet-up', 'Look it over');
  await goBack(buyerPage);

  await openListing(buyerPage, LONG_TITLE);
  await expect(findButton(buyerPage, 'Buy')).toBeDisabled();
  await inspectScreen(buyerPage, 'listing-held');
  await goBack(buyerPage);

  await openTab(buyerPage, 'Rentals');
  await openListing(buyerPage, RENTAL_TITLE);
  await expect(findButton(buyerPage, 'Next month')).toBeVisible();
  await inspectScreen(buyerPage, 'listing-rental');
  await pressButton(buyerPage, 'Request rental');
  await pressCalendarDate(buyerPage, getFutureDate(7));
  await pressCalendarDate(buyerPage, getFutureDate(9));
  await inspectState(buyerPage, 'listing-rental-dates', '$81.50');

  const page = await openApp(seller);
  await openFromMe(page, 'My listings');
  await inspectState(page, 'my-listings', RENTAL_TITLE);
  await openListing(page, RENTAL_TITLE);
  await inspectState(page, 'listing-bookings', 'Block dates');
  await pressButton(page, 'More options');
  await pressButton(page, /^Unpublish/);
  await chooseOption(page, /^Drafts/);
  await inspectState(page, 'my-listings-drafts', 'Mini fridge');
  await pressButton(page, 'Options for Mini fridge');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete listing');
  await expect(findText(page, 'Mini fridge')).toBeHidden();
  await goBack(page);

  await fillListingForm(page, {
    type: 'rental',
    title: LONG_TITLE,
    icons: ['musical-keyboard', 'musical-score'],
    category: 'Music',
    price: '10,000',
    deposit: '2000',
    blockedDates: [getFutureDate(3), getFutureDate(4)],
  });
  for (const step of ['Item', 'Details', 'Dates', 'Meet-up']) {
    await openTab(page, step);
    await expect(page.getByRole('tab', { name: step, selected: true })).toBeVisible();
    await inspectScreen(page, `listing-form-${step.toLowerCase()}`);
  }
  await pressButton(page, 'Publish');
  await inspectState(page, 'listing-form-published', 'Your listing is live');
});
