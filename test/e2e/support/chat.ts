import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton, pressRow } from './actions';

/** Locates text in the open thread only. The Inbox and a banner can show the same text. */
export function findMessage(page: Page, text: string | RegExp) {
  return page
    .getByTestId('message-list')
    .getByText(text, { exact: true })
    .filter({ visible: true });
}

/** Opens the thread whose Inbox row contains `text`. */
export async function openInboxThread(page: Page, text: string) {
  await openTab(page, 'Inbox');
  await pressRow(page, text);
}

export async function typeMessage(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}
