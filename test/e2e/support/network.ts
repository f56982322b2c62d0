import { expect, type Page } from '@playwright/test';
import type { JourneyStack } from './journeyStack';

// The Socket.IO packet with which the server accepts a connection.
const CONNECT_PACKET_PREFIX = '40';

/** Aborts every API request until `page.unrouteAll()` is called. The device stays online. */
export function blockApiRequests(page: Page, stack: JourneyStack) {
  return page.route(`${stack.addresses.api.url}/**`, (route) => route.abort());
}

/** Waits until the app's storage contains `text`. The app throttles its writes. */
export function waitForStoredText(page: Page, text: string) {
  return page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);
}

/** The page itself must still load, so the API is blocked first and the network afterwards. */
export async function restartOffline(page: Page, stack: JourneyStack) {
  await blockApiRequests(page, stack);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Marketplace' })).toBeVisible();
  await page.context().setOffline(true);
}

export function waitForPostResponse(page: Page) {
  return page.waitForResponse((response) => response.request().method() === 'POST');
}

/** Resolves when the app's next socket is accepted, after which the app misses no event. */
export function waitForSocketConnection(page: Page) {
  return new Promise<void>((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(CONNECT_PACKET_PREFIX)) resolve();
      }),
    );
  });
}
