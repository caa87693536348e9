import { MAX_USER_BATCH_COUNT, MAX_WARD_COUNT } from '@lamplight/domain';
import { createPublishedTest } from '../support/testFactory';
import { getFirstResult } from '../support/getFirstResult';
import { setUpBackend } from '../support/integration';
import { buildAssignment, toStored } from '../support/studyFactory';
import { checkIndexUsage } from '../support/testProject';

// Runs every read of the app's Firebase services through the rules, and checks its indexes.

const READ_METHOD_PATTERN = /^(subscribe|fetch|count)/;
const PAGE_SIZE = 20;
const TIME = Date.UTC(2027, 0, 1);

// Each user has the most batches and wards allowed, because a query may have 30 disjunctions.
const listIds = (prefix, count) => Array.from({ length: count }, (_, index) => prefix + index);
const batchIds = listIds('batch', MAX_USER_BATCH_COUNT);
const wardIds = ['student', ...listIds('sibling', MAX_WARD_COUNT - 1)];
const [batchId] = batchIds;

const assignment = buildAssignment({ batchId, dueAt: TIME });
const attempt = { id: 'test_student', studentId: 'student', batchId, closesAt: TIME };
const participants = { parentId: 'parent', teacherId: 'teacher' };
const session = { id: 'session', batchId, seriesId: 'series', startAt: TIME };
const studentInBatch = { studentId: 'student', batchId };
const INVOICE_FILTERS = ['due', 'paid', 'cancelled'];

