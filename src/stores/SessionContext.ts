import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Locale } from '@/domain/locale';
import type { HapticKind } from '@/lib/device/types';
import type { AppState, Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useSession().store, select);
}

export function useLocale(): Locale {
  return useAppState((state) => state.view.locale);
}

export function usePlayHaptic(): (kind: HapticKind) => void {
  const { device } = useSession().services;
  return (kind) => device.playHaptic(kind);
}
