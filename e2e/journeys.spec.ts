import { expect, type Page } from '@playwright/test';
import { exportJournal, findControl, openApp, pickFile, pressControl, test } from './fixtures';

async function completeOnboarding(page: Page) {
  for (const name of ['Continue', 'Continue', 'Continue', 'Allow access'])
    await pressControl(page, name);
}

function findHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Waits for the sheet to slide in, and returns its handle's position. */
async function openNoteSheet(page: Page) {
  await pressControl(page, 'Add note');
  await findControl(page, 'Close').hover();
  const box = (await findHeading(page, 'Your note').boundingBox())!;
  return { x: 195, y: box.y - 12 };
}

async function swipeDown(page: Page, { x, y }: { x: number; y: number }) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 450, { steps: 15 });
  await page.mouse.up();
}

test('a newcomer sees a full Today right after Onboarding', async ({ page }) => {
  await openApp(page, { start: 'onboarding' });
  await completeOnboarding(page);
  await expect(findControl(page, /^Sleep score \d+ of 100/)).toBeVisible();
});

test('two quick presses of Continue show the third page', async ({ page }) => {
  await openApp(page, { start: 'onboarding', scenario: 'none' });
  await findControl(page, 'Continue').dblclick({ delay: 60 });
  await expect(findHeading(page, 'Turn on Sleep Focus')).toBeInViewport({ ratio: 1 });
});

test('a user goes from Today through a note, the night and its score to a night in Trends', async ({
  page,
}) => {
  await openApp(page, { scenario: 'overlappingSources' });
  await openNoteSheet(page);
  await pressControl(page, 'Coffee', 'checkbox');
  await page.getByLabel('Note', { exact: true }).fill('Espresso at four');
  await pressControl(page, 'Save');
  await expect(page.getByText(/On nights tagged Coffee/)).toBeVisible();

  await pressControl(page, /^Duration,/);
  await expect(page.getByText('Espresso at four').last()).toBeVisible();
  await pressControl(page, /^Sleep score/);
  await expect(page.getByText('Includes duration, consistency and interruptions')).toBeVisible();

  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Trends', 'tab');
  await pressControl(page, 'Month', 'radio');
  await pressControl(page, /^Tue, Jan 12/);
  await expect(findHeading(page, 'Mon – Tue, Jan 12')).toBeVisible();
});

test("a tap on a year's line selects the week under it, whose nights open", async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Trends', 'tab');
  await pressControl(page, 'Year', 'radio');
  await pressControl(page, 'Previous year');
  const chart = page.getByRole('img', { name: /^Total sleep chart/ });
  const { width } = (await chart.boundingBox())!;
  await chart.click({ position: { x: (width * 195.5) / 365, y: 90 } });
  await expect(findHeading(page, 'Jul 12 – 18, 2026')).toBeVisible();
  await pressControl(page, /^Wednesday, July 15/);
  await expect(findHeading(page, /^Tue – Wed, Jul 15/)).toBeVisible();
});

test('a swipe closes a sheet without changes', async ({ page }) => {
  await openApp(page, { scenario: 'overlappingSources' });
  await swipeDown(page, await openNoteSheet(page));
  await expect(findHeading(page, 'Your note')).toBeHidden();
});

test('a swipe leaves a draft in its sheet', async ({ page }) => {
  await openApp(page, { scenario: 'overlappingSources' });
  const handle = await openNoteSheet(page);
  await page.getByLabel('Note', { exact: true }).fill('Draft');
  await swipeDown(page, handle);
  await pressControl(page, 'Save');
  await expect(findHeading(page, 'Last night’s note')).toBeVisible();
});

test('an export restores the journal after an erase', async ({ page }) => {
  await openApp(page, { scenario: 'twentyNights', health: 'revoke' });
  await pressControl(page, 'Settings', 'tab');
  const text = await exportJournal(page);
  await pressControl(page, 'Erase all data');
  await page.getByLabel('Type ERASE to confirm').click();
  await page.keyboard.type('ERASE');
  await pressControl(page, 'Erase everything');
  await findHeading(page, 'Every night, explained').waitFor();
  await pickFile(page, 'Restore from an export', text);
  await pressControl(page, 'Restore');
  await page.getByText('Your journal is restored').waitFor();
  await completeOnboarding(page);
  await expect(findHeading(page, 'Last night’s note')).toBeVisible();
});

test("the panel loads a samples file, and Today shows the file's last night", async ({ page }) => {
  const sample = {
    stage: 'core',
    start: '2024-05-31T23:00:00+02:00',
    end: '2024-06-01T06:30:00+02:00',
    sourceName: 'Watch',
    deviceType: 'watch',
  };
  await page.setViewportSize({ width: 1100, height: 900 });
  await openApp(page, { scenario: 'none', start: 'onboarding' });
  await pickFile(
    page,
    'Load a samples file…',
    JSON.stringify({ timeZone: 'Europe/Berlin', sleepSamples: [sample] }),
  );
  await page.getByText('Loaded 1 sleep sample').waitFor();
  await completeOnboarding(page);
  await expect(findControl(page, /^Duration, 7h 30m/)).toBeVisible();
});
