// U+200C and U+200D stay: they shape Devanagari conjuncts.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CHAT_MESSAGE_PREFIX = /^\[[\d/.:, apm]{8,30}\] [^:]{1,40}: /i;
const LIST_OR_HEADING_MARKER = /^(?:[•◦▪●○] ?|#{1,6} |[-*] (?=\(?\w[.)]))/;
// A marker inside a word, as in `2*3*4`, is text. So is a run of underscores, which is a blank.
const BOLD_SPAN = /(?<![\w*])(\*{1,2})([^*\s](?:[^*]*[^*\s])?)\1(?!\*)/g;
const ITALIC_SPAN = /(?<!\w)(_{1,2})([^_\s](?:[^_]*[^_\s])?)\1(?!\w)/g;

export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(LINE_BREAK, '\n');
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
    .replace(LIST_OR_HEADING_MARKER, '')
    .replace(BOLD_SPAN, '$2')
    .replace(ITALIC_SPAN, '$2');
}
