import { z } from 'zod';
import { ROLES } from '../accounts/types';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema } from '../validation';

export const deletionCallables = {
  requestDeletion: { access: ROLES, requestSchema: z.object({}) },
  withdrawDeletionRequest: { access: ROLES, requestSchema: z.object({}) },
  completeDeletion: { access: ['admin'], requestSchema: z.object({ userId: documentIdSchema }) },
} as const satisfies CallableContracts;

export type DeletionResponses = Record<never, never>;

export type DeletionErrorCode = 'deletion_not_requested';
