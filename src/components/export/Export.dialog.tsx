import type { ReactElement } from 'react';
import { confirmSavedExport } from '@/stores/transfer/export.actions';
import { useSession } from '@/stores/session/SessionContext';
import type { ExportControl } from '@/stores/transfer/useExport';
import { BackfillProgress } from '../sync/BackfillProgress';
import { Button } from '../ui/Button';
import { AppDialog, DialogButtons } from '../ui/overlays/AppDialog';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';

const PREPARING_TITLE = 'Preparing your export';

/** The dialog of an export's current step. */
export function ExportDialog({ control }: { control: ExportControl }): ReactElement | null {
  const session = useSession();
  const { step, closeExport } = control;
  switch (step.kind) {
    case 'idle':
    case 'sharing':
      return null;
    case 'waiting':
      return (
        <AppDialog
          title={PREPARING_TITLE}
          message="It starts once your older nights are in, so that none is missing."
          onDismiss={closeExport}
          ignoresOutsideTap
        >
          <BackfillProgress />
          <Button variant="tertiary" label="Cancel" onPress={closeExport} />
        </AppDialog>
      );
    case 'writing':
      return (
        <AppDialog title={PREPARING_TITLE} message="The share sheet opens when it is ready.">
          {step.percent === null ? (
            <Spinner />
          ) : (
            <ProgressBar accessibilityLabel={PREPARING_TITLE} percent={step.percent} />
          )}
        </AppDialog>
      );
    case 'confirming':
      return (
        <AppDialog
          title="Did you save the export?"
          message="Your phone doesn’t tell Sleep Journal whether the file was saved or sent."
          onDismiss={closeExport}
        >
          <DialogButtons>
            <Button
              label="Yes, I saved it"
              onPress={() => {
                confirmSavedExport(session);
                closeExport();
              }}
            />
            <Button variant="tertiary" label="Not yet" onPress={closeExport} />
          </DialogButtons>
        </AppDialog>
      );
  }
}
