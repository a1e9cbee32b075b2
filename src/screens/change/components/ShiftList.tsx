import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow, ListSection } from '@/components/ui/List';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { formatWeeklyCount } from '@/domain/change/changeText';
import { capitalize } from '@/domain/format';
import { formatChange, formatMetric, type Tone } from '@/domain/metrics';
import type { ChangeDetail } from '@/services/change.service';
import { useLocale } from '@/stores/session/SessionContext';

export function ShiftList({ figureShifts, tagShifts }: Omit<ChangeDetail, 'change'>): ReactElement {
  const locale = useLocale();
  return (
    <View className="gap-2">
      <ListSection label="What moved with it">
        {figureShifts.map(({ label, field, earlierMedian, difference, tone }) => (
          <ListRow
            key={label}
            title={label}
            description={`Was ${formatMetric(field, earlierMedian, locale)}`}
            suffix={
              difference === 0 ? (
                <AppText variant="detail" color="muted">
                  About the same
                </AppText>
              ) : (
                <ShiftText text={formatChange(field, difference)} tone={tone} />
              )
            }
          />
        ))}
        {tagShifts.map(({ tag, earlierWeeklyCount, recentWeeklyCount }) => (
          <ListRow
            key={tag.id}
            title={tag.label}
            description={`Was ${formatWeeklyCount(earlierWeeklyCount)}`}
            suffix={
              <ShiftText text={capitalize(formatWeeklyCount(recentWeeklyCount))} tone="neutral" />
            }
          />
        ))}
      </ListSection>
      <AppText variant="caption" color="muted" className="px-2">
        This shows what changed at the same time, not what caused it.
      </AppText>
    </View>
  );
}

function ShiftText({ text, tone }: { text: string; tone: Tone }): ReactElement {
  return (
    <AppText
      variant="strong"
      color={tone === 'neutral' ? 'foreground' : TONE_COLORS[tone]}
      className="max-w-[45%] text-right"
    >
      {text}
    </AppText>
  );
}
