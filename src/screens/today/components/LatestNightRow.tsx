import type { ReactElement } from 'react';
import { NightRow } from '@/components/nights/NightRow';
import { ListSection } from '@/components/ui/List';
import { useOpenNight } from '@/navigation/useOpenNight';
import type { NightReview } from '@/services/night.service';

export function LatestNightRow({ review }: { review: NightReview }): ReactElement {
  const openNight = useOpenNight();
  const { night, score, note } = review;
  return (
    <ListSection label="Your latest night">
      <NightRow night={night} score={score?.total ?? null} note={note} onOpenNight={openNight} />
    </ListSection>
  );
}
