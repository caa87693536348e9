import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useAppScope';
import { ChoiceRow } from '../ChoiceRow';
import { RowGroup } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { FullScreenButton } from './FullScreenButton';
import { PlayerControls } from './PlayerControls';
import { usePlayback } from './usePlayback';
import { VideoFrame } from './VideoFrame';
import { VideoMessage } from './VideoMessage';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

interface VideoPlayerProps {
  /** An address that the device can load: a local file, or a result of `MediaStore.getUrl`. */
  uri: string;
  /** A document ID that identifies the video on every device, such as `recording-{sessionId}`. */
  positionKey: string;
  /** Replaces the default, which loads `uri` again, for an address that can expire. */
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

function Player({ uri, positionKey, onRetry, style }: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { VideoView } = useServices();
  const playback = usePlayback(positionKey);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isChoosingRate, setIsChoosingRate] = useState(false);
  const { status, videoProps } = playback;
  const isLoaded = status !== 'loading' && status !== 'failed';

  function toggleFullScreen(): void {
    setIsFullScreen(!isFullScreen);
  }

  return (
    <>
      <VideoFrame isFullScreen={isFullScreen} onExitFullScreen={toggleFullScreen} style={style}>
        {videoProps && <VideoView {...videoProps} uri={uri} style={StyleSheet.absoluteFill} />}
        {status === 'loading' && <VideoMessage title={t('classes.player.loading')} />}
        {status === 'failed' && (
          <VideoMessage
            icon={CircleAlert}
            title={t('classes.player.failed')}
            message={t('classes.player.failedHint')}
            action={{ label: t('common.retry'), onPress: onRetry ?? playback.reload }}
          />
        )}
        {isLoaded && (
          <PlayerControls
            playback={playback}
            isFullScreen={isFullScreen}
            onToggleFullScreen={toggleFullScreen}
            onChooseRate={() => setIsChoosingRate(true)}
          />
        )}
        {!isLoaded && isFullScreen && (
          <View style={styles.exitButton}>
            <FullScreenButton shape="plain" isFullScreen onPress={toggleFullScreen} />
          </View>
        )}
      </VideoFrame>
      <Sheet
        isVisible={isChoosingRate}
        title={t('classes.player.speed')}
        onClose={() => setIsChoosingRate(false)}
      >
        <RowGroup>
          {PLAYBACK_RATES.map(rate => (
            <ChoiceRow
              key={rate}
              title={rate === 1 ? t('classes.player.normalSpeed') : `${rate}×`}
              isSelected={rate === playback.rate}
              onPress={() => {
                playback.setRate(rate);
                setIsChoosingRate(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** A 16:9 player that starts where the user last stopped, on any device. */
export function VideoPlayer(props: VideoPlayerProps): ReactNode {
  return <Player key={props.positionKey} {...props} />;
}

const styles = StyleSheet.create({ exitButton: { position: 'absolute', right: 0, bottom: 0 } });
