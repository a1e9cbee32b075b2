import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { resolveAccessProblem } from '@/stores/health/healthAccess.actions';
import {
  describeAccessProblem,
  useHealthWording,
  type AccessProblem,
} from '@/stores/health/healthWording';
import { useSession } from '@/stores/session/SessionContext';

export function AccessBanner({ problem }: { problem: AccessProblem }): ReactElement {
  const session = useSession();
  const { message, actionLabel } = describeAccessProblem(problem, useHealthWording());
  return (
    <Banner
      icon={HeartOff}
      title="New nights aren’t coming in"
      message={`${message} Saved nights are kept.`}
    >
      {actionLabel && (
        <Button
          variant="tertiary"
          label={actionLabel}
          onPress={() => resolveAccessProblem(session)}
        />
      )}
    </Banner>
  );
}
