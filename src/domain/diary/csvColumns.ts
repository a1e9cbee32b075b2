import { getNightUtcOffsetMin } from '../dateFormat';
import { getCoveredMinutes } from '../intervals';
import type { Night } from '../nights/types';
import { MINUTE_MS } from '../time';
import { getNightFigures, listNightStatuses, type MeasuredEntry } from './diaryEntry';

/** Null is an empty cell. */
type CsvCell = string | number | null;

/** Returns one night's cells by their column headings, in column order. */
export function createCsvRow(entry: MeasuredEntry, score: number | null): Record<string, CsvCell> {
  const { night, timeline } = entry;
  const figures = getNightFigures(entry);
  const isInBedKnown = figures.timeInBedMin !== null;
  return {
    Date: entry.date,
    Bedtime: formatLocalTime(isInBedKnown ? night.inBedStart : null, night),
    'Fell asleep': formatLocalTime(night.sleepOnset, night),
    'Woke up': formatLocalTime(night.finalWake, night),
    'Got up': formatLocalTime(isInBedKnown ? night.inBedEnd : null, night),
    'UTC offset (min)': night.utcOffsetMin,
    'Time in bed (min)': roundFigure(figures.timeInBedMin),
    'Total sleep (min)': roundFigure(figures.totalSleepMin),
    'Deep sleep (min)': roundFigure(night.metrics.deepMin),
    'REM sleep (min)': roundFigure(night.metrics.remMin),
    'Time to fall asleep (min)': roundFigure(figures.latencyMin),
    Awakenings: figures.awakenings,
    'Time awake (min)': roundFigure(figures.awakeMin),
    'Asleep in bed (%)': roundFigure(figures.efficiencyPercent),
    'Naps (min)': timeline.naps.length > 0 ? roundFigure(getCoveredMinutes(timeline.naps)) : null,
    'Lowest heart rate (bpm)': roundFigure(night.metrics.hrLowBpm),
    Score: score,
    'Felt (1-5)': entry.rating,
    Source: night.origin === 'manual' ? null : night.sourceName,
    Status: listNightStatuses(night).join(', '),
    Tags: entry.tagLabels.join(', '),
    Note: entry.noteText,
  };
}

/** Whole numbers need no decimal separator, which differs between spreadsheet locales. */
function roundFigure(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

/** "2026-03-09 23:10", which spreadsheets read as a date and time. */
function formatLocalTime(time: number | null, night: Night): string | null {
  if (time === null) return null;
  const localMinutes = Math.round(time / MINUTE_MS) + getNightUtcOffsetMin(time, night);
  return new Date(localMinutes * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');
}
