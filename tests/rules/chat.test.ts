import { MAX_MESSAGE_LENGTH, type UserProfile } from '@lamplight/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();

const PARTICIPANTS = { parentId: 'parent', teacherId: 'teacher' };
const MESSAGE = { ...PARTICIPANTS, threadId: 'parent_teacher', senderId: 'parent', text: 'Hello' };

async function signInBoth(changes: Record<string, Partial<UserProfile>> = {}) {
  return {
    parent: await rules.signInAs('parent', { wardBatchIds: ['morning'], ...changes.parent }),
    teacher: await rules.signInAs('teacher', { batchIds: ['morning'], ...changes.teacher }),
  };
}

function send(firestore: Firestore, changes: object = {}) {
  return setDoc(doc(firestore, 'messages/new'), {
    ...MESSAGE,
    sentAt: serverTimestamp(),
    ...changes,
  });
}

describe('sending a message', () => {
  it.each(['parent', 'teacher'] as const)('lets the %s send', async role => {
    await expectAllowed(send((await signInBoth())[role], { senderId: role }));
  });

  it.each(['a', 'क'])('allows MAX_MESSAGE_LENGTH times %s', async character => {
    const { parent } = await signInBoth();
    await expectAllowed(send(parent, { text: character.repeat(MAX_MESSAGE_LENGTH) }));
  });

  it.each(['parent', 'teacher'] as const)('denies the %s when they share no batch', async role => {
    const clients = await signInBoth({ parent: { wardBatchIds: ['evening'] } });
    await expectDenied(send(clients[role], { senderId: role }));
  });

  it('denies a message to a blocked account', async () => {
    const { parent } = await signInBoth({ teacher: { isBlocked: true } });
    await expectDenied(send(parent));
  });

  it('denies a message to a student of the batch', async () => {
    const { parent } = await signInBoth();
    await rules.signInAs('student', { batchIds: ['morning'] });
    await expectDenied(send(parent, { teacherId: 'student', threadId: 'parent_student' }));
  });

  it("denies a message in another parent's thread", async () => {
    await signInBoth();
    const firestore = await rules.signInAs('parent', { id: 'other', wardBatchIds: ['morning'] });
    await expectDenied(send(firestore, { senderId: 'other' }));
  });

  it.each([
    ["the other side's senderId", { senderId: 'teacher' }],
    ["another thread's ID", { threadId: 'other_teacher' }],
    ['blank text', { text: ' \n' }],
    ['text over MAX_MESSAGE_LENGTH', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ["the client's own sentAt", { sentAt: Timestamp.fromMillis(0) }],
    ['an extra field', { phone: '+919876543210' }],
  ])('denies %s', async (_description, changes) => {
    await expectDenied(send((await signInBoth()).parent, changes));
  });
});

describe.each([
  ['messages', MESSAGE],
  ['chatThreads', { ...PARTICIPANTS, unreadParent: 1 }],
])('stored %s', (collectionName, fields) => {
  const list = (firestore: Firestore) =>
    getDocs(
      query(
        collection(firestore, collectionName),
        where('parentId', '==', 'parent'),
        where('teacherId', '==', 'teacher'),
      ),
    );

  beforeEach(() => rules.seedDocument(`${collectionName}/stored`, fields));

  it.each(['parent', 'teacher'] as const)('stay readable by the unlinked %s', async role => {
    await expectAllowed(list(await rules.signInAs(role)));
  });

  it.each(['student', 'parent', 'teacher', 'admin'] as const)(
    'are hidden from another %s',
    async role => {
      await expectDenied(list(await rules.signInAs(role, { id: 'other' })));
    },
  );

  it('cannot be updated by a participant', async () => {
    const { parent } = await signInBoth();
    await expectDenied(updateDoc(doc(parent, collectionName, 'stored'), { text: 'Changed' }));
  });

  it('cannot be deleted by a participant', async () => {
    const { parent } = await signInBoth();
    await expectDenied(deleteDoc(doc(parent, collectionName, 'stored')));
  });
});
