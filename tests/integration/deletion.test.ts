import { DAY_MS, type UserProfile } from '@lamplight/domain';
import { createDirectInvoker } from '../../dev/directInvoker';
import { createFakePaymentProvider } from '../../dev/fakes/payments/functions';
import { getPhoneCodeReference } from '../../functions/src/accounts/phoneSignIn';
import { changeRole } from '../../functions/src/admin/setRole';
import { findDocument } from '../../functions/src/common/documents';
import { unconfiguredMediaRemover } from '../../functions/src/deletion/mediaRemover';
import { createInvoiceScenario, listInvoices, listRefunds, reportPayment } from '../support/fees';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { findTraces } from '../support/userTraces';

const backend = setUpBackend({ overrides: { paymentProvider: createFakePaymentProvider() } });
const { copyFile, removeDirectory } = jest.mocked(backend.mediaRemover);

function findProfile(user) {
  return findDocument<UserProfile>(backend.firestore.doc(`users/${user.id}`));
}

function requestDeletion(user) {
  return backend.invokeAs(user, 'requestDeletion', {});
}

async function completeDeletion(user, invokeAs = backend.invokeAs) {
  await invokeAs(await backend.createUser('admin'), 'completeDeletion', { userId: user.id });
}

async function deleteUser(user) {
  await requestDeletion(user);
  await completeDeletion(user);
}

describe('a request', () => {
  it('keeps its first date when it is repeated', async () => {
    const student = await backend.createUser('student');
    const requestedAt = backend.getCurrentTime();
    await requestDeletion(student);
    backend.clock.advance(DAY_MS);
    await requestDeletion(student);
    expect((await findProfile(student)).deletionRequestedAt).toBe(requestedAt);
  });

  it('cannot be completed once it is withdrawn', async () => {
    const student = await backend.createUser('student');
    await requestDeletion(student);
    await backend.invokeAs(student, 'withdrawDeletionRequest', {});

    await expectErrorCode(completeDeletion(student), 'deletion_not_requested');

    expect(await findProfile(student)).toMatchObject({ isBlocked: false });
  });
});

describe('an admin', () => {
  it('is deleted while another admin remains', async () => {
    const admin = await backend.createUser('admin');
    await backend.createUser('admin');
    await deleteUser(admin);
    expect(await findTraces(backend, [admin.id])).toEqual([]);
  });

  it('cannot request deletion as the last admin', async () => {
    await expectErrorCode(requestDeletion(await backend.createUser('admin')), 'last_admin');
  });

  it('is not deleted after becoming the last admin', async () => {
    const admin = await backend.createUser('admin', { deletionRequestedAt: 1 });
    const request = { userId: admin.id };
    await expectErrorCode(backend.invokeAs(admin, 'completeDeletion', request), 'last_admin');
  });

  it('remains when the only two admins delete each other concurrently', async () => {
    const first = await backend.createUser('admin', { deletionRequestedAt: 1 });
    const second = await backend.createUser('admin', { deletionRequestedAt: 1 });

    await Promise.allSettled([
      backend.invokeAs(first, 'completeDeletion', { userId: second.id }),
      backend.invokeAs(second, 'completeDeletion', { userId: first.id }),
    ]);

    const profiles = [await findProfile(first), await findProfile(second)];
    expect(profiles.filter(Boolean)).toMatchObject([{ isBlocked: false }]);
  });
});

describe('a run that fails', () => {
  async function failDeletion() {
    const { student } = await backend.createClassroom();
    await requestDeletion(student);
    removeDirectory.mockRejectedValueOnce(new Error('media vendor is unreachable'));
    await expect(completeDeletion(student)).rejects.toThrow('unreachable');
    return student;
  }

  it('leaves the account blocked and the request listed', async () => {
    const student = await failDeletion();
    expect(await findProfile(student)).toMatchObject({
      isBlocked: true,
      deletionRequestedAt: expect.any(Number),
    });
    expect((await backend.auth.getUser(student.id)).disabled).toBe(true);
  });

  it('does not let the user withdraw the request', async () => {
    const student = await failDeletion();
    const withdrawal = backend.invokeAs(student, 'withdrawDeletionRequest', {});
    await expectErrorCode(withdrawal, 'permission_denied');
  });

  it('is completed by the next run', async () => {
    const student = await failDeletion();
    await completeDeletion(student);
    expect(await findTraces(backend, [student.id])).toEqual([]);
  });

  it('is completed by the next run when the sign-in account is already deleted', async () => {
    const student = await failDeletion();
    await backend.auth.deleteUser(student.id);
    await completeDeletion(student);
    expect(await findProfile(student)).toBeNull();
  });
});

describe('completeDeletion', () => {
  it('succeeds when it is repeated', async () => {
    const student = await backend.createUser('student');
    await deleteUser(student);
    await expect(completeDeletion(student)).resolves.toBeUndefined();
  });

  it('completes when no media vendor is configured', async () => {
    const student = await backend.createUser('student', { deletionRequestedAt: 1 });
    const dependencies = { ...backend, mediaRemover: unconfiguredMediaRemover };
    await completeDeletion(student, createDirectInvoker(dependencies));
    expect(await findProfile(student)).toBeNull();
  });

  it("removes the phone's sign-in code record", async () => {
    const phone = '+919812345678';
    const student = await backend.createUser('student', { phone });
    await backend.invokeAs(null, 'requestCode', { phone });
    await deleteUser(student);
    expect((await getPhoneCodeReference(backend.firestore, phone).get()).exists).toBe(false);
  });

  it("removes the profile's subcollections", async () => {
    const student = await backend.createUser('student');
    const path = `users/${student.id}/playbackPositions/a`;
    await backend.firestore.doc(path).set({ updatedAt: 1 });
    expect(await findTraces(backend, [student.id])).toContain(path);
    await deleteUser(student);
    expect(await findTraces(backend, [student.id])).toEqual([]);
  });

  it('stops an ID token that is still valid from creating the profile again', async () => {
    const student = await backend.createUser('student');
    await deleteUser(student);
    const profile = { role: 'student', name: 'Asha', examTarget: null, language: 'en' } as const;
    await expectErrorCode(backend.invokeAs(student, 'createProfile', profile), 'account_blocked');
  });
});

