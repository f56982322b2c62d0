import { expect, type Page } from '@playwright/test';
import type { CalendarDate } from '@quadside/core/common';
import { chooseOption, fillField, findText, openTab, pressButton } from './actions';
import { pressCalendarDate } from './calendar';
import { addPhotos } from './photos';

/** The values as a member types them, and the options by their labels. */
interface ListingFormEntry {
  type?: 'sale' | 'rental';
  title: string;
  price: string;
  icons?: string[];
  category?: string;
  courseCode?: string;
  deposit?: string;
  blockedDates?: CalendarDate[];
}

/** Opens the form from a tab screen and fills every step. It stops before publishing. */
export async function fillListingForm(page: Page, entry: ListingFormEntry) {
  const isRental = entry.type === 'rental';
  await openTab(page, isRental ? 'Rentals' : 'Marketplace');
  await pressButton(page, 'Post');
  await addPhotos(page, entry.icons ?? [isRental ? 'camera' : 'books']);
  await fillField(page, 'Title', entry.title);
  await chooseOption(page, entry.category ?? (isRental ? 'Electronics' : 'Textbooks'));
  await pressButton(page, 'Next');

  await fillField(page, isRental ? 'Price per day' : 'Price', entry.price);
  if (entry.deposit) await fillField(page, 'Deposit (optional)', entry.deposit);
  await chooseOption(page, 'Good');
  if (entry.courseCode) await fillField(page, 'Course code (optional)', entry.courseCode);
  await pressButton(page, 'Next');

  if (isRental) {
    await expect(findText(page, 'Rental length')).toBeVisible();
    for (const date of entry.blockedDates ?? []) await pressCalendarDate(page, date);
    await pressButton(page, 'Next');
  }
  await chooseOption(page, 'Stauffer Library');
}

/** Publishes the filled form, and returns to the screen that opened it. */
export async function publishListingForm(page: Page) {
  await pressButton(page, 'Publish');
  await expect(findText(page, 'Your listing is live')).toBeVisible();
  await pressButton(page, 'Done');
}

export async function postListing(page: Page, entry: ListingFormEntry) {
  await fillListingForm(page, entry);
  await publishListingForm(page);
}

/** Opens a listing from a feed or from My listings. */
export async function openListing(page: Page, title: string) {
  await page.getByRole('button', { name: title }).first().click();
  await expect(findText(page, 'About this item')).toBeVisible();
}
