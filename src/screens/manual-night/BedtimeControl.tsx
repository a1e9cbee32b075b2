import BedDouble from 'lucide-react-native/icons/bed-double';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { formatNightDates } from '@/domain/dateFormat';
import { formatClockTime } from '@/domain/format';
import { getBedtimeStatus, suggestRise } from '@/services/bedtime.service';
import { cancelBedtime, finishBedtime, startBedtime } from '@/stores/nights/bedtime.actions';
import { useClockQuery } from '@/stores/nights/useClockQuery';
import { useLocale, useSession, useSessionState } from '@/stores/session/SessionContext';
import { ManualNightSheet } from './ManualNight.sheet';

/** "Going to bed" around bedtime, and then "I'm up", for a user who enters nights by hand. */
export function BedtimeControl(): ReactElement | null {
  const session = useSession();
  const status = useClockQuery(getBedtimeStatus);
  const inBedSince = useSessionState(({ settings }) => settings.inBedSince);
  if (inBedSince !== null) {
    return <InBedCard inBedSince={inBedSince} isForgotten={status === 'forgotten'} />;
  }
  if (status !== 'offered') return null;
  return <Button icon={BedDouble} label="Going to bed" onPress={() => startBedtime(session)} />;
}

interface InBedCardProps {
  inBedSince: number;
  isForgotten: boolean;
}

function InBedCard({ inBedSince, isForgotten }: InBedCardProps): ReactElement {
  const session = useSession();
  const locale = useLocale();
  const suggestion = useClockQuery(({ journal }, clock) => suggestRise(journal, inBedSince, clock));
  const [overlay, setOverlay] = useState<'times' | 'tooShort' | 'cancel' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const bedtimeText = formatClockTime(suggestion.bedMinute, locale);

  function finishNight(): void {
    const outcome = finishBedtime(session, inBedSince);
    if (outcome !== 'night') setOverlay(outcome === 'tooShort' ? 'tooShort' : 'times');
  }

  return (
    <Card className="gap-3 pb-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={BedDouble} />
        <View className="flex-1">
          <Heading>{isForgotten ? 'When did you get up?' : `In bed since ${bedtimeText}`}</Heading>
          <AppText variant="detail" color="muted">
            {isForgotten
              ? `${formatNightDates(suggestion.nightId, locale)}, in bed from ${bedtimeText}`
              : 'The app can stay closed until you’re up.'}
          </AppText>
        </View>
      </View>
      <View className="gap-1">
        {isForgotten ? (
          <Button label="Enter the time" onPress={() => setOverlay('times')} />
        ) : (
          <Button icon={Sunrise} label="I’m up" onPress={finishNight} />
        )}
        <Button variant="text" label="Discard bedtime" onPress={() => setOverlay('cancel')} />
      </View>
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
    </Card>
  );
}
