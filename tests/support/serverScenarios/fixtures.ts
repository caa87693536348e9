import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  getInvoiceId,
  getThreadId,
  HOUR_MS,
  MINUTE_MS,
  type CallableInput,
  type ClassSession,
  type Test,
} from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { storeAttempts } from '../../../dev/testDocuments';
import { listBatchEnrolments } from '../../../functions/src/tests/queries';
import { scheduleClass, startClass } from '../classFactory';
import { buildIssueRequest } from '../fees';
import { enqueueEvent, storeMessage } from '../messaging';
import { buildDoubt, buildSubmission, toStored } from '../studyFactory';
import { closeTest, createPublishedTest } from '../testFactory';
import { createUniqueId } from '../testProject';
import type { ScenarioContext } from './context';

export const DEVICE_ID = 'phone';

export function createPhoneNumber(): string {
  return `+91${randomInt(7_000_000_000, 8_000_000_000)}`;
}

export function createOpenTest({ backend, batch, teacher }: ScenarioContext): Promise<Test> {
  return createPublishedTest(backend.firestore, {
    batchId: batch.id,
    authorId: teacher.id,
    now: backend.getCurrentTime(),
  });
}

/** An open test that every student of the batch has started. Their deadlines have passed. */
export async function createAttemptedTest(
  context: ScenarioContext,
  status: 'in_progress' | 'submitted' = 'submitted',
): Promise<Test> {
  const { firestore } = context.backend;
  const test = await createOpenTest(context);
  const enrolments = await listBatchEnrolments(firestore, test.batchId);
  const attempts = enrolments.map(({ studentId, studentName }) => ({
    student: { id: studentId, name: studentName },
    answers: { q1: 0 },
    startedAt: test.opensAt,
    submittedAt: status === 'submitted' ? test.opensAt + MINUTE_MS : null,
  }));
  await storeAttempts(firestore, test, attempts);
  return test;
}

export async function createRankedTest(context: ScenarioContext): Promise<Test> {
  return closeTest(context.backend, await createAttemptedTest(context));
}

export async function startOwnAttempt(context: ScenarioContext): Promise<Test> {
  const test = await createOpenTest(context);
  const request = { testId: test.id, deviceId: DEVICE_ID };
  await context.backend.invokeAs(context.student, 'startAttempt', request);
  return test;
}

/** A daily class for a week. Returns the first. */
export function scheduleSeries(context: ScenarioContext): Promise<ClassSession> {
  const startAt = context.backend.getCurrentTime() + HOUR_MS;
  return scheduleClass(context.backend, context, {
    startAt,
    isWeekly: true,
    isoWeekdays: [1, 2, 3, 4, 5, 6, 7],
    lastDayAt: startAt + 6 * DAY_MS,
  });
}

export async function createEndedClass(context: ScenarioContext): Promise<ClassSession> {
  const { backend, teacher, student } = context;
  const session = await startClass(backend, context);
  await backend.invokeAs(student, 'joinSession', { sessionId: session.id });
  await backend.invokeAs(teacher, 'endSession', { sessionId: session.id });
  return session;
}

export async function postAnnouncement({ backend, batch, teacher }: ScenarioContext) {
  const request: CallableInput<'saveAnnouncement'> = {
    announcementId: createUniqueId('announcement'),
    batchIds: [batch.id],
    category: 'general',
    title: 'Holiday',
    body: 'There is no class on Monday.',
  };
  await backend.invokeAs(teacher, 'saveAnnouncement', request);
  return request;
}

export async function postMaterial({ backend, batch, teacher }: ScenarioContext) {
  const request: CallableInput<'saveMaterial'> = {
    materialId: createUniqueId('material'),
    courseId: batch.courseId,
    type: 'note',
    title: 'Digoxin',
    subject: 'Pharmacology',
    topic: 'Cardiac drugs',
    content: { id: 'v1', text: 'Check the apical pulse first.' },
  };
  await backend.invokeAs(teacher, 'saveMaterial', request);
  return request;
}

export async function postAssignment({ backend, batch, teacher }: ScenarioContext) {
  const request: CallableInput<'saveAssignment'> = {
    assignmentId: createUniqueId('assignment'),
    batchId: batch.id,
    title: 'Care plan',
    instructions: 'Write three nursing diagnoses.',
    dueAt: backend.getCurrentTime() + DAY_MS,
    maxMarks: 20,
  };
  await backend.invokeAs(teacher, 'saveAssignment', request);
  return request;
}

export async function storeSubmission(context: ScenarioContext) {
  const { backend, batch, student } = context;
  const { assignmentId } = await postAssignment(context);
  const submission = buildSubmission({ assignmentId, batchId: batch.id, studentId: student.id });
  await backend.firestore
    .doc(`submissions/${submission.id}`)
    .set({ ...toStored(submission), submittedAt: Timestamp.now() });
  return submission;
}

export async function storeDoubt({ backend, batch, student }: ScenarioContext): Promise<string> {
  const doubt = toStored(buildDoubt({ batchId: batch.id, studentId: student.id }));
  const createdAt = Timestamp.now();
  const { id } = await backend.firestore
    .collection('doubts')
    .add({ ...doubt, createdAt, updatedAt: createdAt });
  return id;
}

export async function storeParentMessage({ backend, parent, teacher }: ScenarioContext) {
  const participants = { parentId: parent.id, teacherId: teacher.id };
  const message = { senderId: parent.id, text: 'How is she doing?' };
  const messageId = await storeMessage(backend, participants, message);
  return { messageId, threadId: getThreadId(participants) };
}

/** Returns the ID of a pending notification for the batch's students and their parents. */
export async function enqueueBatchEvent({ backend, batch }: ScenarioContext): Promise<string> {
  const id = createUniqueId('event');
  await enqueueEvent(backend, {
    id,
    audience: { type: 'batch_students_and_parents', batchIds: [batch.id] },
    content: { kind: 'ranks_published', refId: id, title: 'Weekly test' },
  });
  return id;
}

/** Returns the ID of the student's new invoice. */
export async function issueInvoice({ backend, admin, student }: ScenarioContext): Promise<string> {
  const request = buildIssueRequest(backend, { type: 'student', id: student.id });
  await backend.invokeAs(admin, 'issueInvoices', request);
  return getInvoiceId(request.issueId, student.id);
}

export async function createOrder(context: ScenarioContext) {
  const invoiceId = await issueInvoice(context);
  return context.backend.invokeAs(context.student, 'createPaymentOrder', { invoiceId });
}

/** Returns a code for a new student, so that no student reaches the limit of links. */
export async function issueLinkCode({ backend, admin }: ScenarioContext): Promise<string> {
  const { id: studentId } = await backend.createUser('student');
  return (await backend.invokeAs(admin, 'issueLinkCode', { studentId })).code;
}
