import type { Doubt } from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { handleNewDoubt, handleNewReply } from '../../functions/src/study/doubts';
import type { Classroom, TestUser } from '../support/factories';
import { getFirstResult } from '../support/getFirstResult';
import { setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';
import { storeDoubt } from '../support/study';

const backend = setUpBackend();
let classroom: Classroom;
let doubt: Doubt;

function buildReply(id: string, author: TestUser) {
  const { id: doubtId, batchId, studentId } = doubt;
  const { id: authorId, name: authorName } = author;
  return { id, doubtId, batchId, studentId, authorId, authorName, text: 'Reply', imageUrl: null };
}

async function addReply(replyId: string, author: TestUser, createdAt: number) {
  const { id, ...fields } = buildReply(replyId, author);
  await backend.firestore
    .doc(`doubtReplies/${id}`)
    .set({ ...fields, createdAt: Timestamp.fromMillis(createdAt) });
  await handleNewReply(backend, id);
}

const getStatus = async () =>
  (await backend.firestore.doc(`doubts/${doubt.id}`).get()).get('status');

async function listDeliveredFeed(user: TestUser) {
  await deliverPendingEvents(backend);
  return listFeed(backend, user);
}

beforeEach(async () => {
  classroom = await backend.createClassroom();
  doubt = await storeDoubt(backend, classroom);
});

describe('status', () => {
  it("becomes answered after a teacher's reply", async () => {
    await addReply('a', classroom.teacher, 1);
    expect(await getStatus()).toBe('answered');
  });

  it("reopens after the student's follow-up", async () => {
    await addReply('a', classroom.teacher, 1);
    await addReply('b', classroom.student, 2);
    expect(await getStatus()).toBe('open');
  });

  it('follows the latest reply when events arrive out of order', async () => {
    await addReply('b', classroom.student, 2);
    await addReply('a', classroom.teacher, 1);
    expect(await getStatus()).toBe('open');
  });

  it("stays closed when an earlier reply's event repeats", async () => {
    await addReply('a', classroom.teacher, 1);
    await (await backend.signIn(classroom.student)).doubts.closeDoubt(doubt.id);
    await handleNewReply(backend, 'a');
    expect(await getStatus()).toBe('closed');
  });
});

describe('notifications', () => {
  it("tells the batch's teachers of a new doubt, and who asked it", async () => {
    await handleNewDoubt(backend, doubt.id);
    expect(await listDeliveredFeed(classroom.teacher)).toMatchObject([
      { kind: 'doubt_asked', refId: doubt.id, body: `${doubt.studentName}: ${doubt.text}` },
    ]);
  });

  it('tells the student of an answer once, also when the event repeats', async () => {
    await addReply('a', classroom.teacher, 1);
    await deliverPendingEvents(backend);
    await handleNewReply(backend, 'a');
    expect(await listDeliveredFeed(classroom.student)).toMatchObject([{ kind: 'doubt_answered' }]);
  });

  it('tells the teachers of a follow-up', async () => {
    await addReply('a', classroom.student, 1);
    expect(await listDeliveredFeed(classroom.teacher)).toMatchObject([{ kind: 'doubt_asked' }]);
  });
});

describe('the app', () => {
  it('stores a replayed reply once', async () => {
    const { doubts } = await backend.signIn(classroom.teacher);
    await doubts.createReply(buildReply('a', classroom.teacher));
    await doubts.createReply(buildReply('a', classroom.teacher));
    expect(await getFirstResult(doubts.subscribeToReplies(doubt, 10))).toHaveLength(1);
  });

  it('reports a refused doubt as permission_denied', async () => {
    const { doubts } = await backend.signIn(classroom.student);
    await expect(doubts.createDoubt({ ...doubt, id: 'b', batchId: 'other' })).rejects.toMatchObject(
      {
        code: 'permission_denied',
      },
    );
  });

  it.each([
    [null, ['oldest', 'newest']],
    ['Midwifery', ['newest']],
  ] as const)('lists open doubts of subject %s oldest first', async (subject, expectedIds) => {
    await addReply('a', classroom.teacher, 1);
    await storeDoubt(backend, classroom, { id: 'newest', createdAt: 20, subject: 'Midwifery' });
    await storeDoubt(backend, classroom, { id: 'oldest', createdAt: 10 });
    const { doubts } = await backend.signIn(classroom.teacher);
    const filter = { batchIds: [classroom.batch.id], status: 'open' as const, subject };

    const inbox = await getFirstResult(doubts.subscribeToInbox(filter, 10));
    expect(inbox.map(({ id }) => id)).toEqual(expectedIds);
  });
});
