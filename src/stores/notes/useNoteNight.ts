import { useShallow } from 'zustand/react/shallow';
import { selectNoteNight, type NoteNight } from '@/domain/noteNight';
import { findUsualWakeMinute } from '@/services/note.service';
import { useSessionState } from '../session/SessionContext';
import { useJournalQuery } from '../session/useJournalQuery';

export function useNoteNight(): NoteNight {
  const usualWakeMinute = useJournalQuery(findUsualWakeMinute);
  return useSessionState(
    useShallow(({ view, minuteOfDay }) => selectNoteNight(view, minuteOfDay, usualWakeMinute)),
  );
}
