import type { CallableContracts } from '../callableContract';

export const performanceCallables = {} as const satisfies CallableContracts;

export type PerformanceResponses = Record<never, never>;

export type PerformanceErrorCode = never;
