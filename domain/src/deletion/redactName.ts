const WORD_PATTERN = /[^\s\d.,:;'’"()/-]+/g;

/** Replaces each word of `name` in `text` with an ellipsis, in any letter case. */
export function redactName(text: string, name: string): string {
  const nameWords = new Set(name.toLowerCase().match(WORD_PATTERN));
  return text.replace(WORD_PATTERN, word => (nameWords.has(word.toLowerCase()) ? '…' : word));
}
