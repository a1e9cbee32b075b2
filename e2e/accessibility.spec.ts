import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './fixtures';
import { STATES } from './states';
import { openState } from './states/steps';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'label',
  'role-img-alt',
  'aria-progressbar-name',
];

/** A chart's bars are narrower, and History offers each of their nights at full size. */
const CHART_BAR_LABEL = /^\w{3}, .* · /;

async function listSmallControls(page: Page): Promise<string[]> {
  const labels = await page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea',
    )
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]') && element.offsetWidth > 0)
        .filter((element) => {
          // react-native-web drops the 8 points of `hitSlop` on each side of a switch.
          const hitSlop = element.role === 'switch' ? 16 : 0;
          return Math.min(element.offsetWidth, element.offsetHeight) + hitSlop < 44;
        })
        .map((element) => element.ariaLabel ?? element.outerHTML),
    );
  return labels.filter((label) => !CHART_BAR_LABEL.test(label));
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${failureSummary} ${html.slice(-120)}`),
  );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, state] of Object.entries(STATES)) {
  test(`${name} meets the accessibility rules in both themes`, async ({ page }) => {
    await openState(page, state);
    await expect.poll(() => listSmallControls(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => listViolations(page)).toEqual([]);
    }
  });
}
