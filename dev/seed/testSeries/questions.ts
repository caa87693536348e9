import type { KeyedQuestion } from '@lamplight/domain';
import { questionBank } from '../questionBank';
import type { RandomSource } from '../random';
import type { ScheduledTest } from './schedule';

/** Gives the whole batch a strong and a weak subject. */
const DIFFICULTY_OFFSET_BY_SUBJECT: Record<string, number> = {
  Fundamentals: -0.8,
  Midwifery: -0.3,
  Paediatrics: 0.25,
  Pharmacology: 0.6,
};

export interface SimulatedQuestion extends KeyedQuestion {
  /** The option that a student who knows the topic chooses, even when the key differs. */
  trueIndex: number;
  /** The wrong option that attracts most mistakes. */
  distractorIndex: number;
  /** On the same logit scale as a student's ability. */
  difficulty: number;
}

export function drawQuestions(
  random: RandomSource,
  { questionCount, subject, marks }: ScheduledTest,
): SimulatedQuestion[] {
  const candidates = questionBank.filter(
    question => subject === null || question.subject === subject,
  );
  return random
    .shuffleItems(candidates)
    .slice(0, questionCount)
    .map(({ correctIndex, ...question }, index) => ({
      ...question,
      id: `q${index + 1}`,
      imageUrl: null,
      marks,
      correctIndexes: [correctIndex],
      isBonus: false,
      trueIndex: correctIndex,
      distractorIndex:
        (correctIndex + random.getInteger(1, question.options.length - 1)) %
        question.options.length,
      difficulty:
        random.getFraction() * 2.4 - 1.2 + (DIFFICULTY_OFFSET_BY_SUBJECT[question.subject] ?? 0),
    }));
}

/** Makes the question an easy one whose key names the distractor. */
export function misplaceKey(question: SimulatedQuestion): SimulatedQuestion {
  return { ...question, correctIndexes: [question.distractorIndex], difficulty: -1 };
}

export function toKeyedQuestion({
  trueIndex,
  distractorIndex,
  difficulty,
  ...question
}: SimulatedQuestion): KeyedQuestion {
  return question;
}
