export type PushSender = Record<never, never>;

export const unconfiguredPushSender: PushSender = {};
