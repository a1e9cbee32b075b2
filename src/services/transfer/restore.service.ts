import { countBy } from 'es-toolkit/array';
import type { PickedFile } from '@/lib/files/types';
import { processInBatches, type OnProgress } from '@/lib/scheduling';
import type { Journal } from '../journal/journal';
import { assembleBackup, type Backup } from './backup';
import { parseExportFile } from './parseExportFile';
import { listRestoreSteps, type RestoreEffect } from './restoreSteps';

/** Sized for the slowest step, which merges a night that is on both sides. */
const STEP_BATCH_SIZE = 25;

/** How often a restore would have each effect. */
export type RestorePreview = Partial<Record<RestoreEffect, number>>;

/** Validates the whole of `file`, and closes it. Writes nothing. */
export async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
  signal?: AbortSignal,
): Promise<Backup> {
  try {
    return await assembleBackup(await parseExportFile(file, onProgress, signal));
  } finally {
    file.close();
  }
}

export async function previewRestore(journal: Journal, backup: Backup): Promise<RestorePreview> {
  const effects: RestoreEffect[] = [];
  await processInBatches(listRestoreSteps(journal, backup), STEP_BATCH_SIZE, (batch) => {
    for (const planChange of batch) effects.push(...planChange().effects);
  });
  return countBy(effects, (effect) => effect);
}

/** Merges `backup` into `journal`. Running it again, also after an interruption, is safe. */
export async function restoreBackup(
  journal: Journal,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> {
  const steps = listRestoreSteps(journal, backup);
  let finishedCount = 0;
  await processInBatches(steps, STEP_BATCH_SIZE, (batch) => {
    for (const planChange of batch) planChange().writeRows?.();
    finishedCount += batch.length;
    onProgress(finishedCount / steps.length);
  });
}
