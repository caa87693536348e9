import { DOUBT_SUBJECTS, MAX_DOUBT_TEXT_LENGTH } from '@lamplight/domain';
import { doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';
import { buildDoubt, toStored } from '../support/studyFactory';

const rules = setUpRules();
const USERS = {
  student: ['student', { id: 'asha', name: 'Asha Verma', batchIds: ['morning'] }],
  teacher: ['teacher', { id: 'meera', name: 'Meera Nair', batchIds: ['morning'] }],
  classmate: ['student', { id: 'zoya', name: 'Zoya Khan', batchIds: ['morning'] }],
  otherTeacher: ['teacher', { id: 'anita', name: 'Anita Rao', batchIds: ['evening'] }],
  parent: ['parent', { id: 'sunita', name: 'Sunita', wardIds: ['asha'] }],
};
const OUTSIDERS = ['classmate', 'otherTeacher', 'parent'];
const QUESTION = { testTitle: 'Mock 8', text: 'Which?', options: ['A', 'B'], imageUrl: null };

async function getReference(userName, path) {
  const [role, profile] = USERS[userName];
  return doc(await rules.signInAs(role, profile), path);
}

describe('asking', () => {
  async function askDoubt(fields = {}) {
    return setDoc(await getReference('student', 'doubts/a'), {
      ...toStored(buildDoubt()),
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
      ...fields,
    });
  }

  it.each(DOUBT_SUBJECTS)('allows subject %s', async subject => {
    await expectAllowed(askDoubt({ subject }));
  });

  it('allows a question in place of a photo', async () => {
    await expectAllowed(askDoubt({ imageUrl: null, question: QUESTION }));
  });

  it('allows Hindi text of the maximum length', async () => {
    await expectAllowed(askDoubt({ text: 'क'.repeat(MAX_DOUBT_TEXT_LENGTH) }));
  });

  it.each([
    ['neither photo nor question', { imageUrl: null }],
    ['an unknown subject', { subject: 'Cricket' }],
    ['overlong text', { text: 'x'.repeat(MAX_DOUBT_TEXT_LENGTH + 1) }],
    ['the answered status', { status: 'answered' }],
    ['a backdated createdAt', { createdAt: Timestamp.fromMillis(0) }],
    ['another batch', { batchId: 'evening' }],
    ['another student', { studentId: 'zoya' }],
    ['an unknown key', { isUrgent: true }],
    ['an unknown question key', { question: { ...QUESTION, correctIndex: 0 } }],
  ])('denies %s', async (_, fields) => {
    await expectDenied(askDoubt(fields));
  });
});

describe('a stored doubt', () => {
  beforeEach(() => rules.seedDocument('doubts/a', toStored(buildDoubt())));

  async function updateDoubt(userName, fields) {
    const reference = await getReference(userName, 'doubts/a');
    return updateDoc(reference, { updatedAt: serverTimestamp(), ...fields });
  }

  it.each(['student', 'teacher'])('is read by its %s', async userName => {
    await expectAllowed(getDoc(await getReference(userName, 'doubts/a')));
  });

  it.each(OUTSIDERS)('is hidden from %s', async userName => {
    await expectDenied(getDoc(await getReference(userName, 'doubts/a')));
  });

  it('is closed by its student', async () => {
    await expectAllowed(updateDoubt('student', { status: 'closed' }));
  });

  it.each([
    ['student', { status: 'answered' }],
    ['student', { status: 'closed', text: 'Edited' }],
    ['teacher', { status: 'answered' }],
    ['teacher', { status: 'closed' }],
  ])('denies %s the update %j', async (userName, fields) => {
    await expectDenied(updateDoubt(userName, fields));
  });
});

describe('replies', () => {
  beforeEach(() => rules.seedDocument('doubts/a', toStored(buildDoubt())));

  async function sendReply(userName, fields = {}) {
    const [, { id, name }] = USERS[userName];
    return setDoc(await getReference(userName, 'doubtReplies/r'), {
      doubtId: 'a',
      batchId: 'morning',
      studentId: 'asha',
      authorId: id,
      authorName: name,
      text: 'Divide by minutes.',
      imageUrl: null,
      createdAt: serverTimestamp(),
      ...fields,
    });
  }

  it.each(['student', 'teacher'])("allows the doubt's %s", async userName => {
    await expectAllowed(sendReply(userName));
  });

  it('allows an image without text', async () => {
    await expectAllowed(sendReply('teacher', { text: '', imageUrl: 'memory://photo' }));
  });

  it.each(OUTSIDERS)('denies %s', async userName => {
    await expectDenied(sendReply(userName));
  });

  it.each([
    ['an empty reply', { text: '' }],
    ["a teacher's authorId", { authorId: 'meera' }],
    ["a teacher's name", { authorName: 'Meera Nair' }],
    ["a studentId that differs from the doubt's", { studentId: 'zoya' }],
    ["a batchId that differs from the doubt's", { batchId: 'evening' }],
    ['a missing doubt', { doubtId: 'missing' }],
  ])('denies %s', async (_, fields) => {
    await expectDenied(sendReply('student', fields));
  });

  it('denies an edit', async () => {
    await sendReply('teacher');
    await expectDenied(sendReply('teacher', { text: 'Edited' }));
  });

  it.each(OUTSIDERS)('hides a reply from %s', async userName => {
    await sendReply('teacher');
    await expectDenied(getDoc(await getReference(userName, 'doubtReplies/r')));
  });
});
