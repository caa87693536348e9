import { groupByKey, sumValues } from '../collections';
import { toMarks, toScoreUnits } from './marks';
import type { AnswerKey, Answers, Question, QuestionKey, SubjectScore } from './types';

export type QuestionOutcome = 'correct' | 'wrong' | 'skipped' | 'bonus';

export interface ScorableQuestion {
  id: string;
  marks: number;
  correctIndexes: readonly number[];
  isBonus?: boolean;
}

export type KeyedQuestion = Question & QuestionKey;

export interface ScoringInput<ScoredQuestion = ScorableQuestion> {
  questions: readonly ScoredQuestion[];
  answers: Answers;
  negativeMark: number;
}

/** A bonus question adds its marks to the score, and is in none of the three counts. */
export interface Score {
  score: number;
  scoreUnits: number;
  correctCount: number;
  wrongCount: number;
  unansweredCount: number;
}

export function attachKeys(
  questions: readonly Question[],
  keys: AnswerKey['keys'],
): KeyedQuestion[] {
  return questions.map(question => {
    const key = keys[question.id];
    if (key === undefined) {
      throw new Error(`keys has no entry for question ${question.id}`);
    }
    return { ...question, ...key };
  });
}

export function getQuestionOutcome(
  key: Pick<ScorableQuestion, 'correctIndexes' | 'isBonus'>,
  answer: number | null | undefined,
): QuestionOutcome {
  if (key.isBonus) {
    return 'bonus';
  }
  if (typeof answer !== 'number') {
    return 'skipped';
  }
  return key.correctIndexes.includes(answer) ? 'correct' : 'wrong';
}

export function scoreAnswers({ questions, answers, negativeMark }: ScoringInput): Score {
  const counts: Record<QuestionOutcome, number> = { correct: 0, wrong: 0, skipped: 0, bonus: 0 };
  let earnedUnits = 0;
  for (const question of questions) {
    const outcome = getQuestionOutcome(question, answers[question.id]);
    counts[outcome] += 1;
    if (outcome === 'correct' || outcome === 'bonus') {
      earnedUnits += toScoreUnits(question.marks);
    }
  }
  const scoreUnits = earnedUnits - counts.wrong * toScoreUnits(negativeMark);
  return {
    score: toMarks(scoreUnits),
    scoreUnits,
    correctCount: counts.correct,
    wrongCount: counts.wrong,
    unansweredCount: counts.skipped,
  };
}

export function calculateTotalMarks(questions: readonly Pick<Question, 'marks'>[]): number {
  return toMarks(sumValues(questions.map(question => toScoreUnits(question.marks))));
}

/** Lists the subjects in the order of their first question. */
export function calculateSubjectScores({
  questions,
  answers,
  negativeMark,
}: ScoringInput<ScorableQuestion & Pick<Question, 'subject'>>): SubjectScore[] {
  const questionsBySubject = groupByKey(questions, question => question.subject);
  return [...questionsBySubject].map(([subject, subjectQuestions]) => {
    const { score, correctCount, wrongCount, unansweredCount } = scoreAnswers({
      questions: subjectQuestions,
      answers,
      negativeMark,
    });
    const totalMarks = calculateTotalMarks(subjectQuestions);
    return { subject, score, totalMarks, correctCount, wrongCount, unansweredCount };
  });
}

/** Returns a percentage from 0 to 100, or null when no question was answered. */
export function calculateAccuracy({
  correctCount,
  wrongCount,
}: Pick<Score, 'correctCount' | 'wrongCount'>): number | null {
  const answeredCount = correctCount + wrongCount;
  return answeredCount === 0 ? null : (correctCount / answeredCount) * 100;
}

/** Returns the marks lost to negative marking, as a non-negative number. */
export function calculatePenaltyMarks({
  wrongCount,
  negativeMark,
}: {
  wrongCount: number;
  negativeMark: number;
}): number {
  return toMarks(wrongCount * toScoreUnits(negativeMark));
}
