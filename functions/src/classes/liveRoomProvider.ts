export type LiveRoomProvider = Record<never, never>;

export const unconfiguredLiveRoomProvider: LiveRoomProvider = {};
