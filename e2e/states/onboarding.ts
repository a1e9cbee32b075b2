import { next, onboarding, small, type ScreenState } from './steps';

export const ONBOARDING_STATES: Record<string, ScreenState> = {
  'onboarding-1': { options: onboarding },
  'onboarding-2': { options: onboarding, steps: [next] },
  'onboarding-3': { options: onboarding, steps: [next, next] },
  'onboarding-3-android': {
    options: { ...onboarding, store: 'healthConnect' },
    steps: [next, next],
  },
  'onboarding-4': { options: onboarding, steps: [next, next, next] },
  'update-required': { options: { ...small, storage: 'laterVersion' } },
};
