import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema } from '../validation';

export const chatCallables = {
  markThreadRead: {
    access: ['parent', 'teacher'],
    requestSchema: z.object({ threadId: documentIdSchema }),
  },
} as const satisfies CallableContracts;
