import { setUpBackend } from '../support/integration';
import {
  createBatchMembers,
  listFunctionNames,
  prepareFunction,
  scenarioVendors,
} from '../support/serverScenarios';
import { checkIndexUsage } from '../support/testProject';

const backend = setUpBackend({ overrides: scenarioVendors, shouldKeepState: true });
let context;

beforeAll(async () => {
  context = { backend, ...(await createBatchMembers(backend)) };
});

it.each(listFunctionNames(backend))('%s needs only declared indexes', async name => {
  const runFunction = await prepareFunction(context, name);

  await runFunction();

  await expect(checkIndexUsage(backend.projectId)).resolves.toBeUndefined();
});
