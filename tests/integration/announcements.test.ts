import type { Batch, CallableInput } from '@lamplight/domain';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';
import { createLinkedParent } from '../support/parentFactory';

const backend = setUpBackend();

type Author = { id: string; role: string };

function save(author: Author, batch: Batch, changes?: Partial<CallableInput<'saveAnnouncement'>>) {
  return backend.invokeAs(author, 'saveAnnouncement', {
    announcementId: 'revision',
    batchIds: [batch.id],
    category: 'special_class',
    title: 'Sunday revision',
    body: 'Join at 10 am.',
    ...changes,
  });
}

function remove(user: Author) {
  return backend.invokeAs(user, 'deleteAnnouncement', { announcementId: 'revision' });
}

async function getAnnouncement() {
  return (await backend.firestore.doc('announcements/revision').get()).data();
}

async function createPostedAnnouncement() {
  const classroom = await backend.createClassroom();
  await save(classroom.teacher, classroom.batch);
  await deliverPendingEvents(backend);
  return classroom;
}

describe('posting', () => {
  it("stores the author's name and the batch names", async () => {
    const { teacher, batch } = await createPostedAnnouncement();

    expect(await getAnnouncement()).toMatchObject({
      authorName: teacher.name,
      batchNames: [batch.name],
      editedAt: null,
    });
  });

  it('notifies the students but not the author', async () => {
    const { student, teacher } = await createPostedAnnouncement();

    expect(await listFeed(backend, student)).toMatchObject([{ title: 'Sunday revision' }]);
    expect(await listFeed(backend, teacher)).toEqual([]);
  });

  it('notifies a parent of two students once', async () => {
    const { teacher, batch, student } = await backend.createClassroom();
    const sibling = await backend.createStudent(batch);
    const { parent } = await createLinkedParent(backend, [student, sibling]);

    await save(teacher, batch);
    await deliverPendingEvents(backend);

    expect(await listFeed(backend, parent)).toHaveLength(1);
  });

  it('lets an admin post to any batch, and notifies its teacher', async () => {
    const { teacher, batch } = await backend.createClassroom();

    await save(await backend.createUser('admin'), batch);
    await deliverPendingEvents(backend);

    expect(await listFeed(backend, teacher)).toHaveLength(1);
  });

  it('refuses a teacher when one of the batches is not theirs', async () => {
    const { teacher, batch } = await backend.createClassroom();
    const otherBatch = await backend.createBatch();

    await expectErrorCode(
      save(teacher, batch, { batchIds: [batch.id, otherBatch.id] }),
      'permission_denied',
    );
  });

  it('refuses a batch that does not exist', async () => {
    const admin = await backend.createUser('admin');

    await expectErrorCode(
      save(admin, await backend.createBatch(), { batchIds: ['missing'] }),
      'not_found',
    );
  });

  it('does not mark a repeated request as an edit', async () => {
    const { teacher, batch } = await createPostedAnnouncement();

    await save(teacher, batch);

    expect(await getAnnouncement()).toMatchObject({ editedAt: null });
  });
});

describe('editing', () => {
  it('corrects a delivered item without marking it unread', async () => {
    const { teacher, batch, student } = await createPostedAnnouncement();
    await backend.invokeAs(student, 'markAllNotificationsRead', {});

    await save(teacher, batch, { body: 'Join at 11 am.' });

    expect(await listFeed(backend, student)).toMatchObject([
      { body: 'Join at 11 am.', read: true },
    ]);
  });

  it('corrects an event that is not delivered yet', async () => {
    const { teacher, batch, student } = await backend.createClassroom();
    await save(teacher, batch);

    await save(teacher, batch, { title: 'Monday revision' });
    await deliverPendingEvents(backend);

    expect(await listFeed(backend, student)).toMatchObject([{ title: 'Monday revision' }]);
  });

  it('keeps the original batches', async () => {
    const { teacher, batch } = await createPostedAnnouncement();

    await save(teacher, await backend.createBatch(), { title: 'Monday revision' });

    expect(await getAnnouncement()).toMatchObject({ batchIds: [batch.id] });
  });

  it('refuses an author who has left the batch', async () => {
    const { teacher, batch } = await createPostedAnnouncement();
    await backend.firestore.doc(`users/${teacher.id}`).update({ batchIds: [] });

    await expectErrorCode(save(teacher, batch, { title: 'Monday revision' }), 'permission_denied');
  });

  it('refuses anyone but the author', async () => {
    const { batch } = await createPostedAnnouncement();

    await expectErrorCode(save(await backend.createUser('admin'), batch), 'permission_denied');
  });
});

describe('deleting', () => {
  it('removes the announcement and its feed items', async () => {
    const { teacher, student } = await createPostedAnnouncement();

    await remove(teacher);

    expect(await getAnnouncement()).toBeUndefined();
    expect(await listFeed(backend, student)).toEqual([]);
  });

  it('withdraws an event that is not delivered yet', async () => {
    const { teacher, batch, student } = await backend.createClassroom();
    await save(teacher, batch);

    await remove(teacher);
    await deliverPendingEvents(backend);

    expect(await listFeed(backend, student)).toEqual([]);
  });

  it("lets an admin delete a teacher's announcement", async () => {
    await createPostedAnnouncement();

    await remove(await backend.createUser('admin'));

    expect(await getAnnouncement()).toBeUndefined();
  });

  it('refuses another teacher', async () => {
    await createPostedAnnouncement();

    await expectErrorCode(remove(await backend.createUser('teacher')), 'permission_denied');
  });
});
