import type { Page } from '@playwright/test';
import { openApp, test } from './fixtures';
import { STATES } from './states';

const ANIMATION_MS = 600;
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

/** Returns the height that the visible screen's scroll view hides. */
function getHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
      )
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

for (const { viewport, insets } of PHONES) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [name, { options, now, steps = [] }] of Object.entries(STATES)) {
      test(name, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openApp(page, options, now);
        await page.waitForTimeout(ANIMATION_MS);
        for (const step of steps) {
          await step(page);
          await page.waitForTimeout(ANIMATION_MS);
        }

        const captureThemes = async (suffix: string) => {
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(150);
            await page.screenshot({
              path: `screenshots/${viewport.width}/${colorScheme}/${name}${suffix}.png`,
            });
          }
        };
        await captureThemes('');

        const hiddenHeight = await getHiddenHeight(page);
        if (hiddenHeight < 8) return;
        await page.setViewportSize({
          ...viewport,
          height: viewport.height + Math.min(hiddenHeight, 1600),
        });
        await page.waitForTimeout(ANIMATION_MS);
        await captureThemes('.scrolled');
      });
    }
  });
}
