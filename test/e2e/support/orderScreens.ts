import { expect, type Page } from '@playwright/test';
import { findButton, findHeading, openFromMe, pressButton, pressRow } from './actions';
import type { JourneyStack } from './journeyStack';

/** Opens the newest order of the listing `title`, from a tab screen. */
export async function openOrder(page: Page, title: string) {
  await openFromMe(page, 'Orders');
  await pressOrderCard(page, title);
}

export function pressOrderCard(page: Page, title: string) {
  // A notification banner can name the same listing.
  const cards = page.getByRole('button', { name: /(Bought|Rented) from|(Sold|Lent) to/ });
  return cards.filter({ hasText: title }).first().click();
}

export async function chooseCard(page: Page, last4: string) {
  await pressRow(page, 'Saved card');
  await page.getByRole('radio', { name: `ending ${last4}` }).click();
}

/** Opens the "Clock and faults" page in a new tab beside `page`. */
export async function openControlPage(page: Page, stack: JourneyStack) {
  const controlPage = await page.context().newPage();
  await controlPage.goto(stack.addresses.controlPage.url);
  return controlPage;
}

export function readPickupCode(sellerPage: Page) {
  return findHeading(sellerPage, /^Pickup code/).innerText();
}

/** Submits `code` in the open Confirm pickup sheet. */
export async function submitPickupCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Pickup code' }).fill(code);
  await pressButton(page, 'I have the item');
}

/** Enters the code from the seller's screen on the buyer's, and waits until both have changed. */
export async function completePickup(buyerPage: Page, sellerPage: Page) {
  await pressButton(buyerPage, 'Confirm pickup');
  await submitPickupCode(buyerPage, await readPickupCode(sellerPage));
  await expect(findButton(buyerPage, 'I have the item')).toBeHidden();
  for (const page of [buyerPage, sellerPage])
    await expect(findHeading(page, 'Picked up')).toBeVisible();
}

/** Returns the emailed receipts about the listing `title`, oldest first. */
export async function listReceipts(stack: JourneyStack, member: { email: string }, title: string) {
  const emails = await stack.listEmailsTo(member.email);
  return emails.filter(({ subject }) => subject.includes(' receipt ') && subject.endsWith(title));
}
