import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StageRibbon } from '@/components/nights/StageRibbon';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { formatNightTime } from '@/domain/dateFormat';
import type { Interval } from '@/domain/intervals';
import type { Night } from '@/domain/nights/types';
import type { DateKey } from '@/domain/time';
import { getNightTimeline } from '@/services/night.service';
import { useLocale } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

const RIBBON_HEIGHT = 12;

/** The stage ribbon from onset to final wake, above those two times. */
export function NightStages({ night }: { night: Night }): ReactElement {
  const locale = useLocale();
  const start = night.sleepOnset ?? night.inBedStart;
  const end = night.finalWake ?? night.inBedEnd;
  const [startText, endText] = [start, end].map((time) => formatNightTime(time, night, locale));
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Asleep from ${startText} to ${endText}`}
      className="mt-0.5 flex-row flex-wrap justify-between gap-y-1"
    >
      <View className="w-full" style={{ height: RIBBON_HEIGHT }}>
        {/* The timelines' file grows with the journal, so the first render does not open it. */}
        <Deferred>
          <StoredRibbon nightId={night.id} bounds={{ start, end }} />
        </Deferred>
      </View>
      <AppText variant="caption" color="white">
        {startText}
      </AppText>
      <AppText variant="caption" color="white">
        {endText}
      </AppText>
    </View>
  );
}

function StoredRibbon({ nightId, bounds }: { nightId: DateKey; bounds: Interval }): ReactElement {
  const { segments } = useJournalQuery(getNightTimeline, nightId);
  return <StageRibbon isOnSky segments={segments} bounds={bounds} height={RIBBON_HEIGHT} />;
}
