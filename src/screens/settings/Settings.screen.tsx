import Bell from 'lucide-react-native/icons/bell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { ListRow, ListSection, SectionLabel } from '@/components/ui/List';
import { capitalize, formatCount, formatList } from '@/domain/format';
import { Screen } from '@/layouts/Screen.layout';
import type { Settings } from '@/domain/settings';
import { useTags } from '@/stores/notes/useTags';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { setTheme } from '@/stores/session/lifecycle.actions';
import { useSessionState, useSession } from '@/stores/session/SessionContext';
import { useNotificationPermission } from '@/stores/reminders/useNotificationPermission';
import { DataSection } from './components/DataSection';
import { PurchaseSection } from './components/PurchaseSection';
import { useAccessSummary } from './hooks/useAccessSummary';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: capitalize(value),
}));

export function SettingsScreen(): ReactElement {
  const session = useSession();
  const navigation = useRootNavigation();
  const settings = useSessionState((state) => state.settings);
  const { statusLabel, lastReadText } = useAccessSummary();
  const { isBlocked } = useNotificationPermission();

  return (
    <Screen isTab title="Settings">
      <ListSection label="Journal">
        <ListRow
          hasChevron
          icon={HeartPulse}
          title="Health access"
          description={lastReadText ? `${statusLabel} · ${lastReadText}` : statusLabel}
          onPress={() => navigation.navigate('HealthAccess')}
        />
        <ListRow
          hasChevron
          icon={Tags}
          title="Manage tags"
          description={formatCount(useTags().length, 'tag')}
          onPress={() => navigation.navigate('ManageTags')}
        />
        <ListRow
          hasChevron
          icon={FlaskConical}
          title="Experiments"
          description="What you’ve tried, and how it went"
          onPress={() => navigation.navigate('Experiments')}
        />
        <ListRow
          hasChevron
          icon={Bell}
          title="Reminders"
          description={describeReminders(settings, isBlocked)}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListSection>
      <View className="gap-2">
        <SectionLabel>Theme</SectionLabel>
        <SegmentedControl
          accessibilityLabel="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => setTheme(session, theme)}
        />
      </View>
      <DataSection />
      <Deferred>
        <PurchaseSection />
        <ListSection label="About">
          <ListRow
            hasChevron
            icon={Stethoscope}
            title="Not medical advice"
            description="See a doctor about anything that persists"
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            hasChevron
            icon={ShieldCheck}
            title="Privacy"
            description="No account, server or analytics"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            hasChevron
            icon={ScrollText}
            title="Terms of use"
            onPress={() => navigation.navigate('Terms')}
          />
        </ListSection>
        <AppText variant="caption" color="muted" className="text-center">
          Sleep Journal {session.adapters.device.appVersion}
        </AppText>
      </Deferred>
    </Screen>
  );
}

function describeReminders(
  { reminders: { morning, windDown } }: Settings,
  isBlocked: boolean,
): string {
  const names = [
    ...(morning.isEnabled ? ['morning'] : []),
    ...(windDown.isEnabled ? ['wind down'] : []),
  ];
  if (names.length === 0) return 'Off';
  return isBlocked ? 'Notifications are blocked' : capitalize(formatList(names));
}
