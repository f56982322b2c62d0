import { expect, type Page } from '@playwright/test';
import { addCalendarDays, getZonedInstant } from '@quadside/core/common';
import { campuses } from '@quadside/server/campuses/tables';
import { eq } from 'drizzle-orm';
import { insertMember } from '../../support/accounts';
import { createOrderDriver } from '../../support/orders';
import { findButton, openTab, pressButton } from './actions';
import type { JourneyStack } from './journeyStack';

/** Moves the clock to noon, so that the date cannot change during a test, and signs in both parties. */
export async function prepareTrading(stack: JourneyStack) {
  const { context, clock, processor } = stack;
  const buyer = await stack.signInMember('buyer');
  const seller = await stack.signInMember('seller');
  const [campus] = await context.db.select().from(campuses).where(eq(campuses.id, buyer.campusId));
  const createMember = (overrides = {}) => insertMember(context, campus.id, overrides);
  const driver = createOrderDriver({ createMember, clock, campus }, processor);
  clock.setTime(getZonedInstant(addCalendarDays(driver.getToday(), 1), campus.timeZone, 12));
  return { buyer, seller, driver, createMember };
}

export function findHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Presses the first button whose name contains `text`, such as a row or a card. */
export function pressRow(page: Page, text: string) {
  return page.getByRole('button', { name: text }).first().click();
}

export async function openFromMe(page: Page, rowName: string) {
  await openTab(page, 'Me');
  await pressButton(page, rowName);
}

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

/** Presses `buttonName` in the app, and returns the processor's page that it opens. */
export async function openProcessorPage(page: Page, buttonName: string) {
  const popup = page.waitForEvent('popup');
  await pressButton(page, buttonName);
  return popup;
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
