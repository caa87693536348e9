import {
  LINK_CODE_EXPIRY_MS,
  LINK_FAILURE_WINDOW_MS,
  MAX_LINK_FAILURE_COUNT,
  MAX_STUDENT_LINK_COUNT,
  MAX_USER_BATCH_COUNT,
} from '@lamplight/domain';
import { removeUserLinks } from '../../functions/src/parents/removeLinks';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { createLinkedParent } from '../support/parentFactory';

const backend = setUpBackend();
const UNKNOWN_CODE = 'ZZZZZZZZ';

async function createScenario() {
  const { batch, student, teacher } = await backend.createClassroom();
  const admin = await backend.createUser('admin');
  const parent = await backend.createUser('parent');
  const issueCode = async (studentId = student.id) =>
    (await backend.invokeAs(admin, 'issueLinkCode', { studentId })).code;
  const redeemCode = (code: string, caller = parent) =>
    backend.invokeAs(caller, 'redeemLinkCode', { code });
  return { batch, student, teacher, admin, parent, issueCode, redeemCode };
}

async function getWardAccess(parent: { id: string }) {
  const profile = await backend.firestore.doc(`users/${parent.id}`).get();
  return { wardIds: profile.get('wardIds'), wardBatchIds: profile.get('wardBatchIds') };
}

