import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Toggle } from '@/components/forms/Toggle';
import { ListRow, ListSection } from '@/components/List';
import { formatClockTime } from '@/domain/format';
import { Screen } from '@/layouts/Screen.layout';
import type { NotificationPermission } from '@/lib/notifications/types';
import type { ReminderKind } from '@/services/reminder.service';
import { useSuggestedReminderMinutes } from '@/stores/queries';
import {
  enableReminder,
  openNotificationSettings,
  updateReminder,
} from '@/stores/reminder.actions';
import { useAppState, useLocale, useSession } from '@/stores/SessionContext';
import { useNotificationPermission } from '@/stores/useNotificationPermission';

const REMINDERS: Record<ReminderKind, { icon: LucideIcon; title: string; description: string }> = {
  morning: {
    icon: Sunrise,
    title: 'Morning reading',
    description: 'A nudge to see how the night went',
  },
  windDown: {
    icon: Moon,
    title: 'Wind down',
    description: 'A nudge before your usual bedtime',
  },
};

export function RemindersScreen(): ReactElement {
  const session = useSession();
  const [permission, setPermission] = useNotificationPermission();
  return (
    <Screen title="Reminders">
      {permission === 'denied' && (
        <Banner
          icon={BellOff}
          title="Notifications are off"
          message="Allow notifications for Sleep Journal in Settings, then come back."
        >
          <Button
            variant="tertiary"
            label="Open Settings"
            onPress={() => openNotificationSettings(session)}
          />
        </Banner>
      )}
      <ReminderCard kind="morning" onPermission={setPermission} />
      <ReminderCard kind="windDown" onPermission={setPermission} />
      <AppText variant="caption" color="muted" className="px-2">
        Reminders are set on this phone, and never show anything about your sleep.
      </AppText>
    </Screen>
  );
}

interface ReminderCardProps {
  kind: ReminderKind;
  onPermission: (permission: NotificationPermission) => void;
}

function ReminderCard({ kind, onPermission }: ReminderCardProps): ReactElement {
  const session = useSession();
  const locale = useLocale();
  const reminder = useAppState((state) => state.settings.reminders[kind]);
  const suggestedMinute = useSuggestedReminderMinutes()[kind];
  const minuteOfDay = reminder.minuteOfDay ?? suggestedMinute;
  const { title } = REMINDERS[kind];

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) onPermission(await enableReminder(session, kind, minuteOfDay));
    else await updateReminder(session, kind, { isEnabled });
  }

  function setMinute(minute: number): void {
    void updateReminder(session, kind, { minuteOfDay: minute });
  }

  return (
    <ListSection>
      <ListRow
        {...REMINDERS[kind]}
        suffix={
          <Toggle accessibilityLabel={title} isOn={reminder.isEnabled} onChange={setEnabled} />
        }
      />
      {reminder.isEnabled && (
        <View className="px-4 py-2.5">
          <DateTimeField
            mode="time"
            label="Time"
            accessibilityLabel={`${title} time`}
            value={minuteOfDay}
            onChange={setMinute}
          />
        </View>
      )}
      {reminder.isEnabled && minuteOfDay !== suggestedMinute && (
        <Button
          variant="text"
          label={`Use the suggested ${formatClockTime(suggestedMinute, locale)}`}
          onPress={() => setMinute(suggestedMinute)}
        />
      )}
    </ListSection>
  );
}
