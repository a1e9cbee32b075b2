import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { formatNightDates } from '@/domain/dateFormat';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import { findMissingNight } from '@/services/nightSuggestion.service';
import { useClockQuery } from '@/stores/nights/useClockQuery';
import { useLocale } from '@/stores/session/SessionContext';
import { OwnTimesForm } from './components/OwnTimesForm';
import { ManualNightSheet } from './ManualNight.sheet';

/** Offers the usual times for the night just past, while the journal lacks it. */
export function QuickNightCard(): ReactElement | null {
  const suggestion = useClockQuery(findMissingNight);
  return suggestion && <QuickNightForm key={suggestion.nightId} suggestion={suggestion} />;
}

function QuickNightForm({ suggestion }: { suggestion: ManualNightInput }): ReactElement {
  const locale = useLocale();
  const [editedValue, setEditedValue] = useState<ManualNightInput | null>(null);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const value = editedValue ?? suggestion;

  return (
    <Card className="gap-3 pb-2">
      <View>
        <Heading>When were you in bed?</Heading>
        <AppText variant="detail" color="muted">
          {formatNightDates(value.nightId, locale)}
        </AppText>
      </View>
      <View className="gap-1">
        <OwnTimesForm value={value} onChange={setEditedValue} editedNightId={null} />
        <Button variant="text" label="Another date" onPress={() => setIsChoosingDate(true)} />
      </View>
      {isChoosingDate && (
        <ManualNightSheet
          isNew
          nightId={value.nightId}
          initialValue={value}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </Card>
  );
}
