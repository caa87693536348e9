// U+200C and U+200D stay: they shape Devanagari conjuncts.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Ligatures, full-width forms and mathematical bold letters. NFKC on the whole text would also
// turn `m²` into `m2`.
const STYLED_CHARACTERS = /(?:[\ufb00-\ufb06\uff01-\uff5e]|\ud835[\udc00-\udfff]){1,1000}/g;
const CIRCLED_LABEL = /[①-⑧Ⓐ-Ⓗⓐ-ⓗ]/g;
// The first form is a copied message's, and the second an exported chat's.
const CHAT_MESSAGE_PREFIX =
  /^(?:\[[\d/.:, apm]{8,30}\]|\d[\d/.]{4,9}, [\d:. apm]{4,12} -) [^:]{1,40}: /i;
const KEYCAP_NUMBER = /^(?:\d\ufe0f?\u20e3){1,3}/;
// Emoji, and the private-use bullets of Word's symbol fonts. A tick or a cross has a meaning.
const BULLET =
  '(?![✅✓✔☑❌✖✗✘])(?:[\\u25a0-\\u27bf\\u2b50\\uf020-\\uf0ff]|[\\ud83c-\\ud83e][\\udc00-\\udfff])';
const BULLETS_BEFORE_MARKER = new RegExp(
  `^(?:${BULLET}\\ufe0f? ?){1,6}(?=[*_(]{0,3}(?:.{1,3}[.)]|q\\W?\\d|ques|ans|correct|expl|प्रश्न|सही|उत्तर|व्याख्या))`,
  'i',
);
const LIST_OR_HEADING_MARKER = /^(?:[•◦▪●○] ?|#{1,6} |[-*] (?=\(?\w[.)]))/;
// A marker inside a word, as in `2*3*4`, is text. So is a run of underscores, which is a blank.
const BOLD_SPAN = /(?<![\w*])(\*{1,2})([^*\s](?:[^*]*[^*\s])?)\1(?!\*)/g;
const ITALIC_SPAN = /(?<!\w)(_{1,2})([^_\s](?:[^_]*[^_\s])?)\1(?!\w)/g;

export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_BREAK, '\n')
    .replace(STYLED_CHARACTERS, characters => characters.normalize('NFKC'));
}

export function countLineBreaks(text: string): number {
  return text.length - text.replace(/\n+/g, '').length;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Removes the formatting that chat apps and word processors add to a pasted line. */
export function removeMarkup(line: string): string {
  return collapseWhitespace(line)
    .replace(CHAT_MESSAGE_PREFIX, '')
    .replace(KEYCAP_NUMBER, keycaps => `${keycaps.replace(/\D/g, '')}.`)
    .replace(CIRCLED_LABEL, label => `(${label.normalize('NFKC')})`)
    .replace(BULLETS_BEFORE_MARKER, '')
    .replace(LIST_OR_HEADING_MARKER, '')
    .replace(BOLD_SPAN, '$2')
    .replace(ITALIC_SPAN, '$2');
}
