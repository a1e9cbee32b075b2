import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactElement } from 'react';
import { Sheet, SheetPortal } from '@/components/ui/overlays/Sheet';
import { formatNightDates } from '@/domain/dateFormat';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import type { DateKey } from '@/domain/time';
import { suggestNewNight } from '@/services/nightSuggestion.service';
import { getManualNightInput } from '@/services/nightEdit.service';
import { useClockQuery } from '@/stores/nights/useClockQuery';
import { useLocale } from '@/stores/session/SessionContext';
import { OwnTimesForm } from './components/OwnTimesForm';

interface ManualNightSheetProps {
  nightId: DateKey;
  isNew?: boolean;
  title?: string;
  /** Defaults to the night's stored times, or to the usual ones. */
  initialValue?: ManualNightInput;
  /** Receives the date that the night was saved under. */
  onSaved?: (nightId: DateKey) => void;
  onClose: () => void;
}

export function ManualNightSheet(props: ManualNightSheetProps): ReactElement {
  return (
    <SheetPortal>
      <ManualNightEditor {...props} />
    </SheetPortal>
  );
}

function ManualNightEditor(props: ManualNightSheetProps): ReactElement {
  const { nightId, isNew, title, initialValue, onSaved, onClose } = props;
  const locale = useLocale();
  const suggestion = useClockQuery((view, clock) =>
    isNew ? suggestNewNight(view, nightId, clock) : getManualNightInput(view.journal, nightId),
  );
  const [openedValue] = useState(initialValue ?? suggestion);
  const [value, setValue] = useState(openedValue);

  return (
    <Sheet
      title={title ?? (isNew ? 'Add a night' : 'Edit your times')}
      subtitle={formatNightDates(value.nightId, locale)}
      hasUnsavedChanges={!isEqual(value, openedValue)}
      onClose={onClose}
    >
      <OwnTimesForm
        hasDateField
        value={value}
        onChange={setValue}
        editedNightId={isNew ? null : nightId}
        onSaved={() => {
          onSaved?.(value.nightId);
          onClose();
        }}
      />
    </Sheet>
  );
}
