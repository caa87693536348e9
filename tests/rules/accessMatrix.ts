import { serverTimestamp } from 'firebase/firestore';

// Every sample document belongs to the student `asha` in batch `a`, or to her teacher or parent.

export const PROFILES = {
  student: { role: 'student', id: 'asha', name: 'Asha', batchIds: ['a'], courseIds: ['c'] },
  classmate: { role: 'student', id: 'zoya', batchIds: ['a'], courseIds: ['c'] },
  otherStudent: { role: 'student', id: 'ravi', batchIds: ['b'], courseIds: ['d'] },
  parent: { role: 'parent', id: 'sunita', wardIds: ['asha'], wardBatchIds: ['a'] },
  otherParent: { role: 'parent', id: 'uma', wardIds: ['ravi'], wardBatchIds: ['b'] },
  teacher: { role: 'teacher', id: 'meera', batchIds: ['a'], courseIds: ['c'] },
  otherTeacher: { role: 'teacher', id: 'anita', batchIds: ['b'], courseIds: ['d'] },
  blockedTeacher: {
    role: 'teacher',
    id: 'leela',
    batchIds: ['a'],
    courseIds: ['c'],
    isBlocked: true,
  },
  admin: { role: 'admin', id: 'kavita' },
};

const BATCH = ['student', 'classmate', 'teacher'];
const BATCH_AND_PARENT = [...BATCH, 'parent'];
const RECORD_READERS = ['student', 'parent', 'teacher'];
const PAYERS = ['student', 'parent', 'admin'];
const OF_BATCH = { batchId: 'a' };
const OF_STUDENT = { batchId: 'a', studentId: 'asha' };
const CHAT_PAIR = { parentId: 'sunita', teacherId: 'meera' };
const TEST = { ...OF_BATCH, rankedAt: null, reviewPolicy: 'after_close' };
const SUBMISSION = {
  ...OF_STUDENT,
  assignmentId: 'x',
  studentName: 'Asha',
  pageUrls: ['page'],
  revisionId: 'r1',
  submittedAt: serverTimestamp(),
  status: 'submitted',
};

/**
 * One entry per collection. `get`, `list` (unfiltered), `create`, `update` and `delete` name the
 * callers that are allowed; every other caller, and every missing operation, must be denied.
 * `create` writes `data`, and `update` writes `changes`. `related` are documents that a rule reads.
 */
