import type { CallableContracts } from '../callableContract';

export const chatCallables = {} as const satisfies CallableContracts;

export type ChatResponses = Record<never, never>;

export type ChatErrorCode = never;
