import { useState } from 'react';
import { updateSettings } from '@/services/journal/journal';
import { exportJournal } from '@/services/transfer/export.service';
import { commitChange, describeWriteFailure } from '../session/commitChange';
import { useSession } from '../session/SessionContext';
import { showError } from '../session/toasts';

export interface ExportControl {
  /** The written fraction of the file in whole percent, or null when no export runs. */
  percent: number | null;
  startExport: () => Promise<void>;
}

export function useExport(): ExportControl {
  const session = useSession();
  const [percent, setPercent] = useState<number | null>(null);

  async function startExport(): Promise<void> {
    const { clock, files, logger } = session.adapters;
    setPercent(0);
    try {
      const file = await exportJournal(
        session.store.getState().view,
        files,
        clock.getTime(),
        (fraction) => setPercent(Math.round(fraction * 100)),
      ).finally(() => setPercent(null));
      await file.share();
      commitChange(session, (journal, now) => updateSettings(journal, { lastExportAt: now }));
    } catch (error) {
      logger.logError('Exporting the journal failed', error);
      showError('Couldn’t export', describeWriteFailure(error));
    }
  }

  return { percent, startExport };
}
