import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './chromium';
import { type JourneyStack, startJourneyStack } from './journeyStack';
import { waitForSocketConnection } from './network';

// Chromium itself logs every refused or offline request, and journeys cause both on purpose.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

interface Fixtures {
  stack: JourneyStack;
  /** Opens the app in its own browser context, signed in as `member` or as a visitor. */
  openApp(member?: { token?: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, executablePath: findChromium(), args: CHROMIUM_ARGS }),
    { scope: 'worker' },
  ],

  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  stack: async ({}, provide) => {
    const stack = await startJourneyStack();
    await provide(stack);
    await stack.stop();
  },

  openApp: async ({ browser, stack }, provide) => {
    const origin = process.env.PREVIEW_URL;
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (member, options) => {
      const localStorage = member?.token ? [{ name: 'sessionToken', value: member.token }] : [];
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        timezoneId: 'America/Toronto',
        locale: 'en-CA',
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await context.addInitScript(
        (apiUrl) => (window.QUADSIDE_API_URL = apiUrl),
        stack.addresses.api.url,
      );
      const page = await context.newPage();
      const socketConnection = waitForSocketConnection(page);
      await page.goto(origin);
      if (member) await socketConnection;
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
