import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { findText } from './actions';

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_SOURCE = readFileSync(AXE_SCRIPT_PATH, 'utf8');

// The last variant is the default state, so the journey continues in it.
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

// Only screenshots wait for it. No event marks the end of the layout passes that follow a resize.
const LAYOUT_DELAY_MS = 400;

async function captureVariants(page: Page, outputDirectory: string, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    // A media query change is delivered with the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(outputDirectory, `${name}.${colorScheme}.${width}x${height}.png`),
    });
  }
}

function waitForTransitions(page: Page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity,
      ),
  );
}

async function listAxeViolations(page: Page) {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.evaluate(AXE_SOURCE);
  await waitForTransitions(page);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations;
  });
}

/** Fails on a serious or critical axe finding, and saves screenshots if SCREENSHOT_DIRECTORY is set. */
export async function inspectScreen(page: Page, name: string) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await captureVariants(page, process.env.SCREENSHOT_DIRECTORY, name);

  const findings = (await listAxeViolations(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Waits until the screen shows `expectedText`, scrolls to it, then inspects the screen. */
export async function inspectState(page: Page, name: string, expectedText: string | RegExp) {
  const element = findText(page, expectedText);
  await expect(element).toBeVisible();
  await element.evaluate((node) => node.scrollIntoViewIfNeeded());
  await inspectScreen(page, name);
}
