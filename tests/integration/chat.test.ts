import { isThreadReadOnly, type ChatParticipants } from '@lamplight/domain';
import { handleNewMessage } from '../../functions/src/chat/handleNewMessage';
import { refreshThreadMembers } from '../../functions/src/chat/threadMembers';
import { expectErrorCode, setUpBackend } from '../support/integration';
import {
  createChatScenario,
  deliverPendingEvents,
  findThread,
  listFeed,
  storeMessage,
} from '../support/messaging';

const backend = setUpBackend();

async function send(participants: ChatParticipants, senderId: string, text: string) {
  const messageId = await storeMessage(backend, participants, { senderId, text });
  await handleNewMessage(backend, messageId);
  await deliverPendingEvents(backend);
  return messageId;
}

async function createThread() {
  const scenario = await createChatScenario(backend);
  const messageId = await send(scenario.participants, scenario.parent.id, 'How is Asha doing?');
  return { ...scenario, messageId };
}

describe('a new message', () => {
  it('creates a thread with names and no contact details', async () => {
    const { threadId, participants, parent, student } = await createThread();

    expect(await findThread(backend, threadId)).toEqual({
      ...participants,
      id: threadId,
      parentName: 'Sunita Verma',
      teacherName: 'Meera Nair',
      wardIds: [student.id],
      wardNames: ['Asha Verma'],
      lastMessageAt: expect.any(Number),
      lastMessageExcerpt: 'How is Asha doing?',
      lastSenderId: parent.id,
      unreadParent: 0,
      unreadTeacher: 1,
      parentReadAt: 0,
      teacherReadAt: 0,
    });
  });

  it('counts as unread for its recipient only', async () => {
    const { threadId, participants, teacher } = await createThread();

    await send(participants, teacher.id, 'Very well.');
    await send(participants, teacher.id, 'She topped the quiz.');

    expect(await findThread(backend, threadId)).toMatchObject({
      unreadParent: 2,
      unreadTeacher: 1,
    });
  });

  it('counts once when its trigger repeats', async () => {
    const { threadId, messageId } = await createThread();

    await handleNewMessage(backend, messageId);

    expect(await findThread(backend, threadId)).toMatchObject({ unreadTeacher: 1 });
  });

  it('stays read when its trigger repeats', async () => {
    const { threadId, messageId, teacher } = await createThread();
    await backend.invokeAs(teacher, 'markThreadRead', { threadId });

    await handleNewMessage(backend, messageId);

    expect(await findThread(backend, threadId)).toMatchObject({ unreadTeacher: 0 });
  });

  it('does not replace the excerpt of a later message', async () => {
    const { threadId, participants, parent } = await createChatScenario(backend);
    const firstId = await storeMessage(backend, participants, {
      senderId: parent.id,
      text: 'First',
      sentAt: 1000,
    });
    await send(participants, parent.id, 'Second');

    await handleNewMessage(backend, firstId);

    expect(await findThread(backend, threadId)).toMatchObject({ lastMessageExcerpt: 'Second' });
  });

  it("replaces the thread's feed item, and marks it unread again", async () => {
    const { participants, parent, teacher } = await createThread();
    await backend.invokeAs(teacher, 'markAllNotificationsRead', {});

    await send(participants, parent.id, 'And her attendance?');

    expect(await listFeed(backend, teacher)).toMatchObject([
      { title: 'Sunita Verma', body: 'And her attendance?', read: false },
    ]);
  });
});

describe('markThreadRead', () => {
  it('counts only later messages afterwards', async () => {
    const { threadId, participants, parent, teacher } = await createThread();

    await backend.invokeAs(teacher, 'markThreadRead', { threadId });
    await send(participants, parent.id, 'And her attendance?');

    expect(await findThread(backend, threadId)).toMatchObject({ unreadTeacher: 1 });
  });

  it("leaves the other side's count", async () => {
    const { threadId, parent } = await createThread();

    await backend.invokeAs(parent, 'markThreadRead', { threadId });

    expect(await findThread(backend, threadId)).toMatchObject({ unreadTeacher: 1 });
  });

  it('refuses a teacher who is not in the thread', async () => {
    const { threadId } = await createThread();
    const otherTeacher = await backend.createUser('teacher');

    await expectErrorCode(
      backend.invokeAs(otherTeacher, 'markThreadRead', { threadId }),
      'permission_denied',
    );
  });
});

describe('refreshThreadMembers', () => {
  async function isReadOnly(threadId: string) {
    return isThreadReadOnly((await findThread(backend, threadId))!);
  }

  it('makes the thread read-only when the ward is unlinked', async () => {
    const { threadId, parent, student, unlinkWard } = await createThread();
    await unlinkWard(student);

    await refreshThreadMembers(backend, parent.id);

    expect(await isReadOnly(threadId)).toBe(true);
  });

  it('makes the thread read-only when the ward is unenrolled', async () => {
    const { threadId, batch, student } = await createThread();
    await backend.invokeAs(await backend.createUser('admin'), 'unenrolStudent', {
      batchId: batch.id,
      studentId: student.id,
    });

    await refreshThreadMembers(backend, student.id);

    expect(await isReadOnly(threadId)).toBe(true);
  });

  it('makes the thread read-only when the teacher leaves the batch', async () => {
    const { threadId, batch, teacher } = await createThread();
    await backend.invokeAs(await backend.createUser('admin'), 'saveBatch', {
      batchId: batch.id,
      courseId: batch.courseId,
      name: batch.name,
      teacherIds: [],
    });

    await refreshThreadMembers(backend, teacher.id);

    expect(await isReadOnly(threadId)).toBe(true);
  });

  it('reopens the thread when the ward is enrolled again', async () => {
    const { threadId, batch, student } = await createThread();
    const admin = await backend.createUser('admin');
    const enrolment = { batchId: batch.id, studentId: student.id };
    await backend.invokeAs(admin, 'unenrolStudent', enrolment);
    await refreshThreadMembers(backend, student.id);
    await backend.invokeAs(admin, 'enrolStudent', enrolment);

    await refreshThreadMembers(backend, student.id);

    expect(await isReadOnly(threadId)).toBe(false);
  });

  it('copies a changed name', async () => {
    const { threadId, teacher } = await createThread();
    await backend.firestore.doc(`users/${teacher.id}`).update({ name: 'Meera Menon' });

    await refreshThreadMembers(backend, teacher.id);

    expect(await findThread(backend, threadId)).toMatchObject({ teacherName: 'Meera Menon' });
  });
});

describe('sendMessage', () => {
  it('stores one message when it is replayed', async () => {
    const { participants, parent } = await createChatScenario(backend);
    const { chat } = await backend.signIn(parent);
    const message = { ...participants, id: 'first', senderId: parent.id, text: 'Namaste' };

    await chat.sendMessage(message);
    await chat.sendMessage(message);

    expect((await backend.firestore.collection('messages').get()).size).toBe(1);
  });

  it('rejects with permission_denied once the ward is unlinked', async () => {
    const { participants, parent, student, unlinkWard } = await createChatScenario(backend);
    const { chat } = await backend.signIn(parent);
    await unlinkWard(student);

    await expectErrorCode(
      chat.sendMessage({ ...participants, id: 'first', senderId: parent.id, text: 'Namaste' }),
      'permission_denied',
    );
  });
});
