import { uniq } from 'es-toolkit/array';
import { escape } from 'es-toolkit/string';
import { formatDate, formatDateRange, formatMonthDay } from '../dateFormat';
import { formatCount, formatNightShare, formatShortClockTime } from '../format';
import type { Locale } from '../locale';
import { RATING_LABELS } from '../notes';
import { MINUTES_PER_DAY, type DateRange } from '../time';
import { BAR_LABEL_OFFSETS, BAR_START_MINUTE, createBarPath, type DiaryBar } from './diaryBar';
import { getNightFigures, hasNight, listNightStatuses, type DiaryEntry } from './diaryEntry';
import { DIARY_STYLE } from './diaryStyle';
import { FIGURES, listDiaryMedians, type FigureField } from './diarySummary';

export type DiaryRow = DiaryEntry & { bar: DiaryBar };

export interface DiaryOptions {
  range: DateRange;
  includesNoteText: boolean;
}

const NOT_MEASURED = '–';
const FIGURE_COLUMNS: { field: FigureField; heading: string; widthPt: number }[] = [
  { field: 'bedMinute', heading: 'Bedtime', widthPt: 40 },
  { field: 'onsetMinute', heading: 'Fell<br>asleep', widthPt: 40 },
  { field: 'latencyMin', heading: 'To fall<br>asleep', widthPt: 31 },
  { field: 'awakenings', heading: 'Awak-<br>enings', widthPt: 31 },
  { field: 'awakeMin', heading: 'Time<br>awake', widthPt: 31 },
  { field: 'upMinute', heading: 'Got up', widthPt: 40 },
  { field: 'timeInBedMin', heading: 'Time<br>in bed', widthPt: 35 },
  { field: 'totalSleepMin', heading: 'Total<br>sleep', widthPt: 38 },
];
const GRID_PATH = [0, 1, 2, 3, 4, 5, 6, 7, 8].map((index) => `M${index * 180} 0v16`).join('');

const FOOTER = `<footer>
<p>${renderKey('asleep')} Asleep, naps included &emsp; ${renderKey('in-bed')} In bed, awake or with sleep not measured &emsp; ${NOT_MEASURED} Not measured</p>
<p>Each bar covers 24 hours from the evening before its date, in local time. Where no bedtime was recorded, “Got up” is the time of waking. Figures at the top are medians, without partial and left-out nights. From a consumer device and the user’s own entries; not a diagnosis.</p>
</footer>`;

/** Returns the printable diary. `rows` has one item for each date of `options.range`. */
export function renderDiary(rows: DiaryRow[], options: DiaryOptions, locale: Locale): string {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Sleep diary</title><style>${DIARY_STYLE}</style></head>
<body>
<header><h1>Sleep diary</h1><p>${escape(describeDiary(rows, options.range, locale))}</p></header>
${renderMedians(rows, locale)}
<table>
${renderHeadings(locale)}
${rows.map((row) => renderRow(row, options.includesNoteText, locale)).join('\n')}
</table>
${FOOTER}
</body>
</html>`;
}

function describeDiary(rows: DiaryRow[], range: DateRange, locale: Locale): string {
  const nights = rows.flatMap(({ night }) => night ?? []);
  const recordedNights = nights.filter(({ origin }) => origin !== 'manual');
  const sourceNames = uniq(recordedNights.map(({ sourceName }) => sourceName)).join(', ');
  const countText = formatNightShare(nights.length, rows.length);
  return [formatDateRange(range, locale), countText, sourceNames].filter(Boolean).join(' · ');
}

function renderMedians(rows: DiaryRow[], locale: Locale): string {
  const items = listDiaryMedians(rows).map(({ field, median, nightCount }) => {
    const { label, format } = FIGURES[field];
    return `<div><b>${format(median, locale)}</b>${label}<small>${formatCount(nightCount, 'night')}</small></div>`;
  });
  return `<section class="medians">${items.join('')}</section>`;
}

function renderHeadings(locale: Locale): string {
  const axisLabels = BAR_LABEL_OFFSETS.map((offset) => {
    const label = formatShortClockTime(BAR_START_MINUTE + offset, locale);
    return `<span style="left:${(offset / MINUTES_PER_DAY) * 100}%">${label}</span>`;
  });
  const figureHeadings = FIGURE_COLUMNS.map(
    ({ heading, widthPt }) => `<th style="width:${widthPt}pt">${heading}</th>`,
  );
  return `<thead><tr>
<th style="width:30pt">Date</th>
<th class="bar"><div class="axis">${axisLabels.join('')}</div></th>
${figureHeadings.join('')}
<th style="width:22pt">Felt</th>
</tr></thead>`;
}

function renderRow(row: DiaryRow, includesNoteText: boolean, locale: Locale): string {
  const { date, bar, rating, noteText } = row;
  const columnCount = FIGURE_COLUMNS.length + 1;
  const noteRow = `<tr><td></td><td class="note" colspan="${columnCount + 1}">${escape(noteText)}</td></tr>`;
  return `<tbody><tr>
<td rowspan="2"><b>${formatDate(date, 'EEE')}</b><br>${formatMonthDay(date, locale)}</td>
<td rowspan="2" class="bar">${renderBar(bar)}</td>
${renderFigureCells(row, locale)}
<td>${rating === null ? NOT_MEASURED : RATING_LABELS[rating - 1]}</td>
</tr>
<tr><td class="remarks" colspan="${columnCount}">${renderRemarks(row)}</td></tr>
${includesNoteText && noteText ? noteRow : ''}</tbody>`;
}

function renderFigureCells(row: DiaryRow, locale: Locale): string {
  const figures = hasNight(row) ? getNightFigures(row) : undefined;
  return FIGURE_COLUMNS.map(({ field }) => {
    const value = figures?.[field] ?? null;
    if (value === null) return `<td>${NOT_MEASURED}</td>`;
    const text = FIGURES[field].format(value, locale);
    return `<td>${field === 'totalSleepMin' ? `<b>${text}</b>` : text}</td>`;
  }).join('');
}

function renderRemarks({ night, tagLabels }: DiaryRow): string {
  const statuses = listNightStatuses(night).map((status) => `<i>${status}</i>`);
  const tags = tagLabels.length > 0 ? [`Tags: ${escape(tagLabels.join(', '))}`] : [];
  return [...statuses, ...tags].join(' · ');
}

function renderBar({ inBed, asleep }: DiaryBar): string {
  return `<svg viewBox="0 0 ${MINUTES_PER_DAY} 16" preserveAspectRatio="none">
<path class="grid" d="${GRID_PATH}"/>
<path class="in-bed" d="${createBarPath(inBed, 2, 12)}"/>
<path class="asleep" d="${createBarPath(asleep, 2, 12)}"/>
</svg>`;
}

function renderKey(className: string): string {
  return `<svg class="key"><rect class="${className}" width="100%" height="100%"/></svg>`;
}
