import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();

const DOCUMENTS = {
  'leaderboards/morning': { rows: [] },
  'testRankings/mock': { batchId: 'morning', rows: [] },
  'studentRanks/morning_asha': { batchId: 'morning', studentId: 'asha' },
  'attempts/mock_asha': { batchId: 'morning', studentId: 'asha' },
  'enrolments/morning_asha': { batchId: 'morning', studentId: 'asha' },
  'batchSummaries/morning': { studentIds: ['asha'] },
  'testScores/mock': { batchId: 'morning', studentIds: ['asha'] },
  'performanceInputs/version': { value: 1 },
};
const ALL_PATHS = Object.keys(DOCUMENTS);
const LEADERBOARD_PATHS = ['leaderboards/morning', 'testRankings/mock'];
const STUDENT_PATHS = [
  ...LEADERBOARD_PATHS,
  'studentRanks/morning_asha',
  'attempts/mock_asha',
  'enrolments/morning_asha',
];

const signIn = {
  student: () => rules.signInAs('student', { id: 'asha', batchIds: ['morning'] }),
  classmate: () => rules.signInAs('student', { id: 'zoya', batchIds: ['morning'] }),
  'student of another batch': () => rules.signInAs('student', { batchIds: ['evening'] }),
  parent: () => rules.signInAs('parent', { wardIds: ['asha'], wardBatchIds: ['morning'] }),
  "classmate's parent": () =>
    rules.signInAs('parent', { wardIds: ['zoya'], wardBatchIds: ['morning'] }),
  'unlinked parent': () => rules.signInAs('parent'),
  teacher: () => rules.signInAs('teacher', { batchIds: ['morning'] }),
  'teacher of another batch': () => rules.signInAs('teacher', { batchIds: ['evening'] }),
  'blocked student': () =>
    rules.signInAs('student', { id: 'asha', batchIds: ['morning'], isBlocked: true }),
  'signed-out user': async () => rules.getSignedOutClient(),
};

beforeEach(() =>
  Promise.all(Object.entries(DOCUMENTS).map(([path, data]) => rules.seedDocument(path, data))),
);

it.each<[keyof typeof signIn, string[]]>([
  ['student', STUDENT_PATHS],
  ['parent', STUDENT_PATHS],
  ['teacher', [...STUDENT_PATHS, 'batchSummaries/morning']],
  ['classmate', LEADERBOARD_PATHS],
  ["classmate's parent", LEADERBOARD_PATHS],
  ['student of another batch', []],
  ['teacher of another batch', []],
  ['unlinked parent', []],
  ['blocked student', []],
  ['signed-out user', []],
])('limits the reads of the %s', async (reader, allowedPaths) => {
  const firestore = await signIn[reader]();
  for (const path of ALL_PATHS) {
    const expectOutcome = allowedPaths.includes(path) ? expectAllowed : expectDenied;
    await expectOutcome(getDoc(doc(firestore, path)));
  }
});

it.each(['student', 'parent', 'teacher'] as const)('denies the %s every write', async writer => {
  const firestore = await signIn[writer]();
  for (const path of ALL_PATHS) {
    await expectDenied(setDoc(doc(firestore, path), { rank: 1 }, { merge: true }));
  }
});

it('lets a student listen to a test ranking that does not exist yet', async () => {
  await expectAllowed(getDoc(doc(await signIn.student(), 'testRankings/upcoming')));
});

describe("listing a batch's documents", () => {
  const listBatch = (firestore, collectionId: string) =>
    getDocs(query(collection(firestore, collectionId), where('batchId', '==', 'morning')));

  it("lets the batch's teacher list studentRanks", async () => {
    await expectAllowed(listBatch(await signIn.teacher(), 'studentRanks'));
  });

  it.each(['studentRanks', 'attempts', 'enrolments', 'testScores'])(
    'denies a student %s',
    async collectionId => {
      await expectDenied(listBatch(await signIn.student(), collectionId));
    },
  );
});
