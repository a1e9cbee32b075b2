import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ListRow, ListSection } from '@/components/ui/List';
import { AppDialog } from '@/components/ui/overlays/AppDialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RestoreDialog } from '@/screens/restore/Restore.dialog';
import { useMomentText } from '@/stores/session/useMomentText';
import { useSessionState } from '@/stores/session/SessionContext';
import { useExport } from '@/stores/transfer/useExport';
import { useRestore } from '@/stores/transfer/useRestore';
import { EraseDialog } from './Erase.dialog';

/** Export, restore and erase. */
export function DataSection(): ReactElement {
  const { percent, startExport } = useExport();
  const restore = useRestore();
  const [isErasing, setIsErasing] = useState(false);
  const lastExportText = useMomentText(useSessionState((state) => state.settings.lastExportAt));

  return (
    <>
      <ListSection label="Your data stays on this phone">
        <ListRow
          icon={Share}
          title="Export JSON"
          description={lastExportText ? `Last exported ${lastExportText}` : 'Never exported'}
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
