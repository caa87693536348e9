import { rejectNotConfigured } from '@lamplight/domain';
import type { Webhook } from '../common/createWebhookEndpoint';

export interface RoomGrant {
  roomName: string;
  userId: string;
  userName: string;
  /** Only the host may publish video, and mute or unmute others. */
  isHost: boolean;
}

export interface RoomRecording {
  roomName: string;
  /** A URL that the app's `MediaStore.getUrl` resolves. */
  recordingUrl: string;
}

/** The server side of the video vendor. Every method must tolerate a repeated call. */
export interface LiveRoomProvider {
  /** Creates the room and starts its recording. */
  openRoom(roomName: string): Promise<void>;
  /** Returns a short-lived credential for `LiveRoom.join`, valid for this grant only. */
  createAccessToken(grant: RoomGrant): Promise<string>;
  /** Disconnects everyone and stops the recording. */
  closeRoom(roomName: string): Promise<void>;
  /** Rejects with `permission_denied` unless the vendor's signature is valid. */
  verifyRecordingCallback(callback: Webhook): Promise<RoomRecording>;
}

export const unconfiguredLiveRoomProvider: LiveRoomProvider = {
  openRoom: () => rejectNotConfigured('live_video'),
  createAccessToken: () => rejectNotConfigured('live_video'),
  closeRoom: () => rejectNotConfigured('live_video'),
  verifyRecordingCallback: () => rejectNotConfigured('live_video'),
};
