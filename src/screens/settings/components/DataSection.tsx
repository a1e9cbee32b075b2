import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { AppDialog } from '@/components/overlays/AppDialog';
import { ProgressBar } from '@/components/ProgressBar';
import { formatCount } from '@/domain/format';
import { RestoreDialog } from '@/screens/restore/Restore.dialog';
import { useMomentText, useNightCount } from '@/stores/queries';
import { useAppState } from '@/stores/SessionContext';
import { useExport } from '@/stores/useExport';
import { useRestore } from '@/stores/useRestore';
import { EraseDialog } from './Erase.dialog';

/** Export, restore and erase. */
export function DataSection(): ReactElement {
  const { percent, startExport } = useExport();
  const restore = useRestore();
  const [isErasing, setIsErasing] = useState(false);
  const lastExportText = useMomentText(useAppState((state) => state.settings.lastExportAt));
  const nightsText = formatCount(useNightCount(), 'night');

  return (
    <>
      <ListSection label="Your data stays on this phone">
        <ListRow
          icon={Share}
          title="Export JSON"
          description={`${nightsText} · ${lastExportText ? `Last exported ${lastExportText}` : 'Never exported'}`}
          onPress={startExport}
        />
        <ListRow
          icon={ArchiveRestore}
          title="Restore from an export"
          onPress={restore.chooseFile}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title="Erase all data"
          onPress={() => setIsErasing(true)}
        />
      </ListSection>
      {percent !== null && (
        <AppDialog title="Preparing your export" message="The share sheet opens when it is ready.">
          <ProgressBar accessibilityLabel="Preparing your export" percent={percent} />
        </AppDialog>
      )}
      <RestoreDialog restore={restore} />
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </>
  );
}
