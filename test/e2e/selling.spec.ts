import type { Page } from '@playwright/test';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  goBack,
  openFromMe,
  openPopup,
  openTab,
  pressButton,
} from './support/actions';
import { findCalendarDate } from './support/calendar';
import { expect, test } from './support/fixtures';
import { openListing, publishListingForm } from './support/listingForm';
import { restartOffline, waitForPostResponse, waitForStoredText } from './support/network';
import { addPhotos } from './support/photos';
import { expectTransientText } from './support/transientText';

// The markup, quotes and emoji must show as typed on every screen.
const TITLE = 'Soprano ukulele, <b>"mint"</b> 🎸';

const findTile = (page: Page) =>
  page.getByTestId('listing-tile').getByRole('button', { name: TITLE });

test('selling: from an unfinished form to the feed of another member', async ({
  stack,
  openApp,
}) => {
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.createMember({ payoutsEnabled: false });
  const buyerPage = await openApp(buyer);
  const sellerPage = await openApp(seller);

  await test.step('the buyer saves a search that finds nothing yet', async () => {
    await buyerPage.getByRole('searchbox').fill('soprano ukulele');
    await expect(findText(buyerPage, 'No matches yet')).toBeVisible();
    await pressButton(buyerPage, 'Save search');
    await expect(findButton(buyerPage, 'Saved')).toBeVisible();
  });

  await test.step('an unfinished form survives a reload, and is saved as a draft', async () => {
    await pressButton(sellerPage, 'Post');
    await addPhotos(sellerPage, ['guitar']);
    await fillField(sellerPage, 'Title', TITLE);
    await waitForStoredText(sellerPage, 'Soprano ukulele');
    await sellerPage.reload();
    await pressButton(sellerPage, 'Post');
    await expect(sellerPage.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
    await expect(findButton(sellerPage, 'Edit photo 1')).toBeVisible();
    await expectTransientText(sellerPage, 'Draft saved', () =>
      pressButton(sellerPage, 'Save draft'),
    );
  });

  await test.step('the draft is finished, and published after payout setup', async () => {
    await openFromMe(sellerPage, 'My listings');
    await chooseOption(sellerPage, 'Drafts · 1');
    await findText(sellerPage, TITLE).click();
    await chooseOption(sellerPage, 'Music');
    await pressButton(sellerPage, 'Next');
    await fillField(sellerPage, 'Price', '42,50');
    await expect(findText(sellerPage, 'The buyer pays $44.63')).toBeVisible();
    await chooseOption(sellerPage, 'Like new');
    await pressButton(sellerPage, 'Next');
    await chooseOption(sellerPage, 'Stauffer Library');

    await pressButton(sellerPage, 'Set up payouts');
    await expect(findText(sellerPage, 'Where will you meet?')).toBeHidden();
    await pressButton(await openPopup(sellerPage, 'Set up payouts'), 'Use this account');
    await publishListingForm(sellerPage);
  });

  await test.step('the seller lowers the price', async () => {
    await chooseOption(sellerPage, 'Active · 1');
    await openListing(sellerPage, TITLE);
    await pressButton(sellerPage, 'Edit listing');
    await openTab(sellerPage, 'Details');
    await fillField(sellerPage, 'Price', '$30');
    await pressButton(sellerPage, 'Save changes');
    await expect(findText(sellerPage, '$31.50 with fee')).toBeVisible();
  });

  await test.step('the saved search finds the new listing', async () => {
    await openFromMe(buyerPage, 'Saved searches');
    await pressButton(buyerPage, /soprano ukulele.*1 new/);
    await expect(findTile(buyerPage)).toBeVisible();
    await goBack(buyerPage, 2);
  });

  await test.step('a search with a typo finds it, and filters narrow the results', async () => {
    await openTab(buyerPage, 'Marketplace');
    await buyerPage.getByRole('searchbox').fill('ukelele');
    await expect(findTile(buyerPage)).toBeVisible();
    await pressButton(buyerPage, 'Filters');
    await fillField(buyerPage, 'Max price', '25');
    await pressButton(buyerPage, 'Show results');
    await expect(findText(buyerPage, 'No matches yet')).toBeVisible();
    await pressButton(buyerPage, 'Remove Up to $25');
    await expect(findTile(buyerPage)).toBeVisible();
  });

  await test.step('the feed and the opened listing show offline, after a restart', async () => {
    await pressButton(buyerPage, 'Clear search');
    await expect(findText(buyerPage, 'Road bike')).toBeVisible();
    await openTab(buyerPage, 'Marketplace');
    await openListing(buyerPage, TITLE);
    // Only the detail contains the seller's name.
    await waitForStoredText(buyerPage, seller.displayName);

    await restartOffline(buyerPage, stack);
    await expect(findTile(buyerPage)).toBeVisible();
    await expect(findText(buyerPage, /^Offline/)).toBeVisible();
    await openListing(buyerPage, TITLE);
    await expect(findButton(buyerPage, 'Buy')).toBeDisabled();
  });
});

test('5 March tapped in Vancouver or Tokyo is 5 March on the screen and the order', async ({
  stack,
  openApp,
}) => {
  const renter = await stack.createMember();
  const date = '2026-03-05';

  for (const timezoneId of ['America/Vancouver', 'Asia/Tokyo']) {
    const page = await openApp(renter, { timezoneId });
    await openTab(page, 'Rentals');
    await openListing(page, 'Mirrorless camera with 35 mm lens');
    const day = await findCalendarDate(page, date);
    await expect(day).toHaveText('5');
    await day.click();
    await expect(findText(page, /^\w+ 5 March$/)).toBeVisible();

    const response = waitForPostResponse(page);
    await pressButton(page, 'Request rental');
    expect(await (await response).json()).toMatchObject({ startDate: date, endDate: date });
    await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
    await expect(findText(page, /\w+ 5 March/)).toBeVisible();
  }
});
