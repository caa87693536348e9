const OPTION_LETTERS = 'ABCDEF';

export function getOptionLetter(optionIndex: number): string {
  return OPTION_LETTERS.charAt(optionIndex);
}

/** `B`, or `B, D` for a key that accepts several options. */
export function formatOptionLetters(optionIndexes: readonly number[]): string {
  return optionIndexes.map(getOptionLetter).join(', ');
}
