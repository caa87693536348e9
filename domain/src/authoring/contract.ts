import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema, epochMsSchema } from '../validation';
import { draftContentSchema, type TestDraft } from './draft';

/** Five papers of the largest size fit in one transaction, whose limit is 10 MiB. */
export const MAX_OTHER_BATCH_COUNT = 4;

export const authoringCallables = {
  // The request carries the content, so that publishing does not wait for an autosave.
  publishTest: {
    access: ['teacher'],
    requestSchema: z.object({
      draftId: documentIdSchema,
      content: draftContentSchema,
      /** Each gets a test of its own, beside the batch of `content`. */
      otherBatchIds: z.array(documentIdSchema).max(MAX_OTHER_BATCH_COUNT).optional(),
    }),
  },
  withdrawTest: { access: ['teacher'], requestSchema: z.object({ testId: documentIdSchema }) },
  copyTest: {
    access: ['teacher'],
    requestSchema: z.object({ testId: documentIdSchema, batchId: documentIdSchema }),
  },
  extendTest: {
    access: ['teacher'],
    requestSchema: z.object({ testId: documentIdSchema, closesAt: epochMsSchema }),
  },
} as const satisfies CallableContracts;

export interface AuthoringResponses {
  publishTest: { testId: string };
  withdrawTest: { draft: TestDraft };
  copyTest: { draft: TestDraft };
}

export type AuthoringErrorCode =
  | 'draft_incomplete'
  | 'test_already_published'
  | 'test_has_attempts'
  | 'test_already_closed'
  | 'closing_time_not_later';
