import type { Page } from '@playwright/test';
import { test } from './fixtures';
import { STATES } from './states';
import { ANIMATION_MS, openState } from './states/steps';

/** Enough for Today with large text. It bounds the picture of a long list. */
const MAX_EXTRA_HEIGHT = 5000;
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const PHONES = {
  '390x844': { ...LARGE_PHONE, fontScale: 1 },
  '320x568': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 1,
  },
  '390x844-large-text': { ...LARGE_PHONE, fontScale: 2 },
};

/** Scales text as a phone does. react-native-web drops `maxFontSizeMultiplier`, so React is asked. */
function scaleText(fontScale: number) {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea'),
  ];
  const scaledStyles = elements.map((element) => {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const scale = Math.min(fontScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? 1);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
}

/** Returns the height that the visible screen's scroll view hides. */
function getHiddenHeight() {
  const hiddenHeights = [...document.querySelectorAll('div')]
    .filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

async function captureThemes(page: Page, directory: string, fileName: string) {
  await page.waitForTimeout(ANIMATION_MS);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(150);
    await page.screenshot({ path: `screenshots/${directory}/${colorScheme}/${fileName}.png` });
  }
}

for (const [phoneName, { viewport, insets, fontScale }] of Object.entries(PHONES)) {
  test.describe(phoneName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [name, state] of Object.entries(STATES)) {
      test(name, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openState(page, state);
        // Deferred cards mount after the first screenful, and need scaling too.
        await page.waitForTimeout(ANIMATION_MS);
        if (fontScale > 1) await page.evaluate(scaleText, fontScale);
        await captureThemes(page, phoneName, name);

        const hiddenHeight = await page.evaluate(getHiddenHeight);
        if (hiddenHeight < 8) return;
        await page.setViewportSize({
          ...viewport,
          height: viewport.height + Math.min(hiddenHeight, MAX_EXTRA_HEIGHT),
        });
        await captureThemes(page, phoneName, `${name}.scrolled`);
      });
    }
  });
}
