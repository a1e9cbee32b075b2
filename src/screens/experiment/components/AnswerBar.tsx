import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countAnswers, EXPERIMENT_NIGHT_COUNT, type ExperimentNight } from '@/domain/experiment';

/** One mark a night. A no is thinner than a yes, so that the two differ in more than colour. */
export function AnswerBar({ nights }: { nights: readonly ExperimentNight[] }): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${describeAnswers(nights)}, of ${EXPERIMENT_NIGHT_COUNT} nights`}
      className="flex-row items-center gap-1"
    >
      {Array.from({ length: EXPERIMENT_NIGHT_COUNT }, (_, index) => (
        <View
          key={index}
          className={`flex-1 rounded-full ${getMarkClasses(nights[index]?.answer ?? null)}`}
        />
      ))}
    </View>
  );
}

/** "4 yes, 1 no". */
export function describeAnswers(nights: readonly ExperimentNight[]): string {
  return `${countAnswers(nights, true)} yes, ${countAnswers(nights, false)} no`;
}

function getMarkClasses(answer: boolean | null): string {
  if (answer === null) return 'h-2 bg-default';
  return answer ? 'h-2 bg-accent' : 'h-1 bg-muted';
}
