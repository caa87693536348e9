import { HOUR_MS } from '@lamplight/domain';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import type { RulesHarness } from './rules';

export const ATTEMPT_PATH = 'attempts/mock_asha';

/** The test `mock` of the batch `morning`, Asha's attempt, and each kind of user around them. */
export function createTestRulesFixture(rules: RulesHarness) {
  const signInByUser = {
    'the student': () => rules.signInAs('student', { id: 'asha', batchIds: ['morning'] }),
    'the student after leaving the batch': () => rules.signInAs('student', { id: 'asha' }),
    'the student once blocked': () =>
      rules.signInAs('student', { id: 'asha', batchIds: ['morning'], isBlocked: true }),
    'a classmate': () => rules.signInAs('student', { id: 'zoya', batchIds: ['morning'] }),
    'a student of another batch': () => rules.signInAs('student', { batchIds: ['evening'] }),
    'the linked parent': () =>
      rules.signInAs('parent', { wardIds: ['asha'], wardBatchIds: ['morning'] }),
    "a classmate's parent": () =>
      rules.signInAs('parent', { wardIds: ['zoya'], wardBatchIds: ['morning'] }),
    'the teacher': () => rules.signInAs('teacher', { batchIds: ['morning'] }),
    'a teacher of another batch': () => rules.signInAs('teacher', { batchIds: ['evening'] }),
    'an admin': () => rules.signInAs('admin'),
    'a signed-out client': async () => rules.getSignedOutClient(),
  };
  type User = keyof typeof signInByUser;

  async function buildQuery(user: User, collectionName: string, filters: object) {
    const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
    return query(collection(await signInByUser[user](), collectionName), ...constraints);
  }

  async function getReference(user: User, path: string) {
    return doc(await signInByUser[user](), path);
  }

  return {
    buildQuery,
    getReference,
    readAs: async (user: User, path: string) => getDoc(await getReference(user, path)),
    listAs: async (user: User, collectionName: string, filters: object) =>
      getDocs(await buildQuery(user, collectionName, filters)),
    async seedTest(fields = {}) {
      await rules.seedDocument('tests/mock', {
        batchId: 'morning',
        reviewPolicy: 'after_close',
        status: 'published',
        rankedAt: null,
        ...fields,
      });
      for (const collectionName of ['testQuestions', 'answerKeys', 'testReports']) {
        await rules.seedDocument(`${collectionName}/mock`, { batchId: 'morning' });
      }
    },
    seedAttempt: (fields = {}) =>
      rules.seedDocument(ATTEMPT_PATH, {
        testId: 'mock',
        batchId: 'morning',
        studentId: 'asha',
        questionCount: 3,
        status: 'in_progress',
        deadline: Date.now() + HOUR_MS,
        deviceId: 'phone',
        answers: { q1: 0 },
        flags: {},
        timeSpentMs: {},
        score: null,
        ...fields,
      }),
  };
}
