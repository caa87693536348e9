import { emailSchema, normalizePhone } from '../accounts/schemas';
import { normalizeDigits } from '../validation';

export const MAX_CONTACT_COUNT = 500;
export const MAX_CONTACT_LIST_LENGTH = 100_000;

/** A cell with this many digits is meant as a phone number, not as a roll number. */
const MIN_PHONE_DIGIT_COUNT = 7;

export interface ContactEntry {
  lineNumber: number;
  text: string;
  /** A normalized phone number or email address. Null when `text` is neither. */
  contact: string | null;
}

function parseContact(cell: string): string | null {
  const emailText = cell.split(/[\s<>"']+/).find(word => word.includes('@'));
  if (emailText) {
    return emailSchema.safeParse(emailText).data ?? null;
  }
  // Removes list numbering, then a name or quotes before and after the number.
  const phoneText = /[+\d].*\d/.exec(cell.replace(/^\d{1,3}[.)](?=\D|\d{10}$)/, ''))?.[0];
  return normalizePhone(phoneText ?? '');
}

function isContactCell(cell: string): boolean {
  return cell.includes('@') || cell.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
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
      const contactCells = cells.filter(isContactCell);
      if (cells.length > 0 && contactCells.length === 0) {
        return [{ lineNumber, text: line.trim(), contact: null }];
      }
      return contactCells.map(cell => ({ lineNumber, text: cell, contact: parseContact(cell) }));
    });
}
