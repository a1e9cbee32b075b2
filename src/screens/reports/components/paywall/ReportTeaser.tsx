import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SKY_PANEL_CLASSES } from '@/components/sky/SkyCard';
import { useIsBackfilling } from '@/components/sync/BackfillProgress';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatCount } from '@/domain/format';
import { PERIOD_KINDS } from '@/domain/periods';
import { getReadyReportCount, findLatestReport } from '@/services/reportList.service';
import { useDates, useLocale } from '@/stores/session/SessionContext';
import { useAsyncJournalQuery } from '@/stores/session/useAsyncJournalQuery';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { describeLatestPeriod } from '../../describeReport';

/** The headline of the user's latest report, or a sample while they have none. */
export function ReportTeaser(): ReactElement {
  return useIsBackfilling() ? (
    <SampleTeaser footnote="Your own reports follow once your history is read" />
  ) : (
    <OwnTeaser />
  );
}

function OwnTeaser(): ReactElement {
  const locale = useLocale();
  const { today } = useDates();
  const latest = useJournalQuery(findLatestReport);
  const reportCount = useAsyncJournalQuery(getReadyReportCount, PERIOD_KINDS);
  const countText = reportCount
    ? `${formatCount(reportCount, 'report')} from your nights ${reportCount === 1 ? 'is' : 'are'} waiting`
    : null;

  if (!latest) {
    return <SampleTeaser footnote={countText ?? 'Yours comes after a week of nights'} />;
  }
  return (
    <Teaser
      label={describeLatestPeriod(latest.period, today, locale)}
      headline={latest.headline}
      footnote={countText ?? 'Counting your reports…'}
    />
  );
}

function SampleTeaser({ footnote }: { footnote: string }): ReactElement {
  return (
    <Teaser
      label="Sample, not your nights"
      headline="Earlier starts, longer nights"
      footnote={footnote}
    />
  );
}

function Teaser(props: { label: string; headline: string; footnote: string }): ReactElement {
  return (
    <View accessible className={`${SKY_PANEL_CLASSES} gap-1 p-3.5`}>
      <AppText variant="caption" color="white">
        {props.label}
      </AppText>
      <AppText variant="heading" color="white">
        {props.headline}
      </AppText>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Lock} color="white" size={14} />
        <AppText variant="caption" color="white" className="flex-1">
          {props.footnote}
        </AppText>
      </View>
    </View>
  );
}
