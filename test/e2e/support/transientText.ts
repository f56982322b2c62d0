import { expect, type Page } from '@playwright/test';

/**
 * Runs `trigger`, and expects it to render `text`, which a timer removes again. The page records
 * the appearance itself, because polling from a slow machine could miss it.
 */
export async function expectTransientText(
  page: Page,
  text: string,
  trigger: () => Promise<unknown>,
) {
  const observation = await page.evaluateHandle((expectedText) => {
    const state = { hasAppeared: false };
    new MutationObserver((_mutations, observer) => {
      state.hasAppeared = document.body.innerText.includes(expectedText);
      if (state.hasAppeared) observer.disconnect();
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return state;
  }, text);
  await trigger();
  await expect
    .poll(() => observation.jsonValue(), `"${text}" is rendered`)
    .toEqual({ hasAppeared: true });
}