/** For each method, one call for each shape of its query: the caller's role, then the arguments. */
const READS = {
  announcements: {
    subscribeToAnnouncement: [['student', 'announcement']],
    subscribeToAnnouncements: [
      ['admin', { batchIds, category: null }, PAGE_SIZE],
      ['admin', { batchIds, category: 'event' }, PAGE_SIZE],
      ['admin', { batchIds: null, category: null }, PAGE_SIZE],
      ['admin', { batchIds: null, category: 'event' }, PAGE_SIZE],
    ],
  },
  assignments: {
    subscribeToAssignment: [['student', assignment.id]],
    subscribeToAssignments: [
      ['teacher', { batchIds }, PAGE_SIZE],
      ['teacher', { batchIds, minDueAt: TIME }, PAGE_SIZE],
    ],
    subscribeToStudentAssignments: [['student', 'student', { batchIds }, PAGE_SIZE]],
    subscribeToSubmission: [['student', `${assignment.id}_student`]],
    subscribeToSubmissions: [['teacher', assignment, 'graded', PAGE_SIZE]],
    subscribeToUngradedSubmissions: [['teacher', batchIds, PAGE_SIZE]],
    subscribeToRoster: [['teacher', assignment, PAGE_SIZE]],
    fetchNextUngradedSubmission: [['teacher', assignment]],
    countSubmissions: [['teacher', assignment, 'graded']],
  },
  attempts: {
    subscribeToAttempt: [['student', 'test', 'student']],
    subscribeToWardAttempt: [['parent', 'test', 'student']],
    fetchAttempt: [['student', 'test', 'student']],
    subscribeToFinalizedAttempts: [['parent', 'student', PAGE_SIZE]],
    subscribeToUnrankedAttempts: [['student', 'student', PAGE_SIZE]],
    subscribeToTakeover: [['student', { testId: 'test', studentId: 'student', deviceId: 'phone' }]],
  },
  attendance: {
    subscribeToOwnAttendance: [['student', session.id, 'student']],
    subscribeToStudentEnrolments: [['parent', 'student', batchIds]],
    subscribeToStudentHistory: [['parent', 'student', batchIds, PAGE_SIZE]],
    subscribeToSessionAttendance: [['teacher', session, true, PAGE_SIZE]],
    subscribeToBatchEnrolments: [['teacher', batchId, PAGE_SIZE]],
    fetchBatchSummary: [['teacher', batchId]],
  },
  batches: {
    subscribeToBatch: [['student', batchId]],
    subscribeToBatches: [['student', [batchId]]],
    subscribeToEnrolments: [['teacher', batchId, PAGE_SIZE]],
    subscribeToAllBatches: [['admin', PAGE_SIZE]],
    subscribeToTeacherlessBatches: [['admin', PAGE_SIZE]],
    subscribeToAllCourses: [['admin', PAGE_SIZE]],
  },
  chat: {
    subscribeToThreads: [
      ['parent', 'parent', 'parent', PAGE_SIZE],
      ['teacher', 'teacher', 'teacher', PAGE_SIZE],
    ],
    subscribeToUnreadThreads: [['teacher', 'teacher', PAGE_SIZE]],
    subscribeToThread: [['parent', participants]],
    subscribeToMessages: [['parent', participants, PAGE_SIZE]],
  },
  deletionRequests: { subscribeToRequests: [['admin', PAGE_SIZE]] },
  doubts: {
    subscribeToDoubt: [['student', 'doubt']],
    subscribeToStudentDoubts: [['student', 'student', 'open', PAGE_SIZE]],
    subscribeToInbox: [
      ['teacher', { batchIds, status: 'open', subject: null }, PAGE_SIZE],
      ['teacher', { batchIds, status: 'open', subject: 'Anatomy' }, PAGE_SIZE],
      ['teacher', { batchIds, status: 'closed', subject: null }, PAGE_SIZE],
      ['teacher', { batchIds, status: 'closed', subject: 'Anatomy' }, PAGE_SIZE],
    ],
    subscribeToReplies: [['student', { id: 'doubt', ...studentInBatch }, PAGE_SIZE]],
  },
  handRaises: {
    subscribeToOwnHand: [['student', session.id, 'student']],
    subscribeToHandQueue: [['teacher', session]],
  },
  invoices: {
    subscribeToInvoice: [['admin', 'invoice']],
    subscribeToStudentInvoices: INVOICE_FILTERS.map(filter => [
      'parent',
      wardIds,
      filter,
      PAGE_SIZE,
    ]),
    subscribeToInvoiceRefunds: [['student', { id: 'invoice', studentId: 'student' }]],
    subscribeToAllInvoices: INVOICE_FILTERS.map(filter => ['admin', filter, PAGE_SIZE]),
    subscribeToOverdueInvoices: [['admin', TIME, PAGE_SIZE]],
    subscribeToRefunds: [['admin', false, PAGE_SIZE]],
    fetchDueTotal: [['admin']],
    fetchOverdueTotal: [['admin', TIME]],
    fetchCollectedTotal: [['admin', TIME]],
    fetchRefundTotal: [['admin']],
  },
  materials: {
    subscribeToMaterial: [['student', 'material']],
    subscribeToChanges: [
      ['student', 'course', { modifiedAt: TIME }, PAGE_SIZE],
      ['student', 'course', { modifiedAt: TIME, id: 'material' }, PAGE_SIZE],
    ],
    fetchNote: [['student', 'material']],
  },
  notifications: {
    subscribeToFeed: [
      ['student', 'student', 'all', PAGE_SIZE],
      ['student', 'student', 'unread', PAGE_SIZE],
    ],
    subscribeToUnreadByReference: [['student', 'student', 'test']],
  },
  parentLinks: {
    subscribeToStudentLinks: [['admin', 'student']],
    subscribeToWardLinks: [['parent', 'parent']],
  },
  people: {
    subscribeToContactDetails: [['admin', 'student']],
    subscribeToRole: [['admin', 'student', PAGE_SIZE]],
    subscribeToSearch: [['admin', 'as', PAGE_SIZE]],
    subscribeToUnenrolledStudents: [['admin', PAGE_SIZE]],
    countPeople: [['admin', 'student']],
  },
  performance: {
    subscribeToLeaderboard: [['student', batchId]],
    subscribeToTestRanking: [['student', 'test']],
    subscribeToStudentEnrolments: [['parent', 'student', batchIds]],
    subscribeToStudentRanks: [['parent', 'student', batchIds]],
    subscribeToAttemptsSince: [['teacher', studentInBatch, TIME, PAGE_SIZE]],
    subscribeToTestAttempt: [['teacher', studentInBatch, 'test']],
    subscribeToPreviousAttempt: [['student', attempt]],
    subscribeToBatchSummary: [['teacher', batchId]],
    subscribeToBatchRanks: ['all', 'slipping', 'missing'].map(filter => [
      'teacher',
      batchId,
      filter,
      PAGE_SIZE,
    ]),
  },
  playbackPositions: {
    subscribeToPosition: [['student', 'student', session.id]],
    fetchPosition: [['student', 'student', session.id]],
  },
  sessions: {
    subscribeToSession: [['student', session.id]],
    subscribeToSessions: [
      ['teacher', { batchIds, status: 'live' }, PAGE_SIZE],
      [
        'teacher',
        { batchIds, status: 'scheduled', teacherId: 'teacher', fromTime: TIME },
        PAGE_SIZE,
      ],
    ],
    subscribeToPastSessions: [['student', batchIds, PAGE_SIZE]],
    subscribeToFollowingSessions: [['teacher', session]],
  },
  testDrafts: {
    subscribeToDraft: [['teacher', 'draft']],
    subscribeToDrafts: [['teacher', 'teacher', PAGE_SIZE]],
  },
  testReports: {
    subscribeToReport: [['teacher', 'test']],
    subscribeToQuestions: [['teacher', 'test']],
    subscribeToAttemptCounts: [['teacher', { id: 'test', batchId }]],
  },
  tests: {
    subscribeToTest: [['student', 'test']],
    subscribeToBatchTests: [['student', batchIds, PAGE_SIZE]],
    subscribeToUnclosedTests: [['student', batchIds, PAGE_SIZE]],
    subscribeToAnswerKey: [['teacher', 'test']],
    fetchTest: [['teacher', 'test']],
    fetchQuestions: [['teacher', 'test']],
    fetchAnswerKey: [['teacher', 'test']],
  },
  users: { subscribeToProfile: [['student', 'student']] },
};

