import {
  MAX_BATCH_STUDENT_COUNT,
  MAX_CONTACT_COUNT,
  MAX_USER_BATCH_COUNT,
} from '@lamplight/domain';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { createLinkedParent } from '../support/parentFactory';
import { createPublishedTest } from '../support/testFactory';

const backend = setUpBackend();
let admin;
let batch;

beforeEach(async () => {
  admin = await backend.createUser('admin');
  batch = await backend.createBatch();
});

async function readDocument(path) {
  return (await backend.firestore.doc(path).get()).data();
}

function enrolStudent(student) {
  return backend.invokeAs(admin, 'enrolStudent', { batchId: batch.id, studentId: student.id });
}

function unenrolStudent(student) {
  return backend.invokeAs(admin, 'unenrolStudent', { batchId: batch.id, studentId: student.id });
}

function saveBatch(fields) {
  return backend.invokeAs(admin, 'saveBatch', {
    batchId: batch.id,
    courseId: batch.courseId,
    name: batch.name,
    teacherIds: [],
    ...fields,
  });
}

describe('enrolStudent', () => {
  it('adds the batch and its course to the profile', async () => {
    const student = await backend.createUser('student');
    await enrolStudent(student);
    expect(await readDocument(`users/${student.id}`)).toMatchObject({
      batchIds: [batch.id],
      courseIds: [batch.courseId],
    });
  });

  it('counts a repeated enrolment once', async () => {
    const student = await backend.createUser('student');
    await Promise.all([enrolStudent(student), enrolStudent(student)]);
    expect(await readDocument(`batches/${batch.id}`)).toMatchObject({ studentCount: 1 });
  });

  it('gives a linked parent access to the batch', async () => {
    const student = await backend.createUser('student');
    const { parent } = await createLinkedParent(backend, [student]);
    await enrolStudent(student);
    expect(await readDocument(`users/${parent.id}`)).toMatchObject({ wardBatchIds: [batch.id] });
  });

  it('refuses a user who is not a student', async () => {
    await expectErrorCode(enrolStudent(await backend.createUser('parent')), 'not_student');
  });

  it('refuses a full batch', async () => {
    await backend.firestore
      .doc(`batches/${batch.id}`)
      .update({ studentCount: MAX_BATCH_STUDENT_COUNT });
    await expectErrorCode(enrolStudent(await backend.createUser('student')), 'batch_full');
  });

  it('refuses a student who has 30 batches', async () => {
    const batchIds = Array.from({ length: MAX_USER_BATCH_COUNT }, (_, index) => `batch-${index}`);
    await expectErrorCode(
      enrolStudent(await backend.createUser('student', { batchIds })),
      'user_batch_limit',
    );
  });
});

describe('unenrolStudent', () => {
  it('removes access at once', async () => {
    const student = await backend.createStudent(batch);
    const { batches } = await backend.signIn(student);
    await unenrolStudent(student);
    const read = getFirstResult(batches.subscribeToBatch(batch.id));
    await expectErrorCode(read, 'permission_denied');
  });

  it('keeps a course that another batch still grants', async () => {
    const student = await backend.createStudent(batch);
    await backend.enrolStudent(
      await backend.createBatch({ course: { id: batch.courseId, title: 'NORCET' } }),
      student,
    );
    await unenrolStudent(student);
    expect(await readDocument(`users/${student.id}`)).toMatchObject({
      courseIds: [batch.courseId],
    });
  });

  it("removes the parent's access with the only ward", async () => {
    const student = await backend.createStudent(batch);
    const { parent } = await createLinkedParent(backend, [student]);
    await unenrolStudent(student);
    expect(await readDocument(`users/${parent.id}`)).toMatchObject({ wardBatchIds: [] });
  });

  it("keeps the parent's access while a sibling stays", async () => {
    const wards = [await backend.createStudent(batch), await backend.createStudent(batch)];
    const { parent } = await createLinkedParent(backend, wards);
    await unenrolStudent(wards[0]);
    expect(await readDocument(`users/${parent.id}`)).toMatchObject({ wardBatchIds: [batch.id] });
  });
});

describe('enrolContacts', () => {
  it('reports an outcome for each line', async () => {
    const student = await backend.createUser('student');
    await backend.firestore.doc(`contactDetails/${student.id}`).update({ phone: '+919876543210' });
    const enrolledStudent = await backend.createStudent(batch);
    const text = [
      '098765-43210',
      student.email,
      enrolledStudent.email,
      admin.email,
      '9000000000',
      'Ravi',
    ].join('\n');

    const { results } = await backend.invokeAs(admin, 'enrolContacts', { batchId: batch.id, text });

    expect(results.map(result => result.outcome)).toEqual([
      'enrolled',
      'duplicate',
      'already_enrolled',
      'not_student',
      'no_account',
      'invalid_contact',
    ]);
  });

  it('refuses a list past the limit', async () => {
    const text = '9876543210\n'.repeat(MAX_CONTACT_COUNT + 1);
    await expectErrorCode(
      backend.invokeAs(admin, 'enrolContacts', { batchId: batch.id, text }),
      'too_many_contacts',
    );
  });
});

describe('saveBatch', () => {
  it('moves the batch from a removed teacher to an added one', async () => {
    const [first, second] = [
      await backend.createUser('teacher'),
      await backend.createUser('teacher'),
    ];
    await saveBatch({ teacherIds: [first.id] });
    await saveBatch({ teacherIds: [second.id] });
    expect(await readDocument(`users/${first.id}`)).toMatchObject({ batchIds: [], courseIds: [] });
    expect(await readDocument(`users/${second.id}`)).toMatchObject({ batchIds: [batch.id] });
  });

  it("copies a new name to the batch's tests", async () => {
    const test = await createPublishedTest(backend.firestore, { batchId: batch.id });
    await saveBatch({ name: 'Weekend' });
    expect(await readDocument(`tests/${test.id}`)).toMatchObject({ batchName: 'Weekend' });
  });

  it('refuses a teacher ID that belongs to a student', async () => {
    await expectErrorCode(
      saveBatch({ teacherIds: [(await backend.createUser('student')).id] }),
      'not_teacher',
    );
  });

  it('refuses a new batch in an inactive course', async () => {
    const course = await backend.createCourse({ active: false });
    await expectErrorCode(saveBatch({ batchId: 'new', courseId: course.id }), 'course_inactive');
  });
});

it("copies a course's new title to its batches", async () => {
  await backend.invokeAs(admin, 'saveCourse', {
    courseId: batch.courseId,
    title: 'RRB',
    description: '',
    active: true,
  });
  expect(await readDocument(`batches/${batch.id}`)).toMatchObject({ courseTitle: 'RRB' });
});

it('lists as teacherless only a batch that has students and no teacher', async () => {
  const taughtBatch = await backend.createBatch({
    teachers: [await backend.createUser('teacher')],
  });
  const emptyBatch = await backend.createBatch();
  await backend.createStudent(taughtBatch);
  await enrolStudent(await backend.createUser('student'));
  const { batches } = await backend.signIn(admin);

  const listedBatches = await getFirstResult(batches.subscribeToTeacherlessBatches(100));

  const ownBatchIds = [batch.id, taughtBatch.id, emptyBatch.id];
  expect(listedBatches.map(({ id }) => id).filter(id => ownBatchIds.includes(id))).toEqual([
    batch.id,
  ]);
});
