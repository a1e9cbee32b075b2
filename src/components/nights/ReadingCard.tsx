import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { describeNightCounts, STRENGTH_LABELS } from '@/domain/findings';
import type { TagSentence } from '@/domain/reading/tagSentence';
import type { TextRun } from '@/domain/reading/textRuns';
import type { NightReview } from '@/services/night.service';
import { AppText, Heading } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, IconTile } from '../ui/Icon';
import { keepFiguresTogether } from '../ui/keepFiguresTogether';
import { PlainPressable } from '../ui/PlainPressable';

interface ReadingCardProps {
  review: NightReview;
  title?: string;
  onOpenTag: (tagId: string) => void;
}

/** A night's paragraph, and beneath it the sentence on its tags. */
export function ReadingCard({ review, title, onOpenTag }: ReadingCardProps): ReactElement {
  const { paragraphRuns, tagSentence } = review.reading;
  return (
    <Card className="gap-3">
      {title && <Heading>{title}</Heading>}
      <RunText runs={paragraphRuns} variant="body" />
      {tagSentence && <TagRow sentence={tagSentence} onOpenTag={onOpenTag} />}
    </Card>
  );
}

interface TagRowProps extends Pick<ReadingCardProps, 'onOpenTag'> {
  sentence: TagSentence;
}

function TagRow({ sentence, onOpenTag }: TagRowProps): ReactElement {
  const { text, runs, tagId, finding } = sentence;
  const basis = finding && `${STRENGTH_LABELS[finding.strength]} · ${describeNightCounts(finding)}`;
  return (
    <PlainPressable
      accessibilityLabel={basis ? `${text} ${basis}` : text}
      accessibilityHint="Opens the tag"
      onPress={() => onOpenTag(tagId)}
      className="flex-row items-center gap-3 border-t border-separator pt-3"
    >
      <IconTile icon={TagIcon} />
      <View className="flex-1 gap-0.5">
        <RunText runs={runs} variant="detail" />
        {basis && (
          <AppText variant="footnote" color="muted">
            {basis}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </PlainPressable>
  );
}

function RunText({ runs, variant }: { runs: TextRun[]; variant: 'body' | 'detail' }): ReactElement {
  return (
    <AppText variant={variant}>
      {runs.map(({ text, isBold }, index) =>
        isBold ? (
          <Text key={index} className="font-bold">
            {keepFiguresTogether(text)}
          </Text>
        ) : (
          keepFiguresTogether(text)
        ),
      )}
    </AppText>
  );
}
