import type { KeyedQuestion } from '@lamplight/domain';

/** Questions `q1`, `q2`… with four options, 4 marks and the key A, apart from `overrides`. */
export function buildQuestions(
  questionCount: number,
  overrides: (index: number) => Partial<KeyedQuestion> = () => ({}),
): KeyedQuestion[] {
  return Array.from({ length: questionCount }, (_, index) => ({
    id: `q${index + 1}`,
    text: `Question text ${index + 1}`,
    imageUrl: null,
    options: ['First option', 'Second option', 'Third option', 'Fourth option'],
    marks: 4,
    subject: null,
    correctIndexes: [0],
    isBonus: false,
    explanation: `Explanation ${index + 1}`,
    ...overrides(index),
  }));
}
