import { useState, type ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet, SheetPortal } from '@/components/ui/overlays/Sheet';
import { formatNightDates } from '@/domain/dateFormat';
import { MAX_NOTE_LENGTH } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import { useLocale, useDates } from '@/stores/session/SessionContext';
import { TagPicker } from './components/TagPicker';
import { useNoteForm } from './hooks/useNoteForm';

interface TagSheetProps {
  nightId: DateKey;
  /** Offers both last night and tonight, of which `nightId` is one. */
  offersTonight?: boolean;
  onClose: () => void;
}

export function TagSheet(props: TagSheetProps): ReactElement {
  return (
    <SheetPortal>
      <NoteEditor {...props} />
    </SheetPortal>
  );
}

function NoteEditor({ nightId, offersTonight, onClose }: TagSheetProps): ReactElement {
  const locale = useLocale();
  const { lastNightId, tonightId } = useDates();
  // The nights stay fixed if the date rolls over while the sheet is open.
  const [nightIds] = useState(offersTonight ? [lastNightId, tonightId] : [nightId]);
  const [isAddingTag, setIsAddingTag] = useState(false);
  const note = useNoteForm(nightIds, nightIds.indexOf(nightId), onClose);
  const { control } = note.form;
  const { isDirty } = useFormState({ control });
  const selectedNightId = nightIds[note.draftIndex] ?? nightId;

  function submitNewTag(): void {
    if (note.submitNewTag()) setIsAddingTag(false);
  }

  return (
    <Sheet
      title={note.isEditingSavedNote ? 'Edit note' : 'Add note'}
      subtitle={formatNightDates(selectedNightId, locale)}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      {offersTonight && (
        <SegmentedControl
          accessibilityLabel="Night"
          options={nightIds.map((value, index) => ({
            value,
            label: index === 0 ? 'Last night' : 'Tonight',
          }))}
          value={selectedNightId}
          onChange={(value) => note.selectDraft(nightIds.indexOf(value))}
        />
      )}
      <Controller
        key={`tags-${selectedNightId}`}
        control={control}
        name={`drafts.${note.draftIndex}.tagIds`}
        render={({ field }) => (
          <TagPicker
            selectedIds={field.value}
            onChange={field.onChange}
            onNewTag={isAddingTag ? undefined : () => setIsAddingTag(true)}
          />
        )}
      />
      {isAddingTag && (
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Controller
              control={control}
              name="newLabel"
              render={({ field, fieldState }) => (
                <TextField
                  isInSheet
                  autoFocus
                  accessibilityLabel="Tag name"
                  placeholder="Tag name"
                  returnKeyType="done"
                  value={field.value}
                  onChangeText={field.onChange}
                  onSubmitEditing={submitNewTag}
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
          <Button variant="tertiary" label="Add" onPress={submitNewTag} />
        </View>
      )}
      <Controller
        key={`text-${selectedNightId}`}
        control={control}
        name={`drafts.${note.draftIndex}.text`}
        render={({ field, fieldState }) => (
          <TextField
            isInSheet
            multiline
            accessibilityLabel="Note"
            placeholder="What was different about the day?"
            characterLimit={MAX_NOTE_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button label="Save" onPress={note.submitNotes} />
    </Sheet>
  );
}
