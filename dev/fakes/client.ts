import type { FirebaseClient } from '../../src/services/firebase/client';
import type { DeviceServices, VendorServices } from '../../src/services/types';
import type { StackAddress } from '../addresses';
import { getFakeUrl, type FakeName } from './getFakeUrl';
import { createFakeLiveRoom } from './liveRoom/client';
import { createFakeMediaStore } from './media/client';
import { createFakePaymentGateway } from './payments/client';
import { createFakePushService } from './push/client';
import type { FakeClientContext } from './types';

export function createFakeVendorServices(
  address: StackAddress,
  firebaseClient: FirebaseClient,
  deviceServices: DeviceServices,
): VendorServices {
  function createContext(name: FakeName): FakeClientContext {
    return { baseUrl: getFakeUrl(address, name), firebaseClient, deviceServices };
  }

  return {
    mediaStore: createFakeMediaStore(createContext('media')),
    pushService: createFakePushService(createContext('push')),
    liveRoom: createFakeLiveRoom(createContext('liveRoom')),
    paymentGateway: createFakePaymentGateway(createContext('payments')),
  };
}
