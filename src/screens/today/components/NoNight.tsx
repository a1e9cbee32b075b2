import BedDouble from 'lucide-react-native/icons/bed-double';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { BedtimeButton } from '@/screens/manual-night/BedtimeButton';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import { QuickNightCard } from '@/screens/manual-night/QuickNightCard';
import type { TrackingMethod } from '@/services/trackingMethod.service';
import type { AccessProblem } from '@/stores/health/healthWording';
import { useDates, useSessionState } from '@/stores/session/SessionContext';
import { MissingNightNotice } from './MissingNightNotice';

interface NoNightProps {
  trackingMethod: TrackingMethod | null;
  /** Null when access is granted, or needs no explaining here. */
  accessProblem: AccessProblem | null;
}

/** Today without last night: why it is missing, and how to add it. */
export function NoNight({ trackingMethod, accessProblem }: NoNightProps): ReactElement {
  const { lastNightId } = useDates();
  const isReading = useSessionState((state) => state.accessStatus === null && !state.hasSyncFailed);
  const [isAddingNight, setIsAddingNight] = useState(false);

  return (
    <View className="gap-4">
      <MissingNightNotice
        trackingMethod={trackingMethod}
        accessProblem={accessProblem}
        isReading={isReading}
      />
      <BedtimeButton />
      {!isReading && trackingMethod !== 'watch' && <QuickNightCard />}
      {!isReading && trackingMethod === 'watch' && (
        <Button
          variant="tertiary"
          icon={BedDouble}
          label="Add a night yourself"
          onPress={() => setIsAddingNight(true)}
        />
      )}
      {isAddingNight && (
        <ManualNightSheet isNew nightId={lastNightId} onClose={() => setIsAddingNight(false)} />
      )}
    </View>
  );
}
