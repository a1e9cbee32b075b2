import { press, openReports, small, paid, type ScreenState } from './steps';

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
};
