import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FIXED_SHAPE_FONT_SCALE, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { RATING_LABELS } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import { findNote } from '@/services/note.service';
import { rateNight } from '@/stores/notes/note.actions';
import { useNoteNightId } from '@/stores/notes/useNoteNightId';
import { usePlayHaptic, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

const FACES: Record<(typeof RATING_LABELS)[number], LucideIcon> = {
  Awful: FaceAngry,
  Poor: FaceFrowning,
  Okay: FaceNeutral,
  Good: FaceSmiling,
  Great: FaceGrinning,
};

/** Rates `nightId` in one tap. A tap on the chosen step removes the rating. */
export function RatingCard({ nightId }: { nightId: DateKey }): ReactElement {
  const session = useSession();
  const playHaptic = usePlayHaptic();
  const rating = useJournalQuery(findNote, nightId)?.rating;
  const title = nightId === useNoteNightId() ? 'How do you feel?' : 'How did you feel on waking?';

  return (
    <Card className="gap-3">
      <Heading>{title}</Heading>
      <View role="radiogroup" accessibilityLabel={title} className="-mx-1 flex-row">
        {RATING_LABELS.map((label, index) => {
          const isSelected = rating === index + 1;
          return (
            <PlainPressable
              key={label}
              role="radio"
              accessibilityLabel={label}
              accessibilityHint={isSelected ? 'Removes your answer' : undefined}
              aria-checked={isSelected}
              onPress={() => {
                playHaptic('selection');
                rateNight(session, nightId, isSelected ? null : index + 1);
              }}
              className="flex-1 items-center gap-1.5"
            >
              <View
                className={cn(
                  'size-12 items-center justify-center rounded-full',
                  isSelected ? 'bg-accent' : 'bg-default',
                )}
              >
                <Icon
                  icon={FACES[label]}
                  size={24}
                  color={isSelected ? 'accent-foreground' : 'foreground'}
                />
              </View>
              <AppText
                variant="caption"
                color={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              >
                {label}
              </AppText>
            </PlainPressable>
          );
        })}
      </View>
    </Card>
  );
}
