import BedDouble from 'lucide-react-native/icons/bed-double';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NightRow } from '@/components/nights/NightRow';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/List';
import { useOpenNight } from '@/navigation/useOpenNight';
import { BedtimeControl } from '@/screens/manual-night/BedtimeControl';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { QuickNightCard } from '@/screens/manual-night/QuickNightCard';
import type { TodayOverview } from '@/services/today.service';
import type { AccessProblem } from '@/stores/health/healthWording';
import { useDates, useSessionState } from '@/stores/session/SessionContext';
import { MissingNightNotice } from './MissingNightNotice';

interface NoNightProps {
  overview: TodayOverview;
  /** Null when access is granted, or needs no explaining here. */
  accessProblem: AccessProblem | null;
}

/** Today without last night: why it is missing, how to add it, and the latest night. */
export function NoNight({ overview, accessProblem }: NoNightProps): ReactElement {
  const openNight = useOpenNight();
  const { lastNightId } = useDates();
  const isInBed = useSessionState(({ settings }) => settings.inBedSince !== null);
  const isReading = useSessionState((state) => state.accessStatus === null && !state.hasSyncFailed);
  const [isAddingNight, setIsAddingNight] = useState(false);
  const { latest, trackingMethod } = overview;

  return (
    <View className="gap-4">
      {!isInBed && (
        <MissingNightNotice
          overview={overview}
          accessProblem={accessProblem}
          isReading={isReading}
        />
      )}
      <BedtimeControl />
      {!isReading && trackingMethod !== 'watch' && <QuickNightCard />}
      {!isReading && trackingMethod === 'watch' && (
        <Button
          variant="tertiary"
          icon={BedDouble}
          label="Add a night yourself"
          onPress={() => setIsAddingNight(true)}
        />
      )}
      {latest && (
        <ListSection label="Your latest night">
          <NightRow
            night={latest.night}
            score={latest.score?.total ?? null}
            note={latest.note}
            onOpenNight={openNight}
          />
        </ListSection>
      )}
      {isAddingNight && (
        <ManualNightSheet isNew nightId={lastNightId} onClose={() => setIsAddingNight(false)} />
      )}
    </View>
  );
}
