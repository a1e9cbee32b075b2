import { cacheEntitlement } from '@/services/entitlement.service';
import { startExperiment } from '@/services/experiment.service';
import { updateSettings } from '@/services/journal/journal';
import { saveManualNight, setNightExcluded } from '@/services/nightEdit.service';
import { createHeartSample, createPhoneSleep, createWatchSleep } from './samples';
import { TestPhone } from './TestPhone';

const WATCH_NIGHT_IDS = ['2026-02-27', '2026-03-09', '2026-03-10'];

/**
 * Returns a phone with a row in every table and these nights:
 * 02-27, 03-09 (excluded) and 03-10 from a watch, 03-07 manual, and 03-08 manual over phone-only.
 */
export async function createFilledPhone(): Promise<TestPhone> {
  const phone = new TestPhone();
  const { journal, clock, now } = phone;
  phone.setSamples(
    [...WATCH_NIGHT_IDS.flatMap((id) => createWatchSleep(id)), ...createPhoneSleep('2026-03-08')],
    WATCH_NIGHT_IDS.map((id) => createHeartSample(id, 52)),
  );
  await phone.sync();
  updateSettings(journal, { onboarded: true, theme: 'dark' });
  cacheEntitlement(journal, { pro: true, kind: 'lifetime', expiresAt: null }, now);
  saveManualNight(journal, { nightId: '2026-03-07', bedMinute: 1380, wakeMinute: 420 }, clock);
  saveManualNight(journal, { nightId: '2026-03-08', bedMinute: 1380, wakeMinute: 420 }, clock);
  setNightExcluded(journal, '2026-03-09', true, now);
  phone.saveNote('2026-03-09', ['Coffee'], 'Neighbours had a party');
  phone.saveNote('2026-03-10', ['Coffee', 'Café ☕️']);
  phone.saveNote('2026-03-11', ['Cool bedroom']);
  startExperiment(
    phone.view,
    { label: 'Cool bedroom', metric: 'deepMin', avoidedTagId: null },
    now,
  );
  return phone;
}
