import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { DeleteNoteDialog } from '@/components/nights/DeleteNote.dialog';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet, SheetPortal } from '@/components/ui/overlays/Sheet';
import { formatNightDates } from '@/domain/dateFormat';
import { MAX_NOTE_LENGTH } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import { useLocale } from '@/stores/session/SessionContext';
import { NewTagField } from './components/NewTagField';
import { NightSwitch } from './components/NightSwitch';
import { TagPicker } from './components/TagPicker';
import { useNoteForm } from './hooks/useNoteForm';

interface TagSheetProps {
  nightId: DateKey;
  /** Offers both last night and tonight, of which `nightId` is one. */
  offersTonight?: boolean;
  onClose: () => void;
}

/** Adds, edits or deletes the tags and text of one date, with or without a night. */
export function TagSheet(props: TagSheetProps): ReactElement {
  return (
    <SheetPortal>
      <NoteEditor {...props} />
    </SheetPortal>
  );
}

function NoteEditor({ nightId, offersTonight, onClose }: TagSheetProps): ReactElement {
  const locale = useLocale();
  const form = useNoteForm(nightId, onClose);
  const [isAddingTag, setIsAddingTag] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function submitNewTag(): void {
    if (form.submitNewTag()) setIsAddingTag(false);
  }

  return (
    <Sheet
      title="Your note"
      subtitle={formatNightDates(form.nightId, locale)}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
    >
      {offersTonight && <NightSwitch form={form} />}
      <Controller
        control={form.control}
        name="tagLabels"
        render={({ field }) => (
          <TagPicker
            labels={form.offeredLabels}
            selectedLabels={field.value}
            onChange={field.onChange}
            onNewTag={isAddingTag ? undefined : () => setIsAddingTag(true)}
          />
        )}
      />
      {isAddingTag && <NewTagField control={form.control} onSubmit={submitNewTag} />}
      <Controller
        control={form.control}
        name="text"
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
      <View className="gap-1">
        <Button label="Save" onPress={form.submitNote} />
        {form.hasSavedNote && (
          <Button variant="text" label="Delete this note" onPress={() => setIsDeleting(true)} />
        )}
      </View>
      {isDeleting && (
        <DeleteNoteDialog
          nightId={form.nightId}
          onCancel={() => setIsDeleting(false)}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}
