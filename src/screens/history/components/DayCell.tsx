import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeCalendarDay, formatDayScore } from '@/components/nights/nightText';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import type { Locale } from '@/domain/locale';
import { hasTagsOrText } from '@/domain/notes';
import type { HistoryDay } from '@/services/history.service';
import { getDayShade } from '../dayShades';

interface DayCellProps {
  day: HistoryDay;
  isFuture: boolean;
  locale: Locale;
  onOpenDay: (day: HistoryDay) => void;
}

export function DayCell({ day, isFuture, locale, onOpenDay }: DayCellProps): ReactElement {
  const { className, textColor } = getDayShade(day);
  const hasNote = hasTagsOrText(day.note);
  // A dot in place of the score would read as the mark of a note.
  const isUnscored = day.scoredNight?.score === null && !day.scoredNight.night.isPartial;
  const dotClassName = textColor === 'accent-foreground' ? 'bg-accent-foreground' : 'bg-foreground';
  return (
    <PlainPressable
      accessibilityLabel={describeCalendarDay(day, locale) + (hasNote ? ', has a note' : '')}
      isDisabled={isFuture && !day.note}
      onPress={() => onOpenDay(day)}
      className={`m-0.5 h-12 items-center justify-center rounded-xl ${className}`}
    >
      <AppText variant="axis" color={textColor}>
        {Number(day.date.slice(8))}
      </AppText>
      {isUnscored ? (
        <View className="py-1">
          <Icon icon={Moon} color="muted" size={14} />
        </View>
      ) : (
        <AppText variant="strong" color={textColor} maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {isFuture ? ' ' : formatDayScore(day)}
        </AppText>
      )}
      {hasNote && (
        <View className={`absolute top-1.5 right-1 size-[5px] rounded-full ${dotClassName}`} />
      )}
    </PlainPressable>
  );
}
