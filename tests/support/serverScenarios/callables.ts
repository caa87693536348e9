import {
  DAY_MS,
  getParticipationId,
  HOUR_MS,
  type CallableInput,
  type CallableName,
  type ErrorCode,
} from '@lamplight/domain';
import { handleNewMessage } from '../../../functions/src/chat/handleNewMessage';
import { buildSchedule, scheduleClass, startClass } from '../classFactory';
import { buildDraftContent } from '../draftFactory';
import { buildIssueRequest, reportPayment } from '../fees';
import { createUniqueId } from '../testProject';
import type { Member, ScenarioContext } from './context';
import * as fixtures from './fixtures';
import { sentCodes } from './vendors';

/**
 * Who, with a role that the contract allows, may send the request:
 * - `role`: anyone. The request concerns the caller, or the whole institute.
 * - `batch`: the members of the batch or course that it concerns.
 * - `author`: the teacher who created the document, while they teach its batch.
 * - `owner`: the users that the document belongs to.
 */
type CallableScope = 'role' | 'batch' | 'author' | 'owner';

interface CallableScenario<Name extends CallableName> {
  scope: CallableScope;
  /** The error for a caller outside `scope`, where it is not `permission_denied`. */
  refusalCode?: ErrorCode;
  /** Stores what the request needs, and returns a request that succeeds for its caller. */
  prepare(context: ScenarioContext): Promise<[caller: Member, request: CallableInput<Name>]>;
}

const CASH_SETTLEMENT = { method: 'cash', reference: '' } as const;
const REGRADE = { questionId: 'q1', correctIndexes: [1], isBonus: false, explanation: '' };

