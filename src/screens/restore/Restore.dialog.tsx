import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount } from '@/domain/format';
import type { RestorePreview } from '@/services/transfer/restore.service';
import type { RestoreControl } from '@/stores/transfer/useRestore';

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
      const changes = listChanges(step.preview);
      if (changes.length === 0) {
        return (
          <AppDialog
            title="Nothing to restore"
            message="Everything in this export is already on this phone."
            onDismiss={cancelRestore}
          >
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
          <View className="gap-2">
            {changes.map((change) => (
              <View key={change} className="flex-row items-center gap-2.5">
                <Icon icon={Check} color="accent" size={18} />
                <AppText className="flex-1">{change}</AppText>
              </View>
            ))}
          </View>
          <DialogButtons>
            <Button label="Restore" onPress={() => confirmRestore(step.backup)} />
            {cancelButton}
          </DialogButtons>
        </AppDialog>
      );
    }
  }
}

function listChanges(preview: RestorePreview): string[] {
  const changes: [count: number, noun: string, suffix: string][] = [
    [preview.nightCount, 'night', ''],
    [preview.manualNightCount, 'night', ' you added yourself'],
    [preview.newNoteCount, 'note', ''],
    [preview.replacedNoteCount, 'newer note', ', replacing what is here'],
    [preview.tagCount, 'tag', ''],
    [preview.exclusionCount, 'night', ' marked as left out'],
  ];
  return changes
    .filter(([count]) => count > 0)
    .map(([count, noun, suffix]) => formatCount(count, noun) + suffix);
}
