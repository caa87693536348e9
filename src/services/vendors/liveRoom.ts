export type LiveRoom = Record<never, never>;

export const unconfiguredLiveRoom: LiveRoom = {};
