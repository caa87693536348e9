import type { CallableContracts } from '../callableContract';

export const classCallables = {} as const satisfies CallableContracts;

export type ClassResponses = Record<never, never>;

export type ClassErrorCode = never;
