import { MINUTE_MS, type NotificationAudience, type NotificationEvent } from '@lamplight/domain';
import { deliverEvent } from '../../functions/src/notifications/deliverEvent';
import { setUpBackend } from '../support/integration';
import { enqueueEvent, listFeed } from '../support/messaging';
import { createLinkedParent } from '../support/parentFactory';

const backend = setUpBackend();

const CONTENT = { kind: 'ranks_published', refId: 'mock-8', title: 'Mock 8' } as const;

async function notify(
  audience: NotificationAudience,
  content: NotificationEvent['content'] = CONTENT,
  id = 'event',
) {
  await enqueueEvent(backend, { id, audience, content });
  await deliverEvent(backend, id);
}

async function listRecipientIds() {
  const { docs } = await backend.firestore.collection('notifications').get();
  return docs.map(item => item.get('userId')).sort();
}

function sortIds(...users: { id: string }[]) {
  return users.map(user => user.id).sort();
}

describe('audiences', () => {
  it('batch_students omits the teacher, the parents and other batches', async () => {
    const { batch, student } = await backend.createClassroom();
    await createLinkedParent(backend, [student]);
    await backend.createClassroom();

    await notify({ type: 'batch_students', batchIds: [batch.id] });

    expect(await listRecipientIds()).toEqual([student.id]);
  });

  it('gives one item to a student who is in two of the batches', async () => {
    const { batch, student } = await backend.createClassroom();
    const otherBatch = await backend.createBatch();
    await backend.enrolStudent(otherBatch, student);

    await notify({ type: 'batch_students', batchIds: [batch.id, otherBatch.id] });

    expect(await listRecipientIds()).toEqual([student.id]);
  });

  it('gives a parent one item for each ward in the batch', async () => {
    const batch = await backend.createBatch();
    const asha = await backend.createStudent(batch, { name: 'Asha' });
    const rohan = await backend.createStudent(batch, { name: 'Rohan' });
    const otherWard = await backend.createStudent(await backend.createBatch());
    const { parent } = await createLinkedParent(backend, [asha, rohan, otherWard]);

    await notify({ type: 'batch_students_and_parents', batchIds: [batch.id] });

    const items = await listFeed(backend, parent);
    expect(Object.fromEntries(items.map(item => [item.studentId, item.wardName]))).toEqual({
      [asha.id]: 'Asha',
      [rohan.id]: 'Rohan',
    });
  });

  it('students_and_parents reaches the listed student and their parent only', async () => {
    const { batch, student } = await backend.createClassroom();
    const { parent } = await createLinkedParent(backend, [student]);
    await createLinkedParent(backend, [await backend.createStudent(batch)]);

    await notify({ type: 'students_and_parents', studentIds: [student.id] });

    expect(await listRecipientIds()).toEqual(sortIds(student, parent));
  });

  it("course_students reaches the students of each of the course's batches", async () => {
    const course = await backend.createCourse();
    const teachers = [await backend.createUser('teacher')];
    const first = await backend.createStudent(await backend.createBatch({ course, teachers }));
    const second = await backend.createStudent(await backend.createBatch({ course }));
    await backend.createClassroom();

    await notify({ type: 'course_students', courseId: course.id });

    expect(await listRecipientIds()).toEqual(sortIds(first, second));
  });

  it('all_students includes a student who has no batch', async () => {
    const { student } = await backend.createClassroom();
    const newStudent = await backend.createUser('student');

    await notify({ type: 'all_students' });

    expect(await listRecipientIds()).toEqual(sortIds(student, newStudent));
  });

  it('omits blocked and deleted accounts', async () => {
    const blockedUser = await backend.createUser('student', { isBlocked: true });

    await notify({ type: 'users', userIds: [blockedUser.id, 'deleted-user'] });

    expect(await listRecipientIds()).toEqual([]);
  });

  it("appends the ward's ID to a parent's refId when isRefPerStudent is set", async () => {
    const { student } = await backend.createClassroom();
    const { parent } = await createLinkedParent(backend, [student]);

    await notify(
      { type: 'students_and_parents', studentIds: [student.id] },
      { kind: 'invoice_issued', refId: 'january', title: 'Tuition', isRefPerStudent: true },
    );

    expect(await listFeed(backend, parent)).toMatchObject([{ refId: `january_${student.id}` }]);
  });
});

describe('idempotence', () => {
  it('adds no duplicate for a repeated event', async () => {
    const student = await backend.createUser('student');

    await notify({ type: 'all_students' });
    await notify({ type: 'all_students' });

    expect(await listFeed(backend, student)).toHaveLength(1);
  });

  it('leaves a read item read when its event repeats', async () => {
    const student = await backend.createUser('student');
    await notify({ type: 'all_students' });
    await backend.invokeAs(student, 'markAllNotificationsRead', {});
    backend.clock.advance(MINUTE_MS);

    await notify({ type: 'all_students' });

    expect(await listFeed(backend, student)).toMatchObject([{ read: true }]);
  });

  it('reaches every student of a batch that needs several transactions', async () => {
    const batch = await backend.createBatch();
    const students = await backend.createStudents(batch, 260);

    await notify({ type: 'batch_students', batchIds: [batch.id] });

    expect(await listRecipientIds()).toEqual(sortIds(...students));
  });

  it('deletes the event after delivery', async () => {
    await notify({ type: 'users', userIds: [] });

    expect((await backend.firestore.collection('notificationEvents').get()).size).toBe(0);
  });
});

describe('deliverStalledEvents', () => {
  const EVENT = { id: 'event', audience: { type: 'all_students' }, content: CONTENT } as const;

  it('leaves a new event to its trigger', async () => {
    const student = await backend.createUser('student');
    await enqueueEvent(backend, EVENT);

    await backend.runSweep('deliverStalledEvents');

    expect(await listFeed(backend, student)).toEqual([]);
  });

  it('completes an event that reached only some of its audience', async () => {
    const reachedStudent = await backend.createUser('student');
    const missedStudent = await backend.createUser('student');
    await notify({ type: 'users', userIds: [reachedStudent.id] });
    await enqueueEvent(backend, EVENT);
    backend.clock.advance(MINUTE_MS);

    await backend.runSweep('deliverStalledEvents');

    expect(await listRecipientIds()).toEqual(sortIds(reachedStudent, missedStudent));
  });

  it('continues after an event that cannot be delivered', async () => {
    const student = await backend.createUser('student');
    await enqueueEvent(backend, {
      id: 'broken',
      audience: { type: 'users', userIds: ['not/an-id'] },
      content: CONTENT,
    });
    backend.clock.advance(1);
    await enqueueEvent(backend, EVENT);
    backend.clock.advance(MINUTE_MS);

    await backend.runSweep('deliverStalledEvents');

    expect(await listFeed(backend, student)).toHaveLength(1);
  });
});

describe('markAllNotificationsRead', () => {
  it("marks every one of the caller's items read", async () => {
    const student = await backend.createUser('student');
    await notify({ type: 'all_students' }, CONTENT, 'first');
    await notify({ type: 'all_students' }, CONTENT, 'second');

    await backend.invokeAs(student, 'markAllNotificationsRead', {});

    expect(await listFeed(backend, student)).toMatchObject([{ read: true }, { read: true }]);
  });

  it("leaves another user's items unread", async () => {
    const student = await backend.createUser('student');
    const classmate = await backend.createUser('student');
    await notify({ type: 'all_students' });

    await backend.invokeAs(student, 'markAllNotificationsRead', {});

    expect(await listFeed(backend, classmate)).toMatchObject([{ read: false }]);
  });
});
