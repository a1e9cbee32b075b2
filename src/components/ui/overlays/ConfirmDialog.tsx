import { type ReactElement } from 'react';
import { Button } from '../Button';
import { AppDialog, DialogButtons } from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  return (
    <AppDialog title={title} message={message} onDismiss={onCancel}>
      <DialogButtons>
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="tertiary" label={cancelLabel} onPress={onCancel} />
      </DialogButtons>
    </AppDialog>
  );
}
