import { pick } from 'es-toolkit/object';
import type { Night } from '@/domain/nights/types';
import { PERIOD_KINDS } from '@/domain/periods';
import { findScorePart } from '@/domain/score';
import { createView, type JournalView } from '@/services/journal/view';
import { reviewNight } from '@/services/night.service';
import { listReportPeriods } from '@/services/report.service';
import { syncHealthStore } from '@/services/sync/sync.service';
import { createReportRow, type ReportRow } from '@/services/transfer/exportRows';
import { createFakeAdapters } from '../createFakeAdapters';
import { FakeClock } from '../FakeClock';
import { UK_LOCALE } from '../FakeDevice';
import { saveNoteFixtures } from '../fixtures/saveNoteFixtures';
import { openSupportedJournal } from '../openSupportedJournal';
import type { SamplesFile } from './samplesFile';

/** Runs the app's first sync on `file`, and returns its nights and reports, oldest first. */
export async function replaySamples(
  file: SamplesFile,
): Promise<{ nights: object[]; reports: ReportRow[] }> {
  const { clock, health, storage } = createFakeAdapters(
    new FakeClock(file.now, file.timeZone),
    file,
  );
  const journal = openSupportedJournal(storage);
  await health.requestAccess();
  const outcome = await syncHealthStore({ journal, health, clock }, 'incremental', () => {});
  if (outcome.kind !== 'completed') throw new Error(`Sync ended with ${JSON.stringify(outcome)}`);
  saveNoteFixtures(journal, file.notes, file.now);

  const view = createView(journal, clock, UK_LOCALE);
  const nights = journal.nights.listNightIds().flatMap((id) => journal.nights.getNight(id) ?? []);
  const periods = listReportPeriods(view, PERIOD_KINDS, Infinity).reverse();
  return {
    nights: nights.map((night) => describeNight(view, night)),
    reports: periods.map((period) => createReportRow(view, period)),
  };
}

function describeNight(view: JournalView, night: Night): object {
  const { score, reading } = reviewNight(view, night);
  return {
    ...pick(night, ['id', 'source', 'hasStages', 'metrics']),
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
    },
  };
}
