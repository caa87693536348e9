import type { PlaybackPosition } from './types';

/** A video that stopped within this many seconds of its end counts as watched. */
const END_MARGIN_SECONDS = 3;

export function isPlaybackComplete({
  positionSeconds,
  durationSeconds,
}: PlaybackPosition): boolean {
  return positionSeconds >= durationSeconds - END_MARGIN_SECONDS;
}

/** A watched video starts again from the beginning. */
export function getResumeSeconds(position: PlaybackPosition | null): number {
  return position === null || isPlaybackComplete(position) ? 0 : position.positionSeconds;
}

export function selectLatestPosition(
  first: PlaybackPosition | null,
  second: PlaybackPosition | null,
): PlaybackPosition | null {
  return first === null || (second !== null && second.updatedAt > first.updatedAt) ? second : first;
}

export function getRecordingPositionKey(sessionId: string): string {
  return `recording-${sessionId}`;
}
