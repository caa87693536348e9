import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';
import { buildAssignment, buildSubmission, toStored } from '../support/studyFactory';

const rules = setUpRules();
const PATH = 'submissions/care-plan_asha';
const ASHA = { id: 'asha', name: 'Asha Verma', batchIds: ['morning'] };

async function submitAsAsha(fields = {}, { profile = ASHA, path = PATH } = {}) {
  const firestore = await rules.signInAs('student', profile);
  const submission = { ...toStored(buildSubmission()), submittedAt: serverTimestamp(), ...fields };
  return setDoc(doc(firestore, path), submission);
}

const seedSubmission = (fields = {}) => rules.seedDocument(PATH, toStored(buildSubmission(fields)));

beforeEach(() => rules.seedDocument('assignments/care-plan', toStored(buildAssignment())));

describe('submitting', () => {
  it.each([1, 10])('allows %d pages', async pageCount => {
    await expectAllowed(submitAsAsha({ pageUrls: Array(pageCount).fill('memory://page') }));
  });

  it.each([
    ['no pages', { pageUrls: [] }],
    ['11 pages', { pageUrls: Array(11).fill('memory://page') }],
    ['an oversized URL', { pageUrls: ['x'.repeat(20_001)] }],
    ['marks', { marks: 20 }],
    ['a late flag', { late: false }],
    ['the graded status', { status: 'graded' }],
    ['a backdated submittedAt', { submittedAt: Timestamp.fromMillis(0) }],
    ["another student's name", { studentName: 'Zoya Khan' }],
    ['a revisionId that is no path segment', { revisionId: 'a/b' }],
  ])('denies %s', async (_, fields) => {
    await expectDenied(submitAsAsha(fields));
  });

  it('denies a submission for another student', async () => {
    await expectDenied(submitAsAsha({ studentId: 'zoya' }, { path: 'submissions/care-plan_zoya' }));
  });

  it('denies a second document for the same assignment', async () => {
    await expectDenied(submitAsAsha({}, { path: 'submissions/other_asha' }));
  });

  it.each(['morning', 'evening'])('denies another batch that claims batchId %s', async batchId => {
    await expectDenied(submitAsAsha({ batchId }, { profile: { ...ASHA, batchIds: ['evening'] } }));
  });
});

describe('resubmitting', () => {
  it('allows a new revision before grading', async () => {
    await seedSubmission({ late: false });
    await expectAllowed(submitAsAsha({ revisionId: 'r2' }));
  });

  it('denies a replay of the stored revision', async () => {
    await seedSubmission();
    await expectDenied(submitAsAsha());
  });

  it('denies a new revision after grading', async () => {
    await seedSubmission({ status: 'graded', marks: 5 });
    await expectDenied(submitAsAsha({ revisionId: 'r2' }));
  });
});

describe('a stored submission', () => {
  beforeEach(() => seedSubmission());

  it.each([
    ['student', ASHA],
    ['teacher', { batchIds: ['morning'] }],
  ] as const)('is read by its %s', async (role, profile) => {
    await expectAllowed(getDoc(doc(await rules.signInAs(role, profile), PATH)));
  });

  it.each([
    ['a classmate', 'student', { batchIds: ['morning'] }],
    ["another batch's teacher", 'teacher', { batchIds: ['evening'] }],
    ['a parent', 'parent', { wardIds: ['asha'], wardBatchIds: ['morning'] }],
  ] as const)('is hidden from %s', async (_, role, profile) => {
    await expectDenied(getDoc(doc(await rules.signInAs(role, profile), PATH)));
  });

  it("denies the teacher's direct write of marks", async () => {
    const firestore = await rules.signInAs('teacher', { batchIds: ['morning'] });
    await expectDenied(updateDoc(doc(firestore, PATH), { marks: 20, status: 'graded' }));
  });

  it('cannot be deleted by its student', async () => {
    await expectDenied(deleteDoc(doc(await rules.signInAs('student', ASHA), PATH)));
  });
});

describe('a missing submission', () => {
  it('is read by its student', async () => {
    await expectAllowed(getDoc(doc(await rules.signInAs('student', ASHA), PATH)));
  });

  it('does not tell a classmate who has not submitted', async () => {
    const firestore = await rules.signInAs('student', { batchIds: ['morning'] });
    await expectDenied(getDoc(doc(firestore, PATH)));
  });
});
