import type { ReactElement } from 'react';
import { DotPlot, type DotRow } from '@/components/findings/DotPlot';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatClockTime } from '@/domain/format';
import { METRICS } from '@/domain/metrics';
import { describeRegularity, REGULAR_RANGE_MIN } from '@/domain/reports/regularity';
import type { Regularity, TimeSpread } from '@/domain/reports/regularity';
import { WAKE_LABELS } from '@/domain/wakeTime';
import { useLocale } from '@/stores/session/SessionContext';

export function RegularityCard({ regularity }: { regularity: Regularity }): ReactElement {
  const locale = useLocale();
  const description = describeRegularity(regularity, locale);

  function createRow(label: string, { median, offsets }: TimeSpread): DotRow {
    const medianText = formatClockTime(median, locale);
    return { label, values: offsets, median: 0, medianText, color: 'accent' };
  }

  return (
    <Card className="gap-2.5">
      <Heading>How regular you were</Heading>
      <AppText variant="callout">{description}</AppText>
      <DotPlot
        accessibilityLabel={`Spread of your times. ${description}`}
        rows={[
          createRow(METRICS[regularity.onsetField].label, regularity.onset),
          createRow(WAKE_LABELS[regularity.onsetField], regularity.wake),
        ]}
        band={{ min: -REGULAR_RANGE_MIN, max: REGULAR_RANGE_MIN }}
      />
      <AppText variant="caption" color="muted">
        {`Each dot is a night. The band is ±${REGULAR_RANGE_MIN} minutes.`}
      </AppText>
    </Card>
  );
}
