import type { LucideIcon } from 'lucide-react-native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { ListRow, ListSection } from '@/components/ui/List';
import { formatDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/format';
import type { DurationField } from '@/domain/metrics';
import { getPeriod } from '@/domain/periods';
import type { MonthExtremes, MonthFigure } from '@/domain/reports/months';
import { formatLabelledDuration } from '@/domain/reports/phrases';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useLocale } from '@/stores/session/SessionContext';

/** The months with the longest and the shortest nights. Each row opens that month's report. */
export function MonthsSection(props: MonthExtremes & { field: DurationField }): ReactElement {
  const locale = useLocale();
  const navigation = useRootNavigation();

  function renderRow(name: string, icon: LucideIcon, month: MonthFigure): ReactElement {
    const { start, median, nightCount } = month;
    return (
      <ListRow
        hasChevron
        icon={icon}
        title={`${name} month: ${formatDate(start, 'MMMM')}`}
        description={`Typically ${formatLabelledDuration(props.field, median)} · ${formatCount(nightCount, 'night')}`}
        onPress={() => navigation.push('Report', { period: getPeriod('month', start, locale) })}
      />
    );
  }

  return (
    <ListSection label="Months, by length of night">
      {renderRow('Best', TrendingUp, props.best)}
      {renderRow('Hardest', TrendingDown, props.hardest)}
    </ListSection>
  );
}
