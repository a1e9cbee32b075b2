import type { DiaryOptions } from '@/domain/diary/diaryHtml';
import type { ShareableFile } from '@/lib/files/types';
import type { OnProgress } from '@/lib/scheduling';
import { exportDiary } from '@/services/diary.service';
import { updateSettings } from '@/services/journal/journal';
import { exportCsv } from '@/services/transfer/csvExport.service';
import { exportJournal } from '@/services/transfer/export.service';
import { commitChange } from '../session/commitChange';
import type { Session } from '../session/session';

export type ExportRequest =
  { format: 'json' } | { format: 'csv' } | { format: 'pdf'; options: DiaryOptions };

export function createRequestedFile(
  { adapters: { clock, files }, store }: Session,
  request: ExportRequest,
  onProgress: OnProgress,
): Promise<ShareableFile> {
  const { view } = store.getState();
  switch (request.format) {
    case 'json':
      return exportJournal(view, files, clock.getTime(), onProgress);
    case 'csv':
      return exportCsv(view, files, onProgress);
    case 'pdf':
      return exportDiary(view, files, request.options);
  }
}

/** Records the user's word that the JSON export has been saved. */
export function confirmSavedExport(session: Session): void {
  commitChange(session, (journal, now) => updateSettings(journal, { savedExportAt: now }));
}

export function dismissExportReminder(session: Session): void {
  commitChange(session, (journal, now) =>
    updateSettings(journal, { exportReminderDismissedAt: now }),
  );
}
