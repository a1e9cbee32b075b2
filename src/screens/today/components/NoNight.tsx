import BedDouble from 'lucide-react-native/icons/bed-double';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SkyCard } from '@/components/sky/SkyCard';
import { NIGHT_SKY } from '@/components/sky/skyPalette';
import {
  describeAccessProblem,
  useHealthWording,
  type AccessProblem,
} from '@/stores/health/healthWording';
import { useSessionState, useSession } from '@/stores/session/SessionContext';
import { startSync } from '@/stores/health/sync.actions';
import { resolveAccessProblem } from '@/stores/health/healthAccess.actions';

interface NoNightProps {
  /** Null when access is granted, or when a banner already explains it. */
  accessProblem: AccessProblem | null;
  onAddNight: () => void;
}

/** Today without last night: still reading, no access, a failed read, or nothing recorded. */
export function NoNight({ accessProblem, onAddNight }: NoNightProps): ReactElement {
  const session = useSession();
  const wording = useHealthWording();
  const hasSyncFailed = useSessionState((state) => state.hasSyncFailed);
  const isReading = useSessionState((state) => state.accessStatus === null && !state.hasSyncFailed);
  const access = accessProblem && describeAccessProblem(accessProblem, wording);

  const readMessage = hasSyncFailed
    ? `${wording.healthStoreName} couldn’t be read just now, so last night may still turn up.`
    : `Wear your watch to bed, and the night shows up here once it reaches ${wording.healthStoreName}.`;
  return (
    <View className="gap-5">
      <SkyCard sky={NIGHT_SKY} className="h-28 min-[360px]:h-44 items-center justify-center">
        {isReading ? (
          <ActivityIndicator aria-hidden size="large" color="white" />
        ) : (
          <Icon icon={MoonStar} color="white" size={72} />
        )}
      </SkyCard>
      <View className="gap-2 px-2">
        <Heading variant="display" aria-live="polite" className="text-center text-[22px] leading-7">
          {isReading ? 'Reading your sleep…' : 'No sleep recorded last night.'}
        </Heading>
        <AppText color="muted" className="text-center">
          {isReading
            ? `Checking ${wording.healthStoreName} for last night.`
            : (access?.message ?? readMessage)}
        </AppText>
      </View>
      {!isReading && (
        <View className="gap-4">
          {access?.actionLabel && (
            <Button label={access.actionLabel} onPress={() => resolveAccessProblem(session)} />
          )}
          {hasSyncFailed && (
            <Button label="Try again" onPress={() => startSync(session, 'refresh')} />
          )}
          <Button
            variant="tertiary"
            icon={BedDouble}
            label="Add a night yourself"
            onPress={onAddNight}
          />
        </View>
      )}
    </View>
  );
}
