import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeCalendarDay, formatDayScore } from '@/components/nights/nightText';
import { Ring } from '@/components/nights/ScoreRing';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/domain/dateFormat';
import type { DateKey } from '@/domain/time';
import { useOpenNight } from '@/navigation/useOpenNight';
import type { CalendarDay } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';

interface WeekStripProps {
  days: CalendarDay[];
  onAddNight: (nightId: DateKey) => void;
}

/** The last seven nights. A day without one offers to add it. */
export function WeekStrip({ days, onAddNight }: WeekStripProps): ReactElement {
  const locale = useLocale();
  const openNight = useOpenNight();
  return (
    <Card className="flex-row gap-0 px-2 py-3">
      {days.map((day) => (
        <Touchable
          key={day.date}
          accessibilityLabel={describeCalendarDay(day, locale)}
          onPress={() => (day.scoredNight ? openNight(day.date) : onAddNight(day.date))}
          className="flex-1 items-center gap-1.5 py-1"
        >
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {formatDate(day.date, 'EEE')}
          </AppText>
          <View className={day.scoredNight?.night.isExcluded ? 'opacity-60' : ''}>
            <Ring
              size={36}
              percent={day.scoredNight?.night.isExcluded ? 0 : (day.scoredNight?.score ?? 0)}
              text={formatDayScore(day)}
            />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}
