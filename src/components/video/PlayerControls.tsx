import { SECOND_MS } from '@lamplight/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { Circle, Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FullScreenButton } from './FullScreenButton';
import { SeekBar, SKIP_SECONDS } from './SeekBar';
import type { Playback } from './usePlayback';

const AUTO_HIDE_DELAY_MS = 4 * SECOND_MS;

const MAIN_BUTTONS = {
  pause: Pause,
  play: Play,
  replay: RotateCcw,
};

function SkipButton({
  direction,
  onPress,
}: {
  direction: 'back' | 'forward';
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={t(`classes.player.${direction}`, { seconds: SKIP_SECONDS })}
      onPress={onPress}
      style={styles.control}
    >
      <Icon icon={direction === 'back' ? RotateCcw : RotateCw} size={36} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1} style={styles.skipLabel}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

interface PlayerControlsProps {
  playback: Playback;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
  onChooseRate: () => void;
}

/** Covers the picture. A tap hides the controls, also to read a paused slide, and shows them again. */
export function PlayerControls({
  playback,
  isFullScreen,
  onToggleFullScreen,
  onChooseRate,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, positionSeconds, durationSeconds, rate } = playback;
  const [isHidden, setIsHidden] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [skipCount, setSkipCount] = useState(0);
  const shouldAutoHide = status === 'playing' && !isDragging;

  useEffect(() => {
    if (status !== 'playing') {
      setIsHidden(false);
    }
  }, [status]);

  // Each skip restarts the delay.
  useEffect(() => {
    if (!shouldAutoHide) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsHidden(true), AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldAutoHide, isHidden, skipCount]);

  function skip(offsetSeconds: number): void {
    playback.seek(positionSeconds + offsetSeconds);
    setSkipCount(skipCount + 1);
  }

  if (isHidden) {
    return (
      <Touchable
        accessibilityLabel={t('classes.player.showControls')}
        onPress={() => setIsHidden(false)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const mainAction = status === 'ended' ? 'replay' : status === 'paused' ? 'play' : 'pause';
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => setIsHidden(true)}
        style={StyleSheet.absoluteFill}
      />
      <Row gap="xl" style={styles.transport}>
        <SkipButton direction="back" onPress={() => skip(-SKIP_SECONDS)} />
        <Touchable
          accessibilityLabel={t(`classes.player.${mainAction}`)}
          aria-busy={status === 'buffering'}
          onPress={playback.togglePaused}
        >
          <Circle size={56} color="primary">
            {status === 'buffering' ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon icon={MAIN_BUTTONS[mainAction]} size={26} color="onPrimary" />
            )}
          </Circle>
        </Touchable>
        <SkipButton direction="forward" onPress={() => skip(SKIP_SECONDS)} />
      </Row>
      <Row gap="none" style={styles.bottomBar}>
        <SeekBar
          positionSeconds={positionSeconds}
          durationSeconds={durationSeconds}
          onSeek={playback.seek}
          onDraggingChange={setIsDragging}
        />
        <Touchable
          accessibilityLabel={`${t('classes.player.speed')}: ${rate}×`}
          onPress={onChooseRate}
          style={styles.control}
        >
          <Text variant="label">{rate}×</Text>
        </Touchable>
        <FullScreenButton shape="plain" isFullScreen={isFullScreen} onPress={onToggleFullScreen} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  transport: { marginBottom: spacing.md },
  control: {
    minWidth: sizes.control,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipLabel: { position: 'absolute' },
  bottomBar: { position: 'absolute', left: spacing.md, right: 0, bottom: 0 },
}));
