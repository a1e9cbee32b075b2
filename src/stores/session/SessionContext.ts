import { pick } from 'es-toolkit/object';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Locale } from '@/domain/locale';
import type { HapticKind } from '@/lib/device/types';
import type { JournalView } from '@/services/journal/view';
import type { SessionState, Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useSessionState<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useSession().store, select);
}

export function useLocale(): Locale {
  return useSessionState(useShallow((state) => state.view.locale));
}

export function useDates(): Pick<JournalView, 'today' | 'lastNightId' | 'tonightId'> {
  return useSessionState(
    useShallow(({ view }) => pick(view, ['today', 'lastNightId', 'tonightId'])),
  );
}

export function usePlayHaptic(): (kind: HapticKind) => void {
  const { device } = useSession().adapters;
  return (kind) => device.playHaptic(kind);
}
