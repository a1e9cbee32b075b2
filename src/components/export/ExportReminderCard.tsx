import type { ReactElement } from 'react';
import Share from 'lucide-react-native/icons/share';
import { getExportReminderStatus } from '@/services/exportReminder.service';
import { useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { dismissExportReminder } from '@/stores/transfer/export.actions';
import { useExport } from '@/stores/transfer/useExport';
import { View } from 'react-native';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ExportDialog } from './Export.dialog';

/** Offers an export once 30 notes are newer than the last saved one. Otherwise null. */
export function ExportReminderCard(): ReactElement | null {
  const session = useSession();
  const exportControl = useExport();
  if (useJournalQuery(getExportReminderStatus) !== 'due') return null;
  return (
    <Banner
      icon={Share}
      title="Keep your notes safe"
      message="Your notes stay on this phone, outside cloud backups. An export brings them back if you lose it."
    >
      <View>
        <Button
          variant="tertiary"
          label="Save an export"
          onPress={() => exportControl.startExport({ format: 'json' })}
        />
        <Button variant="text" label="Not now" onPress={() => dismissExportReminder(session)} />
      </View>
      <ExportDialog control={exportControl} />
    </Banner>
  );
}
