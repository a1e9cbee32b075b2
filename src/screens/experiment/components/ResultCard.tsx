import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeResult, type ExperimentResult } from '@/domain/experimentResult';
import { formatMetric } from '@/domain/metrics';
import { useLocale } from '@/stores/session/SessionContext';
import { ResultHeadline } from './ResultHeadline';

export function ResultCard({ result }: { result: ExperimentResult }): ReactElement {
  const locale = useLocale();
  const comparison = result.kind === 'compared' ? result.comparison : null;
  return (
    <Card className="gap-3">
      <ResultHeadline result={result} />
      {comparison && (
        <View className="flex-row flex-wrap gap-4">
          <Median
            label="When you did it"
            value={formatMetric(comparison.metric, comparison.taggedMedian, locale)}
          />
          <Median
            label="Before"
            value={formatMetric(comparison.metric, comparison.untaggedMedian, locale)}
          />
        </View>
      )}
      <AppText variant="detail" color="muted">
        {describeResult(result)}
      </AppText>
      {comparison?.strength && (
        <AppText variant="detail" color="muted">
          This shows what went with the change, not what it caused.
        </AppText>
      )}
    </Card>
  );
}

function Median({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="grow">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </View>
  );
}
