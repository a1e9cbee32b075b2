import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/forms/DateTimeField';
import { Toggle } from '@/components/ui/forms/Toggle';
import { ListRow, ListSection } from '@/components/ui/List';
import { formatClockTime } from '@/domain/format';
import { Screen } from '@/layouts/Screen.layout';
import type { NotificationPermission } from '@/lib/notifications/types';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { suggestReminderMinutes, type ReminderKind } from '@/services/reminder.service';
import {
  enableReminder,
  openNotificationSettings,
  updateReminder,
} from '@/stores/reminders/reminder.actions';
import { useSessionState, useLocale, useSession } from '@/stores/session/SessionContext';
import { useNotificationPermission } from '@/stores/reminders/useNotificationPermission';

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
  const { isBlocked, setPermission } = useNotificationPermission();
  return (
    <Screen title="Reminders">
      {isBlocked && (
        <Banner
          icon={BellOff}
          title="Notifications are blocked"
          message="Allow notifications for Sleep Journal in your phone’s settings, then come back."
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
  const reminder = useSessionState((state) => state.settings.reminders[kind]);
  const suggestedMinute = useJournalQuery(suggestReminderMinutes)[kind];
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
