import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatMetric } from '@/domain/metrics';
import { formatPeriod, type CalendarPeriod } from '@/domain/periods';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { getReport } from '@/services/report.service';
import { useLocale } from '@/stores/session/SessionContext';
import { describeReport } from '../describeReport';

export const ReportRow = memo(function ReportRow(period: CalendarPeriod): ReactElement {
  const locale = useLocale();
  const navigation = useRootNavigation();
  const report = useJournalQuery(getReport, period);
  const title = formatPeriod(period, locale);
  const isReady = report.status === 'ready';
  const median = report.medians[report.durationField];

  return (
    <Touchable
      accessibilityLabel={`${title}, ${describeReport(report)}, ${report.headline}`}
      onPress={() => navigation.navigate('Report', { period: report.period })}
      className="flex-row items-center gap-2 rounded-3xl bg-surface p-4"
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" color={isReady && period.kind !== 'week' ? 'accent' : 'muted'}>
          {describeReport(report)}
        </AppText>
        <AppText variant="heading" className="text-[17px]">
          {title}
        </AppText>
        <AppText variant="detail" color="muted">
          {isReady && median !== null
            ? `${formatMetric(report.durationField, median, locale)} · ${report.headline}`
            : report.headline}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
});
