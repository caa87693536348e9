import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema } from '../validation';
import { linkCodeFormSchema } from './linkCode';

export const parentCallables = {
  issueLinkCode: { access: ['admin'], requestSchema: z.object({ studentId: documentIdSchema }) },
  revokeParentLink: { access: ['admin'], requestSchema: linkCodeFormSchema },
  redeemLinkCode: { access: ['parent'], requestSchema: linkCodeFormSchema },
} as const satisfies CallableContracts;

export interface ParentResponses {
  issueLinkCode: { code: string; expiresAt: number };
  redeemLinkCode: { studentId: string; studentName: string };
}

export type ParentErrorCode =
  | 'link_code_invalid'
  | 'link_code_used'
  | 'link_code_expired'
  | 'link_code_locked'
  | 'link_limit'
  | 'ward_already_linked'
  | 'ward_limit';
