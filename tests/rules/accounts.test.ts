import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();

async function updateOwnProfile(changes, profile = {}) {
  const firestore = await rules.signInAs('student', profile);
  return updateDoc(doc(firestore, 'users/student'), changes);
}

describe('users', () => {
  it('lets a new account read its own missing profile', async () => {
    await expectAllowed(getDoc(doc(rules.signInWithoutProfile('new'), 'users/new')));
  });

  it('rejects a profile created by its owner', async () => {
    await expectDenied(
      setDoc(doc(rules.signInWithoutProfile('new'), 'users/new'), { role: 'admin' }),
    );
  });

  it('lets the owner change the name and preferences', async () => {
    await expectAllowed(
      updateOwnProfile({
        name: 'आशा',
        examTarget: null,
        language: 'hi',
        pushEnabled: false,
        mutedCategories: ['fees'],
      }),
    );
  });

  it.each([
    { role: 'admin' },
    { batchIds: ['a'] },
    { courseIds: ['a'] },
    { wardIds: ['a'] },
    { wardBatchIds: ['a'] },
    { deletionRequestedAt: 1 },
    { unknownField: 1 },
  ])('rejects the owner writing %j', async changes => {
    await expectDenied(updateOwnProfile(changes));
  });

  it.each([
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { name: 1 },
    { examTarget: 'x' },
    { language: 'fr' },
    { pushEnabled: 'yes' },
    { mutedCategories: ['x'] },
  ])('rejects the invalid value %j', async changes => {
    await expectDenied(updateOwnProfile(changes));
  });

  it('rejects a write by a blocked owner', async () => {
    await expectDenied(updateOwnProfile({ name: 'Asha' }, { isBlocked: true }));
  });

  it("rejects an admin writing another user's profile", async () => {
    await rules.signInAs('student');
    await expectDenied(
      updateDoc(doc(await rules.signInAs('admin'), 'users/student'), { name: 'Asha' }),
    );
  });
});

describe('contactDetails', () => {
  const listDirectory = firestore => getDocs(collection(firestore, 'contactDetails'));

  it('lets an admin list them', async () => {
    await expectAllowed(listDirectory(await rules.signInAs('admin')));
  });

  it('rejects a demoted admin whose token still has the claim', async () => {
    await expectDenied(listDirectory(await rules.signInAs('student', {}, { role: 'admin' })));
  });

  it('rejects an admin profile whose token lacks the claim', async () => {
    await expectDenied(listDirectory(await rules.signInAs('admin', {}, {})));
  });
});

describe('enrolments', () => {
  const listRoster = firestore =>
    getDocs(query(collection(firestore, 'enrolments'), where('batchId', '==', 'a')));

  it("lets the batch's teacher list the roster", async () => {
    await expectAllowed(listRoster(await rules.signInAs('teacher', { batchIds: ['a'] })));
  });

  it("rejects another batch's teacher listing the roster", async () => {
    await expectDenied(listRoster(await rules.signInAs('teacher', { batchIds: ['b'] })));
  });

  it('rejects a classmate listing the roster', async () => {
    await expectDenied(listRoster(await rules.signInAs('student', { batchIds: ['a'] })));
  });
});
