import { collection, doc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();

function listRequests(firestore) {
  return getDocs(query(collection(firestore, 'users'), where('deletionRequestedAt', '!=', null)));
}

it('lets an admin list deletion requests', async () => {
  await expectAllowed(listRequests(await rules.signInAs('admin')));
});

it.each(['student', 'parent', 'teacher'] as const)('denies a %s the list', async role => {
  await expectDenied(listRequests(await rules.signInAs(role)));
});

it('denies a user a write to their own deletionRequestedAt', async () => {
  const firestore = await rules.signInAs('student');
  await expectDenied(updateDoc(doc(firestore, 'users/student'), { deletionRequestedAt: 1 }));
});

it('denies a blocked user a write that unblocks them', async () => {
  const firestore = await rules.signInAs('student', { isBlocked: true });
  await expectDenied(updateDoc(doc(firestore, 'users/student'), { isBlocked: false }));
});
