import { normalizeDigits } from '../../validation';
import { LETTER_SOURCE, ROMAN_SOURCE } from './labels';
import { removeMarkup } from './normalizeText';

export interface KeyListItem {
  questionNumber: number;
  /** A label, or several labels. */
  key: string;
}

export interface KeyList {
  items: KeyListItem[];
  /** The fragments that are neither an item nor a separator. */
  unreadFragments: string[];
}

export const KEY_LIST_HEADING =
  /^(?:(?:correct )?answers?(?: ?keys?| sheet| (?:and|with|&) explanations?)?|ans\.?(?: key)?|keys?|solutions|q\.? ?no\.? (?:answer|ans\.?|key)|उत्तर(?: ?कुंजी| ?माला)?)(?: ?[:\-–]+ ?| |$)/i;

const WORD_END = "(?![\\w'\\u0900-\\u097f])";
const LETTER = `[([]?(?:${LETTER_SOURCE}|${ROMAN_SOURCE})${WORD_END}[)\\]]?`;
const LETTERS = `${LETTER}(?: ?(?:[,/&+]|and|or) ?${LETTER}){0,5}`;
const DIGIT = `[([]?\\d${WORD_END}[)\\]]?(?:[/&+]\\d${WORD_END}){0,5}`;
const SEPARATOR = ' ?[-–—.:)=>→,|]{1,2} ?';
// A numeric key needs punctuation: `1 2 3 4` could be question numbers or keys.
const ITEM = new RegExp(
  `(?<![\\w.])(?:q\\.? ?)?(\\d{1,3})(?:(?:${SEPARATOR}| ?)(${LETTERS})|(?: ?[-–—.:)=] ?| ?(?=\\())(${DIGIT}))\\.?`,
  'gi',
);
const FRAGMENT_CONTENT = /[^\s,;|.](?:.*[^\s,;|.])?/;

/** Parses a list of question numbers and keys, such as `1-b 2-d` or `1. (B), 2. (D)`. */
export function parseKeyList(text: string): KeyList {
  const list = normalizeDigits(removeMarkup(text)).replace(KEY_LIST_HEADING, '');
  const items: KeyListItem[] = [];
  const gaps: string[] = [];
  let offset = 0;
  for (const match of list.matchAll(ITEM)) {
    items.push({ questionNumber: Number(match[1]), key: match[2] ?? match[3] ?? '' });
    gaps.push(list.slice(offset, match.index));
    offset = match.index + match[0].length;
  }
  gaps.push(list.slice(offset));
  return { items, unreadFragments: gaps.flatMap(gap => FRAGMENT_CONTENT.exec(gap)?.[0] ?? []) };
}
