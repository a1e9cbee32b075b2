import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Bar } from '@/components/ui/ProgressBar';
import { describeFinding, describeNightCounts, type TagFinding } from '@/domain/findings';
import { formatMetric } from '@/domain/metrics';
import { useLocale } from '@/stores/session/SessionContext';

export function FindingCard({ finding }: { finding: TagFinding }): ReactElement {
  const locale = useLocale();
  const { metric, taggedMedian, untaggedMedian } = finding;
  const isStrong = finding.strength === 'strong';
  const groups = [
    { label: 'With', median: taggedMedian, isMuted: false },
    { label: 'Without', median: untaggedMedian, isMuted: true },
  ];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Heading className="shrink">{finding.tagLabel}</Heading>
        <Badge isAccented={isStrong} label={isStrong ? 'Clear pattern' : 'Early sign'} />
      </View>
      <AppText>{describeFinding(finding)}</AppText>
      {groups.map(({ label, median, isMuted }) => (
        <View key={label} accessible className="flex-row items-center gap-2">
          <AppText variant="caption" color="muted" className="min-w-14">
            {label}
          </AppText>
          <View className="flex-1">
            <Bar isMuted={isMuted} fraction={median / Math.max(taggedMedian, untaggedMedian)} />
          </View>
          <AppText variant="strong" className="min-w-14 text-right text-sm">
            {formatMetric(metric, median, locale)}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {describeNightCounts(finding)}
      </AppText>
    </Card>
  );
}
