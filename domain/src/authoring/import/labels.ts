import { normalizeDigits } from '../../validation';

export type LabelAlphabet = 'lowercase' | 'uppercase' | 'digit' | 'hindi' | 'roman';

/** The marker before an option or a question, such as `(b)`, `B.` or `2)`. */
export interface Label {
  alphabet: LabelAlphabet;
  /** Zero-based position in the alphabet. */
  index: number;
  /** The marker without its symbol: `()`, `)`, `.` and so on. */
  punctuation: string;
}

// Latin letters run past MAX_OPTION_COUNT, so that a seventh option is reported.
const LATIN_LETTERS = 'abcdefgh';
const HINDI_ALPHABETS = [[...'कखगघङच'], [...'अबसद'], ['ए', 'बी', 'सी', 'डी']];
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'];

/** A regular expression source that matches one option letter. Use it with the `i` flag. */
export const LETTER_SOURCE = `(?:[बसड]ी|[${LATIN_LETTERS}कखगघङचअबसदए])`;
export const ROMAN_SOURCE = '(?:iv|vi{0,3}|i{1,3})';
export const ROMAN_LIST_ITEM = new RegExp(`^\\(?${ROMAN_SOURCE}[.)] `, 'i');

/** `symbol` is a match of LETTER_SOURCE or ROMAN_SOURCE, or a number. */
export function createLabel(symbol: string, punctuation = ''): Label {
  const number = Number(normalizeDigits(symbol));
  if (!Number.isNaN(number)) {
    return { alphabet: 'digit', index: number - 1, punctuation };
  }
  const hindiAlphabet = HINDI_ALPHABETS.find(alphabet => alphabet.includes(symbol));
  if (hindiAlphabet) {
    return { alphabet: 'hindi', index: hindiAlphabet.indexOf(symbol), punctuation };
  }
  const letter = symbol.toLowerCase();
  if (ROMAN_NUMERALS.includes(letter)) {
    return { alphabet: 'roman', index: ROMAN_NUMERALS.indexOf(letter), punctuation };
  }
  const alphabet = letter === symbol ? 'lowercase' : 'uppercase';
  return { alphabet, index: LATIN_LETTERS.indexOf(letter), punctuation };
}

export function hasSameStyle(first: Label, second: Label): boolean {
  return first.alphabet === second.alphabet && first.punctuation === second.punctuation;
}

export interface LabelMatch {
  label: Label;
  startOffset: number;
  endOffset: number;
}

const SYMBOL = `(?:${LETTER_SOURCE}|[0-9०-९]{1,3})`;
// `1.5 mg`, `2:1` and `a.c.` are text: a period or colon is a marker only before a space, or
// before a word.
const MARKER = [
  `\\( ?${SYMBOL} ?\\)\\.?`,
  `\\[${SYMBOL}\\]`,
  `${SYMBOL}\\.?\\)`,
  `${SYMBOL} ?\\.(?= |$|[a-z\\u0904-\\u0939][^.])`,
  `${LETTER_SOURCE}\\.(?=\\d)`,
  `${SYMBOL}:(?= |$)`,
].join('|');
// `1 - 2 days` and `C-section` are text too.
const DASH_MARKER = `${SYMBOL} ?[-–](?= \\D)|${LETTER_SOURCE} ?[-–](?= )`;
const LEADING_LABEL = new RegExp(`^(?:option )?(${MARKER}|${DASH_MARKER})`, 'i');
const INLINE_LABEL = new RegExp(`(?<=[ ?:])(?:${MARKER})`, 'gi');
/** More than one question has, with its statements and references to options. */
const MAX_INLINE_LABEL_COUNT = 40;
const SYMBOL_PATTERN = new RegExp(SYMBOL, 'i');

function parseMarker(marker: string): Label {
  const symbol = SYMBOL_PATTERN.exec(marker)?.[0] ?? '';
  return createLabel(symbol, marker.replace(symbol, '').replaceAll(' ', ''));
}

export function matchLeadingLabel(text: string): LabelMatch | null {
  const [match, marker] = LEADING_LABEL.exec(text) ?? [];
  return match && marker
    ? { label: parseMarker(marker), startOffset: 0, endOffset: match.length }
    : null;
}

/** Returns at most MAX_INLINE_LABEL_COUNT matches. */
export function matchInlineLabels(text: string): LabelMatch[] {
  const matches: LabelMatch[] = [];
  for (const { 0: marker, index } of text.matchAll(INLINE_LABEL)) {
    matches.push({
      label: parseMarker(marker),
      startOffset: index,
      endOffset: index + marker.length,
    });
    if (matches.length === MAX_INLINE_LABEL_COUNT) {
      break;
    }
  }
  return matches;
}
