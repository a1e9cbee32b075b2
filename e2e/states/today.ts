import { press, waitForText, next, openScore, onboarding, small, type ScreenState } from './steps';

export const TODAY_STATES: Record<string, ScreenState> = {
  today: {},
  'today-noon': { options: { ...small, locale: 'uk' }, now: new Date('2027-01-21T12:00:00-05:00') },
  'today-dusk': { options: { scenario: 'noStages' }, now: new Date('2027-01-22T19:00:00-05:00') },
  'today-phone-only': {
    options: { scenario: 'phoneOnlyUser' },
    now: new Date('2027-01-23T22:00:00-05:00'),
  },
  'today-by-hand': {
    options: { scenario: 'manualUser' },
    now: new Date('2027-01-23T22:00:00-05:00'),
  },
  'today-mixed': { options: { scenario: 'mixedUser' }, now: new Date('2027-01-24T10:00:00-05:00') },
  'today-night-worker': {
    options: { scenario: 'nightWorker' },
    now: new Date('2027-01-22T18:00:00-05:00'),
  },
  'today-partial': { options: { scenario: 'partialNight' } },
  'today-decline': { options: { scenario: 'decline' } },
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
  score: { options: small, steps: [openScore] },
  'score-phone-only': { options: { scenario: 'phoneOnlyNight' }, steps: [openScore] },
  'score-forming': { options: { scenario: 'threeNights' }, steps: [openScore] },
};
