import type { SubjectAverage } from '../tests/report';

export interface LeaderboardRow {
  rank: number;
  /** A first name and a last initial. Null once the student's data is deleted. */
  name: string | null;
  score: number;
  /** The number of tests taken. Only the overall leaderboard has it. */
  testCount?: number;
}

/** `testRankings/{testId}` */
export interface TestRanking {
  id: string;
  batchId: string;
  rows: LeaderboardRow[];
}

export interface RankedTest {
  id: string;
  title: string;
  closesAt: number;
  totalMarks: number;
  averageScore: number;
  attemptCount: number;
  /** A practice quiz adds nothing to a student's totals, rank change or personal best. */
  isPractice: boolean;
}

/** `leaderboards/{batchId}` */
export interface Leaderboard {
  id: string;
  rows: LeaderboardRow[];
  /** The number of students with an overall rank. */
  rankedCount: number;
  /** Every ranked test that has an attempt, oldest first. */
  tests: RankedTest[];
}

export interface TestResult {
  testId: string;
  score: number;
  rank: number;
  percentile: number | null;
}

/** `studentRanks/{batchId}_{studentId}`: one student's standing, practice quizzes left out. */
export interface StudentRank {
  id: string;
  batchId: string;
  studentId: string;
  studentName: string;
  /** The name in the student's leaderboard row, which follows `studentName` at the next rebuild. */
  leaderboardName: string;
  testCount: number;
  totalScore: number;
  // Null until the student has taken a test.
  rank: number | null;
  averagePercentage: number | null;
  personalBest: { testId: string; scorePercentage: number } | null;
  lastTestAt: number | null;
  /** Oldest first. */
  recentResults: TestResult[];
  /** In percentile points. Null unless the student is slipping. */
  percentileDrop: number | null;
  /** Among the batch's latest ATTENTION_TEST_COUNT tests. */
  missedCount: number;
}

export interface BatchSubjectScore {
  subject: string;
  scorePercentage: number;
}

/** `batchSummaries/{batchId}`, for the batch's teachers. */
export interface BatchSummary {
  id: string;
  /** Weakest first. */
  subjects: BatchSubjectScore[];
  /** The owner of each leaderboard row, so that deletion finds the row. */
  studentIds: (string | null)[];
}

/** `testScores/{testId}`: a test's scores in one server-only document, in leaderboard order. */
export interface TestScores {
  id: string;
  batchId: string;
  keyVersion: number;
  test: RankedTest;
  subjectAverages: SubjectAverage[];
  /** Null for a deleted student, whose score stays so that the other ranks stand. */
  studentIds: (string | null)[];
  scoreUnits: number[];
}
