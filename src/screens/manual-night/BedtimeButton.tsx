import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { getBedtimeStatus } from '@/services/bedtime.service';
import { startBedtime } from '@/stores/nights/bedtime.actions';
import { useClockQuery } from '@/stores/nights/useClockQuery';
import { useSession } from '@/stores/session/SessionContext';

/** "Going to bed", around bedtime, for a user who enters nights by hand. */
export function BedtimeButton(): ReactElement | null {
  const session = useSession();
  if (useClockQuery(getBedtimeStatus) !== 'offered') return null;
  return <Button icon={BedDouble} label="Going to bed" onPress={() => startBedtime(session)} />;
}
