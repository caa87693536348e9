import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';
import { buildAssignment, buildMaterial, toStored } from '../support/studyFactory';

const rules = setUpRules();
const MEMBERSHIP = { courseIds: ['norcet'], batchIds: ['morning'] };

describe.each([
  ['materials', toStored(buildMaterial())],
  ['materialNotes', { courseId: 'norcet', text: 'Count the pulse.' }],
  ['assignments', toStored(buildAssignment())],
])('%s', (collectionName, fields) => {
  const path = `${collectionName}/a`;
  beforeEach(() => rules.seedDocument(path, fields));

  it.each(['student', 'teacher'] as const)('lets a member %s read', async role => {
    await expectAllowed(getDoc(doc(await rules.signInAs(role, MEMBERSHIP), path)));
  });

  it.each(['student', 'teacher', 'parent'] as const)('denies a %s who is no member', async role => {
    await expectDenied(getDoc(doc(await rules.signInAs(role), path)));
  });

  it('denies a blocked member', async () => {
    const firestore = await rules.signInAs('student', { ...MEMBERSHIP, isBlocked: true });
    await expectDenied(getDoc(doc(firestore, path)));
  });

  it('denies a signed-out client', async () => {
    await expectDenied(getDoc(doc(rules.getSignedOutClient(), path)));
  });

  it('denies a direct write, even by the author', async () => {
    await expectDenied(setDoc(doc(await rules.signInAs('teacher', MEMBERSHIP), path), fields));
  });
});

describe('lists', () => {
  it.each([
    ['norcet', expectAllowed],
    ['rrb', expectDenied],
  ])('checks course %s against the profile', async (courseId, expectOutcome) => {
    const firestore = await rules.signInAs('student', MEMBERSHIP);
    await expectOutcome(
      getDocs(query(collection(firestore, 'materials'), where('courseId', '==', courseId))),
    );
  });

  it('denies an assignment query that includes another batch', async () => {
    const firestore = await rules.signInAs('student', MEMBERSHIP);
    const filter = where('batchId', 'in', ['morning', 'evening']);
    await expectDenied(getDocs(query(collection(firestore, 'assignments'), filter)));
  });
});
