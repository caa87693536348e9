import { rejectNotConfigured, type RoomAccess } from '@lamplight/domain';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Unsubscribe } from '../device';

export type VideoTrackKind = 'camera' | 'screen';
export type TrackKind = 'microphone' | VideoTrackKind;

export interface RoomParticipant {
  /** The user's ID. A user on several devices is one participant. */
  id: string;
  name: string;
  isHost: boolean;
  /** Whether each track is being published. */
  tracks: Record<TrackKind, boolean>;
  /** True from `unmute` until the participant accepts or declines, or the host mutes them. */
  isInvitedToUnmute: boolean;
}

export interface RoomState {
  /** `disconnected` is final: the room was closed, or reconnecting has failed. */
  status: 'connected' | 'reconnecting' | 'disconnected';
  /** Everyone for the host. For a student, at least the host, the student and whoever speaks. */
  participants: RoomParticipant[];
}

export interface TrackViewProps {
  participantId: string;
  kind: VideoTrackKind;
  style?: StyleProp<ViewStyle>;
}

/** One device's stay in a room. It plays the room's audio by itself. Failures are AppErrors. */
export interface RoomConnection {
  /** Returns the same object until the state changes. */
  getState(): RoomState;
  subscribe(listener: () => void): Unsubscribe;
  /** Renders a published video track. A camera fills the view, and a screen fits inside it. */
  TrackView: ComponentType<TrackViewProps>;
  /**
   * Starts or stops a track of this device. A student may start only the microphone, which accepts
   * an invitation; stopping it declines one. Rejects with `room_capture_denied` when the user
   * refuses the system's permission.
   */
  setTrackEnabled(kind: TrackKind, isEnabled: boolean): Promise<void>;
  /** Host only. Invites the participant to turn on their microphone. */
  unmute(participantId: string): Promise<void>;
  /** Host only. Turns the participant's microphone off, and withdraws an invitation. */
  mute(participantId: string): Promise<void>;
  /** Never rejects. */
  leave(): Promise<void>;
}

export interface LiveRoom {
  /** `access` comes from the `joinSession` function. A user joins with every track off. */
  join(access: RoomAccess): Promise<RoomConnection>;
}

export const unconfiguredLiveRoom: LiveRoom = { join: () => rejectNotConfigured('live_video') };
