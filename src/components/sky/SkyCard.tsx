import { cn } from 'heroui-native/utils';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSessionState } from '@/stores/session/SessionContext';
import { getSky, type Sky } from './skyPalette';

/** Each star's x and y in percent, and its radius. They keep to the margins, clear of text. */
const STARS = [
  [2, 31, 1.1],
  [1.4, 47, 0.8],
  [2.6, 63, 0.7],
  [6, 19, 0.6],
  [38, 3, 0.8],
  [71, 2, 0.7],
  [84, 19, 0.8],
  [92, 23, 1.2],
  [97.8, 32, 0.7],
  [96.6, 44, 0.9],
  [98, 63, 0.8],
] as const;

export const SKY_PANEL_CLASSES = 'rounded-2xl border border-white/15 bg-black/25';

interface SkyCardProps {
  /** Defaults to the sky of the current time of day. */
  sky?: Sky;
  className?: string;
  children: ReactNode;
}

/** The gradient card. Its content is white in both themes. */
export function SkyCard({ sky, className, children }: SkyCardProps): ReactElement {
  return (
    <View className={cn('overflow-hidden rounded-3xl p-4', className)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {sky ? <SkyBackground sky={sky} /> : <CurrentSkyBackground />}
      </View>
      {children}
    </View>
  );
}

function CurrentSkyBackground(): ReactElement {
  return <SkyBackground sky={getSky(useSessionState((state) => state.minuteOfDay))} />;
}

/** The drawing stretches over the card, so it needs no update when the card's size changes. */
function SkyBackground({ sky }: { sky: Sky }): ReactElement {
  const id = useId();
  return (
    <View className="flex-1" style={{ backgroundColor: sky.bottom }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky.top} />
            <Stop offset="1" stopColor={sky.bottom} />
          </LinearGradient>
          <RadialGradient
            id={`glow${id}`}
            gradientUnits="userSpaceOnUse"
            cx={50}
            cy={sky.glowY * 100}
            fx={50}
            fy={sky.glowY * 100}
            r={70}
          >
            <Stop offset="0" stopColor={sky.glow} stopOpacity={1} />
            <Stop offset="0.5" stopColor={sky.glow} stopOpacity={0.42} />
            <Stop offset="1" stopColor={sky.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#sky${id})`} />
        <Rect width={100} height={100} fill={`url(#glow${id})`} />
      </Svg>
      {sky.hasStars &&
        STARS.map(([x, y, radius]) => (
          <View
            key={x}
            className="absolute rounded-full bg-white"
            style={{
              left: `${x}%`,
              top: `${y}%`,
              width: radius * 2,
              height: radius * 2,
              opacity: radius * 0.6,
            }}
          />
        ))}
    </View>
  );
}
