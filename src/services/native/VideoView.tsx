import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoViewProps } from '../device';

export function VideoView({ ref, uri, ...props }: VideoViewProps): ReactNode {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => ({
    seek: positionSeconds => videoRef.current?.seek(positionSeconds),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={props.isPaused}
      rate={props.rate}
      style={props.style}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => props.onLoad(duration)}
      onProgress={({ currentTime }) => props.onProgress(currentTime)}
      onBuffer={({ isBuffering }) => props.onBufferingChange(isBuffering)}
      onEnd={props.onEnd}
      onError={({ error }) => props.onError(new Error(`playback failed: ${JSON.stringify(error)}`))}
    />
  );
}
