import { SECOND_MS } from '@lamplight/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import type { TrackViewProps } from '../../../src/services/vendors/liveRoom';
import { brandColors, darkColors, fontFamilies, lightColors } from '../../../src/theme';
import slides from './slides.json';

const FRAME_INTERVAL_MS = 120;
const POINT_DURATION_MS = 4 * SECOND_MS;
const POINTS_PER_SLIDE = 4;
const FIGURE_COLORS = { skin: '#C68B62', hair: '#2B1B17', lips: '#7A2E2E', blouse: '#2F8F9D' };

/** Drives the picture from the wall clock, so that every device shows the same frame. */
function useFrameTime(intervalMs: number): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return time;
}

function SampleSlides(): ReactNode {
  const pointCount = Math.floor(useFrameTime(SECOND_MS) / POINT_DURATION_MS);
  const { title, points } = slides[Math.floor(pointCount / POINTS_PER_SLIDE) % slides.length]!;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 384 216">
      <Rect width={384} height={216} fill={lightColors.background} />
      <Text x={20} y={66} fontSize={19} fontFamily={fontFamilies.bold} fill={lightColors.text}>
        {title}
      </Text>
      <Rect
        x={14}
        y={80 + (pointCount % POINTS_PER_SLIDE) * 29}
        width={226}
        height={26}
        rx={8}
        fill={lightColors.gradientStart}
      />
      {points.map((point, index) => (
        <Text
          key={point}
          x={22}
          y={98 + index * 29}
          fontSize={15}
          fontFamily={fontFamilies.regular}
          fill={lightColors.text}
        >
          {`• ${point}`}
        </Text>
      ))}
    </Svg>
  );
}

function SampleCamera(): ReactNode {
  const seconds = useFrameTime(FRAME_INTERVAL_MS) / SECOND_MS;
  const headAngle = Math.sin(seconds * 1.3) * 4;
  const eyeHeight = seconds % 4 < 0.2 ? 0.5 : 3;
  const mouthHeight = 1.5 + Math.abs(Math.sin(seconds * 7)) * 3;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 384 216" preserveAspectRatio="xMidYMid slice">
      <Rect width={384} height={216} fill={darkColors.featureFill} />
      <Rect x={12} y={52} width={88} height={72} rx={6} fill={brandColors.navy} />
      <Path
        d="M20 90h18l7-20 10 36 7-16h30"
        stroke={brandColors.gold}
        strokeWidth={3}
        fill="none"
      />
      <Path d="M118 216c0-46 28-62 74-62s74 16 74 62z" fill={brandColors.white} />
      <Path d="M168 156l24 60 24-60z" fill={FIGURE_COLORS.blouse} />
      <Path d="M179 130h26v26l-13 16-13-16z" fill={FIGURE_COLORS.skin} />
      <G transform={`rotate(${headAngle} 192 140)`}>
        <Circle cx={192} cy={52} r={17} fill={FIGURE_COLORS.hair} />
        <Ellipse cx={192} cy={96} rx={41} ry={42} fill={FIGURE_COLORS.hair} />
        <Ellipse cx={192} cy={104} rx={33} ry={39} fill={FIGURE_COLORS.skin} />
        <Path
          d="M156 98c4-48 68-48 72 0-16-6-28-14-36-26-8 12-20 20-36 26z"
          fill={FIGURE_COLORS.hair}
        />
        <Ellipse cx={179} cy={104} rx={3} ry={eyeHeight} fill={FIGURE_COLORS.hair} />
        <Ellipse cx={205} cy={104} rx={3} ry={eyeHeight} fill={FIGURE_COLORS.hair} />
        <Ellipse cx={192} cy={125} rx={8} ry={mouthHeight} fill={FIGURE_COLORS.lips} />
      </G>
    </Svg>
  );
}

export function SampleTrackView({ kind, style }: TrackViewProps): ReactNode {
  return (
    <View aria-hidden style={style}>
      <View style={StyleSheet.absoluteFill}>
        {kind === 'screen' ? <SampleSlides /> : <SampleCamera />}
      </View>
    </View>
  );
}
