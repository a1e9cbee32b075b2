import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { findTagByLabel, MAX_LABEL_LENGTH, newLabelSchema, type Tag } from '@/domain/notes';
import { addTag, renameTag } from '@/stores/notes/tag.actions';
import { useTags } from '@/stores/notes/useTags';
import { useSession } from '@/stores/session/SessionContext';

interface TagLabelDialogProps {
  /** The tag to rename, or undefined to add one. */
  tag?: Tag;
  onClose: () => void;
}

export function TagLabelDialog({ tag, onClose }: TagLabelDialogProps): ReactElement {
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppDialog
        title={tag ? 'Rename tag' : 'New tag'}
        onDismiss={hasChanges ? () => setIsConfirming(true) : onClose}
        ignoresOutsideTap
      >
        <TagLabelForm
          tag={tag}
          onLabelChange={(label) => setHasChanges(label.trim() !== (tag?.label ?? ''))}
          onClose={onClose}
        />
      </AppDialog>
      {isConfirming && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}

interface TagLabelFormProps extends TagLabelDialogProps {
  onLabelChange: (label: string) => void;
}

function TagLabelForm({ tag, onLabelChange, onClose }: TagLabelFormProps): ReactElement {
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
        onChangeText={(label) => {
          field.onChange(label);
          onLabelChange(label);
        }}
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
