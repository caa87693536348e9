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
const RECORD = { studentId: 'asha', amountPaise: 450_000, status: 'unpaid' };

const READERS = [
  ['the student', 'student', { id: 'asha' }],
  ['a linked parent', 'parent', { wardIds: ['asha'] }],
  ['an admin', 'admin', {}],
] as const;

const OTHER_USERS = [
  ['another student', 'student', {}],
  ['an unlinked parent', 'parent', { wardIds: ['zoya'] }],
  ['a teacher', 'teacher', {}],
  ['the student once blocked', 'student', { id: 'asha', isBlocked: true }],
] as const;

describe.each(['invoices', 'paymentOrders', 'refunds'])('%s', collectionName => {
  const path = `${collectionName}/a`;
  beforeEach(() => rules.seedDocument(path, RECORD));

  it.each(READERS)("lets %s list the student's documents", async (_name, role, profile) => {
    const firestore = await rules.signInAs(role, profile);
    await expectAllowed(
      getDocs(query(collection(firestore, collectionName), where('studentId', 'in', ['asha']))),
    );
  });

  it.each(OTHER_USERS)('denies a read by %s', async (_name, role, profile) => {
    await expectDenied(getDoc(doc(await rules.signInAs(role, profile), path)));
  });

  it('denies a signed-out read', async () => {
    await expectDenied(getDoc(doc(rules.getSignedOutClient(), path)));
  });

  it("denies a parent's query that includes another student", async () => {
    const firestore = await rules.signInAs('parent', { wardIds: ['asha'] });
    const filter = where('studentId', 'in', ['asha', 'zoya']);
    await expectDenied(getDocs(query(collection(firestore, collectionName), filter)));
  });

  it.each(READERS)('denies every write by %s', async (_name, role, profile) => {
    const firestore = await rules.signInAs(role, profile);
    await expectDenied(updateDoc(doc(firestore, path), { status: 'paid' }));
    await expectDenied(setDoc(doc(firestore, `${collectionName}/b`), RECORD));
    await expectDenied(deleteDoc(doc(firestore, path)));
  });
});

it('denies an admin the receipt counter', async () => {
  const firestore = await rules.signInAs('admin');
  await expectDenied(setDoc(doc(firestore, 'counters/receipts'), { value: 0 }));
});
