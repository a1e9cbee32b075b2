import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWidth } from '@/components/charts/useWidth';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeChangeBasis, writeChangeHeadline } from '@/domain/change/changeText';
import type { SustainedChange } from '@/domain/change/sustainedChange';
import { formatMonthDay } from '@/domain/dateFormat';
import { METRICS } from '@/domain/metrics';
import { useLocale } from '@/stores/session/SessionContext';
import { ChangePlot, getDateFraction } from './ChangePlot';

/** Keeps the label of the change's date clear of the last label. */
const MAX_SINCE_LABEL_FRACTION = 0.76;

export function ChangeChartCard({ change }: { change: SustainedChange }): ReactElement {
  const locale = useLocale();
  const [width, measureWidth] = useWidth();
  const { metric, since, earlierPoints, recentPoints } = change;
  const sinceFraction = getDateFraction(change, since);
  const summary = `${METRICS[metric].label} chart of ${earlierPoints.length} nights before the change and ${recentPoints.length} since`;

  function renderDate(date = since): ReactElement {
    return (
      <AppText variant="axis" color="muted">
        {formatMonthDay(date, locale)}
      </AppText>
    );
  }

  return (
    <Card className="gap-1">
      <AppText variant="display" role="heading">
        {writeChangeHeadline(change)}
      </AppText>
      <AppText variant="detail" color="muted">
        {describeChangeBasis(change, locale)}
      </AppText>
      <View
        accessible
        role="img"
        accessibilityLabel={summary}
        onLayout={measureWidth}
        className="mt-4 gap-3"
      >
        <ChangePlot change={change} width={width} height={150} dotSize={5} />
        <View className="flex-row justify-between">
          {renderDate(earlierPoints[0]?.nightId)}
          {sinceFraction <= MAX_SINCE_LABEL_FRACTION && (
            <View
              className="absolute -ml-10 w-20 items-center"
              style={{ left: sinceFraction * width }}
            >
              {renderDate()}
            </View>
          )}
          {renderDate(recentPoints.at(-1)?.nightId)}
        </View>
      </View>
      <AppText variant="caption" color="muted" className="mt-2">
        Each dot is a night. The lines are medians.
      </AppText>
    </Card>
  );
}
