import { DAY_MS } from '@lamplight/domain';
import type { Classroom } from '../support/factories';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';

const backend = setUpBackend();
const FIRST_FILE = { id: 'v1', url: 'memory://v1', sizeBytes: 10 };
const SECOND_FILE = { id: 'v2', url: 'memory://v2', sizeBytes: 20 };
const NOTE = { type: 'note', content: { id: 'v1', text: 'नाड़ी गिनें' } };
let classroom: Classroom;

function saveMaterial(fields = {}, teacher = classroom.teacher) {
  return backend.invokeAs(teacher, 'saveMaterial', {
    materialId: 'a',
    courseId: classroom.batch.courseId,
    type: 'pdf',
    title: 'Digoxin',
    subject: 'Pharmacology',
    topic: 'Cardiac drugs',
    content: FIRST_FILE,
    ...fields,
  });
}

const deleteMaterial = (teacher = classroom.teacher) =>
  backend.invokeAs(teacher, 'deleteMaterial', { materialId: 'a' });
const getMaterial = async () => (await backend.firestore.doc('materials/a').get()).data()!;
const createColleague = () =>
  backend.createUser('teacher', { courseIds: [classroom.batch.courseId] });

async function listNotificationKinds() {
  await deliverPendingEvents(backend);
  return (await listFeed(backend, classroom.student)).map(item => item.kind).sort();
}

beforeEach(async () => {
  classroom = await backend.createClassroom();
});

describe('saveMaterial', () => {
  it('notifies the course once, also when the request is replayed', async () => {
    await saveMaterial();
    await saveMaterial();
    expect(await listNotificationKinds()).toEqual(['material_added']);
  });

  it("lets a student read a note's text", async () => {
    await saveMaterial(NOTE);
    const { materials } = await backend.signIn(classroom.student);
    expect(await materials.fetchNote('a')).toMatchObject({ text: NOTE.content.text });
  });

  it('notifies the course of a replaced file', async () => {
    await saveMaterial();
    await saveMaterial({ content: SECOND_FILE });
    expect(await listNotificationKinds()).toEqual(['material_added', 'material_updated']);
  });

  it("removes a replaced file from the author's own directory", async () => {
    await saveMaterial({ content: { ...FIRST_FILE, url: 'memory://users/other/photo' } });
    await saveMaterial({ content: SECOND_FILE });
    expect(jest.mocked(backend.mediaRemover.removeDirectory).mock.calls).toEqual([
      [`users/${classroom.teacher.id}/materials/v1/`],
    ]);
  });

  it("removes a deleted teacher's replaced file from the institute's directory", async () => {
    await saveMaterial();
    await backend.firestore.doc('materials/a').update({ authorId: '' });
    await saveMaterial({ content: SECOND_FILE }, await createColleague());
    expect(backend.mediaRemover.removeDirectory).toHaveBeenCalledWith('institute/materials/v1/');
  });

  it('corrects the title in notifications after a rename', async () => {
    await saveMaterial();
    await saveMaterial({ title: 'Digitalis', content: null });
    await deliverPendingEvents(backend);
    expect(await listFeed(backend, classroom.student)).toMatchObject([{ title: 'Digitalis' }]);
  });

  it('keeps updatedAt and the file when only the title changes', async () => {
    await saveMaterial();
    const original = await getMaterial();
    backend.clock.advance(DAY_MS);
    await saveMaterial({ title: 'Digitalis', content: null });

    expect(await getMaterial()).toEqual({
      ...original,
      title: 'Digitalis',
      modifiedAt: original.modifiedAt + DAY_MS,
    });
  });

  it('refuses a course that the teacher does not teach', async () => {
    await expectErrorCode(saveMaterial({ courseId: 'other' }), 'permission_denied');
  });

  it("refuses a change to a colleague's material", async () => {
    await saveMaterial();
    await expectErrorCode(saveMaterial({}, await createColleague()), 'permission_denied');
  });

  it('refuses a change of type', async () => {
    await saveMaterial();
    await expectErrorCode(saveMaterial({ type: 'video' }), 'invalid_request');
  });

  it('refuses a note whose content is a file', async () => {
    await expectErrorCode(saveMaterial({ type: 'note' }), 'invalid_request');
  });

  it('refuses a new material without content', async () => {
    await expectErrorCode(saveMaterial({ content: null }), 'not_found');
  });

  it('does not restore a deleted material', async () => {
    await saveMaterial();
    await deleteMaterial();
    await expectErrorCode(saveMaterial({ content: SECOND_FILE }), 'not_found');
  });
});

describe('deleteMaterial', () => {
  it('reaches a device as a tombstone', async () => {
    await saveMaterial();
    backend.clock.advance(DAY_MS);
    await deleteMaterial();

    const { materials } = await backend.signIn(classroom.student);
    const cursor = { modifiedAt: backend.clock.getTime() };
    expect(
      await getFirstResult(materials.subscribeToChanges(classroom.batch.courseId, cursor, 10)),
    ).toMatchObject([{ id: 'a', isDeleted: true, url: null }]);
  });

  it("removes a note's text", async () => {
    await saveMaterial(NOTE);
    await deleteMaterial();
    expect((await backend.firestore.doc('materialNotes/a').get()).exists).toBe(false);
  });

  it('withdraws its notifications', async () => {
    await saveMaterial();
    await deliverPendingEvents(backend);
    await deleteMaterial();
    expect(await listNotificationKinds()).toEqual([]);
  });

  it("refuses a colleague's material", async () => {
    await saveMaterial();
    await expectErrorCode(deleteMaterial(await createColleague()), 'permission_denied');
  });
});

it('continues a page of changes between materials with equal modifiedAt', async () => {
  await Promise.all(['a', 'b', 'c'].map(materialId => saveMaterial({ materialId })));
  const { materials } = await backend.signIn(classroom.student);
  const cursor = { modifiedAt: backend.clock.getTime(), id: 'b' };

  expect(
    await getFirstResult(materials.subscribeToChanges(classroom.batch.courseId, cursor, 2)),
  ).toMatchObject([{ id: 'c' }]);
});
