import type { Page, Route } from '@playwright/test';
import { PAGE_SIZE } from '@quadside/core/common';
import { insertCampus, insertMember } from '../../support/accounts';
import { publishListing } from '../../support/listings';
import { insertListingCopies } from '../../support/search';
import {
  chooseOption,
  dismissBanner,
  fillField,
  findButton,
  findText,
  goBack,
  openFromMe,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { restartOffline, waitForStoredText } from '../support/network';
import { uploadIconPhoto } from '../support/photos';
import { expectTransientText } from '../support/transientText';

const LONG_TITLE =
  'Restored walnut upright piano with matching bench, metronome and six music books';
const ON_CAMPUS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 44.2353, longitude: -76.4951 },
};
const LONG_FEED_CARD_COUNT = 2000;
const MAX_MOUNTED_TILE_COUNT = 60;

const findTiles = (page: Page) => page.getByTestId('listing-tile');

test('search tour: feeds, search, filters, favourites and saved searches', async ({
  stack,
  openApp,
}) => {
  const seller = await stack.signInMember('seller');
  const page = await openApp(await stack.signInMember('buyer'), ON_CAMPUS);
  const searchBox = page.getByRole('searchbox');
  await inspectState(page, 'search-marketplace', '<1 km');

  await searchBox.fill('calculas');
  await searchBox.press('Enter');
  await inspectState(page, 'search-typo', 'Showing results for calculus');

  await searchBox.fill('wooden');
  await pressButton(page, 'Filters');
  await fillField(page, 'Max price', '25');
  await chooseOption(page, 'Lowest price');
  await inspectScreen(page, 'search-filter-sheet');
  await pressButton(page, 'Show results');
  await expect(findButton(page, 'Remove Up to $25')).toBeVisible();
  await inspectScreen(page, 'search-filtered');

  await pressButton(page, 'Clear search');
  await searchBox.click();
  await expect(findButton(page, 'Forget calculas')).toBeVisible();
  await inspectScreen(page, 'search-history');

  await searchBox.fill('walnut piano');
  await pressButton(page, 'Remove Up to $25');
  await inspectState(page, 'search-no-results', 'No matches yet');
  await pressButton(page, 'Save search');
  await expect(findButton(page, 'Saved')).toBeVisible();

  const heldRoutes: Route[] = [];
  await page.route(/\/feed\?type=rental&sort=relevance$/, (route) => heldRoutes.push(route));
  await openTab(page, 'Rentals');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await inspectScreen(page, 'search-loading');
  await heldRoutes[0].continue();
  await page.unrouteAll();
  await inspectState(page, 'search-rentals', 'Three-person tent');
  await pressButton(page, 'Dates');
  await pressButton(page, 'Next month');
  await pressButton(page, /^\w+ 10 \w+ \d{4}$/);
  await pressButton(page, /^\w+ 12 \w+ \d{4}$/);
  await inspectScreen(page, 'search-dates');
  await pressButton(page, 'Show rentals');
  await expect(findButton(page, /^Remove \w+ 10 – \w+ 12/)).toBeVisible();

  await openFromMe(page, 'Favourites');
  await inspectState(page, 'search-favourites', 'Teapot and four cups');
  await goBack(page);

  await expectTransientText(page, '1 new match for “walnut piano”', async () => {
    await publishListing(seller, {
      title: LONG_TITLE,
      unitPriceCents: 1_000_000,
      photoIds: await uploadIconPhoto(seller, 'musical-keyboard'),
    });
    await stack.runSweeps();
  });
  await dismissBanner(page);
  await pressButton(page, 'Saved searches');
  await expect(findButton(page, /walnut piano.*1 new/)).toBeVisible();
  await inspectScreen(page, 'search-saved-searches');
  await pressButton(page, /walnut piano.*1 new/);
  await inspectState(page, 'search-saved-search', '$10,500 with fee');
  await goBack(page);
  await expect(findButton(page, 'walnut piano For sale')).toBeVisible();
});

/** Scrolls the feed to its end on every frame until `lastTitle` shows. Returns the peak tile count. */
function scrollToTitle(page: Page, lastTitle: string) {
  return findTiles(page)
    .first()
    .evaluate(async (tile, title) => {
      let scroller = tile;
      while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      let peakTileCount = 0;
      while (!scroller.textContent.includes(title)) {
        scroller.scrollTop = scroller.scrollHeight;
        await new Promise(requestAnimationFrame);
        const tiles = scroller.querySelectorAll('[data-testid="listing-tile"]');
        peakTileCount = Math.max(peakTileCount, tiles.length);
      }
      return peakTileCount;
    }, lastTitle);
}

test('search tour: a feed that is empty, then very long, then offline', async ({
  stack,
  openApp,
}) => {
  const campus = await insertCampus(stack.context);
  const member = await insertMember(stack.context, campus.id);
  const page = await openApp(member);
  await expect(findText(page, 'Nothing here yet — be the first to list')).toBeVisible();

  const { id } = await publishListing(member, {
    title: 'Book 1',
    photoIds: await uploadIconPhoto(member, 'books'),
  });
  const olderListings = Array.from({ length: LONG_FEED_CARD_COUNT - 1 }, (_value, index) => ({
    title: `Book ${index + 2}`,
    publishedAt: new Date(Date.UTC(2020, 0, 1) - index),
  }));
  await insertListingCopies(stack.context, id, olderListings);
  let feedRequestCount = 0;
  page.on('request', (request) => (feedRequestCount += Number(request.url().includes('/feed?'))));
  await openTab(page, 'Marketplace');

  const lastTitle = `Book ${LONG_FEED_CARD_COUNT}`;
  expect(await scrollToTitle(page, lastTitle)).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
  expect(feedRequestCount).toBe(LONG_FEED_CARD_COUNT / PAGE_SIZE);
  // The list corrects its offset as it measures the last rows, which can unmount the last card.
  await expect(async () => {
    await scrollToTitle(page, lastTitle);
    await page.getByRole('button', { name: lastTitle }).click({ trial: true, timeout: 2000 });
  }).toPass();
  await page.getByRole('button', { name: lastTitle }).click();
  await expect(findButton(page, 'Back')).toBeVisible();
  expect(await findTiles(page).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
  await goBack(page);
  await expect(page.getByRole('button', { name: lastTitle })).toBeInViewport();
  expect(await findTiles(page).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);

  await waitForStoredText(page, 'Book 1');
  await restartOffline(page, stack);
  await expect(findText(page, /^Book 1$/)).toBeVisible();
  await inspectState(page, 'search-offline', /^Offline/);
});
