import type { FirebaseClient } from './client';

export type PlaybackPositionService = Record<never, never>;

export function createPlaybackPositionService(_client: FirebaseClient): PlaybackPositionService {
  return {};
}
