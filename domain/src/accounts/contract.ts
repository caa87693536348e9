import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { OTP_LENGTH, phoneSchema, profileFormSchema } from './schemas';
import { LANGUAGES } from './types';

export const accountCallables = {
  getServerTime: { access: 'public', requestSchema: z.object({}) },
  requestCode: { access: 'public', requestSchema: z.object({ phone: phoneSchema }) },
  verifyCode: {
    access: 'public',
    requestSchema: z.object({ phone: phoneSchema, code: z.string().length(OTP_LENGTH) }),
  },
  createProfile: {
    access: 'authenticated',
    requestSchema: profileFormSchema.extend({
      role: z.enum(['student', 'parent']),
      language: z.enum(LANGUAGES),
    }),
  },
} as const satisfies CallableContracts;

export interface AccountResponses {
  getServerTime: { serverTime: number };
  verifyCode: { customToken: string };
}

export type AccountErrorCode =
  | 'code_incorrect'
  | 'code_expired'
  | 'code_resend_too_soon'
  | 'code_hourly_limit'
  | 'phone_locked'
  | 'credentials_invalid'
  | 'email_in_use'
  | 'email_invalid'
  | 'email_not_verified'
  | 'password_too_short'
  | 'account_blocked';
