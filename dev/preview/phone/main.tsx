import { browserLocalPersistence, signOut } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { createFirebaseServices } from '../../../src/services/firebase';
import type { Services } from '../../../src/services/types';
import { createEmulatorClient, signInAsUser } from '../../emulatorClient';
import { createFakeVendorServices } from '../../fakes/client';
import { FakePaymentSheet } from '../../fakes/payments/FakePaymentSheet';
import { createBrowserDeviceServices } from '../device';
import { address, deviceId } from '../tab';
import { installOfflineSwitch, networkMonitor } from './network';
import { createDeviceStorage } from './storage';

installOfflineSwitch(address.host);

const firebaseClient = createEmulatorClient({
  address,
  persistence: browserLocalPersistence,
  appName: deviceId,
});
const deviceServices = createBrowserDeviceServices({
  deviceId,
  storage: createDeviceStorage(deviceId),
  networkMonitor,
});
const services: Services = {
  ...createFirebaseServices(firebaseClient),
  ...deviceServices,
  ...createFakeVendorServices(address, firebaseClient, deviceServices),
};

window.switchUser = async userId => {
  await signOut(firebaseClient.auth);
  if (userId !== null) {
    await signInAsUser(firebaseClient, userId);
  }
};

createRoot(document.getElementById('root')!).render(
  <>
    <App services={services} />
    <FakePaymentSheet />
  </>,
);
