import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isEntitlementActive, type Entitlement } from '@/domain/entitlement';
import type { HealthAccessStatus } from '@/lib/health/types';
import type { Services } from '@/lib/services';
import type { Settings } from '@/lib/storage/schemas';
import type { DataLossKind } from '@/lib/storage/tables';
import { getCachedEntitlement } from '@/services/entitlement.service';
import { getSettings, openJournal, type Journal } from '@/services/journal/journal';
import { createView, getCurrentMinuteOfDay, type JournalView } from '@/services/journal/view';
import type { SyncMode } from '@/services/sync/sync.service';
import { showError, showToast } from './toasts';

export interface AppState {
  view: JournalView;
  settings: Settings;
  minuteOfDay: number;
  entitlement: Entitlement;
  isPro: boolean;
  /** Null until the first sync of this launch has checked it. */
  accessStatus: HealthAccessStatus | null;
  /** The mode of the running sync, or null. */
  syncMode: SyncMode | null;
  /** The mode of a sync that was requested while another one ran. */
  queuedSyncMode: SyncMode | null;
  /** The fraction of older history that has been read, or null when none is being read. */
  historyFraction: number | null;
  hasSyncFailed: boolean;
  dataLossKinds: DataLossKind[];
}

/** One launch of the app: its services and its state. Every action takes it first. */
export interface Session {
  services: Services;
  store: StoreApi<AppState>;
}

/** Returns null when a later release wrote the stored data. */
export function createSession(services: Services): Session | null {
  const journal = openJournal(services.storage, (kind) => {
    // Rows are read during rendering, when state may not change.
    void Promise.resolve().then(() => recordDataLoss(store, kind));
  });
  if (!journal) return null;
  const store = createStore<AppState>(() => createInitialState(services, journal));
  return { services, store };
}

export function createInitialState({ clock, device }: Services, journal: Journal): AppState {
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
    historyFraction: null,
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
  const { clock, device } = session.services;
  session.store.setState({
    view: createView(journal, clock, device.getLocale()),
    settings: getSettings(journal),
  });
}

/** Follows the phone's time, zone and locale. Returns true when the view had to change. */
export function refreshClock({ services: { clock, device }, store }: Session): boolean {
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

/** Runs `write` and shows the change. On a failure it tells the user and returns false. */
export function commitChange(
  session: Session,
  write: (journal: Journal, now: number) => void,
): boolean {
  try {
    write(getJournal(session), session.services.clock.getTime());
    return true;
  } catch {
    showSaveError();
    return false;
  } finally {
    refreshView(session);
  }
}

export function confirmSuccess({ services }: Session, message: string): void {
  services.device.playHaptic('success');
  showToast('success', message);
}

export function showSaveError(): void {
  showError('Couldn’t save', 'Your phone may be out of space. Free some up, then try again.');
}

export function dismissDataLoss({ store }: Session): void {
  store.setState({ dataLossKinds: [] });
}

function recordDataLoss(store: StoreApi<AppState>, kind: DataLossKind): void {
  const { dataLossKinds } = store.getState();
  if (!dataLossKinds.includes(kind)) store.setState({ dataLossKinds: [...dataLossKinds, kind] });
}
