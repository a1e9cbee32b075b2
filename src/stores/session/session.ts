import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isEntitlementActive, type Entitlement } from '@/domain/entitlement';
import type { HealthAccessStatus } from '@/lib/health/types';
import type { Adapters } from '@/lib/adapters';
import type { Settings } from '@/domain/settings';
import type { BackfillStatus } from '@/domain/syncState';
import type { DataLossKind } from '@/lib/storage/createTables';
import { getCachedEntitlement } from '@/services/entitlement.service';
import { getSettings, openJournal, type Journal } from '@/services/journal/journal';
import { createView, getCurrentMinuteOfDay, type JournalView } from '@/services/journal/view';
import type { SyncMode } from '@/services/sync/sync.service';
import { findBackfillStatus } from '@/services/sync/syncStateRow';

export interface SessionState {
  view: JournalView;
  settings: Settings;
  minuteOfDay: number;
  entitlement: Entitlement;
  isPro: boolean;
  /** Null until a sync has found a problem or read the recent nights. */
  accessStatus: HealthAccessStatus | null;
  /** The mode of the running sync, or null. */
  syncMode: SyncMode | null;
  /** The mode of a sync that was requested while another one ran. */
  queuedSyncMode: SyncMode | null;
  /** Null unless older nights are unread. */
  backfill: BackfillStatus | null;
  hasSyncFailed: boolean;
  dataLossKinds: DataLossKind[];
}

/** One launch of the app: its adapters and its state. Every action takes it first. */
export interface Session {
  adapters: Adapters;
  store: StoreApi<SessionState>;
}

/** Returns null when a later release wrote the stored data. */
export function createSession(adapters: Adapters): Session | null {
  const journal = openJournal(adapters.storage, adapters.logger, (kind) => {
    // Rows are read during rendering, when state may not change.
    void Promise.resolve().then(() => recordDataLoss(store, kind));
  });
  if (!journal) return null;
  const store = createStore<SessionState>(() => createInitialState(adapters, journal));
  return { adapters, store };
}

export function createInitialState({ clock, device }: Adapters, journal: Journal): SessionState {
  const entitlement = getCachedEntitlement(journal);
  return {
    view: createView(journal, clock, device.getLocale()),
    settings: getSettings(journal),
    minuteOfDay: Math.floor(getCurrentMinuteOfDay(clock)),
    entitlement,
    isPro: isEntitlementActive(entitlement, clock.getTime()),
    accessStatus: null,
    syncMode: null,
    queuedSyncMode: null,
    backfill: findBackfillStatus(journal),
    hasSyncFailed: false,
    dataLossKinds: [],
  };
}

export function getJournal({ store }: Session): Journal {
  return store.getState().view.journal;
}

/** Makes every query run again, after the journal has changed. */
export function refreshView(session: Session): void {
  const journal = getJournal(session);
  const { clock, device } = session.adapters;
  session.store.setState({
    view: createView(journal, clock, device.getLocale()),
    settings: getSettings(journal),
  });
}

/** Follows the phone's time, zone and locale. Returns true when the view had to change. */
export function refreshClock({ adapters: { clock, device }, store }: Session): boolean {
  const { view, entitlement } = store.getState();
  const nextView = createView(view.journal, clock, device.getLocale());
  const hasChanged =
    nextView.today !== view.today ||
    nextView.lastNightId !== view.lastNightId ||
    !isEqual(nextView.locale, view.locale);
  store.setState({
    view: hasChanged ? nextView : view,
    minuteOfDay: Math.floor(getCurrentMinuteOfDay(clock)),
    isPro: isEntitlementActive(entitlement, clock.getTime()),
  });
  return hasChanged;
}

export function dismissDataLoss({ store }: Session): void {
  store.setState({ dataLossKinds: [] });
}

function recordDataLoss(store: StoreApi<SessionState>, kind: DataLossKind): void {
  const { dataLossKinds } = store.getState();
  if (!dataLossKinds.includes(kind)) store.setState({ dataLossKinds: [...dataLossKinds, kind] });
}
