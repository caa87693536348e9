import { emailSchema, normalizePhone } from '../accounts/schemas';
import { normalizeDigits } from '../validation';

export const MAX_CONTACT_COUNT = 500;
export const MAX_CONTACT_LIST_LENGTH = 100_000;

/** A cell with this many digits is meant as a phone number, not as a roll number. */
const MIN_PHONE_DIGIT_COUNT = 7;
const PHONE_CANDIDATE_PATTERN = /\b\d{5}[ -]\d{5}\b|\d{7,}/g;
const FOREIGN_CODE_PATTERN = /\+(?!91)/;
const EMAIL_CANDIDATE_PATTERN = /(?<![^\s<>"'():])[^\s<>"'():@]*@[^\s<>"'()]*/g;
/** `12-05-2001`, `12.5.2001` or `2001-05-12`, with an optional time. */
const DATE_PATTERN =
  /\b(?:\d\d?[-.]\d\d?[-.](?:19|20)\d\d|(?:19|20)\d\d-\d\d-\d\d)(?:[ T]\d\d?:[\d:]+)?(?!\d)/g;
/** The paise of an amount do not count towards MIN_PHONE_DIGIT_COUNT. */
const DECIMALS_PATTERN = /\.\d\d?"?$/;

export interface ContactEntry {
  lineNumber: number;
  text: string;
  /** A normalized phone number or email address. Null when `text` is neither. */
  contact: string | null;
}

function parsePhones(text: string): (string | null)[] {
  // Removes list numbering, then a name or quotes before and after the number.
  const phoneText = /[+\d].*\d/.exec(text.replace(/^\d{1,3}[.)](?=\D|\d{10}$)/, ''))?.[0] ?? '';
  const phone = normalizePhone(phoneText);
  if (phone !== null || FOREIGN_CODE_PATTERN.test(phoneText)) {
    return [phone];
  }
  // Spaces alone can separate a number from a roll number, or from another number.
  const candidates = phoneText.match(PHONE_CANDIDATE_PATTERN);
  return candidates?.map(normalizePhone) ?? [null];
}

/** Returns null for each part of `cell` that is meant as a contact but is not a valid one. */
function parseCell(cell: string): (string | null)[] {
  const emails = (cell.match(EMAIL_CANDIDATE_PATTERN) ?? []).map(
    text => emailSchema.safeParse(text.replace(/\.$/, '')).data ?? null,
  );
  const otherText = cell.replace(EMAIL_CANDIDATE_PATTERN, '').replace(DATE_PATTERN, '');
  const hasPhone =
    otherText.replace(DECIMALS_PATTERN, '').replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
  return [...(hasPhone ? parsePhones(otherText) : []), ...emails];
}

/** Finds the phone numbers and emails in pasted text. Every non-blank line yields an entry. */
export function parseContactList(text: string): ContactEntry[] {
  return normalizeDigits(text)
    .split(/\r\n|\r|\n/)
    .flatMap((line, index): ContactEntry[] => {
      const lineNumber = index + 1;
      const cells = line
        .split(/[,;\t|/]/)
        .map(cell => cell.trim())
        .filter(cell => cell !== '');
      const entries = cells.flatMap(cell =>
        parseCell(cell).map(contact => ({ lineNumber, text: cell, contact })),
      );
      return cells.length > 0 && entries.length === 0
        ? [{ lineNumber, text: line.trim(), contact: null }]
        : entries;
    });
}
