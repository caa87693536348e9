import type { CallableContracts } from '../callableContract';

export const authoringCallables = {} as const satisfies CallableContracts;

export type AuthoringResponses = Record<never, never>;

export type AuthoringErrorCode = never;
