import type { DateKey } from '@/domain/time';

/** A week has so few nights that its summary is computed on each read. */
export const STORED_SUMMARY_KINDS = ['month', 'quarter', 'year'] as const;
export type StoredSummaryKind = (typeof STORED_SUMMARY_KINDS)[number];

/** Returns the row id of the period that contains `date`: "2026-12", "2026-Q4" or "2026". */
export function getSummaryKey(kind: StoredSummaryKind, date: DateKey): string {
  const year = date.slice(0, 4);
  const month = date.slice(5, 7);
  if (kind === 'year') return year;
  return kind === 'month' ? `${year}-${month}` : `${year}-Q${Math.ceil(Number(month) / 3)}`;
}
