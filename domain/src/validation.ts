import { z } from 'zod';

// A schema's issue message is an error code. The app translates it like any other error code.

export const MAX_TITLE_LENGTH = 120;

/** One path segment, so that a request cannot address a document in another collection. */
export const documentIdSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,200}$/);

export const epochMsSchema = z.number().int().min(0).max(Date.UTC(2100, 0));

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'required').max(maxLength, 'too_long');
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'too_long');
}

const DEVANAGARI_ZERO_CODE_POINT = 0x0966;

/** Converts the digits of a Hindi keyboard to ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE_POINT));
}
