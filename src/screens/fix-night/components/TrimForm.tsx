import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StageRibbon } from '@/components/nights/StageRibbon';
import { Button } from '@/components/ui/Button';
import { TimeStepper } from '@/components/ui/forms/TimeStepper';
import { getNightUtcOffsetMin } from '@/domain/dateFormat';
import { getBounds } from '@/domain/intervals';
import type { Trim } from '@/domain/nights/correction';
import { MIN_NIGHT_MIN } from '@/domain/nights/sources';
import { trimRecording } from '@/domain/nights/trimRecording';
import type { Recording } from '@/domain/nights/types';
import { getMinuteOfDay, MINUTE_MS, wrapClockMinutes } from '@/domain/time';
import { formatRecordedDuration, getRecordedDuration } from '../recordingText';

interface TrimFormProps {
  recording: Recording;
  trim: Trim;
  onChange: (trim: Trim) => void;
  onSave: () => void;
}

/** Moves the two ends of `recording` inwards, and shows what is left. */
export function TrimForm({ recording, trim, onChange, onSave }: TrimFormProps): ReactElement {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const bounds = getBounds(recording.segments);
  const kept = { start: trim.start ?? bounds.start, end: trim.end ?? bounds.end };
  const trimmed = trimRecording(recording, trim)?.summary;
  const isLongEnough = trimmed !== undefined && getRecordedDuration(trimmed) >= MIN_NIGHT_MIN;

  function getMinute(edge: keyof Trim): number {
    const time = kept[edge];
    return Math.round(getMinuteOfDay(time, getNightUtcOffsetMin(time, recording.summary)));
  }

  function moveEdge(edge: keyof Trim, minuteOfDay: number): void {
    const requested = kept[edge] + wrapClockMinutes(minuteOfDay - getMinute(edge)) * MINUTE_MS;
    const limits = { ...kept, [edge]: bounds[edge] };
    const time = clamp(requested, limits.start, limits.end);
    onChange({ ...trim, [edge]: time === bounds[edge] ? null : time });
  }

  return (
    <View className="gap-4">
      <StageRibbon segments={recording.segments} keptInterval={kept} height={28} />
      <View className="gap-3">
        <TimeStepper
          label="From"
          value={getMinute('start')}
          isAtMinimum={kept.start <= bounds.start}
          isAtMaximum={kept.start >= kept.end}
          onChange={(minuteOfDay) => moveEdge('start', minuteOfDay)}
        />
        <TimeStepper
          label="To"
          value={getMinute('end')}
          isAtMinimum={kept.end <= kept.start}
          isAtMaximum={kept.end >= bounds.end}
          onChange={(minuteOfDay) => moveEdge('end', minuteOfDay)}
          error={hasSubmitted && !isLongEnough ? 'Keep at least 1 hour of the night.' : undefined}
        />
      </View>
      <Button
        label={trimmed ? `Save · ${formatRecordedDuration(trimmed)}` : 'Save'}
        onPress={isLongEnough ? onSave : () => setHasSubmitted(true)}
      />
    </View>
  );
}
