import type { CallableContracts } from '../callableContract';

export const studyCallables = {} as const satisfies CallableContracts;

export type StudyResponses = Record<never, never>;

export type StudyErrorCode = never;
