import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Toggle } from '@/components/ui/forms/Toggle';
import { ListRow, ListSection } from '@/components/ui/List';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import type { Night } from '@/domain/nights/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { deleteManualNight, setNightExcluded } from '@/stores/nights/night.actions';
import { useSession } from '@/stores/session/SessionContext';

interface NightOptionsProps {
  night: Night;
  hasManualEntry: boolean;
}

/** Leaving the night out, and editing or deleting the times that the user entered. */
export function NightOptions({ night, hasManualEntry }: NightOptionsProps): ReactElement {
  const session = useSession();
  const navigation = useRootNavigation();
  const [overlay, setOverlay] = useState<'edit' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <ListSection>
        <ListRow
          title="Leave this night out"
          description="It stays here, but won’t count towards your usual, medians or reports."
          suffix={
            <Toggle
              accessibilityLabel="Leave this night out"
              isOn={night.isExcluded}
              onChange={(isExcluded) => setNightExcluded(session, night.id, isExcluded)}
            />
          }
        />
        {night.origin === 'manual' && (
          <ListRow icon={Pencil} title="Edit your times" onPress={() => setOverlay('edit')} />
        )}
        {hasManualEntry && (
          <ListRow
            isDestructive
            icon={Trash}
            title="Delete your times"
            description={
              night.origin === 'manual'
                ? undefined
                : 'They are kept, but your watch’s record is used instead.'
            }
            onPress={() => setOverlay('delete')}
          />
        )}
      </ListSection>
      {overlay === 'edit' && <ManualNightSheet nightId={night.id} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete your times?"
          message="The times you entered for this night are removed. Its note is kept."
          confirmLabel="Delete times"
          onCancel={closeOverlay}
          onConfirm={() => {
            closeOverlay();
            const isDeleted = deleteManualNight(session, night.id);
            if (isDeleted && night.origin === 'manual') navigation.goBack();
          }}
        />
      )}
    </>
  );
}
