import type { Page, Route } from '@playwright/test';
import { PAGE_SIZE } from '@quadside/core/common';
import { renderPicture } from '../../../dev/server/seed/pictures';
import { insertCampus, insertMember } from '../../support/accounts';
import { publishListing } from '../../support/listings';
import { insertListingCopies } from '../../support/search';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

const LONG_TITLE =
  'Restored walnut upright piano with matching bench, metronome and six music books';
const ON_CAMPUS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 44.2353, longitude: -76.4951 },
};
const LONG_FEED_CARD_COUNT = 2000;
const MAX_MOUNTED_TILE_COUNT = 60;

async function uploadIconPhoto(member, icon: string) {
  const picture = await renderPicture({ icons: [icon], backgroundIndex: 0 });
  return (await member.uploadPhoto('public', picture.full)).id;
}

const findTiles = (page: Page) => page.getByTestId('listing-tile');

test('search tour: feeds, search, filters, favourites and saved searches', async ({
  stack,
  openApp,
}) => {
  const seller = await stack.signInMember('seller');
  const page = await openApp(await stack.signInMember('buyer'), ON_CAMPUS);
  const searchBox = page.getByRole('searchbox');
  await expect(findText(page, '<1 km')).toBeVisible();
  await inspectScreen(page, 'search-marketplace');

  await searchBox.fill('calculas');
  await searchBox.press('Enter');
  await expect(findText(page, 'Showing results for calculus')).toBeVisible();
  await inspectScreen(page, 'search-typo');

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
  await expect(findText(page, 'No matches yet')).toBeVisible();
  await inspectScreen(page, 'search-no-results');
  await pressButton(page, 'Save search');
  await expect(findButton(page, 'Saved')).toBeVisible();
  await expect(findText(page, 'Search saved')).toBeHidden();

  const heldRoutes: Route[] = [];
  await page.route(/\/feed\?type=rental&sort=relevance$/, (route) => heldRoutes.push(route));
  await openTab(page, 'Rentals');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await inspectScreen(page, 'search-loading');
  await heldRoutes[0].continue();
  await page.unrouteAll();
  await expect(findText(page, 'Three-person tent')).toBeVisible();
  await inspectScreen(page, 'search-rentals');
  await pressButton(page, 'Dates');
  await pressButton(page, 'Next month');
  await pressButton(page, /^\w+ 10 \w+ \d{4}$/);
  await pressButton(page, /^\w+ 12 \w+ \d{4}$/);
  await inspectScreen(page, 'search-dates');
  await pressButton(page, 'Show rentals');
  await expect(findButton(page, /^Remove \w+ 10 – \w+ 12/)).toBeVisible();

  await openTab(page, 'Me');
  await pressButton(page, 'Favourites');
  await expect(findText(page, 'Teapot and four cups')).toBeVisible();
  await inspectScreen(page, 'search-favourites');
  await pressButton(page, 'Back');

  await publishListing(seller, {
    title: LONG_TITLE,
    unitPriceCents: 1_000_000,
    photoIds: [await uploadIconPhoto(seller, 'musical-keyboard')],
  });
  await stack.advanceClock(0);
  await expect(findText(page, '1 new match for “walnut piano”')).toBeVisible();
  await expect(findButton(page, 'Dismiss')).toBeHidden();
  await pressButton(page, 'Saved searches');
  await expect(findButton(page, /walnut piano.*1 new/)).toBeVisible();
  await inspectScreen(page, 'search-saved-searches');
  await pressButton(page, /walnut piano.*1 new/);
  await expect(findText(page, '$10,500 with fee')).toBeVisible();
  await inspectScreen(page, 'search-saved-search');
  await pressButton(page, 'Back');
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
  await inspectScreen(page, 'search-empty');

  const { id } = await publishListing(member, {
    title: 'Book 1',
    photoIds: [await uploadIconPhoto(member, 'books')],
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
  await page.getByRole('button', { name: lastTitle }).click();
  await expect(findButton(page, 'Back')).toBeVisible();
  expect(await findTiles(page).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: lastTitle })).toBeInViewport();
  expect(await findTiles(page).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);

  // The page itself must still load, so the API is cut off first and the network afterwards.
  await page.route(`${stack.addresses.api.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(findText(page, /^Book 1$/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible();
  await inspectScreen(page, 'search-offline');
});
