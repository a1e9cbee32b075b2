import { METRIC_FIELDS } from '@/domain/metrics';
import { getPeriod, PERIOD_KINDS } from '@/domain/periods';
import { getNightDetail } from '@/services/night.service';
import { getTodayOverview } from '@/services/today.service';
import { getReportWithFindings, listReportPeriods } from '@/services/report.service';
import { getTrend } from '@/services/trend.service';
import type { TestPhone } from './TestPhone';

/** Runs the queries behind Today, every Night Detail, Trends and every report. */
export function readScreens(phone: TestPhone) {
  const { view } = phone;
  const month = getPeriod('month', view.today, view.locale);
  return {
    today: getTodayOverview(view),
    nights: phone.listNightIds().map((id) => getNightDetail(view, id)),
    trends: METRIC_FIELDS.map((field) => getTrend(view, field, month)),
    reports: listReportPeriods(view, PERIOD_KINDS, 30).map((period) =>
      getReportWithFindings(view, period),
    ),
  };
}
