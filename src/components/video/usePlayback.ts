import { getResumeSeconds } from '@lamplight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useUserInstance, useUserScope } from '../../hooks/useUserScope';
import type { VideoViewHandle, VideoViewProps } from '../../services/types';
import { createPlaybackPositions } from '../../store/playbackPositions';
import { createPlaybackRateStore } from '../../store/playbackRate';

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
  /** Mounts the VideoView again after a failure. It resumes at the same position. */
  reload(): void;
}

export function usePlayback(positionKey: string): Playback {
  const positions = useUserInstance(createPlaybackPositions);
  const rateStore = useUserInstance(createPlaybackRateStore);
  const { rate } = useStore(rateStore);
  const isForeground = useStore(useUserScope().connectionStore, state => state.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const videoRef = useRef<VideoViewHandle>(null);
  const savedSecondsRef = useRef(0);

  const [sourceState, setSourceState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isPositionKnown, setIsPositionKnown] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);

  useEffect(() => {
    positions.loadPosition(positionKey).then(position => {
      savedSecondsRef.current = getResumeSeconds(position);
      setPositionSeconds(savedSecondsRef.current);
      setIsPositionKnown(true);
    });
  }, [positions, positionKey]);

  useEffect(() => {
    if (!isVisible) {
      setIsPaused(true);
    }
  }, [isVisible]);

  // Saving an unchanged position again would overwrite what another device has watched since.
  const savePosition = useEffectEvent(() => {
    if (durationSeconds > 0 && positionSeconds !== savedSecondsRef.current) {
      savedSecondsRef.current = positionSeconds;
      positions.savePosition(positionKey, positionSeconds, durationSeconds);
    }
  });
  const intervalIndex = Math.floor(positionSeconds / SAVE_INTERVAL_SECONDS);
  // The cleanup saves on each pause, at each interval boundary, and on unmount.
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
    setRate: chosenRate => rateStore.setState({ rate: chosenRate }),
    reload() {
      setIsBuffering(false);
      setSourceState('loading');
    },
  };
}
