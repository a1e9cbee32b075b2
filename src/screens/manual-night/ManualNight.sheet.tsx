import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateTimeField, MINIMUM_PICKER_DATE } from '@/components/ui/forms/DateTimeField';
import { Sheet, SheetPortal } from '@/components/ui/overlays/Sheet';
import { formatNightDates } from '@/domain/dateFormat';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import type { DateKey } from '@/domain/time';
import {
  getManualNightInput,
  saveManualNight,
  validateManualNight,
} from '@/stores/nights/night.actions';
import { useLocale, useSession, useDates } from '@/stores/session/SessionContext';

const TIME_FIELDS = [
  { name: 'bedMinute', label: 'Went to bed' },
  { name: 'wakeMinute', label: 'Got up' },
] as const;

interface ManualNightSheetProps {
  nightId: DateKey;
  /** A new night's date can be changed; an existing one's cannot. */
  isNew?: boolean;
  onClose: () => void;
}

export function ManualNightSheet(props: ManualNightSheetProps): ReactElement {
  return (
    <SheetPortal>
      <ManualNightEditor {...props} />
    </SheetPortal>
  );
}

function ManualNightEditor({
  nightId,
  isNew = false,
  onClose,
}: ManualNightSheetProps): ReactElement {
  const session = useSession();
  const locale = useLocale();
  const { today } = useDates();
  const [defaultValues] = useState(() => getManualNightInput(session, nightId));
  const { control, handleSubmit, formState } = useForm<ManualNightInput>({
    defaultValues,
    resolver: (values) => {
      const error = validateManualNight(session, values, isNew);
      if (!error) return { values, errors: {} };
      return {
        values: {},
        errors: { [error.field]: { type: 'validate', message: error.message } },
      };
    },
  });
  const selectedNightId = useWatch({ control, name: 'nightId' });
  // A change to one field can solve the error at another.
  const rules = { deps: ['nightId', 'bedMinute', 'wakeMinute'] as (keyof ManualNightInput)[] };

  function saveNight(input: ManualNightInput): void {
    if (saveManualNight(session, input)) onClose();
  }

  return (
    <Sheet
      title={isNew ? 'Add a night' : 'Edit your times'}
      subtitle={formatNightDates(selectedNightId, locale)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <View className="gap-3">
        {isNew && (
          <Controller
            control={control}
            name="nightId"
            rules={rules}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="date"
                accessibilityLabel="Morning of"
                minimumDate={MINIMUM_PICKER_DATE}
                maximumDate={today}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        {TIME_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={rules}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="time"
                accessibilityLabel={label}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </View>
      <Button label="Save night" onPress={handleSubmit(saveNight)} />
    </Sheet>
  );
}
