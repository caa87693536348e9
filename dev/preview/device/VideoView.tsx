import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { VideoViewProps } from '../../../src/services/device';

export function VideoView(props: VideoViewProps): ReactNode {
  const { ref, uri, isPaused, rate, style, onBufferingChange } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionSeconds) {
      if (videoRef.current) videoRef.current.currentTime = positionSeconds;
    },
  }));

  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    // play() rejects when pause() interrupts it, and for a bad source, which onError reports.
    else videoRef.current?.play().catch(() => undefined);
  }, [isPaused, uri]);

  useEffect(() => {
    if (videoRef.current) videoRef.current.playbackRate = rate;
  }, [rate, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%' }}
        onLoadedMetadata={event => props.onLoad(event.currentTarget.duration)}
        onTimeUpdate={event => props.onProgress(event.currentTarget.currentTime)}
        onWaiting={() => onBufferingChange(true)}
        onCanPlay={() => onBufferingChange(false)}
        onEnded={props.onEnd}
        onError={event => props.onError(new Error(event.currentTarget.error?.message))}
      />
    </View>
  );
}
