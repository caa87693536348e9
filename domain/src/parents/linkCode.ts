import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../time';
import { normalizeDigits } from '../validation';

/** Omits 0, O, 1, I and L, which are easy to misread. */
export const LINK_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const LINK_CODE_LENGTH = 8;
export const LINK_CODE_EXPIRY_MS = 7 * DAY_MS;
export const MAX_LINK_FAILURE_COUNT = 5;
export const LINK_FAILURE_WINDOW_MS = 15 * MINUTE_MS;
/** Counts a student's active links and unused codes together. */
export const MAX_STUDENT_LINK_COUNT = 10;
export const MAX_WARD_COUNT = 10;

const LINK_CODE_PATTERN = new RegExp(`^[${LINK_CODE_ALPHABET}]{${LINK_CODE_LENGTH}}$`);
/** A messaging app copies the whole shared message, in which the formatted code follows a colon. */
const SHARED_CODE_PATTERN = /: ([A-Z2-9]{4} [A-Z2-9]{4})/;

/** Ignores case, spaces, hyphens and the invisible marks that messaging apps add to copied text. */
export function normalizeLinkCode(text: string): string {
  return normalizeDigits(SHARED_CODE_PATTERN.exec(text)?.[1] ?? text)
    .replace(/[\s\-\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Formats as `ABCD 2345`. */
export function formatLinkCode(code: string): string {
  return `${code.slice(0, LINK_CODE_LENGTH / 2)} ${code.slice(LINK_CODE_LENGTH / 2)}`;
}

export const linkCodeSchema = z
  .string()
  .transform(normalizeLinkCode)
  .pipe(z.string().min(1, 'required').regex(LINK_CODE_PATTERN, 'link_code_malformed'));

export const linkCodeFormSchema = z.object({ code: linkCodeSchema });
