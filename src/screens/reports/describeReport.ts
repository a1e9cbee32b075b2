import { formatCount } from '@/domain/format';
import type { PeriodKind } from '@/domain/periods';
import type { Report } from '@/domain/reports/report';

const REPORT_NAMES: Record<PeriodKind, string> = {
  week: 'Weekly',
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

/** "Monthly report · 29 nights". */
export function describeReport({ period, nightCount }: Report): string {
  return `${REPORT_NAMES[period.kind]} report · ${formatCount(nightCount, 'night')}`;
}
