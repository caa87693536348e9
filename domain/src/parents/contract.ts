import type { CallableContracts } from '../callableContract';

export const parentCallables = {} as const satisfies CallableContracts;

export type ParentResponses = Record<never, never>;

export type ParentErrorCode = never;
