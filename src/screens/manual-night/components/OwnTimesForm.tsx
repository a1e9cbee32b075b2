import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateTimeField, MINIMUM_PICKER_DATE } from '@/components/ui/forms/DateTimeField';
import { FieldError } from '@/components/ui/forms/FieldError';
import { TimeStepper } from '@/components/ui/forms/TimeStepper';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { formatDuration } from '@/domain/format';
import {
  createManualNight,
  getManualMinutes,
  MAX_PLAUSIBLE_IN_BED_MIN,
  type ManualNightInput,
} from '@/domain/nights/manualNight';
import { getLaterDate, type DateKey } from '@/domain/time';
import { findNightEntryError } from '@/services/nightEdit.service';
import { saveManualNight } from '@/stores/nights/night.actions';
import { useClockQuery } from '@/stores/nights/useClockQuery';
import { useDates, useSession } from '@/stores/session/SessionContext';

interface OwnTimesFormProps {
  value: ManualNightInput;
  onChange: (value: ManualNightInput) => void;
  /** The night that the user opened to change, or null for a new one. */
  editedNightId: DateKey | null;
  hasDateField?: boolean;
  onSaved?: () => void;
}

/** The times of going to bed and getting up, and the button that saves them. */
export function OwnTimesForm(props: OwnTimesFormProps): ReactElement {
  const { value, onChange, editedNightId, hasDateField, onSaved } = props;
  const session = useSession();
  const { today } = useDates();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const error = useClockQuery(({ journal }, clock) =>
    findNightEntryError(journal, value, value.nightId !== editedNightId, clock),
  );
  const inBedMin = useClockQuery((_, clock) =>
    getManualMinutes(createManualNight(value, clock.getTime(), clock.getUtcOffsetMin)),
  );
  const durationText = `${formatDuration(inBedMin)} in bed`;

  function getMessage(field: keyof ManualNightInput): string | undefined {
    return hasSubmitted && error?.field === field ? error.message : undefined;
  }

  function saveNight(): void {
    setIsConfirming(false);
    if (saveManualNight(session, value, editedNightId)) onSaved?.();
  }

  function submitForm(): void {
    if (error) setHasSubmitted(true);
    else if (inBedMin > MAX_PLAUSIBLE_IN_BED_MIN) setIsConfirming(true);
    else saveNight();
  }

  return (
    <View className="gap-4">
      <View className="gap-3">
        {hasDateField && (
          <DateTimeField
            mode="date"
            accessibilityLabel="Morning of"
            minimumDate={MINIMUM_PICKER_DATE}
            maximumDate={getLaterDate(today, value.nightId)}
            value={value.nightId}
            onChange={(nightId) => onChange({ ...value, nightId })}
            error={getMessage('nightId')}
          />
        )}
        <TimeStepper
          label="Bedtime"
          value={value.bedMinute}
          onChange={(bedMinute) => onChange({ ...value, bedMinute })}
          error={getMessage('bedMinute')}
        />
        <TimeStepper
          label="Got up"
          value={value.wakeMinute}
          onChange={(wakeMinute) => onChange({ ...value, wakeMinute })}
          error={getMessage('wakeMinute')}
        />
        {!hasDateField && <FieldError message={getMessage('nightId')} />}
      </View>
      <Button label={`Save · ${durationText}`} onPress={submitForm} />
      {isConfirming && (
        <AppDialog
          title={`${durationText}?`}
          message="That’s a very long night. Check that both times are the ones you meant."
          onDismiss={() => setIsConfirming(false)}
        >
          <DialogButtons>
            <Button label="Change the times" onPress={() => setIsConfirming(false)} />
            <Button variant="tertiary" label="Save anyway" onPress={saveNight} />
          </DialogButtons>
        </AppDialog>
      )}
    </View>
  );
}