describe("a deleted student's invoice", () => {
  it('keeps its amount, status and receipt number', async () => {
    const { student, createOrder } = await createInvoiceScenario(backend);
    await reportPayment(backend, 'succeeded', await createOrder());
    await deleteUser(student);
    expect(await listInvoices(backend)).toMatchObject([
      { studentId: null, amountPaise: 450_000, status: 'paid', receiptNumber: 1 },
    ]);
  });

  it('loses the name in its description', async () => {
    const { student } = await createInvoiceScenario(backend, { description: 'Hostel fee, Charu' });
    await deleteUser(student);
    expect(await listInvoices(backend)).toMatchObject([{ description: 'Hostel fee, …' }]);
  });

  it('loses the reference of its settlement', async () => {
    const { admin, student, invoiceId } = await createInvoiceScenario(backend);
    const settlement = { method: 'upi', reference: '9812345678@upi' } as const;
    await backend.invokeAs(admin, 'settleInvoice', { invoiceId, ...settlement });
    await deleteUser(student);
    expect(await listInvoices(backend)).toMatchObject([
      { settlement: { method: 'upi', reference: '' } },
    ]);
  });

  it('is paid by a late webhook, which writes nothing of the student', async () => {
    const { student, createOrder } = await createInvoiceScenario(backend);
    const order = await createOrder();
    await deleteUser(student);

    await reportPayment(backend, 'succeeded', order);

    expect(await listInvoices(backend)).toMatchObject([{ status: 'paid' }]);
    expect(await findTraces(backend, [student.id, student.name])).toEqual([]);
  });

  it('keeps its refund, without the student', async () => {
    const { student, createOrder } = await createInvoiceScenario(backend);
    await reportPayment(backend, 'succeeded', { ...(await createOrder()), amountPaise: 100 });
    await deleteUser(student);
    const [invoice] = await listInvoices(backend);
    expect(await listRefunds(backend)).toMatchObject([
      { invoiceId: invoice.id, studentId: null, studentName: null },
    ]);
  });
});

describe("a deleted teacher's", () => {
  const COPY_URL = 'memory://institute/copy';
  const OTHER_QUESTION = { text: 'Name the rhythm', imageUrl: 'memory://users/other/b.jpg' };
  const buildQuestion = imageUrl => ({ text: 'Name the wave', imageUrl });

  beforeEach(() => copyFile.mockResolvedValue(COPY_URL));

  async function createDocument(path, buildFields) {
    const teacher = await backend.createUser('teacher');
    const reference = backend.firestore.doc(path);
    await reference.set(buildFields(`memory://users/${teacher.id}/file`, teacher.id));
    return { teacher, getFields: async () => (await reference.get()).data() };
  }

  const buildPaper = url => ({ questions: [buildQuestion(url), OTHER_QUESTION] });
  const buildMaterial = (url, authorId) => ({ authorId, url, contentId: 'v1', isDeleted: false });

  it.each([
    ['testQuestions', buildPaper],
    ['testDrafts', url => ({ authorId: 'other', content: buildPaper(url) })],
    ['doubts', url => ({ studentId: 'other', question: buildQuestion(url) })],
  ])('question image is replaced by a copy in %s', async (collectionName, buildFields) => {
    const { teacher, getFields } = await createDocument(`${collectionName}/a`, buildFields);
    await deleteUser(teacher);
    expect(await getFields()).toMatchObject(buildFields(COPY_URL));
  });

  it('question image is copied although their role has changed', async () => {
    const { teacher, getFields } = await createDocument('testQuestions/a', buildPaper);
    await changeRole(backend, teacher.id, 'student');
    await deleteUser(teacher);
    expect(await getFields()).toEqual(buildPaper(COPY_URL));
  });

  it('material passes to the institute with a copy of its file', async () => {
    const { teacher, getFields } = await createDocument('materials/a', buildMaterial);
    await deleteUser(teacher);
    expect(await getFields()).toEqual({
      ...buildMaterial(COPY_URL, ''),
      modifiedAt: backend.getCurrentTime(),
    });
  });

  it('material is deleted when its file does not exist', async () => {
    const { teacher, getFields } = await createDocument('materials/a', buildMaterial);
    copyFile.mockResolvedValue(null);
    await deleteUser(teacher);
    expect(await getFields()).toMatchObject({ url: null, isDeleted: true });
  });

  it('files are not removed when a copy fails', async () => {
    const { teacher } = await createDocument('materials/a', buildMaterial);
    copyFile.mockRejectedValue(new Error('media vendor is unreachable'));
    await expect(deleteUser(teacher)).rejects.toThrow('unreachable');
    expect(removeDirectory).not.toHaveBeenCalled();
  });
});
