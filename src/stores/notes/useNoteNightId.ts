import { getNoteNightId } from '@/domain/noteNight';
import type { DateKey } from '@/domain/time';
import { useSessionState } from '../session/SessionContext';

export function useNoteNightId(): DateKey {
  return useSessionState(({ view, minuteOfDay }) => getNoteNightId(view, minuteOfDay));
}
