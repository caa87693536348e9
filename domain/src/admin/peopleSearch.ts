import { normalizeDigits } from '../validation';

// Firestore has no text search. Each directory entry stores the prefixes that can find it, and a
// search is one query for the normalized text.

const MAX_TOKEN_LENGTH = 40;
const PHONE_SUFFIX_LENGTHS = [4, 5];
const COUNTRY_CODE = '+91';

// A token becomes a field name, and Firestore reserves those with two underscores at each end.
function normalizeText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/_+/g, '_')
    .trim();
}

function listPrefixes(text: string): string[] {
  const characters = Array.from(text).slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) =>
    characters
      .slice(0, index + 1)
      .join('')
      .trim(),
  );
}

export function buildSearchTokens(person: {
  name: string;
  phone: string | null;
  email: string | null;
}): string[] {
  const words = normalizeText(person.name).split(' ');
  const nameVariants = words.map((_, index) => words.slice(index).join(' '));
  if (words.length > 2) {
    nameVariants.push(`${words[0]} ${words.at(-1)}`);
  }
  const phoneDigits = person.phone?.slice(COUNTRY_CODE.length) ?? '';
  const phoneSuffixes = person.phone
    ? PHONE_SUFFIX_LENGTHS.map(length => phoneDigits.slice(-length))
    : [];
  const prefixes = [...nameVariants, phoneDigits, normalizeText(person.email ?? '')].flatMap(
    listPrefixes,
  );
  return [...new Set([...prefixes, ...phoneSuffixes])];
}

/** Returns the token to look up for `searchText`, or an empty string when it has no content. */
export function toSearchToken(searchText: string): string {
  const text = normalizeText(searchText);
  if (/^[+\d][\d ()-]*$/.test(text)) {
    // A country code or trunk prefix is not part of the stored ten digits.
    return text.replace(/[ ()-]/g, '').replace(/^(\+91|\+|91(?=\d{10})|0(?=\d{5}))/, '');
  }
  return listPrefixes(text).at(-1) ?? '';
}
