import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { Night } from '@/domain/nights/types';
import { PartialNightActions } from './PartialNightActions';

export function PartialNightCard({ night }: { night: Night }): ReactElement | null {
  if (!night.isPartial) return null;
  const cause =
    night.source === 'watch'
      ? 'Your watch may have stopped early.'
      : 'Your phone may have missed some of it.';
  return (
    <Banner
      icon={CircleQuestionMark}
      title="Only part of the night?"
      message={`${cause} This night won’t count until you say so.`}
    >
      <PartialNightActions nightId={night.id} />
    </Banner>
  );
}
