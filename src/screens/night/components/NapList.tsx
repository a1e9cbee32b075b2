import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow, ListSection } from '@/components/ui/List';
import { formatNightTime } from '@/domain/dateFormat';
import { formatDuration } from '@/domain/format';
import type { Interval } from '@/domain/intervals';
import type { Night } from '@/domain/nights/types';
import { MINUTE_MS } from '@/domain/time';
import { useLocale } from '@/stores/session/SessionContext';

export function NapList({ night, naps }: { night: Night; naps: Interval[] }): ReactElement {
  const locale = useLocale();
  return (
    <ListSection label="Naps, not counted in the night">
      {naps.map(({ start, end }) => (
        <ListRow
          key={start}
          title={`${formatNightTime(start, night, locale)} – ${formatNightTime(end, night, locale)}`}
          suffix={<AppText variant="strong">{formatDuration((end - start) / MINUTE_MS)}</AppText>}
        />
      ))}
    </ListSection>
  );
}
