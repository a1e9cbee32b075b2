import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkyCard } from '@/components/sky/SkyCard';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { TodayOverview } from '@/services/today.service';
import { resolveAccessProblem } from '@/stores/health/healthAccess.actions';
import {
  describeAccessProblem,
  useHealthWording,
  type AccessProblem,
} from '@/stores/health/healthWording';
import { startSync } from '@/stores/health/sync.actions';
import { useSession, useSessionState } from '@/stores/session/SessionContext';

interface MissingNightNoticeProps {
  overview: TodayOverview;
  accessProblem: AccessProblem | null;
  isReading: boolean;
}

/** Still reading, no access, a failed read, or nothing recorded. */
export function MissingNightNotice(props: MissingNightNoticeProps): ReactElement {
  const { overview, accessProblem, isReading } = props;
  const session = useSession();
  const wording = useHealthWording();
  const hasSyncFailed = useSessionState((state) => state.hasSyncFailed);
  const access = accessProblem && describeAccessProblem(accessProblem, wording);
  const title = isReading ? 'Reading your sleep…' : 'No sleep recorded last night.';
  useAnnouncement(title);

  function getMessage(): string {
    const { healthStoreName } = wording;
    if (isReading) return `Checking ${healthStoreName} for last night.`;
    if (access) return access.message;
    if (hasSyncFailed) {
      return `${healthStoreName} couldn’t be read just now, so last night may still turn up.`;
    }
    return describeMissingNight(overview, healthStoreName);
  }

  return (
    <>
      <SkyCard className="items-center gap-2 py-6">
        <View className="size-12 items-center justify-center">
          {isReading ? (
            <Spinner size="large" color="white" />
          ) : (
            <Icon icon={MoonStar} color="white" size={44} />
          )}
        </View>
        <Heading variant="cardHeadline" color="white" className="text-center">
          {title}
        </Heading>
        <AppText variant="callout" color="white" className="text-center">
          {getMessage()}
        </AppText>
      </SkyCard>
      {access?.actionLabel && (
        <Button label={access.actionLabel} onPress={() => resolveAccessProblem(session)} />
      )}
      {hasSyncFailed && (
        <Button label="Try again" onPress={() => startSync(session, 'incremental')} />
      )}
    </>
  );
}

function describeMissingNight(
  { trackingMethod, isDaySleeper }: TodayOverview,
  healthStoreName: string,
): string {
  if (trackingMethod === 'manual') return 'Add your times once you’re up.';
  if (isDaySleeper) return `Today’s sleep shows up here once it reaches ${healthStoreName}.`;
  if (trackingMethod === 'watch') {
    return `If you wore your watch, the night shows up here once it reaches ${healthStoreName}.`;
  }
  return `Nights show up here once they reach ${healthStoreName}. You can also add one yourself.`;
}
