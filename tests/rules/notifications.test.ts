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
  type Firestore,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();

describe('notifications', () => {
  const ITEM = { userId: 'asha', kind: 'test_published', title: 'Mock 9', read: false };
  const listFeed = (firestore: Firestore) =>
    getDocs(query(collection(firestore, 'notifications'), where('userId', '==', 'asha')));
  const getItemReference = (firestore: Firestore) => doc(firestore, 'notifications/item');
  const signInAsOwner = () => rules.signInAs('student', { id: 'asha' });

  beforeEach(() => rules.seedDocument('notifications/item', ITEM));

  it('lets the owner list their feed', async () => {
    await expectAllowed(listFeed(await signInAsOwner()));
  });

  it.each(['student', 'parent', 'teacher', 'admin'] as const)(
    "denies a %s another user's feed",
    async role => {
      await expectDenied(listFeed(await rules.signInAs(role, { wardIds: ['asha'] })));
    },
  );

  it('denies a blocked owner', async () => {
    await expectDenied(listFeed(await rules.signInAs('student', { id: 'asha', isBlocked: true })));
  });

  it('lets the owner mark an item read', async () => {
    await expectAllowed(updateDoc(getItemReference(await signInAsOwner()), { read: true }));
  });

  it('denies marking by another user', async () => {
    const firestore = await rules.signInAs('student');
    await expectDenied(updateDoc(getItemReference(firestore), { read: true }));
  });

  it.each([{ title: 'Changed' }, { userId: 'zoya' }, { read: 'yes' }])(
    'denies the update %j',
    async changes => {
      await expectDenied(updateDoc(getItemReference(await signInAsOwner()), changes));
    },
  );

  it('denies creating an item', async () => {
    await expectDenied(setDoc(doc(await signInAsOwner(), 'notifications/new'), ITEM));
  });

  it('denies deleting an item', async () => {
    await expectDenied(deleteDoc(getItemReference(await signInAsOwner())));
  });
});

describe.each(['notificationEvents', 'pushTokens'])('%s', collectionName => {
  it('denies an admin reading', async () => {
    await expectDenied(getDocs(collection(await rules.signInAs('admin'), collectionName)));
  });

  it('denies an admin writing', async () => {
    const firestore = await rules.signInAs('admin');
    await expectDenied(setDoc(doc(firestore, collectionName, 'new'), { userId: 'admin' }));
  });
});

describe('announcements', () => {
  const ANNOUNCEMENT = { batchIds: ['morning', 'evening'], authorId: 'teacher', title: 'Holiday' };
  const listAnnouncements = (firestore: Firestore, batchIds: string[]) =>
    getDocs(
      query(
        collection(firestore, 'announcements'),
        where('batchIds', 'array-contains-any', batchIds),
      ),
    );

  beforeEach(() => rules.seedDocument('announcements/holiday', ANNOUNCEMENT));

  it.each([
    ['student', 'batchIds'],
    ['teacher', 'batchIds'],
    ['parent', 'wardBatchIds'],
  ] as const)('lets a %s list those of their %s', async (role, field) => {
    const firestore = await rules.signInAs(role, { [field]: ['morning', 'weekend'] });
    await expectAllowed(listAnnouncements(firestore, ['morning', 'weekend']));
  });

  it('lets an admin list all', async () => {
    await expectAllowed(getDocs(collection(await rules.signInAs('admin'), 'announcements')));
  });

  it('denies a list that includes another batch', async () => {
    const firestore = await rules.signInAs('student', { batchIds: ['weekend'] });
    await expectDenied(listAnnouncements(firestore, ['weekend', 'morning']));
  });

  it.each(['student', 'parent', 'teacher'] as const)('denies a %s of another batch', async role => {
    const firestore = await rules.signInAs(role, {
      batchIds: ['weekend'],
      wardBatchIds: ['weekend'],
    });
    await expectDenied(getDoc(doc(firestore, 'announcements/holiday')));
  });

  it('lets a user learn that an announcement is deleted', async () => {
    await expectAllowed(getDoc(doc(await rules.signInAs('student'), 'announcements/deleted')));
  });

  it('denies a signed-out client', async () => {
    await expectDenied(getDoc(doc(rules.getSignedOutClient(), 'announcements/holiday')));
  });

  it('denies a direct write by the author', async () => {
    const firestore = await rules.signInAs('teacher', { batchIds: ['morning', 'evening'] });
    await expectDenied(updateDoc(doc(firestore, 'announcements/holiday'), { title: 'Changed' }));
  });
});
