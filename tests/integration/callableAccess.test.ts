import { callableContracts, ROLES } from '@lamplight/domain';
import { callableHandlers } from '../../functions/src/areas';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { createLinkedParent } from '../support/parentFactory';
import { callableScenarios, createBatchMembers, scenarioVendors } from '../support/serverScenarios';

const backend = setUpBackend({ overrides: scenarioVendors, shouldKeepState: true });
const contracts = Object.entries(callableContracts).map(([name, { access }]) => ({ name, access }));
const roleContracts = contracts.filter(({ access }) => Array.isArray(access));
const usersByRole = {};
const blockedUsersByRole = {};

beforeAll(async () => {
  for (const role of ROLES) {
    usersByRole[role] = await backend.createUser(role);
    blockedUsersByRole[role] = await backend.createUser(role, { isBlocked: true });
  }
});

it('has a handler for every contract', () => {
  expect(Object.keys(callableHandlers).sort()).toEqual(Object.keys(callableContracts).sort());
});

it('opens only sign-in and the server time to signed-out callers', () => {
  const publicNames = contracts.filter(({ access }) => access === 'public').map(({ name }) => name);
  expect(publicNames).toEqual(['getServerTime', 'requestCode', 'verifyCode']);
});

it.each(contracts.filter(({ access }) => access !== 'public'))(
  '$name rejects a signed-out call',
  async ({ name }) => {
    await expectErrorCode(backend.invokeAs(null, name, {}), 'unauthenticated');
  },
);

it.each(
  roleContracts.flatMap(({ name, access }) =>
    ROLES.filter(role => !access.includes(role)).map(role => ({ name, role })),
  ),
)('$name rejects the role $role', async ({ name, role }) => {
  await expectErrorCode(backend.invokeAs(usersByRole[role], name, {}), 'permission_denied');
});

it.each(roleContracts)('$name rejects a blocked account', async ({ name, access }) => {
  await expectErrorCode(
    backend.invokeAs(blockedUsersByRole[access[0]], name, {}),
    'permission_denied',
  );
});

it.each(contracts)('$name rejects a malformed request', async ({ name, access }) => {
  const caller = usersByRole[Array.isArray(access) ? access[0] : 'student'];
  await expectErrorCode(backend.invokeAs(caller, name, 'text'), 'invalid_request');
});

// functionQueries.test.ts shows that each of these requests succeeds for its own caller.
describe('a valid request from the wrong caller', () => {
  const scenarios = contracts.map(contract => ({
    ...contract,
    ...callableScenarios[contract.name],
  }));
  let context;
  let otherBatchMembers;
  let batchPeers;

  function assignTeachers(teachers) {
    const { admin, batch } = context;
    const teacherIds = teachers.map(teacher => teacher.id);
    return backend.invokeAs(admin, 'saveBatch', { ...batch, batchId: batch.id, teacherIds });
  }

  /** One case for each role that may call, apart from admins, who belong to no batch. */
  function listCases(scopes) {
    return scenarios
      .filter(({ scope }) => scopes.includes(scope))
      .flatMap(({ name, access }) =>
        access.filter(role => role !== 'admin').map(role => ({ name, role })),
      );
  }

  async function prepareRequest(name) {
    const [, request] = await callableScenarios[name].prepare(context);
    return request;
  }

  function expectRefusal(caller, name, request) {
    const { refusalCode = 'permission_denied' } = callableScenarios[name];
    return expectErrorCode(backend.invokeAs(caller, name, request), refusalCode);
  }

  beforeAll(async () => {
    context = { backend, ...(await createBatchMembers(backend)) };
    otherBatchMembers = await createBatchMembers(backend);
    const student = await backend.createStudent(context.batch);
    const { parent } = await createLinkedParent(backend, [student]);
    batchPeers = { student, parent, teacher: await backend.createUser('teacher') };
  });

  beforeEach(() => assignTeachers([context.teacher, batchPeers.teacher]));

  it('has a scenario for every contract', () => {
    expect(Object.keys(callableScenarios).sort()).toEqual(Object.keys(callableContracts).sort());
  });

  it.each(listCases(['batch', 'author', 'owner']))(
    '$name rejects a $role of another batch',
    async ({ name, role }) => {
      await expectRefusal(otherBatchMembers[role], name, await prepareRequest(name));
    },
  );

  it.each(listCases(['author', 'owner']))(
    '$name rejects another $role of the same batch',
    async ({ name, role }) => {
      await expectRefusal(batchPeers[role], name, await prepareRequest(name));
    },
  );

  it.each(listCases(['batch', 'author']).filter(({ role }) => role === 'teacher'))(
    '$name rejects a teacher who has left the batch',
    async ({ name }) => {
      const request = await prepareRequest(name);
      await assignTeachers([batchPeers.teacher]);

      await expectRefusal(context.teacher, name, request);
    },
  );

  it.each([
    { name: 'saveAnnouncement', idField: 'announcementId' },
    { name: 'saveAssignment', idField: 'assignmentId' },
    { name: 'saveMaterial', idField: 'materialId' },
  ])('$name rejects a new document for another batch', async ({ name, idField }) => {
    const request = { ...(await prepareRequest(name)), [idField]: 'new-document' };

    await expectRefusal(otherBatchMembers.teacher, name, request);
  });

  it.each(['copyTest', 'saveAnnouncement', 'saveAssignment', 'saveMaterial'])(
    "%s rejects another batch's document in a request for the caller's batch",
    async name => {
      const { id: batchId, courseId } = otherBatchMembers.batch;
      const request = { ...(await prepareRequest(name)), batchId, batchIds: [batchId], courseId };

      await expectRefusal(otherBatchMembers.teacher, name, request);
    },
  );

  it("copyTest rejects a copy of the caller's test to another batch", async () => {
    const request = { ...(await prepareRequest('copyTest')), batchId: otherBatchMembers.batch.id };

    await expectRefusal(context.teacher, 'copyTest', request);
  });

  it('joinSession rejects another teacher of the same batch', async () => {
    await expectRefusal(batchPeers.teacher, 'joinSession', await prepareRequest('joinSession'));
  });
});
