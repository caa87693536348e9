export const MAX_QUESTION_COUNT = 300;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_EXPLANATION_LENGTH = 2000;

export type ReviewPolicy = 'after_close' | 'after_submit';

export interface Question {
  id: string;
  text: string;
  /** The value that `MediaStore.upload` returned. */
  imageUrl: string | null;
  options: string[];
  marks: number;
  subject: string | null;
}

/** A run of consecutive questions with its own time limit. */
export interface TestSection {
  title: string;
  questionCount: number;
  durationMin: number;
}

/** `tests/{id}` */
export interface Test {
  id: string;
  batchId: string;
  batchName: string;
  authorId: string;
  authorName: string;
  title: string;
  opensAt: number;
  closesAt: number;
  durationMin: number;
  negativeMark: number;
  questionCount: number;
  totalMarks: number;
  /** Empty when the test has no timed sections. */
  sections: TestSection[];
  reviewPolicy: ReviewPolicy;
  /** `closed`: ranking is due or running, first or after a regrade. */
  status: 'published' | 'closed' | 'ranked';
  publishedAt: number;
  /** Starts at 1. Each regrade increments it. */
  keyVersion: number;
  rankedAt: number | null;
  attemptCount: number | null;
  averageScore: number | null;
  /** Set with each publication of ranks, and cleared once the leaderboards include them. */
  isPerformanceStale: boolean;
}

/** `testQuestions/{testId}` */
export interface TestQuestions {
  id: string;
  batchId: string;
  questions: Question[];
}

export interface QuestionKey {
  correctIndexes: number[];
  isBonus: boolean;
  explanation: string;
}

export interface QuestionStatistics {
  /** The number of attempts that chose each option. */
  optionCounts: number[];
  /** Over the attempts that opened the question. */
  averageTimeMs: number;
}

/** `answerKeys/{testId}` */
export interface AnswerKey {
  id: string;
  batchId: string;
  keyVersion: number;
  /** Keyed by question ID. */
  keys: Record<string, QuestionKey>;
  /** Keyed by question ID. Null until the test is ranked. */
  statistics: Record<string, QuestionStatistics> | null;
  /** The `keyVersion` of each question's last regrade. Absent until the first regrade. */
  regradeVersions?: Record<string, number>;
}

/** The chosen option index by question ID. Null is a cleared answer. */
export type Answers = Record<string, number | null>;

export interface SubjectScore {
  /** Null groups the questions without a subject. */
  subject: string | null;
  score: number;
  totalMarks: number;
  correctCount: number;
  wrongCount: number;
  unansweredCount: number;
}

export interface RegradeNotice {
  previousScore: number;
  previousRank: number | null;
  questionIds: string[];
}

export type AttemptStatus = 'in_progress' | 'submitted' | 'auto_submitted';

/** `attempts/{testId}_{studentId}` */
export interface Attempt {
  id: string;
  testId: string;
  batchId: string;
  studentId: string;
  studentName: string;
  // Copied from the test, so that a student's history is one query.
  testTitle: string;
  closesAt: number;
  questionCount: number;
  totalMarks: number;
  negativeMark: number;
  reviewPolicy: ReviewPolicy;

  status: AttemptStatus;
  startedAt: number;
  deadline: number;
  submittedAt: number | null;

  // Written by the student's active device while the attempt is in progress.
  deviceId: string;
  answers: Answers;
  flags: Record<string, boolean>;
  /** Has an entry for each visited question. */
  timeSpentMs: Record<string, number>;

  // Null while the attempt is in progress.
  score: number | null;
  scoreUnits: number | null;
  correctCount: number | null;
  wrongCount: number | null;
  unansweredCount: number | null;
  /** The version of the key that produced the score. */
  keyVersion: number | null;
  /** Null until the key is released: a subject with few questions would reveal their key. */
  subjectScores: SubjectScore[] | null;

  // Null until the test is ranked.
  rank: number | null;
  percentile: number | null;
  attemptCount: number | null;
  averageScore: number | null;
  regradeNotice: RegradeNotice | null;
}

export function getAttemptId(testId: string, studentId: string): string {
  return `${testId}_${studentId}`;
}
