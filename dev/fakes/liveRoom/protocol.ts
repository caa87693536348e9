import type { TrackKind } from '../../../src/services/vendors/liveRoom';

export type RoomCommand =
  | { type: 'poll' }
  | { type: 'leave' }
  | { type: 'setTrack'; kind: TrackKind; isEnabled: boolean }
  | { type: 'unmute' | 'mute'; participantId: string };

/** The body of `POST /commands`. The response is the sender's RoomState after the command. */
export interface CommandRequest {
  token: string;
  /** Distinguishes the devices of one user. */
  connectionId: string;
  command: RoomCommand;
}

/** Carries the signature of the recording callback. */
export const SIGNATURE_HEADER = 'x-live-room-signature';

export const POLL_INTERVAL_MS = 700;
