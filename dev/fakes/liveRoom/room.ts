import { SECOND_MS } from '@lamplight/domain';
import type { RoomGrant } from '../../../functions/src/classes/liveRoomProvider';
import type { RoomParticipant, RoomState } from '../../../src/services/vendors/liveRoom';
import type { RoomCommand } from './protocol';

/** A connection that has not polled for this long is no longer listed. */
const CONNECTION_TIMEOUT_MS = 8 * SECOND_MS;

export type SimulatedUser = Omit<RoomGrant, 'roomName'>;

interface Member {
  participant: RoomParticipant;
  pollTimeByConnectionId: Map<string, number>;
}

export interface Room {
  /** Returns null when the sender may not issue `command`. */
  runCommand(sender: SimulatedUser, connectionId: string, command: RoomCommand): RoomState | null;
  close(): void;
}

/** A simulated user is listed while no device of theirs is connected, and accepts each unmute. */
export function createRoom(simulatedUsers: SimulatedUser[], getCurrentTime = Date.now): Room {
  const members = new Map<string, Member>();
  let isClosed = false;

  function isSimulated(userId: string): boolean {
    return simulatedUsers.some(user => user.userId === userId);
  }

  function isConnected({ pollTimeByConnectionId }: Member): boolean {
    return Math.max(...pollTimeByConnectionId.values()) > getCurrentTime() - CONNECTION_TIMEOUT_MS;
  }

  function addMember({ userId, userName, isHost }: SimulatedUser, isPublishing: boolean): Member {
    const tracks = { microphone: isPublishing, camera: isPublishing, screen: isPublishing };
    const member = {
      participant: { id: userId, name: userName, isHost, tracks, isInvitedToUnmute: false },
      pollTimeByConnectionId: new Map(),
    };
    members.set(userId, member);
    return member;
  }

  function connectMember(user: SimulatedUser, connectionId: string): Member {
    const knownMember = members.get(user.userId);
    const isStillInRoom =
      knownMember?.pollTimeByConnectionId.has(connectionId) ||
      (knownMember && isConnected(knownMember));
    const member = knownMember && isStillInRoom ? knownMember : addMember(user, false);
    member.pollTimeByConnectionId.set(connectionId, getCurrentTime());
    return member;
  }

  function disconnectMember(user: SimulatedUser, member: Member, connectionId: string): void {
    member.pollTimeByConnectionId.delete(connectionId);
    if (isSimulated(user.userId) && !isConnected(member)) {
      addMember(user, user.isHost);
    }
  }

  function setUnmuted(member: Member | undefined, isUnmuted: boolean): void {
    if (member) {
      const { participant } = member;
      const isAutomatic = isSimulated(participant.id) && !isConnected(member);
      participant.tracks.microphone = isUnmuted && (isAutomatic || participant.tracks.microphone);
      participant.isInvitedToUnmute = isUnmuted && !participant.tracks.microphone;
    }
  }

  function isAllowed(sender: RoomParticipant, command: RoomCommand): boolean {
    if (sender.isHost || command.type === 'poll' || command.type === 'leave') {
      return true;
    }
    return (
      command.type === 'setTrack' &&
      command.kind === 'microphone' &&
      (!command.isEnabled || sender.isInvitedToUnmute)
    );
  }

  function listParticipants(viewer: RoomParticipant): RoomParticipant[] {
    return [...members.values()]
      .filter(member => isConnected(member) || isSimulated(member.participant.id))
      .map(member => member.participant)
      .filter(
        ({ id, isHost, tracks }) =>
          viewer.isHost || isHost || id === viewer.id || tracks.microphone,
      );
  }

  simulatedUsers.forEach(user => addMember(user, user.isHost));

  return {
    runCommand(sender, connectionId, command) {
      if (isClosed) {
        return { status: 'disconnected', participants: [] };
      }
      const member = connectMember(sender, connectionId);
      const { participant } = member;
      if (!isAllowed(participant, command)) {
        return null;
      }
      if (command.type === 'leave') {
        disconnectMember(sender, member, connectionId);
      } else if (command.type === 'setTrack') {
        participant.tracks[command.kind] = command.isEnabled;
        participant.isInvitedToUnmute = false;
      } else if (command.type !== 'poll') {
        setUnmuted(members.get(command.participantId), command.type === 'unmute');
      }
      return { status: 'connected', participants: listParticipants(participant) };
    },

    close() {
      isClosed = true;
    },
  };
}
