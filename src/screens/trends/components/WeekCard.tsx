import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WeekStrip } from '@/components/nights/WeekStrip';
import { Pager, PagerTitle } from '@/components/periods/Pager';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatDateRange } from '@/domain/dateFormat';
import { formatMetric } from '@/domain/metrics';
import type { DateKey } from '@/domain/time';
import type { Trend, TrendPoint, TrendWeek } from '@/domain/trend';
import { useOpenNight } from '@/navigation/useOpenNight';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { listCalendarDays } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { describePoint } from '../trendText';

interface WeekCardProps {
  trend: Trend;
  week: TrendWeek;
  onSelectWeek: (week: TrendWeek) => void;
}

/** The nights of the selected week at full size, each with its score and its value. */
export function WeekCard({ trend, week, onSelectWeek }: WeekCardProps): ReactElement {
  const { field, weeks } = trend;
  const locale = useLocale();
  const openNight = useOpenNight();
  const days = useJournalQuery(listCalendarDays, { start: week.start, end: week.end });
  const [manualNightId, setManualNightId] = useState<DateKey | null>(null);
  const weeksWithPoints = weeks.filter(({ points }) => points.length > 0);

  return (
    <Card>
      <Pager
        unit="week"
        previous={weeksWithPoints.filter(({ start }) => start < week.start).pop() ?? null}
        next={weeksWithPoints.find(({ start }) => start > week.start) ?? null}
        onChange={onSelectWeek}
      >
        <PagerTitle>{formatDateRange(week, locale)}</PagerTitle>
        <AppText variant="caption" color="muted">
          {week.quartiles
            ? `Median ${formatMetric(field, week.quartiles.median, locale)}`
            : 'No median'}
        </AppText>
      </Pager>
      <View className="-mx-3 gap-1">
        <WeekStrip
          days={days}
          onOpenDay={({ date, scoredNight }) =>
            scoredNight ? openNight(date) : setManualNightId(date)
          }
        />
        <View className="flex-row">
          {days.map(({ date }) => (
            <DayValue
              key={date}
              trend={trend}
              point={week.points.find(({ night }) => night.id === date)}
            />
          ))}
        </View>
      </View>
      {manualNightId && (
        <ManualNightSheet isNew nightId={manualNightId} onClose={() => setManualNightId(null)} />
      )}
    </Card>
  );
}

/** "7h05", or "11:38" above "PM", because a column is 40 points wide on a small phone. */
function DayValue({ trend, point }: { trend: Trend; point?: TrendPoint }): ReactElement {
  const locale = useLocale();
  if (!point) return <View className="flex-1" />;
  const text = formatMetric(trend.field, point.value, locale);
  return (
    <AppText
      variant="axis"
      color="muted"
      accessibilityLabel={describePoint(point, trend, locale)}
      className="flex-1 text-center"
    >
      {text.replace(/h (\d+)m/, 'h$1').replace(' ', '\n')}
    </AppText>
  );
}
