import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { formatNightDuration } from '@/components/nights/nightText';
import { Toggle } from '@/components/ui/forms/Toggle';
import { ListRow, ListSection } from '@/components/ui/List';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { createManualRecording } from '@/domain/nights/manualNight';
import type { Night } from '@/domain/nights/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { FixNightSheet } from '@/screens/fix-night/FixNight.sheet';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { findNightChoices, type NightChoices } from '@/services/correction.service';
import { deleteManualNight, setNightExcluded } from '@/stores/nights/night.actions';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

/** Fixing the night, leaving it out, and deleting the times that the user entered. */
export function NightOptions({ night }: { night: Night }): ReactElement | null {
  const session = useSession();
  const navigation = useRootNavigation();
  const choices = useJournalQuery(findNightChoices, night.id);
  const [overlay, setOverlay] = useState<'fix' | 'edit' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  if (!choices) return null;

  const isRecorded = choices.recordings.length > 0;
  return (
    <>
      <ListSection>
        <ListRow
          hasChevron
          icon={Pencil}
          title={isRecorded ? 'Fix this night' : 'Edit your times'}
          description={isRecorded ? describeChoices(choices) : undefined}
          onPress={() => setOverlay(isRecorded ? 'fix' : 'edit')}
        />
        <ListRow
          icon={EyeOff}
          title="Leave this night out"
          description="It stays here, but won’t count towards your usual or reports."
          suffix={
            <Toggle
              accessibilityLabel="Leave this night out"
              isOn={night.isExcluded}
              onChange={(isExcluded) => setNightExcluded(session, night.id, isExcluded)}
            />
          }
        />
        {choices.manual && (
          <ListRow
            isDestructive
            icon={Trash}
            title="Delete your times"
            onPress={() => setOverlay('delete')}
          />
        )}
      </ListSection>
      {overlay === 'fix' && <FixNightSheet nightId={night.id} onClose={closeOverlay} />}
      {overlay === 'edit' && (
        <ManualNightSheet
          nightId={night.id}
          onSaved={(nightId) => navigation.setParams({ nightId })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete your times?"
          message="The times you entered for this night are removed. Its note is kept."
          confirmLabel="Delete times"
          onCancel={closeOverlay}
          onConfirm={() => {
            closeOverlay();
            const isDeleted = deleteManualNight(session, night.id);
            if (isDeleted && !isRecorded) navigation.goBack();
          }}
        />
      )}
    </>
  );
}

/** Says what the user changed, or else the most useful other version of the night. */
function describeChoices(choices: NightChoices): string {
  const { night, recordings, shownRecording, trim, manual } = choices;
  if (trim.start !== null || trim.end !== null) return 'You trimmed it';
  if (night.isCorrected) return `You chose ${night.sourceName}`;
  if (manual && shownRecording) {
    return `You also entered ${formatNightDuration(createManualRecording(manual).summary)}`;
  }
  // A phone's time in bed is already part of a whole watch night.
  const isPhoneRelevant = night.isPartial || !shownRecording;
  const other = recordings.find(
    (item) => item !== shownRecording && (item.summary.source === 'watch' || isPhoneRelevant),
  );
  return other
    ? `${other.summary.sourceName} also recorded ${formatNightDuration(other.summary)}`
    : 'Trim it, or enter your own times';
}
