import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/forms/ChoiceChip';
import type { ExperimentNight } from '@/domain/experiment';
import type { ExperimentReview } from '@/services/experiment.service';
import { answerNight } from '@/stores/experiments/experiment.actions';
import { useSession } from '@/stores/session/SessionContext';

interface AnswerRowProps {
  experiment: ExperimentReview;
  night: ExperimentNight;
  question: string;
}

/** Asks about one night. A tap on the chosen answer removes it. */
export function AnswerRow({ experiment, night, question }: AnswerRowProps): ReactElement {
  const session = useSession();
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-1">
      <AppText variant="detail">{question}</AppText>
      {night.hasAvoidedTag && experiment.avoidedTag ? (
        <AppText variant="detail" color="muted" className="shrink">
          {`No, tagged ${experiment.avoidedTag.label}`}
        </AppText>
      ) : (
        <View role="radiogroup" accessibilityLabel={question} className="flex-row gap-1.5">
          {[true, false].map((answer) => (
            <ChoiceChip
              key={String(answer)}
              role="radio"
              label={answer ? 'Yes' : 'No'}
              isSelected={night.answer === answer}
              onPress={() =>
                answerNight(
                  session,
                  experiment.id,
                  night.nightId,
                  night.answer === answer ? null : answer,
                )
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}
