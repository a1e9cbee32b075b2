import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

const PALE = '#f1efff';
const TRANSLUCENT = 'rgba(255, 255, 255, 0.16)';
const CRESCENT_PATH = 'M-4 -50A50 50 0 1 0 48 16A40 40 0 0 1 -4 -50Z';
const BAR_HEIGHTS = [52, 66, 58, 44, 70, 62, 90];

function Canvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-100 -70 200 140">
      {children}
    </Svg>
  );
}

export function CrescentPicture(): ReactElement {
  return (
    <Canvas>
      <Path d={CRESCENT_PATH} fill={PALE} />
    </Canvas>
  );
}

export function UsualNightsPicture(): ReactElement {
  return (
    <Canvas>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={-86 + index * 26}
          y={48 - height}
          width={16}
          height={height}
          rx={8}
          fill={PALE}
          opacity={index === BAR_HEIGHTS.length - 1 ? 1 : 0.35}
        />
      ))}
      <Line
        x1={-96}
        x2={96}
        y1={-12}
        y2={-12}
        stroke={PALE}
        strokeWidth={2}
        strokeDasharray="5 6"
        strokeLinecap="round"
      />
    </Canvas>
  );
}

export function WatchPicture(): ReactElement {
  return (
    <Canvas>
      <Path
        d="M-24 -40l4 -20q1 -6 8 -6h24q7 0 8 6l4 20zM-24 40l4 20q1 6 8 6h24q7 0 8 -6l4 -20z"
        fill={PALE}
        opacity={0.35}
      />
      <Rect
        x={-35}
        y={-40}
        width={70}
        height={80}
        rx={22}
        fill={TRANSLUCENT}
        stroke={PALE}
        strokeWidth={4}
      />
      <Rect x={37} y={-20} width={6} height={16} rx={3} fill={PALE} />
      <G transform="scale(0.38)">
        <Path d={CRESCENT_PATH} fill={PALE} />
      </G>
    </Canvas>
  );
}

export function PhonePicture(): ReactElement {
  return (
    <Canvas>
      <Rect
        x={-36}
        y={-64}
        width={72}
        height={128}
        rx={16}
        fill={TRANSLUCENT}
        stroke={PALE}
        strokeWidth={4}
      />
      <Rect x={-10} y={-56} width={20} height={5} rx={2.5} fill={PALE} />
      <Path d="M-10 -4v-8a10 10 0 0 1 20 0v8" fill="none" stroke={PALE} strokeWidth={4} />
      <Rect x={-17} y={-5} width={34} height={28} rx={7} fill={PALE} />
      <Circle cy={9} r={4} fill="#5b5ca6" />
    </Canvas>
  );
}
