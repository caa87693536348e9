import type { CallableContracts } from '../callableContract';

export const adminCallables = {} as const satisfies CallableContracts;

export type AdminResponses = Record<never, never>;

export type AdminErrorCode = never;
