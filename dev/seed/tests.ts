import { DAY_MS, HOUR_MS, MINUTE_MS, type Batch, type Test } from '@lamplight/domain';
import { getDocument } from '../../functions/src/common/documents';
import { listBatchEnrolments } from '../../functions/src/tests/queries';
import { rankClosedTests } from '../../functions/src/tests/rankClosedTests';
import { storeAttempts, storeTest } from '../testDocuments';
import { TEST_LOGINS } from '../testLogins';
import { EVENING_BATCH_ID, MORNING_BATCH_ID } from './constants';
import {
  drawQuestions,
  misplaceKey,
  toKeyedQuestion,
  type SimulatedQuestion,
} from './testSeries/questions';
import {
  getSeedTestId,
  RANKED_TEST_COUNT,
  scheduleCurrentTests,
  schedulePastMocks,
  type ScheduledTest,
} from './testSeries/schedule';
import { createStudents, simulateAttempt, type SimulatedStudent } from './testSeries/students';
import type { SeedContext } from './types';

// Both mocks are published with one wrong key. The teacher has corrected only the earlier one.
const REGRADED_MOCK_SLUG = 'mock-6';
const DOUBTFUL_MOCK_SLUG = 'mock-8';
const WRONG_KEY_QUESTION_ID = 'q17';

const TEST_LOGIN_IDS = new Set<string>(Object.values(TEST_LOGINS).map(login => login.id));

interface SeedBatch extends Batch {
  teacher: { id: string; name: string; role: 'teacher' };
  students: SimulatedStudent[];
}

interface SeedTest {
  test: Test;
  questions: SimulatedQuestion[];
}

async function loadBatch({ firestore, random }: SeedContext, batchId: string): Promise<SeedBatch> {
  const batch = await getDocument<Batch>(firestore.doc(`batches/${batchId}`));
  const enrolments = await listBatchEnrolments(firestore, batchId);
  const teacher = batch.teacherIds.includes(TEST_LOGINS.meera.id)
    ? TEST_LOGINS.meera
    : TEST_LOGINS.anita;
  return { ...batch, teacher, students: createStudents(random, enrolments, RANKED_TEST_COUNT) };
}

async function publishTest(
  { firestore, random, now }: SeedContext,
  batch: SeedBatch,
  scheduledTest: ScheduledTest,
): Promise<SeedTest> {
  const { slug, questionCount, subject, marks, ...settings } = scheduledTest;
  const hasWrongKey = slug === REGRADED_MOCK_SLUG || slug === DOUBTFUL_MOCK_SLUG;
  const questions = drawQuestions(random, scheduledTest).map(question =>
    hasWrongKey && question.id === WRONG_KEY_QUESTION_ID ? misplaceKey(question) : question,
  );
  const test = await storeTest(
    firestore,
    {
      ...settings,
      id: getSeedTestId(batch.id, slug),
      batchId: batch.id,
      batchName: batch.name,
      authorId: batch.teacher.id,
      authorName: batch.teacher.name,
      publishedAt: Math.min(settings.opensAt - 2 * DAY_MS, now - HOUR_MS),
    },
    questions.map(toKeyedQuestion),
  );
  return { test, questions };
}

function takeTest(
  { firestore, random }: SeedContext,
  { test, questions }: SeedTest,
  students: readonly SimulatedStudent[],
  week: number,
): Promise<void> {
  const attempts = students.map(student => {
    const startedAt = test.opensAt + random.getInteger(0, 9 * 60) * MINUTE_MS;
    return simulateAttempt(random, { student, week, test, questions, startedAt });
  });
  return storeAttempts(firestore, test, attempts);
}

async function correctWrongKey(
  context: SeedContext,
  batch: SeedBatch,
  { test, questions }: SeedTest,
): Promise<void> {
  const { trueIndex, explanation } = questions.find(({ id }) => id === WRONG_KEY_QUESTION_ID)!;
  context.clock.advance(12 * HOUR_MS);
  await context.invokeAs(batch.teacher, 'regradeQuestion', {
    testId: test.id,
    questionId: WRONG_KEY_QUESTION_ID,
    correctIndexes: [trueIndex],
    isBonus: false,
    explanation,
  });
}

async function seedPastMocks(context: SeedContext, batch: SeedBatch): Promise<void> {
  for (const [week, mock] of schedulePastMocks(context.now).entries()) {
    const seedTest = await publishTest(context, batch, mock);
    const students = batch.students.filter(student => !student.absentWeeks.includes(week));
    await takeTest(context, seedTest, students, week);
    context.clock.setTime(mock.closesAt);
    await rankClosedTests(context);
    if (mock.slug === REGRADED_MOCK_SLUG) {
      await correctWrongKey(context, batch, seedTest);
    }
  }
}

/** The test logins have started none of these tests. */
async function seedCurrentTests(context: SeedContext, batch: SeedBatch): Promise<void> {
  const { openMock, upcomingMock, quiz, oneMinuteTest } = scheduleCurrentTests(context.now);
  const classmates = batch.students.filter(student => !TEST_LOGIN_IDS.has(student.id));
  for (const openTest of [openMock, quiz]) {
    const students = classmates.filter(() => context.random.getFraction() < 0.5);
    await takeTest(
      context,
      await publishTest(context, batch, openTest),
      students,
      RANKED_TEST_COUNT,
    );
  }
  await publishTest(context, batch, oneMinuteTest);
  await publishTest(context, batch, upcomingMock);
}

export async function seedTests(context: SeedContext): Promise<void> {
  for (const batchId of [MORNING_BATCH_ID, EVENING_BATCH_ID]) {
    const batch = await loadBatch(context, batchId);
    await seedPastMocks(context, batch);
    await seedCurrentTests(context, batch);
  }
}
