import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton } from './actions';

/** Presses the card or row whose accessible name contains `text`. */
export function openCard(page: Page, text: string) {
  return page.getByRole('button', { name: text }).first().click();
}

export async function openFromMe(page: Page, rowTitle: string) {
  await openTab(page, 'Me');
  await pressButton(page, rowTitle);
}

/** Gives `reason` in a moderator's open decision sheet, and confirms it. */
export async function confirmDecision(page: Page, confirmLabel: string, reason: string) {
  await fillField(page, 'Reason', reason);
  await pressButton(page, confirmLabel);
}
