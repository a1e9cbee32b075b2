import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/options';
import { exportJournal, openApp, pickFile, pressControl } from '../fixtures';

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  options?: Partial<PreviewOptions>;
  now?: Date;
  steps?: Step[];
}

export const ANIMATION_MS = 400;

export async function openState(page: Page, { options, now, steps = [] }: ScreenState) {
  await openApp(page, options, now);
  for (const step of steps) {
    await page.waitForTimeout(ANIMATION_MS);
    await step(page);
  }
}

export function press(
  ...parameters: [name: string | RegExp, role?: Parameters<typeof pressControl>[2]]
): Step {
  return (page) => pressControl(page, ...parameters);
}

export function fill(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).last().waitFor();
}

export const slideOverChart: Step = async (page) => {
  const box = (await page.getByRole('img', { name: /chart of|^Timeline/ }).boundingBox())!;
  await page.mouse.move(box.x + 20, box.y + 40);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.4, box.y + 40, { steps: 8 });
  await page.mouse.up();
};

export const eraseAndRestore: Step = async (page) => {
  const text = await exportJournal(page);
  await pressControl(page, 'Erase all data');
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await pressControl(page, 'Erase everything');
  await page.getByText('Every night, explained').waitFor();
  await pickFile(page, 'Restore from an export', text);
  await page.getByText('Restore this export?').waitFor();
};

export const next = press('Continue');
export const openNight = press(/^(Duration|Time in bed),/);
export const openScore = press(/^(Sleep score|No sleep score)/);
export const openHistory = press('History');
export const openNote = press(/^(Add note|Edit tonight’s note)$/);
export const openTrends = press('Trends', 'tab');
export const openReports = press('Reports', 'tab');
export const openSettings = press('Settings', 'tab');
export const openTags = [openSettings, press(/^Manage tags/)];
export const openReminders = [openSettings, press(/^Reminders/)];
export const onboarding = { start: 'onboarding' } as const;
export const small = { scenario: 'twentyNights' } as const;
export const paid = { plan: 'lifetime' } as const;
