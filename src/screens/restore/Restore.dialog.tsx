import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { RestoreControl } from '@/stores/transfer/useRestore';
import { describeRestore } from './describeRestore';

/** Shows the current step of a restore, from reading the file to merging it. */
export function RestoreDialog({ restore }: { restore: RestoreControl }): ReactElement | null {
  const { step, chooseFile, confirmRestore, cancelRestore } = restore;
  const cancelButton = <Button variant="tertiary" label="Cancel" onPress={cancelRestore} />;

  switch (step.kind) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <AppDialog title="Checking your file" message="Nothing changes until you confirm.">
          <ProgressBar accessibilityLabel="Checking your file" percent={step.percent} />
          {cancelButton}
        </AppDialog>
      );
    case 'writing':
      return (
        <AppDialog title="Restoring" message="Keep Sleep Journal open until this finishes.">
          <ProgressBar accessibilityLabel="Restoring" percent={step.percent} />
        </AppDialog>
      );
    case 'failed':
      return (
        <AppDialog title="Couldn’t restore" message={step.message} onDismiss={cancelRestore}>
          <DialogButtons>
            <Button label="Choose a file" onPress={chooseFile} />
            {cancelButton}
          </DialogButtons>
        </AppDialog>
      );
    case 'previewing': {
      const { gains, skips } = describeRestore(step.preview);
      const skippedList = skips.length > 0 && (
        <>
          <AppText color="muted">Skipped, and still in the file:</AppText>
          <LineList icon={Minus} lines={skips} />
        </>
      );
      if (gains.length === 0) {
        return (
          <AppDialog
            title="Nothing to restore"
            message={`Everything ${skips.length > 0 ? 'else ' : ''}in this export is already on this phone.`}
            onDismiss={cancelRestore}
          >
            {skippedList}
            <Button variant="tertiary" label="Done" onPress={cancelRestore} />
          </AppDialog>
        );
      }
      return (
        <AppDialog
          title="Restore this export?"
          message="Your journal gains:"
          onDismiss={cancelRestore}
        >
          <LineList icon={Check} lines={gains} />
          {skippedList}
          <DialogButtons>
            <Button label="Restore" onPress={() => confirmRestore(step.backup)} />
            {cancelButton}
          </DialogButtons>
        </AppDialog>
      );
    }
  }
}

function LineList({ icon, lines }: { icon: LucideIcon; lines: string[] }): ReactElement {
  return (
    <View className="gap-2">
      {lines.map((line) => (
        <View key={line} className="flex-row items-center gap-2.5">
          <Icon icon={icon} color="accent" size={18} />
          <AppText className="flex-1">{line}</AppText>
        </View>
      ))}
    </View>
  );
}
