import { useState, type ReactElement } from 'react';
import { WeekStrip } from '@/components/nights/WeekStrip';
import { Card } from '@/components/ui/Card';
import type { DateKey } from '@/domain/time';
import { useOpenNight } from '@/navigation/useOpenNight';
import { ManualNightSheet } from '@/screens/manual-night/ManualNight.sheet';
import type { CalendarDay } from '@/services/night.service';

/** The last seven nights. A day without one offers to add it. */
export function RecentDaysCard({ days }: { days: CalendarDay[] }): ReactElement {
  const openNight = useOpenNight();
  const [newNightId, setNewNightId] = useState<DateKey | null>(null);
  return (
    <Card className="px-1">
      <WeekStrip
        days={days}
        onOpenDay={({ date, scoredNight }) => (scoredNight ? openNight(date) : setNewNightId(date))}
      />
      {newNightId && (
        <ManualNightSheet isNew nightId={newNightId} onClose={() => setNewNightId(null)} />
      )}
    </Card>
  );
}
