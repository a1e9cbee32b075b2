import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { formatNightDates } from '@/domain/dateFormat';
import type { DateKey } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import { useLocale } from '@/stores/session/SessionContext';
import { EmptyState } from '@/components/ui/EmptyState';

/** The screen for a night that was deleted while it was open. */
export function MissingNightScreen({ nightId }: { nightId: DateKey }): ReactElement {
  return (
    <Screen title={formatNightDates(nightId, useLocale())}>
      <EmptyState
        icon={MoonStar}
        title="No sleep recorded"
        message="This night is no longer in your journal. Any note on it is kept, in case the night returns."
      />
    </Screen>
  );
}
