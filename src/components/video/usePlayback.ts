import { getResumeSeconds } from '@lamplight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useUserInstance, useUserScope } from '../../hooks/useUserScope';
import type { VideoViewHandle, VideoViewProps } from '../../services/types';
import { createPlaybackPositions } from '../../store/playbackPositions';

const SAVE_INTERVAL_SECONDS = 15;

export type PlaybackStatus = 'loading' | 'playing' | 'buffering' | 'paused' | 'ended' | 'failed';

export interface Playback {
  status: PlaybackStatus;
  positionSeconds: number;
  durationSeconds: number;
  rate: number;
  /** Null while no VideoView may be mounted: before the saved position is known, and on failure. */
  videoProps: Omit<VideoViewProps, 'uri'> | null;
  togglePaused(): void;
  seek(positionSeconds: number): void;
  setRate(rate: number): void;
  /** Call when the VideoView is about to be mounted again. It resumes at the same position. */
  reload(): void;
}

export function usePlayback(positionKey: string): Playback {
  const positions = useUserInstance(createPlaybackPositions);
  const isForeground = useStore(useUserScope().connectionStore, state => state.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const videoRef = useRef<VideoViewHandle>(null);

  const [sourceState, setSourceState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isPositionKnown, setIsPositionKnown] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [rate, setRate] = useState(1);

  useEffect(() => {
    positions.loadPosition(positionKey).then(position => {
      setPositionSeconds(getResumeSeconds(position));
      setIsPositionKnown(true);
    });
  }, [positions, positionKey]);

  useEffect(() => {
    if (!isVisible) {
      setIsPaused(true);
    }
  }, [isVisible]);

  // The cleanup saves on each pause, at each interval boundary, and on unmount.
  const savePosition = useEffectEvent(() => {
    if (durationSeconds > 0) {
      positions.savePosition(positionKey, positionSeconds, durationSeconds);
    }
  });
  const intervalIndex = Math.floor(positionSeconds / SAVE_INTERVAL_SECONDS);
  useEffect(() => () => savePosition(), [intervalIndex, isPaused]);

  const hasEnded = isPaused && positionSeconds >= durationSeconds;

  function seek(targetSeconds: number, maxSeconds = durationSeconds): void {
    const clampedSeconds = Math.min(Math.max(targetSeconds, 0), maxSeconds);
    videoRef.current?.seek(clampedSeconds);
    setPositionSeconds(clampedSeconds);
  }

  function getStatus(): PlaybackStatus {
    if (sourceState !== 'loaded') {
      return sourceState;
    }
    if (isPaused) {
      return hasEnded ? 'ended' : 'paused';
    }
    return isBuffering ? 'buffering' : 'playing';
  }

  const videoProps: Playback['videoProps'] = {
    ref: videoRef,
    // Playback waits for the seek in onLoad, so that the first seconds are not heard on resuming.
    isPaused: isPaused || sourceState !== 'loaded',
    rate,
    onLoad(loadedDurationSeconds) {
      setDurationSeconds(loadedDurationSeconds);
      seek(positionSeconds, loadedDurationSeconds);
      setSourceState('loaded');
    },
    onProgress(currentSeconds) {
      if (sourceState === 'loaded') {
        setPositionSeconds(Math.min(currentSeconds, durationSeconds));
      }
    },
    onBufferingChange: setIsBuffering,
    onEnd() {
      setPositionSeconds(durationSeconds);
      setIsPaused(true);
    },
    onError: () => setSourceState('failed'),
  };

  return {
    status: getStatus(),
    positionSeconds,
    durationSeconds,
    rate,
    videoProps: isPositionKnown && sourceState !== 'failed' ? videoProps : null,
    togglePaused() {
      if (hasEnded) {
        seek(0);
      }
      setIsPaused(!isPaused);
    },
    seek,
    setRate,
    reload() {
      setIsBuffering(false);
      setSourceState('loading');
    },
  };
}
