import type { ErrorCode } from '@lamplight/domain';
import { unconfiguredSmsSender } from '../../functions/src/accounts/smsSender';
import { unconfiguredLiveRoomProvider } from '../../functions/src/classes/liveRoomProvider';
import { unconfiguredMediaRemover } from '../../functions/src/deletion/mediaRemover';
import type { Dependencies } from '../../functions/src/dependencies';
import { unconfiguredPaymentProvider } from '../../functions/src/fees/paymentProvider';
import { unconfiguredPushSender } from '../../functions/src/notifications/pushSender';
import { createIsolatedBackend, type IsolatedBackend } from './backend';
import { createClientPool, type ClientPool } from './clients';
import { checkIndexUsage, clearProject } from './testProject';

export { waitUntil } from '../../dev/waitUntil';

interface BackendOptions {
  /** Replaces a recording vendor, for example with the vendor's dev fake. */
  overrides?: Partial<Dependencies>;
  /** For a file whose tests all read one scenario from `beforeAll`. */
  shouldKeepState?: boolean;
}

/** Returns a vendor whose every method is a `jest.fn` that resolves to undefined. */
function createRecordingVendor<Vendor extends object>(template: Vendor): Vendor {
  const methods = Object.keys(template).map(name => [name, jest.fn(async () => undefined)]);
  return Object.fromEntries(methods);
}

/** Call at the top of a test file. Resets the data, clock and vendors after each test. */
export function setUpBackend({ overrides, shouldKeepState }: BackendOptions = {}): IsolatedBackend &
  Pick<ClientPool, 'signIn'> {
  const vendors = {
    smsSender: createRecordingVendor(unconfiguredSmsSender),
    pushSender: createRecordingVendor(unconfiguredPushSender),
    liveRoomProvider: createRecordingVendor(unconfiguredLiveRoomProvider),
    paymentProvider: createRecordingVendor(unconfiguredPaymentProvider),
    mediaRemover: createRecordingVendor(unconfiguredMediaRemover),
  };
  const backend = createIsolatedBackend({ ...vendors, ...overrides });
  let clientPool: Promise<ClientPool> | undefined;

  async function closeClients(): Promise<void> {
    await (await clientPool)?.close();
    clientPool = undefined;
  }

  if (!shouldKeepState) {
    afterEach(async () => {
      await closeClients();
      await clearProject(backend.projectId);
      backend.clock.setTime(Date.now());
      for (const method of Object.values(vendors).flatMap(Object.values)) {
        method.mockReset().mockResolvedValue(undefined);
      }
    });
  }
  afterAll(async () => {
    await closeClients();
    await checkIndexUsage(backend.projectId).finally(backend.close);
  });

  return {
    ...backend,
    async signIn(user) {
      clientPool ??= createClientPool(backend);
      return (await clientPool).signIn(user);
    },
  };
}

export async function expectErrorCode(operation: Promise<unknown>, code: ErrorCode): Promise<void> {
  await expect(operation).rejects.toMatchObject({ code });
}
