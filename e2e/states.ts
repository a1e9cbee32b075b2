import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../dev/preview/options';
import { exportJournal, openApp, pickFile, pressControl } from './fixtures';

type Step = (page: Page) => Promise<unknown>;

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

function press(
  ...parameters: [name: string | RegExp, role?: Parameters<typeof pressControl>[2]]
): Step {
  return (page) => pressControl(page, ...parameters);
}

function fill(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).last().waitFor();
}

const slideOverChart: Step = async (page) => {
  const box = (await page.getByRole('img', { name: /chart of|^Timeline/ }).boundingBox())!;
  await page.mouse.move(box.x + 20, box.y + 40);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.4, box.y + 40, { steps: 8 });
  await page.mouse.up();
};

const eraseAndRestore: Step = async (page) => {
  const text = await exportJournal(page);
  await pressControl(page, 'Erase all data');
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await pressControl(page, 'Erase everything');
  await page.getByText('Every night, explained').waitFor();
  await pickFile(page, 'Restore from an export', text);
  await page.getByText('Restore this export?').waitFor();
};

const next = press('Continue');
const openNight = press(/^(Duration|Time in bed),/);
const openScore = press(/^(Sleep score|No sleep score)/);
const openHistory = press('History');
const openNote = press(/^(Add note|Edit tonight’s note)$/);
const openTrends = press('Trends', 'tab');
const openReports = press('Reports', 'tab');
const openSettings = press('Settings', 'tab');
const openTags = [openSettings, press(/^Manage tags/)];
const openReminders = [openSettings, press(/^Reminders/)];
const onboarding = { start: 'onboarding' } as const;
const small = { scenario: 'twentyNights' } as const;
const paid = { plan: 'lifetime' } as const;

