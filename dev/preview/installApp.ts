import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { shiftDate } from '@/domain/time';
import { systemClock } from '@/lib/device/systemClock';
import type { HealthAccessStatus } from '@/lib/health/types';
import { consoleLogger } from '@/lib/logger/consoleLogger';
import { FORMAT_VERSION } from '@/lib/storage/migrations';
import { updateSettings } from '@/services/journal/journal';
import { getToday } from '@/services/journal/view';
import { createStarterTags } from '@/services/tag.service';
import { createFakeAdapters, type FakeAdapters } from '../createFakeAdapters';
import { FakeClock } from '../FakeClock';
import { UK_LOCALE, US_LOCALE } from '../FakeDevice';
import { saveExperimentFixture } from '../fixtures/saveExperimentFixture';
import { saveManualNightFixtures } from '../fixtures/saveManualNightFixtures';
import { saveNoteFixtures } from '../fixtures/saveNoteFixtures';
import { SCENARIOS } from '../fixtures/scenarios';
import { openSupportedJournal } from '../openSupportedJournal';
import { syncHealthStore } from '../syncHealthStore';
import type { SamplesFile } from '../replay/samplesFile';
import { chooseFileBytes, shareFile } from './browserFiles';
import type { PreviewOptions } from './options';
import { SkippableClock } from './SkippableClock';
import { Sleeper } from './Sleeper';

const HEALTH_DELAYS_MS: Partial<Record<PreviewOptions['health'], number>> = {
  delay: 3000,
  hang: 60_000,
};
const HEALTH_REFUSALS: Partial<Record<PreviewOptions['health'], HealthAccessStatus>> = {
  deny: 'denied',
  revoke: 'denied',
  notInstalled: 'installRequired',
};

export interface Installation {
  adapters: FakeAdapters;
  sleeper: Sleeper;
}

/** Returns a new installation. A samples `file` replaces the scenario and the clock. */
export async function installApp(
  options: PreviewOptions,
  file: SamplesFile | null,
): Promise<Installation> {
  const clock = new SkippableClock(file ? new FakeClock(file.now, file.timeZone) : systemClock);
  const fixture = file ?? SCENARIOS[options.scenario](getToday(clock), clock.getUtcOffsetMin);
  const adapters = createFakeAdapters(clock, fixture);
  const { files, health, storage } = adapters;
  health.healthStoreKind = options.store;
  files.chooseBytes = chooseFileBytes;
  adapters.logger.onError = consoleLogger.logError;
  files.onShare = shareFile;

  const journal = openSupportedJournal(storage);
  const wasEverAllowed = options.health === 'revoke' || !HEALTH_REFUSALS[options.health];
  createStarterTags(journal, clock.getTime());
  if (wasEverAllowed) saveNoteFixtures(journal, fixture.notes, clock.getTime());
  saveExperimentFixture(journal, options.experiment, getToday(clock));
  saveManualNightFixtures(journal, fixture, clock.getUtcOffsetMin);
  if (options.start === 'today' || options.health === 'revoke') {
    updateSettings(journal, { onboarded: true });
    await health.requestAccess();
    if (wasEverAllowed) await syncHealthStore({ ...adapters, journal });
  }

  damageStorage(adapters, options.storage);
  applyOptions(adapters, options);
  applyPlan(adapters, options.plan);
  return { adapters, sleeper: new Sleeper(options.scenario, clock, health, fixture) };
}

export function applyOptions(adapters: FakeAdapters, options: PreviewOptions): void {
  const { billing, device, health, notifications } = adapters;
  health.requestOutcome = HEALTH_REFUSALS[options.health] ?? 'granted';
  if (health.accessStatus !== 'notRequested') health.accessStatus = health.requestOutcome;
  health.delayMs = HEALTH_DELAYS_MS[options.health] ?? 0;
  health.isFailing = options.health === 'fail';

  billing.mode = options.billing === 'slow' ? 'working' : options.billing;
  billing.delayMs = options.billing === 'slow' ? 3000 : 0;

  notifications.requestOutcome = options.notifications === 'allow' ? 'granted' : 'denied';
  if (notifications.permission !== 'notRequested')
    notifications.permission = notifications.requestOutcome;
  device.locale = options.locale === 'uk' ? UK_LOCALE : US_LOCALE;
}

export function applyPlan({ billing }: FakeAdapters, plan: PreviewOptions['plan']): void {
  billing.entitlement = NO_ENTITLEMENT;
  billing.restorableEntitlement =
    plan === 'restorable' ? billing.createEntitlement('lifetime') : null;
  billing.isTrialAvailable = true;
  if (plan === 'expired') billing.expireSubscription();
  else if (plan !== 'none' && plan !== 'restorable')
    billing.entitlement = billing.createEntitlement(plan);
}

function damageStorage(
  { clock, storage }: FakeAdapters,
  condition: PreviewOptions['storage'],
): void {
  if (condition === 'full') storage.writeLimit = storage.writeCount;
  if (condition === 'laterVersion') {
    storage.openFile('meta').setString('formatVersion', String(FORMAT_VERSION + 1));
  }
  if (condition === 'damaged') {
    storage.openFile('entries-0').setString(`note:${getToday(clock)}`, '{');
    storage.openFile('nights-0').setString(`night:${shiftDate(getToday(clock), -10)}`, '{');
  }
}
