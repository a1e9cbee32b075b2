import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { eraseAllData } from '@/stores/session/lifecycle.actions';
import { useHealthWording } from '@/stores/health/healthWording';
import { useSession } from '@/stores/session/SessionContext';

const CONFIRMATION_WORD = 'ERASE';
const PROMPT = `Type ${CONFIRMATION_WORD} to confirm`;

export function EraseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { healthStoreName } = useHealthWording();
  return (
    <AppDialog
      title="Erase all data?"
      message={`This removes every night, note, tag, experiment and reminder from Sleep Journal, and can’t be undone. ${healthStoreName} and your purchases are untouched, but unlocking Reports again needs a connection.`}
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
