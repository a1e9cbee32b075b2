import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';
import type { NoteFormValues } from '../hooks/useNoteForm';

interface NewTagFieldProps {
  control: Control<NoteFormValues>;
  onSubmit: () => void;
}

export function NewTagField({ control, onSubmit }: NewTagFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'newLabel' });
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <TextField
          isInSheet
          autoFocus
          accessibilityLabel="Tag name"
          placeholder="Tag name"
          returnKeyType="done"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
          error={fieldState.error?.message}
        />
      </View>
      <Button variant="tertiary" label="Add" onPress={onSubmit} />
    </View>
  );
}
