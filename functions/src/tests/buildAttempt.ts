import { calculateDeadline, type Attempt, type Test, type UserProfile } from '@lamplight/domain';
import type { Stored } from '../common/documents';

export function buildAttempt(
  test: Test,
  student: Pick<UserProfile, 'id' | 'name'>,
  deviceId: string,
  startedAt: number,
): Stored<Attempt> {
  return {
    testId: test.id,
    batchId: test.batchId,
    studentId: student.id,
    studentName: student.name,
    testTitle: test.title,
    closesAt: test.closesAt,
    questionCount: test.questionCount,
    totalMarks: test.totalMarks,
    negativeMark: test.negativeMark,
    reviewPolicy: test.reviewPolicy,
    status: 'in_progress',
    startedAt,
    deadline: calculateDeadline({ ...test, startedAt }),
    submittedAt: null,
    deviceId,
    answers: {},
    flags: {},
    timeSpentMs: {},
    score: null,
    scoreUnits: null,
    correctCount: null,
    wrongCount: null,
    unansweredCount: null,
    keyVersion: null,
    subjectScores: null,
    rank: null,
    percentile: null,
    attemptCount: null,
    averageScore: null,
    regradeNotice: null,
  };
}
