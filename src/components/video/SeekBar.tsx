import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { formatElapsedTime } from './formatElapsedTime';

export const SKIP_SECONDS = 10;
const THUMB_SIZE = 14;

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (positionSeconds: number) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** The elapsed time, a slider and the duration. A drag seeks once, on release. */
export function SeekBar({
  positionSeconds,
  durationSeconds,
  onSeek,
  onDraggingChange,
}: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const trackRef = useRef({ pageX: 0, width: 1 });
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);

  const shownSeconds = draggedSeconds ?? positionSeconds;
  const percentage = `${(shownSeconds / durationSeconds) * 100}%` as const;
  const position = formatElapsedTime(shownSeconds);
  const duration = formatElapsedTime(durationSeconds);

  function getTouchedSeconds({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - trackRef.current.pageX) / trackRef.current.width;
    return Math.min(Math.max(fraction, 0), 1) * durationSeconds;
  }

  function startDrag(event: GestureResponderEvent): void {
    trackRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedSeconds(getTouchedSeconds(event));
    onDraggingChange(true);
  }

  function endDrag(): void {
    setDraggedSeconds(null);
    onDraggingChange(false);
  }

  return (
    <Row gap="md" fill>
      <Text variant="caption" aria-hidden style={styles.position}>
        {position}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t('classes.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.round(shownSeconds)}
        aria-valuetext={t('classes.player.positionOfDuration', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSeconds + SKIP_SECONDS * (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => (trackRef.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={event => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderRelease={event => {
          onSeek(getTouchedSeconds(event));
          endDrag();
        }}
        onResponderTerminate={endDrag}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: percentage }]} />
          <View style={[styles.thumb, { left: percentage }]} />
        </View>
      </View>
      <Text variant="caption" aria-hidden>
        {duration}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Poppins has proportional digits. A minimum width keeps the slider from moving each second.
  position: { minWidth: 34 },
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
    // locationX must be relative to the slider, not to one of these children.
    pointerEvents: 'none',
  },
  elapsed: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
