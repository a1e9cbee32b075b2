import { useRef, useState } from 'react';
import type { Backup } from '@/services/transfer/backup';
import { previewRestore, readBackup, restoreBackup } from '@/services/transfer/restore.service';
import type { RestorePreview } from '@/services/transfer/restore.service';
import { RestoreFileError } from '@/services/transfer/restoreProblem';
import { getJournal, refreshView } from '../session/session';
import { confirmSuccess } from '../session/commitChange';
import { useSession } from '../session/SessionContext';

const UNREADABLE_MESSAGE = 'This file couldn’t be opened. Save it to this phone, then try again.';
const WRITE_FAILURE_MESSAGE =
  'Only part of the export was restored, and your phone may be out of space. Nothing was lost: free some up, then restore again.';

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
      const file = await session.adapters.files.pickFile();
      if (!file) return;
      const backup = await readBackup(
        file,
        (fraction) => showProgress('reading', fraction),
        signal,
      );
      const preview = await previewRestore(getJournal(session), backup);
      if (!signal.aborted) setStep({ kind: 'previewing', backup, preview });
    } catch (error) {
      const message = error instanceof RestoreFileError ? error.message : UNREADABLE_MESSAGE;
      if (!signal.aborted) setStep({ kind: 'failed', message });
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
    } catch {
      setStep({ kind: 'failed', message: WRITE_FAILURE_MESSAGE });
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
