import { expect, type Page } from '@playwright/test';
import { PRINT_FRAME_ID } from '../dev/preview/browserFiles';
import { openApp, pressControl, test } from './fixtures';

/** Shares the diary, and returns a page that shows the document that the app printed. */
async function openDiaryDocument(page: Page): Promise<Page> {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Sleep diary/);
  await pressControl(page, 'Share PDF');
  const html = await page.locator(`#${PRINT_FRAME_ID}`).getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html!);
  return documentPage;
}

function countPages(pdf: Buffer): number | undefined {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

for (const scenario of ['naps', 'manualUser', 'nightWorker'] as const) {
  test(`the diary of 14 nights fits one A4 or Letter page: ${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    const documentPage = await openDiaryDocument(page);
    await expect(documentPage.locator('tbody')).toHaveCount(14);

    for (const format of ['A4', 'Letter']) {
      const path = test.info().outputPath(`${format}.pdf`);
      // iOS prints a CSS pixel as 0.8 points, and Chromium as 0.75.
      expect(countPages(await documentPage.pdf({ format, path, scale: 0.8 / 0.75 }))).toBe(1);
    }
  });
}
