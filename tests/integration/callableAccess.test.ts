import { callableContracts, ROLES } from '@lamplight/domain';
import { callableHandlers } from '../../functions/src/areas';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend({ shouldKeepState: true });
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
