import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { findTagByLabel, MAX_LABEL_LENGTH, newLabelSchema, type Tag } from '@/domain/notes';
import { addTag, renameTag } from '@/stores/notes/tag.actions';
import { useTags } from '@/stores/notes/useTags';
import { useSession } from '@/stores/session/SessionContext';

interface TagLabelDialogProps {
  /** The tag to rename, or undefined to add one. */
  tag?: Tag;
  onClose: () => void;
}

export function TagLabelDialog(props: TagLabelDialogProps): ReactElement {
  return (
    <AppDialog
      title={props.tag ? 'Rename tag' : 'New tag'}
      onDismiss={props.onClose}
      ignoresOutsideTap
    >
      <TagLabelForm {...props} />
    </AppDialog>
  );
}

function TagLabelForm({ tag, onClose }: TagLabelDialogProps): ReactElement {
  const session = useSession();
  const otherTags = useTags().filter(({ id }) => id !== tag?.id);
  const schema = z.object({
    label: newLabelSchema.refine(
      (label) => !findTagByLabel(otherTags, label),
      'You already have a tag with this name.',
    ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: tag?.label ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'label' });

  const submitLabel = handleSubmit(({ label }) => {
    const isSaved = tag ? renameTag(session, tag, label) : addTag(session, label);
    if (isSaved) onClose();
  });

  return (
    <>
      <TextField
        autoFocus
        accessibilityLabel="Tag name"
        placeholder="Tag name"
        returnKeyType="done"
        characterLimit={MAX_LABEL_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitLabel()}
        error={fieldState.error?.message}
      />
      <DialogButtons>
        <Button label="Save" onPress={submitLabel} />
        <Button variant="tertiary" label="Cancel" onPress={onClose} />
      </DialogButtons>
    </>
  );
}
