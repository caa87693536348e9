import type { CallableContracts } from '../callableContract';

export const notificationCallables = {} as const satisfies CallableContracts;

export type NotificationResponses = Record<never, never>;

export type NotificationErrorCode = never;
