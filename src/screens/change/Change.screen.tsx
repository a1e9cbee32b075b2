import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { AppDialog, DialogButtons } from '@/components/ui/overlays/AppDialog';
import { DOCTOR_ADVICE } from '@/domain/change/changeText';
import { formatMonthDay } from '@/domain/dateFormat';
import { Screen } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes';
import { findChangeDetail } from '@/services/change.service';
import { acceptChange } from '@/stores/change/change.actions';
import { useLocale, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { ChangeChartCard } from './components/ChangeChartCard';
import { ShiftList } from './components/ShiftList';

const TITLE = 'What changed';

export function ChangeScreen({ navigation }: RootScreenProps<'Change'>): ReactElement {
  const session = useSession();
  const locale = useLocale();
  const detail = useJournalQuery(findChangeDetail);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!detail) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Activity}
          title="No lasting change"
          message="Today tells you when your sleep shifts for two weeks or more."
        />
      </Screen>
    );
  }

  const { change, figureShifts, tagShifts } = detail;
  const closeDialog = (): void => setIsConfirming(false);
  function confirmNewNormal(): void {
    closeDialog();
    if (acceptChange(session, change.since)) navigation.goBack();
  }
  const diaryButton = (
    <Button
      variant="tertiary"
      icon={FileText}
      label="Share a sleep diary"
      onPress={() => navigation.navigate('Diary')}
    />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={`Since about ${formatMonthDay(change.since, locale)}`}
      overlays={
        isConfirming && (
          <AppDialog
            title="Make this your normal?"
            message="This change won’t be shown again, and later ones are measured from these nights."
            onDismiss={closeDialog}
          >
            <DialogButtons>
              <Button label="Make it my normal" onPress={confirmNewNormal} />
              <Button variant="tertiary" label="Cancel" onPress={closeDialog} />
            </DialogButtons>
          </AppDialog>
        )
      }
    >
      <ChangeChartCard change={change} />
      <ShiftList figureShifts={figureShifts} tagShifts={tagShifts} />
      {change.shouldMentionDoctor ? (
        <Card className="gap-3">
          <AppText>{DOCTOR_ADVICE}</AppText>
          {diaryButton}
        </Card>
      ) : (
        diaryButton
      )}
      <Button variant="text" label="This is my new normal" onPress={() => setIsConfirming(true)} />
    </Screen>
  );
}
