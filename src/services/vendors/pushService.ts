export type PushService = Record<never, never>;

export const unconfiguredPushService: PushService = {};
