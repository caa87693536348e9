import {
  MINUTE_MS,
  sumValues,
  type AttemptResponses,
  type Enrolment,
  type Test,
} from '@lamplight/domain';
import type { AttemptInput } from '../../testDocuments';
import { TEST_LOGINS } from '../../testLogins';
import { questionBank } from '../questionBank';
import type { RandomSource } from '../random';
import type { SimulatedQuestion } from './questions';

const SUBJECTS = [...new Set(questionBank.map(question => question.subject))];
const ABSENCE_PROBABILITY = 0.07;
const SKIP_PROBABILITY = 0.3;
const DISTRACTOR_PROBABILITY = 0.35;
/** Every eleventh student's ability falls from week to week. */
const DECLINING_STUDENT_INTERVAL = 11;

/** Abilities are logits: at 0, a student knows half of the questions of average difficulty. */
export interface SimulatedStudent {
  id: string;
  name: string;
  initialAbility: number;
  weeklyAbilityChange: number;
  subjectOffsets: Record<string, number>;
  /** The indexes of the past mocks that the student misses. */
  absentWeeks: number[];
}

const TEST_LOGIN_TRAITS: Record<string, Partial<SimulatedStudent>> = {
  [TEST_LOGINS.asha.id]: {
    initialAbility: -0.6,
    weeklyAbilityChange: 0.27,
    subjectOffsets: { Fundamentals: 0.4, Pharmacology: -0.8 },
    absentWeeks: [2],
  },
  [TEST_LOGINS.zoya.id]: { initialAbility: 1.4, weeklyAbilityChange: 0.04, absentWeeks: [] },
  [TEST_LOGINS.rohan.id]: { initialAbility: 0.7, weeklyAbilityChange: -0.12, absentWeeks: [] },
};

/** Returns a bell-shaped value between `-spread` and `spread`. */
function drawOffset(random: RandomSource, spread: number): number {
  return (random.getFraction() - random.getFraction()) * spread;
}

export function createStudents(
  random: RandomSource,
  enrolments: readonly Enrolment[],
  weekCount: number,
): SimulatedStudent[] {
  const weeks = Array.from({ length: weekCount }, (_, week) => week);
  return enrolments.map(({ studentId, studentName }, index) => {
    const isDeclining = (index + 1) % DECLINING_STUDENT_INTERVAL === 0;
    return {
      id: studentId,
      name: studentName,
      initialAbility: isDeclining ? 1.1 : drawOffset(random, 1.9),
      weeklyAbilityChange: isDeclining ? -0.3 : 0.05 + drawOffset(random, 0.08),
      subjectOffsets: Object.fromEntries(SUBJECTS.map(name => [name, drawOffset(random, 1)])),
      absentWeeks: weeks.filter(() => random.getFraction() < ABSENCE_PROBABILITY),
      ...TEST_LOGIN_TRAITS[studentId],
    };
  });
}

function chooseAnswer(
  random: RandomSource,
  question: SimulatedQuestion,
  ability: number,
): number | null {
  const knowledgeProbability = 1 / (1 + Math.exp(question.difficulty - ability));
  if (random.getFraction() < knowledgeProbability) {
    return question.trueIndex;
  }
  if (random.getFraction() < SKIP_PROBABILITY) {
    return null;
  }
  return random.getFraction() < DISTRACTOR_PROBABILITY
    ? question.distractorIndex
    : random.getInteger(0, question.options.length - 1);
}

export function simulateAttempt(
  random: RandomSource,
  options: {
    student: SimulatedStudent;
    week: number;
    test: Test;
    questions: readonly SimulatedQuestion[];
    startedAt: number;
  },
): AttemptInput {
  const { student, week, test, questions, startedAt } = options;
  const ability = student.initialAbility + student.weeklyAbilityChange * week;
  // A pace above 1 runs out of time, and the attempt is auto-submitted.
  const pace = 0.65 + random.getFraction() * 0.4;
  const averageTimeMs = (pace * test.durationMin * MINUTE_MS) / test.questionCount;

  const { answers, timeSpentMs }: Omit<AttemptResponses, 'flags'> = {
    answers: {},
    timeSpentMs: {},
  };
  for (const question of questions) {
    const subjectOffset = student.subjectOffsets[question.subject ?? ''] ?? 0;
    const answer = chooseAnswer(random, question, ability + subjectOffset);
    if (answer !== null) {
      answers[question.id] = answer;
    }
    const timeFactor = 1 + question.difficulty * 0.3 + drawOffset(random, 0.5);
    timeSpentMs[question.id] = Math.round(averageTimeMs * timeFactor);
  }
  const submittedAt = startedAt + sumValues(Object.values(timeSpentMs));
  return { student, startedAt, submittedAt, answers, timeSpentMs };
}
