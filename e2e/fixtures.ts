import { readFile } from 'node:fs/promises';
import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import type { PreviewOptions } from '../dev/preview/options';

/** A Sunday morning, late enough in the month for a full chart. */
export const NOW = new Date('2027-01-24T07:30:00-05:00');

/** react-native-svg logs this in a browser for the rotated group inside the score ring. */
const LIBRARY_ERROR = /^Invalid DOM property .* transform-origin transformOrigin$/;

/** Fails a test on any other console error, uncaught exception or request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error' && !LIBRARY_ERROR.test(message.text())) {
        problems.push(`console.error: ${message.text()}`);
      }
    });
    page.on('pageerror', (error) => problems.push(`exception: ${error.message}`));
    await page.route(
      ({ hostname }) => hostname !== 'localhost',
      (route) => {
        problems.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export async function openApp(page: Page, options: Partial<PreviewOptions> = {}, now = NOW) {
  await page.clock.setSystemTime(now);
  await page.goto(`/?${new URLSearchParams({ start: 'today', ...options })}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

export function findControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(page: Page, name: string | RegExp, role?: ControlRole) {
  return findControl(page, name, role).click();
}

/** Presses the control that opens the file picker, and picks a file that holds `text`. */
export async function pickFile(page: Page, controlName: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, controlName);
  await (
    await chooser
  ).setFiles({ name: 'file.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Exports the journal from Settings, and returns the file's text. */
export async function exportJournal(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await pressControl(page, /^Export JSON/);
  await pressControl(page, 'Yes, I saved it');
  return readFile(await (await download).path(), 'utf8');
}
