import { BILLING_MODES } from '../FakeBilling';
import { EXPERIMENT_FIXTURES } from '../fixtures/saveExperimentFixture';
import { SCENARIO_NAMES } from '../fixtures/scenarios';

/** The panel's choices and the URL parameters of the same names. The first value is the default. */
export const OPTION_VALUES = {
  scenario: SCENARIO_NAMES,
  start: ['onboarding', 'today'],
  experiment: EXPERIMENT_FIXTURES,
  store: ['healthKit', 'healthConnect'],
  storage: ['working', 'full', 'damaged', 'laterVersion'],
  health: ['allow', 'deny', 'revoke', 'delay', 'hang', 'fail', 'notInstalled'],
  billing: [...BILLING_MODES, 'slow'],
  plan: ['none', 'trial', 'yearly', 'lifetime', 'expired', 'restorable'],
  notifications: ['allow', 'deny'],
  locale: ['us', 'uk'],
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type PreviewOptions = { [Name in OptionName]: (typeof OPTION_VALUES)[Name][number] };
export const OPTION_NAMES = Object.keys(OPTION_VALUES) as OptionName[];

/** Changing one of these reinstalls the app. The others apply to the running app. */
export const INSTALL_OPTION_NAMES: OptionName[] = [
  'scenario',
  'start',
  'experiment',
  'store',
  'storage',
];

export function readOptions(): PreviewOptions {
  const parameters = new URLSearchParams(window.location.search);
  const entries = OPTION_NAMES.map((name) => {
    const values: readonly string[] = OPTION_VALUES[name];
    return [name, values.find((value) => value === parameters.get(name)) ?? values[0]];
  });
  return Object.fromEntries(entries) as PreviewOptions;
}

export function writeOption(name: OptionName, value: string): void {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  window.history.replaceState(null, '', url);
}
