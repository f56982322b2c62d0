import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

// The last variant is the default state, so the journey continues in it.
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;
const LAYOUT_DELAY_MS = 400;

async function captureVariants(page: Page, outputDirectory: string, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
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

/** Fails on a serious or critical axe finding, and saves screenshots if SCREENSHOT_DIRECTORY is set. */
export async function inspectScreen(page: Page, name: string) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await captureVariants(page, process.env.SCREENSHOT_DIRECTORY, name);

  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
