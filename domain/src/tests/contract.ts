import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { createOptionalTextSchema, documentIdSchema } from '../validation';
import type { RegradePreview } from './regrade';
import type { StudentResult } from './studentResults';
import {
  MAX_EXPLANATION_LENGTH,
  MAX_OPTION_COUNT,
  type Attempt,
  type Question,
  type TestSection,
} from './types';

const optionIndexSchema = z
  .number()
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1);

export const questionKeySchema = z.object({
  correctIndexes: z
    .array(optionIndexSchema)
    .min(1, 'accepted_option_required')
    .max(MAX_OPTION_COUNT),
  isBonus: z.boolean(),
  explanation: createOptionalTextSchema(MAX_EXPLANATION_LENGTH),
});

const regradeSchema = questionKeySchema.extend({
  testId: documentIdSchema,
  questionId: documentIdSchema,
});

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
      answers: z.record(optionIndexSchema.nullable()),
      flags: z.record(z.boolean()),
      timeSpentMs: z.record(z.number().int().min(0)),
    }),
  },
  finalizeAttempt: { access: ['student'], requestSchema: z.object({ testId: documentIdSchema }) },
  listTestResults: { access: ['teacher'], requestSchema: z.object({ testId: documentIdSchema }) },
  previewRegrade: { access: ['teacher'], requestSchema: regradeSchema.omit({ explanation: true }) },
  regradeQuestion: { access: ['teacher'], requestSchema: regradeSchema },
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
  listTestResults: { results: StudentResult[] };
  previewRegrade: RegradePreview;
}

export type TestErrorCode = 'test_not_open' | 'test_closed' | 'device_inactive';
