import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import type { DateKey } from '@/domain/time';
import { useNightWording } from '@/stores/nights/useNightWording';
import { useDates } from '@/stores/session/SessionContext';
import type { NoteForm } from '../hooks/useNoteForm';

/** Switches `form` between last night and tonight, and asks before that discards typed text. */
export function NightSwitch({ form }: { form: NoteForm }): ReactElement {
  // The nights stay fixed if the date rolls over while the sheet is open.
  const [{ lastNightId, tonightId }] = useState(useDates());
  const { lastNight, tonight } = useNightWording();
  const [requestedId, setRequestedId] = useState<DateKey | null>(null);

  function requestNight(nightId: DateKey): void {
    if (nightId === form.nightId) return;
    if (form.wouldLoseText(nightId)) setRequestedId(nightId);
    else form.selectNight(nightId);
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Night"
        options={[
          { value: lastNightId, label: lastNight.name },
          { value: tonightId, label: tonight.name },
        ]}
        value={form.nightId}
        onChange={requestNight}
      />
      {requestedId && (
        <ConfirmDialog
          title="Discard what you typed?"
          message="Each night has its own note. To keep this text, save it before you switch."
          confirmLabel="Discard and switch"
          cancelLabel="Keep editing"
          onCancel={() => setRequestedId(null)}
          onConfirm={() => {
            setRequestedId(null);
            form.selectNight(requestedId);
          }}
        />
      )}
    </>
  );
}
