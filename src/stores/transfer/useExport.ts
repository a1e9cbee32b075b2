import { useEffect, useRef, useState } from 'react';
import { waitForBackfill } from '../health/waitForBackfill';
import { describeWriteFailure } from '../session/commitChange';
import { useSession } from '../session/SessionContext';
import { showError } from '../session/toasts';
import { createRequestedFile, type ExportRequest } from './export.actions';

export type ExportStep =
  | { kind: 'idle' }
  /** A sync is still reading older nights. */
  | { kind: 'waiting' }
  /** `percent` is null until the export reports progress. A PDF reports none. */
  | { kind: 'writing'; percent: number | null }
  | { kind: 'sharing' }
  /** The share sheet of a JSON export has closed, and only the user knows the outcome. */
  | { kind: 'confirming' };

export interface ExportControl {
  step: ExportStep;
  startExport: (request: ExportRequest) => Promise<void>;
  /** Cancels the `waiting` step, or ends the `confirming` step. */
  closeExport: () => void;
}

export function useExport(): ExportControl {
  const session = useSession();
  const [step, setStep] = useState<ExportStep>({ kind: 'idle' });
  const activeRequest = useRef<ExportRequest | null>(null);

  useEffect(
    () => () => {
      activeRequest.current = null;
    },
    [],
  );

  function closeExport(): void {
    activeRequest.current = null;
    setStep({ kind: 'idle' });
  }

  async function writeAndShare(request: ExportRequest): Promise<void> {
    setStep({ kind: 'writing', percent: null });
    const file = await createRequestedFile(session, request, (fraction) =>
      setStep({ kind: 'writing', percent: Math.round(fraction * 100) }),
    );
    setStep({ kind: 'sharing' });
    await file.share();
    if (request.format === 'json') setStep({ kind: 'confirming' });
    else closeExport();
  }

  async function startExport(request: ExportRequest): Promise<void> {
    if (activeRequest.current) return;
    // The copy tells this call from a cancelled one with the same `request`.
    const ownRequest = { ...request };
    activeRequest.current = ownRequest;
    setStep({ kind: 'waiting' });
    await waitForBackfill(session);
    if (activeRequest.current !== ownRequest) return;
    await writeAndShare(request).catch((error) => {
      session.adapters.logger.logError(`Exporting as ${request.format} failed`, error);
      showError('Couldn’t export', describeWriteFailure(error));
      closeExport();
    });
  }

  return { step, startExport, closeExport };
}