describe('issueLinkCode', () => {
  it('returns eight unambiguous characters', async () => {
    const { issueCode } = await createScenario();
    expect(await issueCode()).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('refuses a user who is not a student', async () => {
    const { issueCode, teacher } = await createScenario();
    await expectErrorCode(issueCode(teacher.id), 'not_found');
  });

  it('refuses a code past MAX_STUDENT_LINK_COUNT', async () => {
    const { issueCode } = await createScenario();
    for (let index = 0; index < MAX_STUDENT_LINK_COUNT; index += 1) {
      await issueCode();
    }
    await expectErrorCode(issueCode(), 'link_limit');
  });
});

describe('redeemLinkCode', () => {
  it("adds the ward and the ward's batches to the parent's profile", async () => {
    const { batch, student, parent, issueCode, redeemCode } = await createScenario();
    await redeemCode(await issueCode());
    expect(await getWardAccess(parent)).toEqual({
      wardIds: [student.id],
      wardBatchIds: [batch.id],
    });
  });

  it('ignores case and spaces', async () => {
    const { student, issueCode, redeemCode } = await createScenario();
    const typedCode = [...(await issueCode()).toLowerCase()].join(' ');
    expect(await redeemCode(typedCode)).toMatchObject({ studentId: student.id });
  });

  it('notifies the student', async () => {
    const { student, issueCode, redeemCode } = await createScenario();
    await redeemCode(await issueCode());
    const events = await backend.firestore.collection('notificationEvents').get();
    expect(events.docs.map(event => event.data())).toMatchObject([
      { audience: { userIds: [student.id] }, content: { kind: 'parent_linked' } },
    ]);
  });

  it('refuses an unknown code', async () => {
    const { redeemCode } = await createScenario();
    await expectErrorCode(redeemCode(UNKNOWN_CODE), 'link_code_invalid');
  });

  it('refuses a code that another parent has used', async () => {
    const { issueCode, redeemCode } = await createScenario();
    const code = await issueCode();
    await redeemCode(code, await backend.createUser('parent'));
    await expectErrorCode(redeemCode(code), 'link_code_used');
  });

  it('refuses a code after LINK_CODE_EXPIRY_MS', async () => {
    const { issueCode, redeemCode } = await createScenario();
    const code = await issueCode();
    backend.clock.advance(LINK_CODE_EXPIRY_MS);
    await expectErrorCode(redeemCode(code), 'link_code_expired');
  });

  it('refuses the code of a student who is being deleted', async () => {
    const { student, issueCode, redeemCode } = await createScenario();
    const code = await issueCode();
    await backend.firestore.doc(`users/${student.id}`).update({ isBlocked: true });
    await expectErrorCode(redeemCode(code), 'link_code_invalid');
  });

  it('succeeds when the same parent repeats the request', async () => {
    const { student, issueCode, redeemCode } = await createScenario();
    const code = await issueCode();
    await redeemCode(code);
    expect(await redeemCode(code)).toMatchObject({ studentId: student.id });
  });

  it('links one of two parents who redeem a code concurrently', async () => {
    const { issueCode, redeemCode } = await createScenario();
    const code = await issueCode();
    const otherParent = await backend.createUser('parent');
    const outcomes = await Promise.allSettled([redeemCode(code), redeemCode(code, otherParent)]);
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a second code for the same ward', async () => {
    const { issueCode, redeemCode } = await createScenario();
    await redeemCode(await issueCode());
    await expectErrorCode(redeemCode(await issueCode()), 'ward_already_linked');
  });

  it("refuses a ward whose batches exceed the parent's MAX_USER_BATCH_COUNT", async () => {
    const { issueCode, redeemCode } = await createScenario();
    const batchIds = Array.from({ length: MAX_USER_BATCH_COUNT }, (_, index) => `batch-${index}`);
    const sibling = await backend.createUser('student', { batchIds });
    await redeemCode(await issueCode(sibling.id));
    await expectErrorCode(redeemCode(await issueCode()), 'ward_limit');
  });

  describe('after MAX_LINK_FAILURE_COUNT failures', () => {
    async function createLockedScenario() {
      const scenario = await createScenario();
      for (let index = 0; index < MAX_LINK_FAILURE_COUNT; index += 1) {
        await expectErrorCode(scenario.redeemCode(UNKNOWN_CODE), 'link_code_invalid');
      }
      return scenario;
    }

    it('refuses a valid code', async () => {
      const { issueCode, redeemCode } = await createLockedScenario();
      await expectErrorCode(redeemCode(await issueCode()), 'link_code_locked');
    });

    it('accepts a valid code after LINK_FAILURE_WINDOW_MS', async () => {
      const { student, issueCode, redeemCode } = await createLockedScenario();
      backend.clock.advance(LINK_FAILURE_WINDOW_MS);
      expect(await redeemCode(await issueCode())).toMatchObject({ studentId: student.id });
    });
  });
});

describe('revokeParentLink', () => {
  it('invalidates an unused code', async () => {
    const { admin, issueCode, redeemCode } = await createScenario();
    const code = await issueCode();
    await backend.invokeAs(admin, 'revokeParentLink', { code });
    await expectErrorCode(redeemCode(code), 'link_code_invalid');
  });

  it('keeps a batch that the unlinked ward shares with another ward', async () => {
    const { batch, student } = await backend.createClassroom();
    const sibling = await backend.createStudent(batch);
    await backend.enrolStudent(await backend.createBatch(), student);
    const { parent, unlinkWard } = await createLinkedParent(backend, [student, sibling]);
    await unlinkWard(student);
    expect(await getWardAccess(parent)).toEqual({
      wardIds: [sibling.id],
      wardBatchIds: [batch.id],
    });
  });
});

describe('removeUserLinks', () => {
  it("withdraws a parent's access to the removed student", async () => {
    const { student } = await backend.createClassroom();
    const { parent } = await createLinkedParent(backend, [student]);
    await removeUserLinks(backend.firestore, student.id);
    expect(await getWardAccess(parent)).toEqual({ wardIds: [], wardBatchIds: [] });
  });

  it("deletes a parent's links and failure record", async () => {
    const { parent, issueCode, redeemCode } = await createScenario();
    await expectErrorCode(redeemCode(UNKNOWN_CODE), 'link_code_invalid');
    await redeemCode(await issueCode());
    await removeUserLinks(backend.firestore, parent.id);
    for (const collectionId of ['parentLinks', 'linkCodeFailures']) {
      expect((await backend.firestore.collection(collectionId).get()).size).toBe(0);
    }
  });
});
