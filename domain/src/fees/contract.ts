import type { CallableContracts } from '../callableContract';

export const feeCallables = {} as const satisfies CallableContracts;

export type FeeResponses = Record<never, never>;

export type FeeErrorCode = never;
