import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { writeChangeHeadline } from '@/domain/change/changeText';
import { formatMonthDay } from '@/domain/dateFormat';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { findCurrentChange } from '@/services/change.service';
import { useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { ChangePlot } from './ChangePlot';

/** Today's card for a sustained change. */
export function ChangeCard(): ReactElement | null {
  const change = useJournalQuery(findCurrentChange);
  const locale = useLocale();
  const navigation = useRootNavigation();
  if (!change) return null;

  const since = `Since about ${formatMonthDay(change.since, locale)}`;
  const headline = writeChangeHeadline(change);
  return (
    <Touchable
      accessibilityLabel={`What changed, ${headline}, ${since}`}
      onPress={() => navigation.navigate('Change')}
      className="flex-row items-center gap-2 rounded-3xl bg-surface p-4"
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" color="muted">
          {since}
        </AppText>
        <AppText variant="subheading">{headline}</AppText>
      </View>
      <ChangePlot change={change} width={88} height={40} dotSize={2.5} />
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}
