import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackfillProgress, useIsBackfilling } from '@/components/sync/BackfillProgress';
import { IconTile } from '@/components/ui/Icon';
import { ListRow, ListSection } from '@/components/ui/List';
import { Screen } from '@/layouts/Screen.layout';
import { PreferredSourceSection } from '@/screens/fix-night/PreferredSourceSection';
import { describeAccessProblem, useHealthWording } from '@/stores/health/healthWording';
import { useSession } from '@/stores/session/SessionContext';
import { readAllHistory } from '@/stores/health/sync.actions';
import {
  openAccessSettings,
  openHealthApp,
  resolveAccessProblem,
} from '@/stores/health/healthAccess.actions';
import { useAccessState } from '@/stores/health/useAccessState';
import { useAccessSummary } from './hooks/useAccessSummary';

export function HealthAccessScreen(): ReactElement {
  const session = useSession();
  const wording = useHealthWording();
  const { problem } = useAccessState();
  const { statusLabel, lastReadText } = useAccessSummary();
  const isBackfilling = useIsBackfilling();
  const access = problem && describeAccessProblem(problem, wording);

  return (
    <Screen title="Health access" subtitle={wording.healthStoreName}>
      <Card className="gap-3">
        <View accessible className="flex-row items-center gap-3">
          <IconTile icon={HeartPulse} isMuted={problem !== null} />
          <View className="flex-1">
            <AppText variant="heading">{statusLabel}</AppText>
            <AppText variant="detail" color="muted">
              {lastReadText ?? 'Not read yet'}
            </AppText>
          </View>
        </View>
        <AppText variant="detail" color="muted">
          {access?.message ??
            `Sleep Journal reads sleep and heart rate, and never writes to ${wording.healthStoreName}.`}
        </AppText>
        {access?.actionLabel && (
          <Button label={access.actionLabel} onPress={() => resolveAccessProblem(session)} />
        )}
      </Card>
      {isBackfilling && <BackfillProgress />}
      {!problem && (
        <ListSection>
          <ListRow
            icon={ExternalLink}
            title="Open Settings"
            description={wording.settingsPath}
            onPress={() => openAccessSettings(session)}
          />
          <ListRow
            icon={RotateCw}
            title="Read all history again"
            description="Your notes, fixes and own times stay"
            onPress={() => readAllHistory(session)}
          />
        </ListSection>
      )}
      <PreferredSourceSection />
      <ListSection label="Missing sleep stages?">
        <ListRow
          icon={Watch}
          title={wording.sleepFocusTitle}
          description={wording.sleepFocusSteps}
          onPress={() => openHealthApp(session)}
        />
      </ListSection>
    </Screen>
  );
}