export const ACCESS_MATRIX = [
  {
    path: 'users/asha',
    data: null,
    get: ['student', 'admin'],
    list: ['admin'],
    changes: { language: 'hi' },
    update: ['student'],
  },
  {
    path: 'users/asha/playbackPositions/x',
    data: { positionSeconds: 1, durationSeconds: 9, updatedAt: 1 },
    changes: { positionSeconds: 2 },
    get: ['student'],
    list: ['student'],
    create: ['student'],
    update: ['student'],
  },
  { path: 'contactDetails/asha', get: ['admin'], list: ['admin'] },
  { path: 'courses/c', get: [...BATCH, 'admin'], list: ['admin'] },
  { path: 'batches/a', get: [...BATCH_AND_PARENT, 'admin'], list: ['admin'] },
  {
    path: 'enrolments/a_asha',
    data: OF_STUDENT,
    get: [...RECORD_READERS, 'admin'],
    list: ['admin'],
  },
  {
    path: 'parentLinks/x',
    data: { studentId: 'asha', parentId: 'sunita' },
    get: ['parent', 'admin'],
    list: ['admin'],
  },

  {
    path: 'testDrafts/x',
    data: {
      authorId: 'meera',
      revision: 1,
      editId: 'e',
      updatedAt: 1,
      content: {
        title: '',
        batchId: 'a',
        opensAt: null,
        closesAt: 1,
        durationMin: 1,
        negativeMark: 0,
        reviewPolicy: 'after_close',
        sections: [],
        questions: [],
      },
    },
    changes: { revision: 2 },
    get: ['teacher'],
    create: ['teacher'],
    update: ['teacher'],
    delete: ['teacher'],
  },
  { path: 'tests/x', data: TEST, get: BATCH_AND_PARENT },
  { path: 'testQuestions/x', data: OF_BATCH, related: { 'tests/x': TEST }, get: ['teacher'] },
  { path: 'answerKeys/x', data: OF_BATCH, related: { 'tests/x': TEST }, get: ['teacher'] },
  { path: 'testReports/x', data: OF_BATCH, related: { 'tests/x': TEST }, get: ['teacher'] },
  {
    path: 'attempts/x_asha',
    data: {
      ...OF_STUDENT,
      status: 'in_progress',
      deadline: Date.UTC(2100, 0),
      questionCount: 1,
      answers: {},
      flags: {},
      timeSpentMs: {},
    },
    changes: { answers: { q: 1 } },
    get: RECORD_READERS,
    update: ['student'],
  },
  { path: 'testRankings/x', data: OF_BATCH, get: BATCH_AND_PARENT },
  { path: 'leaderboards/a', get: BATCH_AND_PARENT },
  { path: 'batchSummaries/a', get: ['teacher'] },
  { path: 'studentRanks/a_asha', data: OF_STUDENT, get: RECORD_READERS },

  { path: 'sessions/x', data: OF_BATCH, get: BATCH_AND_PARENT },
  {
    path: 'attendance/x_asha',
    data: { ...OF_STUDENT, isPresent: true, lastSeenAt: serverTimestamp() },
    changes: { lastSeenAt: serverTimestamp() },
    get: RECORD_READERS,
    update: ['student'],
  },
  {
    path: 'handRaises/x_asha',
    data: {
      ...OF_STUDENT,
      sessionId: 'x',
      studentName: 'Asha',
      raisedAt: serverTimestamp(),
      state: 'raised',
    },
    related: {
      'sessions/x': { ...OF_BATCH, status: 'live' },
      'attendance/x_asha': { isPresent: true },
    },
    changes: { state: 'lowered' },
    get: ['student', 'teacher'],
    create: ['student'],
    update: ['student'],
  },

  { path: 'materials/x', data: { courseId: 'c' }, get: BATCH },
  { path: 'materialNotes/x', data: { courseId: 'c' }, get: BATCH },
  { path: 'assignments/x', data: OF_BATCH, get: BATCH },
  {
    path: 'submissions/x_asha',
    data: SUBMISSION,
    related: { 'assignments/x': OF_BATCH },
    changes: { ...SUBMISSION, revisionId: 'r2' },
    get: ['student', 'teacher'],
    create: ['student'],
    update: ['student'],
  },
  {
    path: 'doubts/x',
    data: {
      ...OF_STUDENT,
      studentName: 'Asha',
      subject: 'Other',
      text: '',
      imageUrl: 'photo',
      question: null,
      status: 'open',
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    },
    changes: { status: 'closed', updatedAt: serverTimestamp() },
    get: ['student', 'teacher'],
    create: ['student'],
    update: ['student'],
  },
  {
    path: 'doubtReplies/x',
    data: {
      ...OF_STUDENT,
      doubtId: 'x',
      authorId: 'asha',
      authorName: 'Asha',
      text: 'Why?',
      imageUrl: null,
      createdAt: serverTimestamp(),
    },
    related: { 'doubts/x': OF_STUDENT },
    get: ['student', 'teacher'],
    create: ['student'],
  },

  {
    path: 'notifications/x',
    data: { userId: 'asha', read: false },
    changes: { read: true },
    get: ['student'],
    update: ['student'],
  },
  {
    path: 'announcements/x',
    data: { batchIds: ['a'] },
    get: [...BATCH_AND_PARENT, 'admin'],
    list: ['admin'],
  },
  { path: 'chatThreads/sunita_meera', data: CHAT_PAIR, get: ['parent', 'teacher'] },
  {
    path: 'messages/x',
    data: {
      ...CHAT_PAIR,
      threadId: 'sunita_meera',
      senderId: 'sunita',
      text: 'Hello',
      sentAt: serverTimestamp(),
    },
    get: ['parent', 'teacher'],
    create: ['parent'],
  },

  {
    path: 'invoices/x',
    data: OF_STUDENT,
    changes: { status: 'paid' },
    get: PAYERS,
    list: ['admin'],
  },
  {
    path: 'paymentOrders/x',
    data: OF_STUDENT,
    changes: { status: 'paid' },
    get: PAYERS,
    list: ['admin'],
  },
  { path: 'refunds/x', data: OF_STUDENT, get: PAYERS, list: ['admin'] },

  // Only the server reads and writes these.
  { path: 'phoneCodes/x' },
  { path: 'linkCodeFailures/sunita' },
  { path: 'pushTokens/x', data: { userId: 'asha' } },
  { path: 'notificationEvents/x' },
  { path: 'testScores/x', data: OF_BATCH },
  { path: 'performanceInputs/version' },
  { path: 'counters/receipts' },
];