/** Every screen in every state, by the name of its screenshot. */
export const STATES: Record<string, ScreenState> = {
  'onboarding-1': { options: onboarding },
  'onboarding-2': { options: onboarding, steps: [next] },
  'onboarding-3': { options: onboarding, steps: [next, next] },
  'onboarding-3-android': {
    options: { ...onboarding, store: 'healthConnect' },
    steps: [next, next],
  },
  'onboarding-4': { options: onboarding, steps: [next, next, next] },

  today: {},
  'today-noon': {
    options: { locale: 'uk' },
    now: new Date('2027-01-21T12:00:00-05:00'),
    steps: [press('I’ll try it')],
  },
  'today-dusk': { options: { scenario: 'noStages' }, now: new Date('2027-01-22T19:00:00-05:00') },
  'today-phone-only': {
    options: { scenario: 'phoneOnlyUser' },
    now: new Date('2027-01-23T22:00:00-05:00'),
  },
  'today-forming': { options: { scenario: 'threeNights' } },
  'today-extreme': { options: { scenario: 'extremeNight' } },
  'today-missed': { options: { scenario: 'missedLastNight' } },
  'today-empty': { options: { scenario: 'none' } },
  'today-denied': { options: { health: 'deny' } },
  'today-not-installed': { options: { health: 'notInstalled', store: 'healthConnect' } },
  'today-revoked': { options: { ...small, health: 'revoke' } },
  'today-loading': {
    options: { ...onboarding, health: 'hang' },
    steps: [next, next, next, press('Allow access')],
  },
  'today-history': {
    options: { ...onboarding, health: 'delay' },
    steps: [next, next, next, press('Allow access'), waitForText(/Reading older nights/)],
  },
  'today-error': { options: { scenario: 'none', health: 'fail' } },
  'today-damaged': { options: { ...small, storage: 'damaged' } },
  'update-required': { options: { ...small, storage: 'laterVersion' } },

  night: { steps: [openNight] },
  'night-touched': { steps: [openNight, slideOverChart] },
  'night-phone-only': { options: { scenario: 'phoneOnlyNight' }, steps: [openNight] },
  'night-no-stages': { options: { scenario: 'noStages' }, steps: [openNight] },
  'night-forming': { options: { scenario: 'threeNights' }, steps: [openNight] },
  'night-extreme': { options: { scenario: 'extremeNight' }, steps: [openNight] },
  'night-excluded': { options: small, steps: [openNight, press('Leave this night out', 'switch')] },
  'night-manual': {
    options: { scenario: 'missedLastNight' },
    steps: [press('Add a night yourself'), fill('Got up', '06:45'), press('Save night'), openNight],
  },
  score: { options: small, steps: [openScore] },
  'score-phone-only': { options: { scenario: 'phoneOnlyNight' }, steps: [openScore] },
  'score-forming': { options: { scenario: 'threeNights' }, steps: [openScore] },

  'note-sheet': {
    options: small,
    steps: [
      openNote,
      press('Coffee', 'checkbox'),
      fill('Note', 'Finished a film, then kept scrolling.'),
    ],
  },
  'note-sheet-errors': {
    options: small,
    steps: [openNote, fill('Note', 'Too long. '.repeat(30)), press('New tag'), press('Add')],
  },
  'note-sheet-extreme': {
    options: { scenario: 'extremeNight' },
    steps: [press('Edit last night’s note')],
  },
  'note-discard': {
    options: small,
    steps: [openNote, press('Coffee', 'checkbox'), press('Close')],
  },
  'note-delete': {
    options: { scenario: 'extremeNight' },
    steps: [press('Delete last night’s note')],
  },
  'manual-sheet': {
    options: { scenario: 'missedLastNight' },
    steps: [press('Add a night yourself')],
  },
  'manual-sheet-error': {
    options: { scenario: 'none' },
    steps: [press('Add a night yourself'), fill('Got up', '11:00'), press('Save night')],
  },

  history: { steps: [openHistory, press('Previous month')] },
  'history-forming': { options: { scenario: 'threeNights', locale: 'uk' }, steps: [openHistory] },
  'history-empty': { options: { scenario: 'none' }, steps: [openHistory] },

  'trends-month': { steps: [openTrends, press('Previous month')] },
  'trends-week': {
    steps: [
      openTrends,
      press('Week', 'radio'),
      press('Previous week'),
      press('Fell asleep', 'radio'),
    ],
  },
  'trends-quarter': {
    steps: [openTrends, press('Quarter', 'radio'), press('Previous quarter'), slideOverChart],
  },
  'trends-year': {
    options: { scenario: 'tenYears' },
    steps: [openTrends, press('Year', 'radio'), press('Previous year')],
  },
  'trends-custom': { steps: [openTrends, press('Custom', 'radio'), press('Awakenings', 'radio')] },
  'trends-empty': { options: { scenario: 'none' }, steps: [openTrends] },
  'trends-not-measured': {
    options: { scenario: 'phoneOnlyUser' },
    steps: [openTrends, press('Deep sleep', 'radio')],
  },

  paywall: { options: small, steps: [openReports] },
  'paywall-loading': { options: { ...small, billing: 'slow' }, steps: [openReports] },
  'paywall-purchasing': {
    options: { ...small, billing: 'slow' },
    steps: [openReports, press('Start free trial')],
  },
  'paywall-offline': { options: { ...small, billing: 'offline' }, steps: [openReports] },
  'paywall-unavailable': { options: { ...small, billing: 'unavailable' }, steps: [openReports] },
  'paywall-failed': {
    options: { ...small, billing: 'fail' },
    steps: [openReports, press('Start free trial')],
  },
  reports: { options: paid, steps: [openReports] },
  'reports-empty': { options: { ...paid, scenario: 'watchNight' }, steps: [openReports] },
  'report-month': { options: paid, steps: [openReports, press(/^December 2026/)] },
  'report-week': { options: paid, steps: [openReports, press(/^Jan 17 – Jan 23/)] },
  'report-year': { options: paid, steps: [openReports, press(/^2026/)] },
  'report-insufficient': {
    options: { ...paid, scenario: 'twentyNights' },
    now: new Date('2027-01-10T08:00:00-05:00'),
    steps: [openReports, press(/^December 2026/)],
  },

  settings: { steps: [openSettings] },
  'settings-health': { options: small, steps: [openSettings, press(/^Health access/)] },
  'settings-health-denied': {
    options: { health: 'deny' },
    steps: [openSettings, press(/^Health access/)],
  },
  'settings-tags': { options: { scenario: 'extremeNight' }, steps: openTags },
  'settings-tag-rename': {
    options: small,
    steps: [...openTags, press('Rename Coffee'), fill('Tag name', 'alcohol'), press('Save')],
  },
  'settings-tag-delete': { options: small, steps: [...openTags, press('Delete Coffee')] },
  'settings-reminders': {
    options: small,
    steps: [...openReminders, press('Wind down', 'switch'), fill('Wind down time', '21:00')],
  },
  'settings-reminders-denied': {
    options: { ...small, notifications: 'deny' },
    steps: [...openReminders, press('Wind down', 'switch')],
  },
  'settings-disclaimer': { options: small, steps: [openSettings, press(/^Not medical advice/)] },
  'settings-privacy': { options: small, steps: [openSettings, press(/^Privacy/)] },
  'settings-export': {
    options: { scenario: 'tenYears' },
    steps: [openSettings, press(/^Export JSON/)],
  },
  'settings-erase': { options: small, steps: [openSettings, press('Erase all data')] },
  'restore-preview': { options: small, steps: [openSettings, eraseAndRestore] },
  'restore-refused': {
    options: small,
    steps: [
      openSettings,
      (page) => pickFile(page, 'Restore from an export', '{"version":1,"nights":['),
    ],
  },
};
