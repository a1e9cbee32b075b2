import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { formatChange, formatMetric, getChangeTone } from '@/domain/metrics';
import type { TrendOverview } from '@/services/trend.service';
import { useLocale } from '@/stores/session/SessionContext';
import { describeMedianSpan, formatMedianBasis } from '../trendText';

/** The median, the nights behind it and its change. */
export function TrendHeadline({ trend }: { trend: TrendOverview }): ReactElement {
  const locale = useLocale();
  const { field, summary, change } = trend;
  if (!summary) {
    return (
      <AppText variant="detail" color="muted">
        No median, because these nights are partial or left out.
      </AppText>
    );
  }

  const timesText = summary.isScattered
    ? 'Your times varied too widely for one to be typical'
    : describeMedianSpan(summary, field, locale);
  return (
    <View accessible>
      <AppText variant="hero">{formatMetric(field, summary.median, locale)}</AppText>
      <AppText variant="detail" color="muted">
        {formatMedianBasis(summary)}
      </AppText>
      {change && (
        <AppText variant="detail" color={TONE_COLORS[getChangeTone(field, change.difference)]}>
          {change.difference === 0
            ? `The same as ${change.periodName}`
            : `${formatChange(field, change.difference)} than ${change.periodName}`}
        </AppText>
      )}
      {timesText && (
        <AppText variant="detail" color="muted">
          {timesText}
        </AppText>
      )}
    </View>
  );
}
