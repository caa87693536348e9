import type { Answers, Attempt, Test, UserProfile } from '@lamplight/domain';
import { STORED_ATTEMPT_DEVICE_ID } from '../../dev/testDocuments';
import type { IsolatedBackend } from './backend';
import { createAttempt, createPublishedTest, getAttempt } from './testFactory';

type TestOptions = Omit<Parameters<typeof createPublishedTest>[1], 'batchId'>;

/** A classroom with one open test, and the lifecycle's calls bound to that test. */
export async function createTestScenario(backend: IsolatedBackend, testOptions: TestOptions = {}) {
  const { firestore, invokeAs, clock } = backend;
  const { batch, teacher, student } = await backend.createClassroom();
  const test: Test = await createPublishedTest(firestore, {
    batchId: batch.id,
    now: clock.getTime(),
    ...testOptions,
  });
  const testId = test.id;

  return {
    batch,
    teacher,
    student,
    test,
    startAttempt: (deviceId = STORED_ATTEMPT_DEVICE_ID) =>
      invokeAs(student, 'startAttempt', { testId, deviceId }),
    submitAttempt: (answers: Answers = {}, deviceId = STORED_ATTEMPT_DEVICE_ID) =>
      invokeAs(student, 'submitAttempt', { testId, deviceId, answers, flags: {}, timeSpentMs: {} }),
    finalizeAttempt: () => invokeAs(student, 'finalizeAttempt', { testId }),
    /** Stores fields as the device's sync would. */
    saveResponses: (fields: object) =>
      firestore.doc(`attempts/${testId}_${student.id}`).set(fields, { merge: true }),
    getAttempt: (owner: { id: string } = student) => getAttempt(firestore, test, owner),
    getAttempts: (owners: UserProfile[]): Promise<Attempt[]> =>
      Promise.all(owners.map(owner => getAttempt(firestore, test, owner))),
    /** Enrols one more student for each entry, with a submitted attempt. */
    async addSubmissions(answerSheets: Answers[]): Promise<UserProfile[]> {
      const students = await backend.createStudents(batch, answerSheets.length);
      await Promise.all(
        students.map((classmate, index) =>
          createAttempt(firestore, test, { student: classmate, answers: answerSheets[index] }),
        ),
      );
      return students;
    },
    async closeAndRank(): Promise<void> {
      clock.setTime(test.closesAt);
      await backend.runSweep('rankClosedTests');
    },
    async listNotificationKinds(): Promise<string[]> {
      const events = await firestore.collection('notificationEvents').get();
      return events.docs.map(event => event.get('content.kind'));
    },
  };
}

export async function createStartedScenario(backend: IsolatedBackend, testOptions?: TestOptions) {
  const scenario = await createTestScenario(backend, testOptions);
  const { deadline } = await scenario.startAttempt();
  return { ...scenario, deadline };
}
