import type { ReactElement } from 'react';
import { ComparisonPlot } from '@/components/findings/ComparisonPlot';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeResult, type ExperimentResult } from '@/domain/experimentResult';
import { ResultHeadline } from './ResultHeadline';

export function ResultCard({ result }: { result: ExperimentResult }): ReactElement {
  return (
    <Card>
      <ResultHeadline result={result} />
      {result.kind === 'compared' && (
        <ComparisonPlot
          comparison={result.comparison}
          taggedNights={result.yesNights}
          untaggedNights={result.earlierNights}
          taggedLabel="Did it"
          untaggedLabel="Before"
        />
      )}
      <AppText variant="detail">{describeResult(result)}</AppText>
      {result.kind === 'compared' && (
        <AppText variant="caption" color="muted">
          Each dot is a night. This shows what went with the change, not what it caused.
        </AppText>
      )}
    </Card>
  );
}
