import type { HealthSource } from '@/lib/health/types';
import { updateSettings } from '@/services/journal/journal';
import { createSession, type Session } from '@/stores/session/session';
import { createFakeAdapters } from '../../dev/createFakeAdapters';
import { FakeClock } from '../../dev/FakeClock';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { TODAY } from './TestPhone';

/** Returns the session of an onboarded installation that reads `health`, at 12:00 UTC on `TODAY`. */
export function createTestSession(health: HealthSource): Session {
  const adapters = { ...createFakeAdapters(new FakeClock(Date.parse(`${TODAY}T12:00Z`))), health };
  updateSettings(openSupportedJournal(adapters.storage), { onboarded: true });
  const session = createSession(adapters);
  if (!session) throw new Error('createSession returned null for an empty storage');
  return session;
}
