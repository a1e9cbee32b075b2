import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAGE_COLORS } from '@/components/nights/stageColors';
import { AppText, SINGLE_LINE_FONT_SCALE } from '@/components/ui/AppText';
import { useColor } from '@/components/ui/useColor';
import { formatDuration } from '@/domain/format';
import { listStageShares, type StageShare } from '@/domain/nightBreakdown';
import type { Night, Segment } from '@/domain/nights/types';
import { getStageLabel } from '@/domain/stageLabel';

interface StageSharesProps {
  night: Night;
  segments: Segment[];
}

/** Each stage's time and share. The rows are the hypnogram's legend too. */
export function StageShares({ night, segments }: StageSharesProps): ReactElement {
  return (
    <View className="gap-2">
      {listStageShares(night, segments).map((share) => (
        <StageRow
          key={share.stage}
          label={getStageLabel(share.stage, night.sourceName)}
          share={share}
        />
      ))}
    </View>
  );
}

function StageRow({ label, share }: { label: string; share: StageShare }): ReactElement {
  const backgroundColor = useColor(STAGE_COLORS[share.stage]);
  const duration = formatDuration(share.minutes);
  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${duration}, ${share.percent}%`}
      className="flex-row items-center gap-2"
    >
      <View className="size-2.5 rounded-full" style={{ backgroundColor }} />
      <AppText variant="detail" maxFontSizeMultiplier={SINGLE_LINE_FONT_SCALE} className="w-15">
        {label}
      </AppText>
      <View className="h-1.5 flex-1 rounded-full bg-default">
        <View
          className="h-full rounded-full"
          style={{ backgroundColor, width: `${share.percent}%` }}
        />
      </View>
      <AppText
        variant="detail"
        maxFontSizeMultiplier={SINGLE_LINE_FONT_SCALE}
        className="min-w-17 text-right font-semibold tabular-nums"
      >
        {duration}
      </AppText>
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={SINGLE_LINE_FONT_SCALE}
        className="min-w-10 text-right tabular-nums"
      >
        {share.percent}%
      </AppText>
    </View>
  );
}
