import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { describePartialNight } from '@/components/nights/nightText';
import { Banner } from '@/components/ui/Banner';
import type { Night } from '@/domain/nights/types';
import { PartialNightActions } from './PartialNightActions';

export function PartialNightCard({ night }: { night: Night }): ReactElement | null {
  if (!night.isPartial) return null;
  return (
    <Banner
      icon={CircleQuestionMark}
      title="Only part of the night?"
      message={describePartialNight(night)}
    >
      <PartialNightActions nightId={night.id} />
    </Banner>
  );
}
