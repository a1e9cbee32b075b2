import { press, slideOverChart, openHistory, openTrends, type ScreenState } from './steps';

export const TRENDS_STATES: Record<string, ScreenState> = {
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
};