const backend = setUpBackend({ shouldKeepState: true });
const clientsByRole = {};

const reads = Object.entries(READS).flatMap(([service, methods]) =>
  Object.entries(methods).flatMap(([method, calls]) =>
    calls.map(([role, ...args]) => ({ service, method, role, args })),
  ),
);

beforeAll(async () => {
  const membership = { batchIds, courseIds: ['course'] };
  const fieldsByRole = {
    student: membership,
    teacher: membership,
    parent: { wardIds, wardBatchIds: batchIds },
    admin: {},
  };
  for (const [role, fields] of Object.entries(fieldsByRole)) {
    const user = await backend.createUser(role, { id: role, ...fields });
    clientsByRole[role] = await backend.signIn(user);
  }

  // The documents that a rule looks at, or without which a second query would not run.
  const { firestore } = backend;
  await createPublishedTest(firestore, { id: 'test', batchId });
  await firestore.doc(`assignments/${assignment.id}`).set(toStored(assignment));
  await firestore.doc('enrolments/enrolment').set({ ...studentInBatch, studentName: 'Asha' });
  await firestore.doc('materialNotes/material').set({ courseId: 'course' });
  await firestore.doc(`sessions/${session.id}`).set(toStored(session));
});

it('has an entry in READS for every read method', () => {
  // `auth` does not read Firestore, and `firebaseClient` is not a service.
  const { auth: _auth, firebaseClient: _client, ...services } = clientsByRole.admin;
  const methodNames = Object.entries(services).flatMap(([service, methods]) =>
    Object.keys(methods)
      .filter(method => READ_METHOD_PATTERN.test(method))
      .map(method => `${service}.${method}`),
  );

  const listedNames = new Set(reads.map(({ service, method }) => `${service}.${method}`));
  expect([...listedNames].sort()).toEqual(methodNames.sort());
});

it.each(reads)('$service.$method needs only declared indexes', async read => {
  const result = clientsByRole[read.role][read.service][read.method](...read.args);

  await (typeof result === 'function' ? getFirstResult(result) : result);

  await expect(checkIndexUsage(backend.projectId)).resolves.toBeUndefined();
});