/** One valid call of each callable, for the access tests, the index check and the benchmarks. */
export const callableScenarios: { [Name in CallableName]: CallableScenario<Name> } = {
  // ---- Accounts

  getServerTime: { scope: 'role', prepare: async ({ student }) => [student, {}] },
  requestCode: {
    scope: 'role',
    prepare: async ({ student }) => [student, { phone: fixtures.createPhoneNumber() }],
  },
  verifyCode: {
    scope: 'role',
    async prepare({ backend, student }) {
      const phone = fixtures.createPhoneNumber();
      await backend.invokeAs(null, 'requestCode', { phone });
      return [student, { phone, code: sentCodes.get(phone)! }];
    },
  },
  createProfile: {
    scope: 'role',
    async prepare({ backend }) {
      const { uid } = await backend.auth.createUser({ phoneNumber: fixtures.createPhoneNumber() });
      const profile = { name: 'Charu Bedi', role: 'student' } as const;
      return [
        { ...profile, id: uid },
        { ...profile, examTarget: 'norcet', language: 'en' },
      ];
    },
  },
  requestDeletion: {
    scope: 'role',
    prepare: async ({ backend }) => [await backend.createUser('student'), {}],
  },
  withdrawDeletionRequest: { scope: 'role', prepare: async ({ student }) => [student, {}] },
  completeDeletion: {
    scope: 'role',
    async prepare({ backend, admin, batch }) {
      const deletionRequestedAt = backend.getCurrentTime();
      const { id } = await backend.createStudent(batch, { deletionRequestedAt });
      return [admin, { userId: id }];
    },
  },

  // ---- Administration

  saveCourse: {
    scope: 'role',
    prepare: async ({ admin }) => [
      admin,
      { courseId: createUniqueId('course'), title: 'RRB', description: '', active: true },
    ],
  },
  saveBatch: {
    scope: 'role',
    prepare: async ({ admin, batch }) => [admin, { ...batch, batchId: batch.id }],
  },
  enrolStudent: {
    scope: 'role',
    async prepare({ backend, admin, batch }) {
      const { id } = await backend.createUser('student');
      return [admin, { batchId: batch.id, studentId: id }];
    },
  },
  enrolContacts: {
    scope: 'role',
    async prepare({ backend, admin, batch }) {
      const phone = fixtures.createPhoneNumber();
      const { email } = await backend.createUser('student', { phone });
      return [admin, { batchId: batch.id, text: `${phone}\n${email}` }];
    },
  },
  unenrolStudent: {
    scope: 'role',
    async prepare({ backend, admin, batch }) {
      const { id } = await backend.createStudent(batch);
      return [admin, { batchId: batch.id, studentId: id }];
    },
  },
  setRole: {
    scope: 'role',
    async prepare({ backend, admin }) {
      const { id } = await backend.createUser('student');
      return [admin, { userId: id, role: 'teacher' }];
    },
  },

  // ---- Parents and chat

  issueLinkCode: {
    scope: 'role',
    async prepare({ backend, admin }) {
      const { id } = await backend.createUser('student');
      return [admin, { studentId: id }];
    },
  },
  redeemLinkCode: {
    scope: 'role',
    prepare: async context => [
      await context.backend.createUser('parent'),
      { code: await fixtures.issueLinkCode(context) },
    ],
  },
  revokeParentLink: {
    scope: 'role',
    async prepare(context) {
      const { backend, admin } = context;
      const code = await fixtures.issueLinkCode(context);
      await backend.invokeAs(await backend.createUser('parent'), 'redeemLinkCode', { code });
      return [admin, { code }];
    },
  },
  markThreadRead: {
    scope: 'owner',
    async prepare(context) {
      const { messageId, threadId } = await fixtures.storeParentMessage(context);
      await handleNewMessage(context.backend, messageId);
      return [context.teacher, { threadId }];
    },
  },

  // ---- Tests

  publishTest: {
    scope: 'batch',
    async prepare({ backend, batch, teacher }) {
      const closesAt = backend.getCurrentTime() + DAY_MS;
      const content = buildDraftContent({ batchId: batch.id, closesAt });
      return [teacher, { draftId: createUniqueId('draft'), content }];
    },
  },
  withdrawTest: {
    scope: 'author',
    async prepare(context) {
      const { id } = await fixtures.createOpenTest(context);
      return [context.teacher, { testId: id }];
    },
  },
  copyTest: {
    scope: 'batch',
    async prepare(context) {
      const { id, batchId } = await fixtures.createOpenTest(context);
      return [context.teacher, { testId: id, batchId }];
    },
  },
  extendTest: {
    scope: 'batch',
    async prepare(context) {
      const { id, closesAt } = await fixtures.createAttemptedTest(context);
      return [context.teacher, { testId: id, closesAt: closesAt + HOUR_MS }];
    },
  },
  startAttempt: {
    scope: 'batch',
    async prepare(context) {
      const { id } = await fixtures.createOpenTest(context);
      return [context.student, { testId: id, deviceId: fixtures.DEVICE_ID }];
    },
  },
  // The attempt's ID derives from the caller, so another student finds no attempt.
  submitAttempt: {
    scope: 'owner',
    refusalCode: 'not_found',
    async prepare(context) {
      const { id } = await fixtures.startOwnAttempt(context);
      const responses = { answers: { q1: 0 }, flags: {}, timeSpentMs: {} };
      return [context.student, { testId: id, deviceId: fixtures.DEVICE_ID, ...responses }];
    },
  },
  finalizeAttempt: {
    scope: 'owner',
    refusalCode: 'not_found',
    async prepare(context) {
      const { id } = await fixtures.startOwnAttempt(context);
      context.backend.clock.advance(HOUR_MS);
      return [context.student, { testId: id }];
    },
  },
  listTestResults: {
    scope: 'batch',
    async prepare(context) {
      const { id } = await fixtures.createAttemptedTest(context);
      return [context.teacher, { testId: id }];
    },
  },
  previewRegrade: {
    scope: 'batch',
    async prepare(context) {
      const { id } = await fixtures.createAttemptedTest(context);
      return [context.teacher, { testId: id, ...REGRADE }];
    },
  },
  regradeQuestion: {
    scope: 'batch',
    async prepare(context) {
      const { id } = await fixtures.createRankedTest(context);
      return [context.teacher, { testId: id, ...REGRADE }];
    },
  },

  // ---- Classes

  scheduleSessions: {
    scope: 'batch',
    prepare: async ({ backend, batch, teacher }) => [
      teacher,
      { requestId: createUniqueId('class'), schedule: buildSchedule(backend, batch.id) },
    ],
  },
  listSessionClashes: {
    scope: 'batch',
    async prepare(context) {
      const { batchId, startAt, durationMin } = await scheduleClass(context.backend, context);
      const request = { batchId, startTimes: [startAt], durationMin, excludedSessionIds: [] };
      return [context.teacher, request];
    },
  },
  updateSessions: {
    scope: 'author',
    async prepare(context) {
      const session = await fixtures.scheduleSeries(context);
      const details = { ...session, title: 'Stages of labour' };
      return [context.teacher, { sessionId: session.id, scope: 'following', details }];
    },
  },
  cancelSessions: {
    scope: 'author',
    async prepare(context) {
      const { id } = await fixtures.scheduleSeries(context);
      return [context.teacher, { sessionId: id, scope: 'following' }];
    },
  },
  renameSession: {
    scope: 'author',
    async prepare(context) {
      const { id } = await fixtures.createEndedClass(context);
      await context.backend.runSweep('finalizeEndedSessions');
      return [context.teacher, { sessionId: id, title: 'Stages of labour' }];
    },
  },
  startSession: {
    scope: 'author',
    async prepare(context) {
      const { backend, teacher } = context;
      const { id } = await scheduleClass(backend, context, { startAt: backend.getCurrentTime() });
      return [teacher, { sessionId: id }];
    },
  },
  joinSession: {
    scope: 'batch',
    async prepare(context) {
      const { id } = await startClass(context.backend, context);
      return [context.student, { sessionId: id }];
    },
  },
  endSession: {
    scope: 'author',
    async prepare(context) {
      const { id } = await startClass(context.backend, context);
      return [context.teacher, { sessionId: id }];
    },
  },
  answerHand: {
    scope: 'author',
    async prepare(context) {
      const { backend, teacher, student } = context;
      const { id, batchId } = await startClass(backend, context);
      const request = { sessionId: id, studentId: student.id };
      await backend.firestore
        .doc(`handRaises/${getParticipationId(id, student.id)}`)
        .set({ ...request, batchId, state: 'raised' });
      return [teacher, request];
    },
  },

  // ---- Notifications and announcements

  markAllNotificationsRead: { scope: 'role', prepare: async ({ student }) => [student, {}] },
  registerPushToken: {
    scope: 'role',
    prepare: async ({ student }) => [student, { token: createUniqueId('token') }],
  },
  unregisterPushToken: {
    scope: 'role',
    prepare: async ({ student }) => [student, { token: createUniqueId('token') }],
  },
  saveAnnouncement: {
    scope: 'author',
    prepare: async context => [
      context.teacher,
      { ...(await fixtures.postAnnouncement(context)), title: 'Two holidays' },
    ],
  },
  deleteAnnouncement: {
    scope: 'author',
    prepare: async context => [context.teacher, await fixtures.postAnnouncement(context)],
  },

  // ---- Study

  saveMaterial: {
    scope: 'author',
    prepare: async context => [
      context.teacher,
      { ...(await fixtures.postMaterial(context)), content: { id: 'v2', text: 'Revised.' } },
    ],
  },
  deleteMaterial: {
    scope: 'author',
    prepare: async context => [context.teacher, await fixtures.postMaterial(context)],
  },
  saveAssignment: {
    scope: 'author',
    prepare: async context => [
      context.teacher,
      { ...(await fixtures.postAssignment(context)), maxMarks: 25 },
    ],
  },
  deleteAssignment: {
    scope: 'author',
    prepare: async context => [context.teacher, await fixtures.postAssignment(context)],
  },
  gradeSubmission: {
    scope: 'batch',
    async prepare(context) {
      const { id, revisionId } = await fixtures.storeSubmission(context);
      return [context.teacher, { submissionId: id, revisionId, marks: 15, feedback: '' }];
    },
  },

  // ---- Fees

  issueInvoices: {
    scope: 'role',
    prepare: async ({ backend, admin, batch }) => [
      admin,
      buildIssueRequest(backend, { type: 'batch', id: batch.id }),
    ],
  },
  cancelInvoice: {
    scope: 'role',
    prepare: async context => [context.admin, { invoiceId: await fixtures.issueInvoice(context) }],
  },
  cancelIssue: {
    scope: 'role',
    async prepare({ backend, admin, batch }) {
      const request = buildIssueRequest(backend, { type: 'batch', id: batch.id });
      await backend.invokeAs(admin, 'issueInvoices', request);
      return [admin, request];
    },
  },
  settleInvoice: {
    scope: 'role',
    prepare: async context => [
      context.admin,
      { invoiceId: await fixtures.issueInvoice(context), ...CASH_SETTLEMENT },
    ],
  },
  undoSettlement: {
    scope: 'role',
    async prepare(context) {
      const { backend, admin } = context;
      const invoiceId = await fixtures.issueInvoice(context);
      await backend.invokeAs(admin, 'settleInvoice', { invoiceId, ...CASH_SETTLEMENT });
      return [admin, { invoiceId }];
    },
  },
  createPaymentOrder: {
    scope: 'owner',
    prepare: async context => [context.parent, { invoiceId: await fixtures.issueInvoice(context) }],
  },
  markRefunded: {
    scope: 'role',
    async prepare(context) {
      const order = await fixtures.createOrder(context);
      await reportPayment(context.backend, 'succeeded', order);
      const { paymentId } = await reportPayment(context.backend, 'succeeded', order);
      return [context.admin, { paymentId }];
    },
  },
};
