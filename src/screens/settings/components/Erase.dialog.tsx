import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { AppDialog, DialogButtons } from '@/components/overlays/AppDialog';
import { eraseAllData } from '@/stores/app.actions';
import { useHealthWording } from '@/stores/healthWording';
import { useSession } from '@/stores/SessionContext';

const CONFIRMATION_WORD = 'ERASE';
const PROMPT = `Type ${CONFIRMATION_WORD} to confirm`;

export function EraseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { storeName } = useHealthWording();
  return (
    <AppDialog
      title="Erase all data?"
      message={`This removes every night, note, tag and reminder from Sleep Journal, and can’t be undone. ${storeName} and your purchases are untouched.`}
      onDismiss={onClose}
    >
      <EraseForm onClose={onClose} />
    </AppDialog>
  );
}

function EraseForm({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const { control } = useForm({ defaultValues: { confirmation: '' } });
  const { field } = useController({ control, name: 'confirmation' });

  return (
    <>
      <AppText aria-hidden variant="label" className="-mb-2">
        {PROMPT}
      </AppText>
      <TextField
        accessibilityLabel={PROMPT}
        autoCapitalize="characters"
        autoCorrect={false}
        value={field.value}
        onChangeText={field.onChange}
      />
      <DialogButtons>
        <Button
          variant="danger"
          label="Erase everything"
          isDisabled={field.value.trim() !== CONFIRMATION_WORD}
          onPress={() => {
            onClose();
            void eraseAllData(session);
          }}
        />
        <Button variant="tertiary" label="Cancel" onPress={onClose} />
      </DialogButtons>
    </>
  );
}
