import { addCalendarDays } from '@quadside/core/common';
import { getCampus } from '@quadside/server/campuses/campuses';
import { renderPicture } from '../../../dev/server/seed/pictures';
import { insertMember } from '../../support/accounts';
import { publishListing } from '../../support/listings';
import { createOrderDriver } from '../../support/orders';
import { chooseOption, findButton, findText, openTab, pressButton } from '../support/actions';
import { pressCalendarDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { fillListingForm, openListing } from '../support/listingForm';

const LONG_TITLE =
  'Concert-grade digital piano with 88 weighted keys, three pedals, bench and cover';
const RENTAL_TITLE = 'Instant camera with flash';

test('listings tour: detail, My listings and the form', async ({ stack, openApp }) => {
  const seller = await stack.signInMember('seller');
  const buyer = await stack.signInMember('buyer');
  const campus = await getCampus(stack.context, seller.campusId);
  const createMember = () => insertMember(stack.context, campus.id, { displayName: 'Sam Okafor' });
  const driver = createOrderDriver({ createMember, campus, clock: stack.clock }, stack.processor);
  const getFutureDate = (dayCount: number) => addCalendarDays(driver.getToday(), dayCount);

  async function publishWithPicture(icon: string, overrides: object) {
    const picture = await renderPicture({ icons: [icon], backgroundIndex: 0 });
    const photo = await seller.uploadPhoto('public', picture.full);
    return publishListing(seller, { photoIds: [photo.id], ...overrides });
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
  await driver.createHeldSale({ seller, listing: piano });
  await driver.createPaidRental({ seller, listing: rental, startDate: getFutureDate(2) });

  const buyerPage = await openApp(buyer);
  await openListing(buyerPage, 'Calculus, 9th ed.');
  await inspectScreen(buyerPage, 'listing-sale');
  await findText(buyerPage, 'Look it over').scrollIntoViewIfNeeded();
  await inspectScreen(buyerPage, 'listing-meet-up');
  await pressButton(buyerPage, 'Back');

  await openListing(buyerPage, LONG_TITLE);
  await expect(findButton(buyerPage, 'Buy')).toBeDisabled();
  await inspectScreen(buyerPage, 'listing-held');
  await pressButton(buyerPage, 'Back');

  await openTab(buyerPage, 'Rentals');
  await openListing(buyerPage, RENTAL_TITLE);
  await expect(findButton(buyerPage, 'Next month')).toBeVisible();
  await inspectScreen(buyerPage, 'listing-rental');
  await pressButton(buyerPage, 'Request rental');
  await pressCalendarDate(buyerPage, getFutureDate(7));
  await pressCalendarDate(buyerPage, getFutureDate(9));
  await expect(findText(buyerPage, '$81.50')).toBeVisible();
  await inspectScreen(buyerPage, 'listing-rental-dates');

  const page = await openApp(seller);
  await openTab(page, 'Me');
  await pressButton(page, 'My listings');
  await expect(findText(page, RENTAL_TITLE)).toBeVisible();
  await inspectScreen(page, 'my-listings');
  await openListing(page, RENTAL_TITLE);
  await findButton(page, 'Block dates').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'listing-bookings');
  await pressButton(page, 'More options');
  await pressButton(page, /^Unpublish/);
  await chooseOption(page, /^Drafts/);
  await expect(findText(page, 'Mini fridge')).toBeVisible();
  await inspectScreen(page, 'my-listings-drafts');
  await pressButton(page, 'Options for Mini fridge');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete listing');
  await expect(findText(page, 'Mini fridge')).toBeHidden();
  await pressButton(page, 'Back');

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
  await expect(findText(page, 'Your listing is live')).toBeVisible();
  await inspectScreen(page, 'listing-form-published');
});
