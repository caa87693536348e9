import type { Backend } from './backend';
import { createAttempt, createPublishedTest, getAttempt } from './testFactory';

type TestOptions = Omit<Parameters<typeof createPublishedTest>[1], 'batchId'>;

/** A student with one open test, for an end-to-end test. */
export async function createExam(backend: Backend, options: TestOptions = {}) {
  const batch = await backend.createBatch();
  const student = await backend.createStudent(batch);
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id, ...options });
  return {
    student,
    title: exam.title,
    getSavedAttempt: () => getAttempt(backend.firestore, exam, student),
    /** Call between the instructions and the start, so that little real time has to pass. */
    backdateAttempt: (elapsedMs: number) =>
      createAttempt(backend.firestore, exam, {
        student,
        startedAt: Date.now() - elapsedMs,
        submittedAt: null,
      }),
  };
}
