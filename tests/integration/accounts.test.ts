import { toSearchToken } from '@lamplight/domain';
import { propagateName } from '../../functions/src/accounts/propagateName';
import { grantAdminByContact } from '../../functions/src/admin/grantAdminByContact';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();
const PROFILE = { role: 'student', name: 'Asha Verma', examTarget: 'norcet', language: 'en' };

async function readField(path, field) {
  return (await backend.firestore.doc(path).get()).get(field);
}

describe('createProfile', () => {
  it("copies the account's email to the directory", async () => {
    const { uid } = await backend.auth.createUser({
      email: 'asha@example.com',
      emailVerified: true,
    });
    await backend.invokeAs({ id: uid }, 'createProfile', PROFILE);
    expect(await readField(`contactDetails/${uid}`, 'email')).toBe('asha@example.com');
  });

  it('rejects an account whose email is not verified', async () => {
    const { uid } = await backend.auth.createUser({ email: 'unverified@example.com' });
    await expectErrorCode(
      backend.invokeAs({ id: uid }, 'createProfile', PROFILE),
      'email_not_verified',
    );
  });

  it.each(['teacher', 'admin'])('rejects the role %s', async role => {
    const { uid } = await backend.auth.createUser({});
    await expectErrorCode(
      backend.invokeAs({ id: uid }, 'createProfile', { ...PROFILE, role }),
      'invalid_request',
    );
  });

  it('leaves an existing profile unchanged', async () => {
    const parent = await backend.createUser('parent');
    await backend.invokeAs(parent, 'createProfile', PROFILE);
    expect(await readField(`users/${parent.id}`, 'role')).toBe('parent');
  });

  it('rejects the token of a deleted account', async () => {
    await expectErrorCode(
      backend.invokeAs({ id: 'deleted' }, 'createProfile', PROFILE),
      'account_blocked',
    );
  });
});

it("propagates a teacher's new name to the batch", async () => {
  const { batch, teacher } = await backend.createClassroom();
  await backend.firestore.doc(`users/${teacher.id}`).update({ name: 'Meera Menon' });
  await propagateName(backend, teacher.id);
  expect(await readField(`batches/${batch.id}`, 'teacherNames')).toEqual({
    [teacher.id]: 'Meera Menon',
  });
});

it.each([
  ['scheduled', 'Meera Menon'],
  ['ended', 'Meera Nair'],
])('after a rename, a class that is %s has the teacherName %s', async (status, expectedName) => {
  const teacher = await backend.createUser('teacher', { name: 'Meera Menon' });
  const session = { teacherId: teacher.id, teacherName: 'Meera Nair', status };
  await backend.firestore.doc('sessions/a').set(session);
  await propagateName(backend, teacher.id);
  expect(await readField('sessions/a', 'teacherName')).toBe(expectedName);
});

describe('people search', () => {
  async function searchNames(searchText) {
    const { people } = await backend.signIn(await backend.createUser('admin'));
    const matches = await getFirstResult(people.subscribeToSearch(toSearchToken(searchText), 20));
    return matches.map(person => person.name);
  }

  it('lists only the matches, ordered by name', async () => {
    for (const name of ['Rohan Verma', 'Zoya Khan', 'Asha Verma']) {
      await backend.createUser('student', { name });
    }
    expect(await searchNames('ver')).toEqual(['Asha Verma', 'Rohan Verma']);
  });

  it.each(['__name__', 'a.b/c[0]', '`x`'])('treats %s as text', async name => {
    await backend.createUser('student', { name });
    expect(await searchNames(name)).toEqual([name]);
  });
});

describe('setRole', () => {
  it('sets the claim of a new teacher', async () => {
    const user = await backend.createUser('student');
    await backend.invokeAs(await backend.createUser('admin'), 'setRole', {
      userId: user.id,
      role: 'teacher',
    });
    expect((await backend.auth.getUser(user.id)).customClaims).toEqual({ role: 'teacher' });
  });

  it('removes a demoted teacher from their batches', async () => {
    const { batch, teacher } = await backend.createClassroom();
    await backend.invokeAs(await backend.createUser('admin'), 'setRole', {
      userId: teacher.id,
      role: 'student',
    });
    expect((await backend.firestore.doc(`batches/${batch.id}`).get()).data()).toMatchObject({
      teacherIds: [],
      teacherNames: {},
    });
  });

  it('refuses a demoted admin whose token still has the claim', async () => {
    const [admin, demotedAdmin] = [
      await backend.createUser('admin'),
      await backend.createUser('admin'),
    ];
    await backend.invokeAs(admin, 'setRole', { userId: demotedAdmin.id, role: 'teacher' });
    await expectErrorCode(
      backend.invokeAs(demotedAdmin, 'setRole', { userId: demotedAdmin.id, role: 'admin' }),
      'permission_denied',
    );
  });

  it('refuses to demote the last admin', async () => {
    const admin = await backend.createUser('admin');
    await expectErrorCode(
      backend.invokeAs(admin, 'setRole', { userId: admin.id, role: 'teacher' }),
      'last_admin',
    );
  });

  it('keeps one admin when two demote each other concurrently', async () => {
    const [first, second] = [await backend.createUser('admin'), await backend.createUser('admin')];
    await Promise.allSettled([
      backend.invokeAs(first, 'setRole', { userId: second.id, role: 'teacher' }),
      backend.invokeAs(second, 'setRole', { userId: first.id, role: 'teacher' }),
    ]);
    expect(
      (await backend.firestore.collection('users').where('role', '==', 'admin').get()).size,
    ).toBe(1);
  });

  it('refuses to change the role of an enrolled student', async () => {
    const { student } = await backend.createClassroom();
    await expectErrorCode(
      backend.invokeAs(await backend.createUser('admin'), 'setRole', {
        userId: student.id,
        role: 'teacher',
      }),
      'role_in_use',
    );
  });
});

describe('grantAdminByContact', () => {
  it('makes the user with that email an admin', async () => {
    const user = await backend.createUser('student');
    await grantAdminByContact(backend, user.email.toUpperCase());
    expect(await readField(`users/${user.id}`, 'role')).toBe('admin');
  });

  it('rejects a contact without a profile', async () => {
    await expectErrorCode(grantAdminByContact(backend, '9876543210'), 'not_found');
  });
});
