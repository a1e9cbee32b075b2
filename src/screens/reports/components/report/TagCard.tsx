import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StrengthBadge } from '@/components/findings/StrengthBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { describeFinding, describeNightCounts, STRENGTH_LABELS } from '@/domain/findings';
import type { TagFinding, TagResult } from '@/domain/findings';
import { formatMetric } from '@/domain/metrics';
import { useLocale } from '@/stores/session/SessionContext';
import { LabelledBars } from './LabelledBars';

/** A tag's leading finding with its two medians, and its other findings as lines beneath. */
export function TagCard(props: { result: TagResult; onPress: () => void }): ReactElement | null {
  const locale = useLocale();
  const { tag, findings } = props.result;
  const [leading, ...others] = findings;
  if (!leading) return null;
  const bars = [
    { label: 'With', value: leading.taggedMedian },
    { label: 'Without', value: leading.untaggedMedian, isMuted: true },
  ].map((bar) => ({ ...bar, valueText: formatMetric(leading.metric, bar.value, locale) }));

  return (
    <Touchable
      accessibilityLabel={[`${tag.label}.`, ...findings.map(describeInFull)].join(' ')}
      onPress={props.onPress}
      className="gap-2 rounded-3xl bg-surface p-4"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" className="shrink">
            {tag.label}
          </AppText>
          <StrengthBadge strength={leading.strength} />
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </View>
      <AppText>{describeFinding(leading)}</AppText>
      <LabelledBars bars={bars} />
      <AppText variant="caption" color="muted">
        {describeNightCounts(leading)}
      </AppText>
      {others.map((finding) => (
        <AppText
          key={finding.metric}
          variant="detail"
          color="muted"
          className="mt-1 border-t border-separator pt-3"
        >
          {describeInFull(finding)}
        </AppText>
      ))}
    </Touchable>
  );
}

function describeInFull(finding: TagFinding): string {
  return `${STRENGTH_LABELS[finding.strength]}: ${describeFinding(finding)} ${describeNightCounts(finding)}.`;
}
