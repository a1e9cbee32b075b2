import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkyCard } from '@/components/sky/SkyCard';
import { PLAIN_SKY } from '@/components/sky/skyPalette';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Report } from '@/domain/reports/report';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useDates, useLocale } from '@/stores/session/SessionContext';
import { describeLatestPeriod } from '../../describeReport';

export function LatestReportCard({ report }: { report: Report }): ReactElement {
  const { period, headline, shortSummary } = report;
  const navigation = useRootNavigation();
  const label = describeLatestPeriod(period, useDates().today, useLocale());
  return (
    <Touchable
      accessibilityLabel={`${label}, ${headline}. ${shortSummary}`}
      onPress={() => navigation.navigate('Report', { period })}
    >
      <SkyCard sky={PLAIN_SKY} className="gap-2.5 p-5">
        <View className="flex-row items-center gap-2">
          <AppText variant="detail" color="white" className="flex-1">
            {label}
          </AppText>
          <Icon icon={ChevronRight} color="white" size={18} />
        </View>
        <AppText variant="headline" color="white">
          {headline}
        </AppText>
        <AppText color="white">{shortSummary}</AppText>
      </SkyCard>
    </Touchable>
  );
}
