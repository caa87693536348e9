import type { z } from 'zod';
import type { Role } from './accounts/types';

/**
 * Who may invoke a callable: anyone (`public`), a signed-in account that may have no profile yet
 * (`authenticated`), or a user whose profile has one of the listed roles.
 */
export type CallableAccess = 'public' | 'authenticated' | readonly Role[];

export type CallableContracts = Record<
  string,
  { access: CallableAccess; requestSchema: z.ZodTypeAny }
>;
