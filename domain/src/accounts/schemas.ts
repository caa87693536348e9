import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../time';
import { createRequiredTextSchema, normalizeDigits } from '../validation';
import { EXAM_TARGETS } from './types';

export const OTP_LENGTH = 6;
export const OTP_EXPIRY_MS = 5 * MINUTE_MS;
export const OTP_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const OTP_LOCK_MS = 15 * MINUTE_MS;
export const MAX_OTP_FAILURE_COUNT = 5;
export const MAX_OTP_REQUESTS_PER_HOUR = 6;
export const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;

/** Returns an Indian mobile number as `+91` and ten digits, or null when `text` is not one. */
export function normalizePhone(text: string): string | null {
  // \p{Cf} removes the directional marks that contact apps add to a copied number.
  const compactText = normalizeDigits(text).replace(/[\s().\-\u2010-\u2015\p{Cf}]/gu, '');
  const match = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(compactText);
  return match ? `+91${match[1]}` : null;
}

/** Formats a normalized number as `+91 98765 43210`, with non-breaking spaces. */
export function formatPhone(phone: string): string {
  return [phone.slice(0, 3), phone.slice(3, 8), phone.slice(8)].join('\u00a0');
}

export const phoneSchema = z.string().transform((text, context) => {
  const phone = normalizePhone(text);
  if (phone === null) {
    context.addIssue({ code: 'custom', message: 'phone_invalid' });
    return z.NEVER;
  }
  return phone;
});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .email('email_invalid');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH).transform(name =>
  name.replace(/\s+/g, ' '),
);

export const examTargetSchema = z.enum(EXAM_TARGETS);

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required'),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const passwordResetSchema = z.object({ email: emailSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const profileFormSchema = z.object({
  name: nameSchema,
  examTarget: examTargetSchema.nullable(),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;
