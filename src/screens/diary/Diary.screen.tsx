import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ExportDialog } from '@/components/export/Export.dialog';
import { BackfillProgress, useIsBackfilling } from '@/components/sync/BackfillProgress';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { Toggle } from '@/components/ui/forms/Toggle';
import { ListRow, ListSection } from '@/components/ui/List';
import { shiftDate, type DateKey, type DateRange } from '@/domain/time';
import { Screen } from '@/layouts/Screen.layout';
import { getDiaryPreview } from '@/services/diary.service';
import { useDates } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';
import { useExport } from '@/stores/transfer/useExport';
import { DiaryPreviewCard } from './components/DiaryPreviewCard';
import { DiaryRangeFields } from './components/DiaryRangeFields';

const RANGE_OPTIONS = [
  { value: '14', label: '14 nights' },
  { value: '28', label: '28 nights' },
  { value: 'custom', label: 'Custom' },
] as const;
type RangeKind = (typeof RANGE_OPTIONS)[number]['value'];

export function DiaryScreen(): ReactElement {
  const { lastNightId } = useDates();
  const [rangeKind, setRangeKind] = useState<RangeKind>('14');
  const [range, setRange] = useState(() => getLastNights(14, lastNightId));
  const [includesNoteText, setIncludesNoteText] = useState(false);
  const preview = useJournalQuery(getDiaryPreview, range);
  const isBackfilling = useIsBackfilling();
  const exportControl = useExport();

  function selectRangeKind(kind: RangeKind): void {
    setRangeKind(kind);
    if (kind !== 'custom') setRange(getLastNights(Number(kind), lastNightId));
  }

  return (
    <Screen
      title="Sleep diary"
      subtitle="To take to your doctor"
      overlays={<ExportDialog control={exportControl} />}
    >
      <SegmentedControl
        accessibilityLabel="Nights in the diary"
        options={RANGE_OPTIONS}
        value={rangeKind}
        onChange={selectRangeKind}
      />
      {rangeKind === 'custom' && <DiaryRangeFields range={range} onChange={setRange} />}
      {isBackfilling && <BackfillProgress />}
      {preview.nightCount === 0 ? (
        <Card className="py-0">
          <EmptyState
            icon={FileText}
            title="No nights in this range."
            message="Try another range, or add a night from History."
          />
        </Card>
      ) : (
        <>
          <DiaryPreviewCard range={range} preview={preview} />
          <ListSection>
            <ListRow
              title="Include note text"
              description="Tags and how you felt are always included"
              suffix={
                <Toggle
                  accessibilityLabel="Include note text"
                  isOn={includesNoteText}
                  onChange={setIncludesNoteText}
                />
              }
            />
          </ListSection>
          <Button
            icon={Share}
            label="Share PDF"
            onPress={() =>
              exportControl.startExport({ format: 'pdf', options: { range, includesNoteText } })
            }
          />
          <AppText variant="caption" color="muted" className="px-2 text-center">
            The PDF adds each night’s times, sleep and awakenings. Anyone who has it can read it.
          </AppText>
        </>
      )}
    </Screen>
  );
}

function getLastNights(nightCount: number, lastNightId: DateKey): DateRange {
  return { start: shiftDate(lastNightId, 1 - nightCount), end: lastNightId };
}
