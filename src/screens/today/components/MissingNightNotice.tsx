import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { SkyNotice } from '@/components/sky/SkyNotice';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { TrackingMethod } from '@/services/trackingMethod.service';
import { resolveAccessProblem } from '@/stores/health/healthAccess.actions';
import {
  describeAccessProblem,
  useHealthWording,
  type AccessProblem,
} from '@/stores/health/healthWording';
import { startSync } from '@/stores/health/sync.actions';
import { useNightWording } from '@/stores/nights/useNightWording';
import { useSession, useSessionState } from '@/stores/session/SessionContext';

interface MissingNightNoticeProps {
  trackingMethod: TrackingMethod | null;
  accessProblem: AccessProblem | null;
  isReading: boolean;
}

/** Still reading, no access, a failed read, or nothing recorded. */
export function MissingNightNotice(props: MissingNightNoticeProps): ReactElement {
  const { trackingMethod, accessProblem, isReading } = props;
  const session = useSession();
  const wording = useHealthWording();
  const { missingNightTitle } = useNightWording();
  const hasSyncFailed = useSessionState((state) => state.hasSyncFailed);
  const access = accessProblem && describeAccessProblem(accessProblem, wording);
  const title = isReading ? 'Reading your sleep…' : missingNightTitle;
  useAnnouncement(title);

  function getMessage(): string {
    const { healthStoreName } = wording;
    if (isReading) return `Checking ${healthStoreName}.`;
    if (access) return access.message;
    if (hasSyncFailed) {
      return `${healthStoreName} couldn’t be read just now, so your sleep may still turn up.`;
    }
    return describeMissingNight(trackingMethod, healthStoreName);
  }

  return (
    <>
      <SkyNotice icon={MoonStar} isBusy={isReading} title={title} message={getMessage()} />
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
  trackingMethod: TrackingMethod | null,
  healthStoreName: string,
): string {
  if (trackingMethod === 'manual') return 'Add your times to see how it went.';
  if (trackingMethod === 'watch') {
    return `If you wore your watch, your sleep shows up here once it reaches ${healthStoreName}.`;
  }
  return `Nights show up here once they reach ${healthStoreName}. You can also add one yourself.`;
}
