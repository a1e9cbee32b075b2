import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BottomAxis, SideAxis } from '@/components/charts/AxisLabels';
import { Legend } from '@/components/charts/Legend';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useColor } from '@/components/ui/useColor';
import { formatDateRange, formatMonthDay } from '@/domain/dateFormat';
import { BAR_LABEL_OFFSETS, BAR_START_MINUTE, createBarPath } from '@/domain/diary/diaryBar';
import type { DiaryBar } from '@/domain/diary/diaryBar';
import { formatNightShare, formatShortClockTime } from '@/domain/format';
import { countDates, MINUTES_PER_DAY, type DateRange } from '@/domain/time';
import type { DiaryPreview } from '@/services/diary.service';
import { useLocale } from '@/stores/session/SessionContext';

const ROW_HEIGHT = 16;
const BAR_HEIGHT = 10;
const DATE_AXIS_WIDTH = 48;
const LEGEND_ITEMS = [
  { label: 'Asleep', className: 'bg-accent' },
  { label: 'In bed', className: 'bg-muted/50' },
];

interface DiaryPreviewCardProps {
  range: DateRange;
  preview: DiaryPreview;
}

export function DiaryPreviewCard({ range, preview }: DiaryPreviewCardProps): ReactElement {
  const locale = useLocale();
  const { nightCount, rows } = preview;
  const dateCount = countDates(range);
  const height = rows.length * ROW_HEIGHT;
  const countText = formatNightShare(nightCount, dateCount);
  const dateLabels = rows.map(({ date }, index) => ({
    fraction: (index + 0.5) / rows.length,
    label: formatMonthDay(date, locale),
  }));
  const timeLabels = BAR_LABEL_OFFSETS.map((offset) => ({
    fraction: offset / MINUTES_PER_DAY,
    label: formatShortClockTime(BAR_START_MINUTE + offset, locale),
  }));

  function createPath(part: keyof DiaryBar): string {
    const inset = (ROW_HEIGHT - BAR_HEIGHT) / 2;
    return rows
      .map(({ bar }, index) => createBarPath(bar[part], index * ROW_HEIGHT + inset, BAR_HEIGHT))
      .join('');
  }

  return (
    <Card className="gap-3">
      <View>
        <Heading>{formatDateRange(range, locale)}</Heading>
        <AppText variant="detail" color="muted">
          {rows.length < dateCount ? `${countText}, the last ${rows.length} shown here` : countText}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        accessibilityLabel={`Preview of the diary, ${countText}, with a 24-hour bar for each`}
        className="flex-row"
      >
        <SideAxis labels={dateLabels} width={DATE_AXIS_WIDTH} height={height} align="left" />
        <View className="flex-1">
          <Svg
            height={height}
            width="100%"
            viewBox={`0 0 ${MINUTES_PER_DAY} ${height}`}
            preserveAspectRatio="none"
          >
            <Path
              d={BAR_LABEL_OFFSETS.map((offset) => `M${offset} 0v${height}`).join('')}
              stroke={useColor('separator')}
              strokeWidth={5}
            />
            <Path d={createPath('inBed')} fill={useColor('muted')} fillOpacity={0.5} />
            <Path d={createPath('asleep')} fill={useColor('accent')} />
          </Svg>
          <BottomAxis labels={timeLabels} />
        </View>
      </View>
      <Legend items={LEGEND_ITEMS} />
    </Card>
  );
}
