import { keyBy } from 'es-toolkit/array';
import { cn } from 'heroui-native/utils';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MonthGrid } from '@/components/periods/MonthGrid';
import { PeriodPager } from '@/components/periods/PeriodPager';
import { AppText, FIXED_SHAPE_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { formatNightDates } from '@/domain/dateFormat';
import type { Tag } from '@/domain/notes';
import { getPeriod } from '@/domain/periods';
import { listTagDays, type TagDay } from '@/services/findings.service';
import { toggleNightTag } from '@/stores/notes/note.actions';
import { useDates, useLocale, usePlayHaptic, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

/** A month in which one tap adds the tag to a night or removes it. */
export function TagCalendar({ tag }: { tag: Tag }): ReactElement {
  const locale = useLocale();
  const { today, tonightId } = useDates();
  const [month, setMonth] = useState(() => getPeriod('month', today, locale));
  const days = useJournalQuery(listTagDays, tag.id, month);
  const daysByDate = keyBy(days, ({ date }) => date);
  const hasUncountedDay = days.some(({ date, isCounted }) => !isCounted && date < tonightId);

  return (
    <Card>
      <PeriodPager period={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        renderDay={(date) => {
          const day = daysByDate[date];
          return day && <DayToggle {...day} tagId={tag.id} isFuture={date > tonightId} />;
        }}
      />
      <AppText variant="caption" color="muted" className="text-center">
        {`Tap a night to add or remove ${tag.label}.\nDates are the mornings you woke up.${hasUncountedDay ? '\nOutlined ones have no sleep to compare.' : ''}`}
      </AppText>
    </Card>
  );
}

function DayToggle(props: TagDay & { tagId: string; isFuture: boolean }): ReactElement {
  const { date, isTagged, isCounted, tagId, isFuture } = props;
  const session = useSession();
  const playHaptic = usePlayHaptic();
  const dates = formatNightDates(date, useLocale());
  const untaggedColor = isFuture ? 'muted' : 'foreground';
  const taggedColor = isCounted ? 'accent-foreground' : 'accent';

  return (
    <PlainPressable
      role="checkbox"
      aria-checked={isTagged}
      accessibilityLabel={isCounted || isFuture ? dates : `${dates}, no sleep to compare`}
      isDisabled={isFuture}
      onPress={() => {
        if (toggleNightTag(session, date, tagId)) playHaptic('selection');
      }}
      className="h-12 items-center justify-center"
    >
      <View
        className={cn(
          'aspect-square w-[90%] max-w-11 items-center justify-center rounded-full',
          isCounted && (isTagged ? 'bg-accent' : 'bg-default'),
          !isCounted && isTagged && 'border-2 border-accent',
          !isCounted && !isTagged && !isFuture && 'border border-muted/40',
        )}
      >
        <AppText
          variant={isFuture ? 'body' : 'label'}
          color={isTagged ? taggedColor : untaggedColor}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    </PlainPressable>
  );
}
