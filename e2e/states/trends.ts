import { fill, press, slideOverChart, openHistory, openTrends, small } from './steps';
import { waitForText, type ScreenState } from './steps';

const select = (label: string) => press(label, 'radio');

export const TRENDS_STATES: Record<string, ScreenState> = {
  history: { steps: [openHistory, press('Previous month')] },
  'history-forming': { options: { scenario: 'threeNights', locale: 'uk' }, steps: [openHistory] },
  'history-partial': { options: { scenario: 'partialNight' }, steps: [openHistory] },
  'history-empty': { options: { scenario: 'none' }, steps: [openHistory] },
  'history-month-sheet': { options: small, steps: [openHistory, press(/choose a month$/)] },
  'trends-week': { options: { scenario: 'partialNight' }, steps: [openTrends] },
  'trends-month': {
    options: { scenario: 'mixedUser' },
    steps: [openTrends, select('Month'), press('Previous month'), slideOverChart],
  },
  'trends-schedule': {
    options: { scenario: 'nightWorker' },
    steps: [openTrends, select('Month'), select('Fell asleep')],
  },
  'trends-without-watch': { options: { scenario: 'phoneOnlyUser' }, steps: [openTrends] },
  'trends-year': { steps: [openTrends, select('Year'), slideOverChart] },
  'trends-custom': {
    options: { scenario: 'tenYears' },
    steps: [openTrends, select('Custom'), fill('From', '2017-01-01'), waitForText(/^Median of 3,/)],
  },
  'trends-empty': { options: { scenario: 'none' }, steps: [openTrends] },
};
