import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ExportDialog } from '@/components/export/Export.dialog';
import { ListRow, ListSection } from '@/components/ui/List';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { RestoreDialog } from '@/screens/restore/Restore.dialog';
import { getExportReminderStatus } from '@/services/exportReminder.service';
import { useFirstNightId } from '@/stores/nights/useFirstNightId';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { useMomentText } from '@/stores/session/useMomentText';
import { useSessionState } from '@/stores/session/SessionContext';
import { useExport } from '@/stores/transfer/useExport';
import { useRestore } from '@/stores/transfer/useRestore';
import { EraseDialog } from './Erase.dialog';

/** Export, restore and erase. */
export function DataSection(): ReactElement {
  const navigation = useRootNavigation();
  const exportControl = useExport();
  const { startExport } = exportControl;
  const restore = useRestore();
  const [isErasing, setIsErasing] = useState(false);
  const hasNights = useFirstNightId() !== undefined;
  const exportDescription = useExportDescription();

  return (
    <>
      <ListSection label="Your data stays on this phone">
        <ListRow
          hasChevron
          icon={FileText}
          title="Sleep diary"
          description="A PDF to take to your doctor"
          onPress={() => navigation.navigate('Diary')}
        />
        {hasNights && (
          <ListRow
            icon={FileSpreadsheet}
            title="Export CSV"
            description="One row per night, for a spreadsheet"
            onPress={() => startExport({ format: 'csv' })}
          />
        )}
        <ListRow
          icon={Share}
          title="Export JSON"
          description={exportDescription}
          onPress={() => startExport({ format: 'json' })}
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
      <ExportDialog control={exportControl} />
      <RestoreDialog restore={restore} />
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </>
  );
}

function useExportDescription(): string {
  const savedText = useMomentText(useSessionState((state) => state.settings.savedExportAt));
  const isDue = useJournalQuery(getExportReminderStatus) !== 'notDue';
  if (savedText === null) {
    return isDue ? 'Save a copy to keep your notes safe' : 'Your whole journal, to keep or restore';
  }
  return `You saved a copy ${savedText}${isDue ? '. Save another to keep your newer notes safe.' : ''}`;
}
