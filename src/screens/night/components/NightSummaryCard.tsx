import { compact } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getNightStatus } from '@/components/nights/nightStatus';
import { formatNightDuration } from '@/components/nights/nightText';
import { AppText, SINGLE_LINE_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatNightTime } from '@/domain/dateFormat';
import { formatCount, formatDuration } from '@/domain/format';
import { getCoveredMinutes } from '@/domain/intervals';
import type { Locale } from '@/domain/locale';
import { getNightBreakdown } from '@/domain/nightBreakdown';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { describeNightScore, NightScoreRing } from '@/screens/score/components/NightScoreRing';
import type { NightDetail } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';

export function NightSummaryCard({ detail }: { detail: NightDetail }): ReactElement {
  const navigation = useRootNavigation();
  const locale = useLocale();
  const { night } = detail;
  const duration = formatNightDuration(night);
  const status = getNightStatus(night);
  const caption = status ?? describeNaps(detail, locale) ?? detail.reading.headline;
  const figures = listFigures(detail, locale);

  return (
    <Card className="gap-0 p-0">
      <Touchable
        accessibilityLabel={`${describeNightScore(detail)}, ${duration}, ${caption}`}
        accessibilityHint="Shows how the score is made"
        onPress={() => navigation.navigate('ScoreDetail', { nightId: night.id })}
        className="flex-row items-center gap-4 p-4"
      >
        <NightScoreRing size={72} review={detail} />
        <View className="flex-1">
          <AppText variant="display" maxFontSizeMultiplier={SINGLE_LINE_FONT_SCALE}>
            {duration.replace('in bed', 'in\u00A0bed')}
          </AppText>
          <AppText variant="detail" color={status ? 'warning' : 'muted'}>
            {caption}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Touchable>
      {figures.length > 0 && (
        <View className="mx-4 flex-row flex-wrap gap-x-3 gap-y-2 border-t border-separator pt-3 pb-4">
          {figures.map(([label, value]) => (
            <View key={label} accessible accessibilityLabel={`${label}, ${value}`} className="grow">
              <AppText variant="subheading">{value}</AppText>
              <AppText variant="caption" color="muted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function describeNaps({ night, timeline: { naps } }: NightDetail, locale: Locale): string | null {
  const [firstNap] = naps;
  if (!firstNap) return null;
  const duration = formatDuration(getCoveredMinutes(naps));
  return naps.length === 1
    ? `and a nap of ${duration} at ${formatNightTime(firstNap.start, night, locale)}`
    : `and ${duration} in ${formatCount(naps.length, 'nap')}`;
}

/** Returns labels and values. Without recorded time in bed, the times of sleep take its place. */
function listFigures({ night, timeline }: NightDetail, locale: Locale): [string, string][] {
  const { sleepOnset, finalWake } = night;
  if (night.isPartial || sleepOnset === null || finalWake === null) return [];
  const { latencyMin, awakeMin, efficiencyPercent } = getNightBreakdown(night, timeline);
  return compact<[string, string] | false>([
    latencyMin === null
      ? ['Fell asleep', formatNightTime(sleepOnset, night, locale)]
      : ['To fall asleep', formatDuration(latencyMin)],
    awakeMin !== null && ['Awake', formatDuration(awakeMin)],
    efficiencyPercent === null
      ? ['Woke up', formatNightTime(finalWake, night, locale)]
      : ['Asleep in bed', `${Math.round(efficiencyPercent)}%`],
  ]);
}
