import { readFile } from 'node:fs/promises';
import { pick } from 'es-toolkit/object';
import type { Night } from '@/domain/nights/types';
import { PERIOD_KINDS } from '@/domain/periods';
import { findScorePart } from '@/domain/score';
import { findChange } from '@/services/change.service';
import { createView, type JournalView } from '@/services/journal/view';
import { reviewNight } from '@/services/night.service';
import { listReportPeriods } from '@/services/report.service';
import { createReportRow, type ReportRow } from '@/services/transfer/exportRows';
import { readBackup, restoreBackup } from '@/services/transfer/restore.service';
import { FakeClock } from '../FakeClock';
import { UK_LOCALE } from '../FakeDevice';
import { createPickedFile } from '../FakeFileAccess';
import { FakeHealthSource } from '../FakeHealthSource';
import { saveNoteFixtures } from '../fixtures/saveNoteFixtures';
import { MemoryStorage } from '../MemoryStorage';
import { openSupportedJournal } from '../openSupportedJournal';
import { syncHealthStore } from '../syncHealthStore';
import type { Launch, SamplesFile } from './samplesFile';

/** Runs the restore and the syncs of `file`, and returns the nights and reports, oldest first. */
export async function replaySamples(
  file: SamplesFile,
): Promise<{ nights: object[]; reports: ReportRow[] }> {
  const storage = new MemoryStorage();
  if (file.restoreFile) await restoreExport(storage, file.restoreFile);
  for (const launch of [...file.earlierSyncs, file]) await syncLaunch(storage, launch);

  const journal = openSupportedJournal(storage);
  saveNoteFixtures(journal, file.notes, file.now);
  const view = createView(journal, new FakeClock(file.now, file.timeZone), UK_LOCALE);
  const nights = journal.nights.listNightIds().flatMap((id) => journal.nights.getNight(id) ?? []);
  const periods = listReportPeriods(view, PERIOD_KINDS, Infinity).reverse();
  return {
    nights: nights.map((night) => describeNight(view, night)),
    reports: periods.map((period) => createReportRow(view, period)),
  };
}

async function restoreExport(storage: MemoryStorage, filePath: string): Promise<void> {
  try {
    const backup = await readBackup(createPickedFile(await readFile(filePath)), () => {});
    await restoreBackup(openSupportedJournal(storage), backup, () => {});
  } catch (cause) {
    throw new Error(`restoreFile: ${String(cause)}`, { cause });
  }
}

async function syncLaunch(storage: MemoryStorage, launch: Launch): Promise<void> {
  const journal = openSupportedJournal(storage);
  const clock = new FakeClock(launch.now, launch.timeZone);
  const health = new FakeHealthSource(launch);
  await health.requestAccess();
  const outcome = await syncHealthStore({ journal, health, clock });
  if (outcome.kind !== 'completed') throw new Error(`Sync ended with ${JSON.stringify(outcome)}`);
}

function describeNight(view: JournalView, night: Night): object {
  const { score, reading } = reviewNight(view, night);
  const change = findChange(view.journal, night.id);
  return {
    ...pick(night, ['id', 'source', 'hasStages', 'isPartial']),
    naps: view.journal.nights.getTimeline(night.id).naps.map(({ start, end }) => ({
      start: new Date(start).toISOString(),
      end: new Date(end).toISOString(),
    })),
    metrics: night.metrics,
    score: score && {
      total: score.total,
      durationPts: findScorePart(score, 'duration')?.points ?? null,
      consistencyPts: findScorePart(score, 'consistency')?.points ?? null,
      interruptionPts: findScorePart(score, 'interruptions')?.points ?? null,
      measuredWeight: score.measuredWeight,
    },
    reading: {
      ...pick(reading, ['headline', 'paragraph', 'baselineNights']),
      tryTonight: reading.tip.text,
      tagSentence: reading.tagSentence?.text ?? null,
    },
    change: change && pick(change, ['metric', 'since', 'difference']),
  };
}
