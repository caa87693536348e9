import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema } from '../validation';
import { MAX_OPTION_COUNT, type Attempt, type Question, type TestSection } from './types';

const answerSchema = z
  .number()
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1)
  .nullable();

export const testCallables = {
  startAttempt: {
    access: ['student'],
    requestSchema: z.object({ testId: documentIdSchema, deviceId: documentIdSchema }),
  },
  submitAttempt: {
    access: ['student'],
    requestSchema: z.object({
      testId: documentIdSchema,
      deviceId: documentIdSchema,
      answers: z.record(answerSchema),
      flags: z.record(z.boolean()),
      timeSpentMs: z.record(z.number().int().min(0)),
    }),
  },
  finalizeAttempt: { access: ['student'], requestSchema: z.object({ testId: documentIdSchema }) },
} as const satisfies CallableContracts;

export interface TestResponses {
  /** An attempt that is already finalized is returned unchanged. */
  startAttempt: {
    attempt: Attempt;
    questions: Question[];
    sections: TestSection[];
    deadline: number;
    serverTime: number;
  };
  submitAttempt: { attempt: Attempt };
  finalizeAttempt:
    { outcome: 'finalized'; attempt: Attempt } | { outcome: 'not_due'; serverTime: number };
}

export type TestErrorCode = 'test_not_open' | 'test_closed' | 'device_inactive';
