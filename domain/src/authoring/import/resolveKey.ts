import { createLabel, LETTER_SOURCE } from './labels';
import { collapseWhitespace } from './normalizeText';
import type { KeyErrorCode } from './types';

export type KeyResolution =
  /** `remark` is the text after the label, unless that text repeats the option. */
  | { correctIndex: number; remark: string; errorCode: null }
  | { correctIndex: null; errorCode: KeyErrorCode };

/** How the source labels its options. A table's cells have no labels. */
export type OptionLabelling = 'letters' | 'digits' | 'none';

const SYMBOL = `(?:${LETTER_SOURCE}|[0-9०-९])`;
const BRACKETED_SYMBOL = `[([]?${SYMBOL}[)\\]]?`;
const SINGLE_LABEL = new RegExp(
  `^(?:option|choice|opt)?[ _.-]?[([]? ?(${SYMBOL}) ?[)\\]]?\\.?$`,
  'i',
);
const SEVERAL_LABELS = new RegExp(
  `^(?:both )?${BRACKETED_SYMBOL} ?(?:[,;/&+|]|and|or|और) ?${BRACKETED_SYMBOL}(?![\\w'\\u0900-\\u097f])` +
    `|^${BRACKETED_SYMBOL}(?: ${BRACKETED_SYMBOL}){1,5}$|^[a-d]{2,4}$`,
  'i',
);
const FURTHER_LABEL = new RegExp(`^ ?(?:[,;/&+]|and|or|और)? ?[([]?${SYMBOL}[).\\]]`, 'i');
const LABEL_WITH_TEXT = new RegExp(
  `^(?:option )?[([]?(${SYMBOL})( ?[)\\]][.:]? ?(?:[-–—] )?|[.:,] | ?[-–—] | (?=\\()| )(.+)$`,
  'is',
);

function normalizeOption(text: string): string {
  return collapseWhitespace(text).toLowerCase().replace(/[‘’]/g, "'").replace(/[.।]$/, '');
}

function listIndexesOf<Value>(values: readonly Value[], target: Value): number[] {
  return values.flatMap((value, index) => (value === target ? [index] : []));
}

/** Also matches `Supine` to the bilingual options `Supine (चित)` and `Supine / चित`. */
function findOptionsByText(options: readonly string[], text: string): number[] {
  if (options.includes(text)) {
    return listIndexesOf(options, text);
  }
  const normalizedText = normalizeOption(text);
  const normalizedOptions = options.map(normalizeOption);
  const candidates = normalizedOptions.includes(normalizedText)
    ? normalizedOptions
    : options.map(option =>
        normalizeOption(option.split(/ \(|\n| ?\/ ?(?=[\u0904-\u0939])/, 1)[0] ?? ''),
      );
  return listIndexesOf(candidates, normalizedText);
}

function createFailure(errorCode: KeyErrorCode): KeyResolution {
  return { correctIndex: null, errorCode };
}

function resolveIndex(index: number, options: readonly string[], remark = ''): KeyResolution {
  return index >= 0 && index < options.length
    ? { correctIndex: index, remark, errorCode: null }
    : createFailure('key_unknown');
}

function resolveSymbol(
  symbol: string,
  textIndex: number | undefined,
  options: readonly string[],
  labelling: OptionLabelling,
): KeyResolution {
  const { alphabet, index } = createLabel(symbol);
  const resolution = resolveIndex(index, options);
  if (textIndex === undefined || textIndex === index) {
    return resolution;
  }
  if (resolution.errorCode !== null) {
    return resolveIndex(textIndex, options);
  }
  // With the options 2, 4, 6 and 8, the key `2` is the first option's text or the second's label.
  // `सी` is likewise a vitamin or the third label.
  const isPrintedLabel =
    alphabet !== 'hindi' && labelling === (alphabet === 'digit' ? 'digits' : 'letters');
  return isPrintedLabel ? resolution : createFailure('key_ambiguous');
}

/** Accepts `text` as a remark on the option at `index`, unless it points to another option. */
function resolveRemark(index: number, text: string, options: readonly string[]): KeyResolution {
  const remark = normalizeOption(text);
  const optionTexts = options.map(normalizeOption);
  const ownText = optionTexts[index] ?? '';
  if (remark.startsWith(ownText) && FURTHER_LABEL.test(remark.slice(ownText.length))) {
    return createFailure('multiple_answers');
  }
  if (ownText.includes(remark)) {
    return resolveIndex(index, options);
  }
  return optionTexts.some(optionText => optionText.includes(remark))
    ? createFailure('key_conflict')
    : resolveIndex(index, options, text);
}

function resolveLabelWithText(
  value: string,
  options: readonly string[],
  labelling: OptionLabelling,
): KeyResolution {
  const [, symbol, separator, text] = LABEL_WITH_TEXT.exec(value) ?? [];
  if (symbol === undefined || text === undefined) {
    return createFailure('key_unknown');
  }
  const { alphabet, index } = createLabel(symbol);
  if (findOptionsByText(options, text.replace(/^\((.*)\)$/s, '$1')).includes(index)) {
    return resolveIndex(index, options);
  }
  // In `A soft diet` or `3-4 days`, the first word is no label.
  const isLabel = separator !== ' ' && (alphabet !== 'digit' || labelling === 'digits');
  return isLabel ? resolveRemark(index, text, options) : createFailure('key_unknown');
}

/** Resolves a key that is a label (`B`, `(2)`), an option's text, or both. */
export function resolveKey(
  value: string,
  options: readonly string[],
  labelling: OptionLabelling,
): KeyResolution {
  if (value === '') {
    return createFailure('key_missing');
  }
  const [textIndex, secondTextIndex] = findOptionsByText(options, value);
  const symbol = SINGLE_LABEL.exec(value)?.[1];
  if (symbol !== undefined) {
    return resolveSymbol(symbol, textIndex, options, labelling);
  }
  if (textIndex !== undefined) {
    return secondTextIndex === undefined
      ? resolveIndex(textIndex, options)
      : createFailure('key_ambiguous');
  }
  return SEVERAL_LABELS.test(value)
    ? createFailure('multiple_answers')
    : resolveLabelWithText(value, options, labelling);
}
