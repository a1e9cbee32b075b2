import { useState } from 'react';
import { updateSettings } from '@/services/journal/journal';
import { exportJournal } from '@/services/transfer/export.service';
import { commitChange } from './session';
import { useSession } from './SessionContext';
import { showError } from './toasts';

export interface ExportControl {
  /** The written fraction of the file in whole percent, or null when no export runs. */
  percent: number | null;
  startExport: () => Promise<void>;
}

export function useExport(): ExportControl {
  const session = useSession();
  const [percent, setPercent] = useState<number | null>(null);

  async function startExport(): Promise<void> {
    const { clock, files } = session.services;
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
    } catch {
      showError('Couldn’t export', 'Your phone may be out of space. Your journal is unchanged.');
    }
  }

  return { percent, startExport };
}
