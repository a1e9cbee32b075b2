import BedDouble from 'lucide-react-native/icons/bed-double';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SkyButton } from '@/components/sky/SkyButton';
import { SkyNotice } from '@/components/sky/SkyNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { formatNightDates } from '@/domain/dateFormat';
import { formatClockTime } from '@/domain/format';
import { getBedtimeStatus, suggestRise } from '@/services/bedtime.service';
import { cancelBedtime, finishBedtime } from '@/stores/nights/bedtime.actions';
import { useClockQuery } from '@/stores/nights/useClockQuery';
import { useLocale, useSession } from '@/stores/session/SessionContext';
import { ManualNightSheet } from './ManualNight.sheet';

const BUTTON_CLASSES = 'mt-3 min-h-12 self-stretch';

/** Ends the night that "Going to bed" started: with "I'm up", or with a time when that was forgotten. */
export function InBedCard({ inBedSince }: { inBedSince: number }): ReactElement {
  const session = useSession();
  const locale = useLocale();
  const isForgotten = useClockQuery(getBedtimeStatus) === 'forgotten';
  const suggestion = useClockQuery(({ journal }, clock) => suggestRise(journal, inBedSince, clock));
  const [overlay, setOverlay] = useState<'times' | 'tooShort' | 'cancel' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const bedtimeText = formatClockTime(suggestion.bedMinute, locale);

  function finishNight(): void {
    const outcome = finishBedtime(session, inBedSince);
    if (outcome !== 'night') setOverlay(outcome === 'tooShort' ? 'tooShort' : 'times');
  }

  return (
    <View className="gap-1">
      {isForgotten ? (
        <SkyNotice
          icon={Sunrise}
          title="When did you get up?"
          message={`${formatNightDates(suggestion.nightId, locale)}, in bed from ${bedtimeText}`}
        >
          <SkyButton
            label="Enter the time"
            className={BUTTON_CLASSES}
            onPress={() => setOverlay('times')}
          />
        </SkyNotice>
      ) : (
        <SkyNotice
          icon={BedDouble}
          title={`In bed since ${bedtimeText}`}
          message="The app can stay closed until you’re up."
        >
          <SkyButton label="I’m up" className={BUTTON_CLASSES} onPress={finishNight} />
        </SkyNotice>
      )}
      <Button variant="text" label="Discard bedtime" onPress={() => setOverlay('cancel')} />
      {overlay === 'times' && (
        <ManualNightSheet
          isNew
          title="When did you get up?"
          nightId={suggestion.nightId}
          initialValue={suggestion}
          onClose={closeOverlay}
        />
      )}
      {(overlay === 'tooShort' || overlay === 'cancel') && (
        <ConfirmDialog
          title={overlay === 'tooShort' ? 'Too short for a night' : 'Discard this bedtime?'}
          message={`You went to bed at ${bedtimeText}. If you discard that, no night is saved.`}
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={() => cancelBedtime(session)}
          onCancel={closeOverlay}
        />
      )}
    </View>
  );
}
