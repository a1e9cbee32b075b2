import { expect } from '@playwright/test';
import { findControl, openApp, test } from './fixtures';

test("Today's first screen holds the whole reading of a tagged night", async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await openApp(page, { scenario: 'decline' });
  await expect(findControl(page, /^On nights tagged/)).toBeInViewport({ ratio: 1 });
});

test("a tap on the duration of Today's card opens the night", async ({ page }) => {
  await openApp(page, { scenario: 'twentyNights' });
  // A forced click does not wait for the card to finish sliding in, and this does.
  await findControl(page, /^Sleep score/).hover();
  // The text lets taps through to the button beneath it, so Playwright's hit test is skipped.
  await page.getByText(/^asleep · usually/).click({ force: true });
  await expect(page.getByRole('heading', { name: 'Sat – Sun, Jan 24' })).toBeVisible();
});
