import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HistoryProgress, useIsReadingHistory } from '@/components/HistoryProgress';
import { IconTile } from '@/components/Icon';
import { ListRow, ListSection } from '@/components/List';
import { Screen } from '@/layouts/Screen.layout';
import { describeAccessProblem, useHealthWording } from '@/stores/healthWording';
import { useSession } from '@/stores/SessionContext';
import { readAllHistory } from '@/stores/sync.actions';
import {
  openAccessSettings,
  openHealthApp,
  resolveAccessProblem,
} from '@/stores/healthAccess.actions';
import { useAccessState } from '@/stores/useAccessState';
import { useAccessSummary } from './hooks/useAccessSummary';

export function HealthAccessScreen(): ReactElement {
  const session = useSession();
  const wording = useHealthWording();
  const { problem } = useAccessState();
  const { statusLabel, lastReadText } = useAccessSummary();
  const isReadingHistory = useIsReadingHistory();
  const access = problem && describeAccessProblem(problem, wording);

  return (
    <Screen title="Health access" subtitle={wording.storeName}>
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
            `Sleep Journal reads sleep and heart rate, and never writes to ${wording.storeName}.`}
        </AppText>
        {access?.actionLabel && (
          <Button label={access.actionLabel} onPress={() => resolveAccessProblem(session)} />
        )}
      </Card>
      {isReadingHistory && <HistoryProgress />}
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
            description="Your notes and the nights you added stay."
            onPress={() => readAllHistory(session)}
          />
        </ListSection>
      )}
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
