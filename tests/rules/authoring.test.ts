import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { buildDraft, buildDraftQuestions } from '../support/draftFactory';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();
const PATH = 'testDrafts/draft';
const DRAFT = buildDraft('teacher');
const NEXT_REVISION = { ...DRAFT, revision: 2, editId: 'second-edit' };

const OTHER_USERS = [
  ['another teacher of the batch', 'teacher'],
  ['a student of the batch', 'student'],
  ['a parent', 'parent'],
  ['an admin', 'admin'],
];

function signInAsOther(role) {
  return rules.signInAs(role, { id: 'other', batchIds: ['batch'], wardBatchIds: ['batch'] });
}

function queryDrafts(firestore) {
  return getDocs(
    query(
      collection(firestore, 'testDrafts'),
      where('authorId', '==', 'teacher'),
      orderBy('updatedAt', 'desc'),
      limit(20),
    ),
  );
}

describe('a new draft', () => {
  it('can be created by a teacher', async () => {
    await expectAllowed(setDoc(doc(await rules.signInAs('teacher'), PATH), DRAFT));
  });

  it('can be incomplete', async () => {
    const draft = buildDraft('teacher', {
      title: '',
      batchId: null,
      durationMin: null,
      negativeMark: null,
      questions: [],
    });
    await expectAllowed(setDoc(doc(await rules.signInAs('teacher'), PATH), draft));
  });

  it('can be listened to before it exists', async () => {
    await expectAllowed(getDoc(doc(await rules.signInAs('teacher'), PATH)));
  });

  it.each(['student', 'parent', 'admin'])('cannot be created by the role %s', async role => {
    await expectDenied(setDoc(doc(await rules.signInAs(role), PATH), buildDraft(role)));
  });

  it('cannot be created for another teacher', async () => {
    await expectDenied(setDoc(doc(await signInAsOther('teacher'), PATH), DRAFT));
  });

  it('cannot take the ID of a published test', async () => {
    await rules.seedDocument('tests/draft', { batchId: 'batch' });
    await expectDenied(setDoc(doc(await rules.signInAs('teacher'), PATH), DRAFT));
  });

  it.each([
    ['an unknown field', { ...DRAFT, status: 'published' }],
    ['an unknown content field', buildDraft('teacher', { rankedAt: 1 })],
    ['a title of 121 characters', buildDraft('teacher', { title: 'x'.repeat(121) })],
    ['a closing time that is text', buildDraft('teacher', { closesAt: 'tomorrow' })],
    ['an unknown review policy', buildDraft('teacher', { reviewPolicy: 'never' })],
    ['301 questions', buildDraft('teacher', { questions: buildDraftQuestions(301) })],
  ])('cannot have %s', async (_name, draft) => {
    await expectDenied(setDoc(doc(await rules.signInAs('teacher'), PATH), draft));
  });
});

describe('a stored draft', () => {
  beforeEach(() => rules.seedDocument(PATH, DRAFT));

  it('can be listed by its author', async () => {
    await expectAllowed(queryDrafts(await rules.signInAs('teacher')));
  });

  it('can be deleted by its author', async () => {
    await expectAllowed(deleteDoc(doc(await rules.signInAs('teacher'), PATH)));
  });

  it('accepts the next revision', async () => {
    await expectAllowed(setDoc(doc(await rules.signInAs('teacher'), PATH), NEXT_REVISION));
  });

  it('accepts a repeated save', async () => {
    await expectAllowed(setDoc(doc(await rules.signInAs('teacher'), PATH), DRAFT));
  });

  it('refuses another edit of an earlier revision', async () => {
    await expectDenied(
      setDoc(doc(await rules.signInAs('teacher'), PATH), { ...NEXT_REVISION, revision: 1 }),
    );
  });

  it('cannot be given to another teacher', async () => {
    await expectDenied(
      setDoc(doc(await rules.signInAs('teacher'), PATH), { ...NEXT_REVISION, authorId: 'other' }),
    );
  });

  it('cannot be read by its author after a demotion', async () => {
    const firestore = await rules.signInAs('student', { id: 'teacher' }, { role: 'teacher' });
    await expectDenied(getDoc(doc(firestore, PATH)));
  });

  it('cannot be read while signed out', async () => {
    await expectDenied(getDoc(doc(rules.getSignedOutClient(), PATH)));
  });

  describe.each(OTHER_USERS)('for %s', (_name, role) => {
    it('cannot be read', async () => {
      await expectDenied(getDoc(doc(await signInAsOther(role), PATH)));
    });

    it('cannot be listed', async () => {
      await expectDenied(queryDrafts(await signInAsOther(role)));
    });

    it('cannot be overwritten', async () => {
      await expectDenied(
        setDoc(doc(await signInAsOther(role), PATH), { ...NEXT_REVISION, authorId: 'other' }),
      );
    });

    it('cannot be deleted', async () => {
      await expectDenied(deleteDoc(doc(await signInAsOther(role), PATH)));
    });
  });
});
