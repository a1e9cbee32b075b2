import { next, onboarding, openReports, openTags, paid, press, small, waitForText } from './steps';
import type { ScreenState, Step } from './steps';

const paidSmall = { ...paid, ...small };
const waitForLatestReport = waitForText(/^Last week/);

function openReport(name: RegExp, filter = 'All'): Step[] {
  return [openReports, press(filter, 'radio'), press(name), waitForText(/^One focus/)];
}

export const REPORTS_STATES: Record<string, ScreenState> = {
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
  'paywall-sample': { options: { scenario: 'threeNights' }, steps: [openReports] },
  reports: { options: paid, steps: [openReports, waitForLatestReport] },
  'reports-empty': { options: { ...paid, scenario: 'watchNight' }, steps: [openReports] },
  'reports-empty-filter': { options: paidSmall, steps: [openReports, press('Year', 'radio')] },
  'reports-backfill': {
    options: { ...paid, ...onboarding, health: 'delay' },
    steps: [
      next,
      next,
      next,
      press('Allow access'),
      openReports,
      waitForText('Still reading your history'),
    ],
  },
  'report-week': { options: paidSmall, steps: openReport(/^Last week/) },
  'report-month': { options: paid, steps: openReport(/^December 2026/, 'Month') },
  'report-year': { options: paid, steps: openReport(/^2026/, 'Year') },
  'report-change': {
    options: { ...paid, scenario: 'decline' },
    now: new Date('2027-01-02T08:00:00-05:00'),
    steps: openReport(/^Oct – Dec 2026/, 'Quarter'),
  },
  'report-mixed': {
    options: { ...paid, scenario: 'mixedUser' },
    steps: openReport(/^December 2026/, 'Month'),
  },
  'report-insufficient': {
    options: paidSmall,
    now: new Date('2027-01-10T08:00:00-05:00'),
    steps: [openReports, press(/^December 2026/)],
  },
  tag: { options: paid, steps: [openReports, press(/^Coffee/)] },
  'tag-locked': { options: { scenario: 'mixedUser' }, steps: [...openTags, press(/^Coffee/)] },
  'tag-collecting': { options: small, steps: [...openTags, press(/^Alcohol/)] },
};
