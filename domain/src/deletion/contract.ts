import type { CallableContracts } from '../callableContract';

export const deletionCallables = {} as const satisfies CallableContracts;

export type DeletionResponses = Record<never, never>;

export type DeletionErrorCode = never;
