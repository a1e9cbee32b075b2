import { useRef, useState } from 'react';
import type { Backup } from '@/services/transfer/backup';
import { previewRestore, readBackup, restoreBackup } from '@/services/transfer/restore.service';
import type { RestorePreview } from '@/services/transfer/restore.service';
import { RestoreFileError } from '@/services/transfer/restoreProblem';
import { getJournal, refreshView } from '../session/session';
import { confirmSuccess, describeWriteFailure } from '../session/commitChange';
import { useSession } from '../session/SessionContext';

const UNREADABLE_MESSAGE = 'This file couldn’t be opened. Save it to this phone, then try again.';
const PARTIAL_RESTORE_MESSAGE = 'Only part of the export was restored, and nothing was lost.';

export type RestoreStep =
  | { kind: 'idle' }
  | { kind: 'reading' | 'writing'; percent: number }
  | { kind: 'previewing'; backup: Backup; preview: RestorePreview }
  | { kind: 'failed'; message: string };

export interface RestoreControl {
  step: RestoreStep;
  chooseFile: () => Promise<void>;
  confirmRestore: (backup: Backup) => Promise<void>;
  cancelRestore: () => void;
}

export function useRestore(): RestoreControl {
  const session = useSession();
  const { files, logger } = session.adapters;
  const [step, setStep] = useState<RestoreStep>({ kind: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  function showProgress(kind: 'reading' | 'writing', fraction: number): void {
    const percent = Math.round(fraction * 100);
    setStep((current) =>
      current.kind === kind && current.percent === percent ? current : { kind, percent },
    );
  }

  async function chooseFile(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      const file = await files.pickFile();
      if (!file) return;
      showProgress('reading', 0);
      const backup = await readBackup(
        file,
        (fraction) => showProgress('reading', fraction),
        signal,
      );
      const preview = await previewRestore(getJournal(session), backup);
      if (!signal.aborted) setStep({ kind: 'previewing', backup, preview });
    } catch (error) {
      if (signal.aborted) return;
      logger.logError('Reading the export file failed', error);
      const message = error instanceof RestoreFileError ? error.message : UNREADABLE_MESSAGE;
      setStep({ kind: 'failed', message });
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    showProgress('writing', 0);
    try {
      await restoreBackup(getJournal(session), backup, (fraction) =>
        showProgress('writing', fraction),
      );
      setStep({ kind: 'idle' });
      confirmSuccess(session, 'Your journal is restored');
    } catch (error) {
      logger.logError('Writing the restored rows failed', error);
      setStep({
        kind: 'failed',
        message: `${PARTIAL_RESTORE_MESSAGE} ${describeWriteFailure(error)}`,
      });
    } finally {
      refreshView(session);
    }
  }

  function cancelRestore(): void {
    abortController.current?.abort();
    setStep({ kind: 'idle' });
  }

  return { step, chooseFile, confirmRestore, cancelRestore };
}
