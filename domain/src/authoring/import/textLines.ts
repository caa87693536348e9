import { normalizeDigits } from '../../validation';
import { LETTER_SOURCE, matchLeadingLabel, type Label } from './labels';
import type { SourceLine } from './types';

/** Longer than any valid question. A longer line is kept as it is, and is reported. */
export const MAX_LINE_LENGTH = 10_000;

export type FieldKind = 'answer' | 'explanation' | 'subject' | 'marks';

/** A non-blank line of a paper, or one part of a line that holds several. */
export interface TextLine extends SourceLine {
  /** `question` starts with `Q.1` or the like. `labelled` is an option or a bare question number. */
  kind: FieldKind | 'question' | 'labelled' | 'text';
  label: Label | null;
  /** The number of a `question` line, or of a line labelled with digits. */
  number: number | null;
  /** `text` without its marker. */
  value: string;
  followsBlank: boolean;
}

/** Also matches the name in both languages: `Answer / उत्तर` or `Answer (उत्तर)`. */
function createNameSource(names: string): string {
  return `(?:${names})(?: ?/ ?(?:${names})| ?\\((?:${names})\\))?`;
}

// Hindi keyboards put the visarga, U+0903, where a colon belongs.
const SEPARATOR = ' ?[:\\u0903.\\-–—=)]{1,3} ?';
const ANSWER_NAME = createNameSource(
  '(?:the )?(?:correct|right) (?:answer|ans|option|choice)|answer(?: key)?|ans|(?:सही )?उत्तर(?: है)?|सही विकल्प',
);
const EXPLANATION_NAME = createNameSource(
  'explanations?|expl?|rationale|solution|sol|व्याख्या|स्पष्टीकरण',
);
const BARE_LABEL = `(?=[([]?(?:${LETTER_SOURCE}|\\d{1,3})(?:[)\\].:]|$))`;

const FIELD_PATTERNS: [FieldKind, RegExp][] = [
  [
    'answer',
    new RegExp(
      `^(?:[✅✓✔☑]\\ufe0f? ?)?(?:(?:${ANSWER_NAME}|correct|key|उ(?=\\. ?\\())(?: is)?(?:${SEPARATOR}| ${BARE_LABEL}|(?=\\())|(?:${ANSWER_NAME})(?: is |$))`,
      'i',
    ),
  ],
  ['explanation', new RegExp(`^(?:${EXPLANATION_NAME})(?:${SEPARATOR}|$)`, 'i')],
  ['subject', /^(?:subject|topic|विषय) ?[:\-–]{1,2} ?/i],
  ['marks', /^(?:marks?|अंक) ?[:=] ?/i],
];
const QUESTION_MARKER =
  /^(?:(?:question|ques|que|q|प्रश्न|प्र)[ .:-]{0,2}(?:no\.? ?)?([0-9०-९]{1,4})(?![\w-]\w)(?: ?[.:)\-–]{1,2}| |$)|(?:question|ques|q|प्रश्न) ?[.:)]) ?/i;

/** Matches where an answer or an explanation starts in the middle of a line. */
export const INLINE_FIELD_START = new RegExp(
  `(?<!correct|right|the|best|सही) (?=(?:${ANSWER_NAME}) ?(?:[:=]|[.\\-–] ?${BARE_LABEL})|(?:explanation|rationale|व्याख्या) ?:)`,
  'i',
);

const INSTRUCTIONS_HEADING = /^(?:general |important )?(?:instructions?|निर्देश):?$/i;
const HEADING =
  /^(?:(?:section|part|unit|set|paper|page|खंड|भाग)[ -]{1,3}(?:\d+|[a-z]|[ivx]+|[अबसकखग])(?: ?[:\-–(]|$| of )|(?:time|duration|date|(?:total|max\.?|maximum) marks) ?[:\-–]|[-=_*~]{3,}$)/i;

export function isHeading(line: TextLine): boolean {
  return line.kind === 'text' && HEADING.test(line.text);
}

export function isInstructionsHeading(line: TextLine | undefined): boolean {
  return INSTRUCTIONS_HEADING.test(line?.text ?? '');
}

export function isField({ kind }: TextLine): boolean {
  return kind !== 'question' && kind !== 'labelled' && kind !== 'text';
}

type Marker = Pick<TextLine, 'kind' | 'label' | 'number'> & { length: number };

function readMarker(text: string): Marker {
  const questionMatch = QUESTION_MARKER.exec(text);
  if (questionMatch) {
    const number = questionMatch[1] ? Number(normalizeDigits(questionMatch[1])) : null;
    return { kind: 'question', label: null, number, length: questionMatch[0].length };
  }
  const labelMatch = matchLeadingLabel(text);
  if (labelMatch) {
    const { label, endOffset } = labelMatch;
    const number = label.alphabet === 'digit' ? label.index + 1 : null;
    return { kind: 'labelled', label, number, length: endOffset };
  }
  for (const [kind, pattern] of FIELD_PATTERNS) {
    const fieldMatch = pattern.exec(text);
    if (fieldMatch) {
      return { kind, label: null, number: null, length: fieldMatch[0].length };
    }
  }
  return { kind: 'text', label: null, number: null, length: 0 };
}

export function classifyLine(lineNumber: number, text: string, followsBlank: boolean): TextLine {
  const { kind, label, number, length } = readMarker(text);
  return { lineNumber, text, followsBlank, kind, label, number, value: text.slice(length).trim() };
}
