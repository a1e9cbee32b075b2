import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StrengthBadge } from '@/components/findings/StrengthBadge';
import { Heading } from '@/components/ui/AppText';
import { getResultHeadline, type ExperimentResult } from '@/domain/experimentResult';

export function ResultHeadline({ result }: { result: ExperimentResult }): ReactElement {
  const strength = result.kind === 'compared' ? result.comparison.strength : null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Heading className="shrink">{getResultHeadline(result)}</Heading>
      {strength && <StrengthBadge strength={strength} />}
    </View>
  );
}
