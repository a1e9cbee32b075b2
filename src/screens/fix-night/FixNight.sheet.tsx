import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/forms/RadioRow';
import { Sheet, SheetPortal } from '@/components/ui/overlays/Sheet';
import { formatNightTimes } from '@/domain/dateFormat';
import type { Locale } from '@/domain/locale';
import { NO_TRIM } from '@/domain/nights/correction';
import { createManualRecording } from '@/domain/nights/manualNight';
import type { Recording } from '@/domain/nights/types';
import type { DateKey } from '@/domain/time';
import { findNightChoices, type NightChoices } from '@/services/correction.service';
import { suggestOwnTimes } from '@/services/nightEdit.service';
import { useHealthWording } from '@/stores/health/healthWording';
import { chooseRecording, undoCorrection } from '@/stores/nights/night.actions';
import { useLocale, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { OwnTimesForm } from '../manual-night/components/OwnTimesForm';
import { TrimForm } from './components/TrimForm';
import { formatRecordedDuration } from './recordingText';

interface FixNightSheetProps {
  nightId: DateKey;
  onClose: () => void;
}

/** Lets the user choose a night's source, trim it, enter their own times, or undo any of these. */
export function FixNightSheet({ nightId, onClose }: FixNightSheetProps): ReactElement | null {
  // A sync can change the night while the sheet is open. The user decides on what they were shown.
  const [choices] = useState(useJournalQuery(findNightChoices, nightId));
  if (!choices) return null;
  return (
    <SheetPortal>
      <FixNightEditor choices={choices} onClose={onClose} />
    </SheetPortal>
  );
}

interface FixNightEditorProps {
  choices: NightChoices;
  onClose: () => void;
}

function FixNightEditor({ choices, onClose }: FixNightEditorProps): ReactElement {
  const { night, recordings, shownRecording, manual, canUndo } = choices;
  const session = useSession();
  const locale = useLocale();
  const { healthStoreName } = useHealthWording();
  const [initialTimes] = useState(useJournalQuery(suggestOwnTimes, night.id));
  const [ownTimes, setOwnTimes] = useState(initialTimes);
  const [selected, setSelected] = useState(shownRecording);
  const [trim, setTrim] = useState(choices.trim);
  const hasChanges =
    selected !== shownRecording || !isEqual(trim, choices.trim) || !isEqual(ownTimes, initialTimes);

  function selectRecording(recording: Recording | undefined): void {
    if (recording === selected) return;
    setSelected(recording);
    setTrim(recording === shownRecording ? choices.trim : NO_TRIM);
  }

  function saveRecording(recording: Recording): void {
    // Saving a partial night as it is makes it count.
    const needsSaving = hasChanges || night.isPartial;
    if (!needsSaving || chooseRecording(session, recording, trim)) onClose();
  }

  return (
    <Sheet
      title="Fix this night"
      subtitle={`${healthStoreName} isn’t changed.`}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
    >
      <View role="radiogroup" accessibilityLabel="Source of this night">
        {recordings.map((recording) => (
          <RadioRow
            key={`${recording.summary.source} ${recording.summary.sourceName}`}
            title={recording.summary.sourceName}
            description={describeRecording(recording, locale)}
            isSelected={recording === selected}
            onSelect={() => selectRecording(recording)}
            className="border-b border-separator"
          />
        ))}
        <RadioRow
          title="Your own times"
          description={
            manual ? describeRecording(createManualRecording(manual), locale) : 'Time in bed only'
          }
          isSelected={!selected}
          onSelect={() => selectRecording(undefined)}
        />
      </View>
      <View className="gap-1">
        {selected ? (
          <TrimForm
            recording={selected}
            trim={trim}
            onChange={setTrim}
            onSave={() => saveRecording(selected)}
          />
        ) : (
          <OwnTimesForm
            value={ownTimes}
            onChange={setOwnTimes}
            editedNightId={night.id}
            onSaved={onClose}
          />
        )}
        {canUndo && (
          <Button
            variant="text"
            label="Undo my changes"
            onPress={() => {
              if (undoCorrection(session, night.id)) onClose();
            }}
          />
        )}
      </View>
    </Sheet>
  );
}

/** "11:05 PM – 7:02 AM · 7h 26m asleep". */
function describeRecording({ summary }: Recording, locale: Locale): string {
  return `${formatNightTimes(summary, locale)} · ${formatRecordedDuration(summary)}`;
}
