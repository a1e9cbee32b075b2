import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { MIN_BASELINE_NIGHTS } from '@/domain/baseline';
import { AppText, FIXED_SHAPE_FONT_SCALE, type AppTextProps } from '../ui/AppText';
import { useColor } from '../ui/useColor';

const LARGE_RING_SIZE = 100;
const SKY_TRACK_COLOR = 'rgba(255, 255, 255, 0.2)';

interface RingProps {
  percent: number;
  text: string;
  caption?: string;
  size: number;
  isOnSky?: boolean;
}

export function Ring({ percent, text, caption, size, isOnSky }: RingProps): ReactElement {
  const color = isOnSky ? 'white' : 'foreground';
  const trackColor = useColor('default');
  return (
    <CircularProgress
      size={size}
      width={Math.round(2 + size / 16)}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={useColor(isOnSky ? 'white' : 'accent')}
      backgroundColor={isOnSky ? SKY_TRACK_COLOR : trackColor}
    >
      {() => (
        <>
          <AppText variant={getTextVariant(size, text)} color={color} maxFontSizeMultiplier={1}>
            {text}
          </AppText>
          {caption && (
            <AppText
              variant="caption"
              color={isOnSky ? 'white' : 'muted'}
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            >
              {caption}
            </AppText>
          )}
        </>
      )}
    </CircularProgress>
  );
}

/** Returns the largest variant in which a score, or a longer text such as "3 of 7", fits the ring. */
function getTextVariant(ringSize: number, text: string): AppTextProps['variant'] {
  const isLarge = ringSize >= LARGE_RING_SIZE;
  if (text.length > 3) return isLarge ? 'headline' : 'strong';
  return isLarge ? 'hero' : 'figure';
}

interface ScoreRingProps extends Pick<RingProps, 'size' | 'isOnSky' | 'caption'> {
  score: number | undefined;
  baselineProgress: number;
}

/** Shows the score or, while there is none, the progress of the baseline. */
export function ScoreRing({ score, baselineProgress, ...props }: ScoreRingProps): ReactElement {
  if (score !== undefined) return <Ring percent={score} text={String(score)} {...props} />;
  return (
    <Ring
      {...props}
      percent={(baselineProgress / MIN_BASELINE_NIGHTS) * 100}
      text={`${baselineProgress} of ${MIN_BASELINE_NIGHTS}`}
      caption={props.caption && 'nights'}
    />
  );
}

export function describeScore(score: number | undefined, baselineProgress: number): string {
  return score === undefined
    ? `No sleep score yet, ${baselineProgress} of ${MIN_BASELINE_NIGHTS} nights`
    : `Sleep score ${score} of 100`;
}
