import {
  collection,
  deleteDoc,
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
const ACTIVE_PATH = 'parentLinks/ACTVE234';
const PENDING_PATH = 'parentLinks/PENDNG23';

beforeEach(async () => {
  await rules.seedDocument(ACTIVE_PATH, {
    status: 'active',
    studentId: 'asha',
    parentId: 'sunita',
  });
  await rules.seedDocument(PENDING_PATH, { status: 'pending', studentId: 'asha', parentId: null });
});

function queryLinks(firestore, field: string, value: string) {
  return getDocs(query(collection(firestore, 'parentLinks'), where(field, '==', value)));
}

const signInAsSunita = () => rules.signInAs('parent', { id: 'sunita', wardIds: ['asha'] });

it("lets an admin list a student's links and codes", async () => {
  await expectAllowed(queryLinks(await rules.signInAs('admin'), 'studentId', 'asha'));
});

it('lets a parent list their own links', async () => {
  await expectAllowed(queryLinks(await signInAsSunita(), 'parentId', 'sunita'));
});

it("denies a parent an unused code, also their ward's", async () => {
  await expectDenied(getDoc(doc(await signInAsSunita(), PENDING_PATH)));
});

it("denies a parent another parent's link", async () => {
  await expectDenied(getDoc(doc(await rules.signInAs('parent'), ACTIVE_PATH)));
});

it.each(['student', 'teacher'] as const)("denies a %s a student's codes", async role => {
  await expectDenied(queryLinks(await rules.signInAs(role, { id: 'asha' }), 'studentId', 'asha'));
});

it.each(['parent', 'admin'] as const)('denies the %s role a write to a link', async role => {
  const firestore = await rules.signInAs(role, { id: 'sunita' });
  await expectDenied(updateDoc(doc(firestore, PENDING_PATH), { parentId: 'sunita' }));
  await expectDenied(setDoc(doc(firestore, 'parentLinks/NEWCDE23'), { parentId: 'sunita' }));
});

it('denies a parent a change to their own wardIds', async () => {
  await expectDenied(updateDoc(doc(await signInAsSunita(), 'users/sunita'), { wardIds: ['zoya'] }));
});

it('denies a parent the deletion of their failure record', async () => {
  await rules.seedDocument('linkCodeFailures/sunita', { failedAts: [1] });
  await expectDenied(deleteDoc(doc(await signInAsSunita(), 'linkCodeFailures/sunita')));
});
