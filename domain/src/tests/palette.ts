import type { AttemptResponses } from './responses';

/** The five states of the real exam's palette. `answeredFlagged` is scored like `answered`. */
export const PALETTE_STATES = [
  'answered',
  'notAnswered',
  'flagged',
  'answeredFlagged',
  'notVisited',
] as const;

export type PaletteState = (typeof PALETTE_STATES)[number];

export function getPaletteState(
  { answers, flags, timeSpentMs }: AttemptResponses,
  questionId: string,
): PaletteState {
  const isAnswered = typeof answers[questionId] === 'number';
  if (flags[questionId]) {
    return isAnswered ? 'answeredFlagged' : 'flagged';
  }
  if (isAnswered) {
    return 'answered';
  }
  return questionId in timeSpentMs ? 'notAnswered' : 'notVisited';
}

export function countAnswers({ answers }: Pick<AttemptResponses, 'answers'>): number {
  return Object.values(answers).filter(answer => answer !== null).length;
}

export function countFlags({ flags }: Pick<AttemptResponses, 'flags'>): number {
  return Object.values(flags).filter(isFlagged => isFlagged).length;
}
