import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createFirebaseServices } from '../src/services/firebase';
import { createNativeDeviceServices } from '../src/services/native';
import { getPort } from './addresses';
import { createEmulatorClient } from './emulatorClient';
import { createFakeVendorServices } from './fakes/client';
import { FakePaymentSheet } from './fakes/payments/FakePaymentSheet';

/** The stack runs on the machine from which Metro served this bundle. */
function getStackAddress() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const { hostname: host, port } = new URL(scriptURL);
  return { host, portOffset: Number(port) - getPort({ host, portOffset: 0 }, 'metro') };
}

const address = getStackAddress();
const deviceServices = createNativeDeviceServices();
const firebaseClient = createEmulatorClient({
  address,
  persistence: getReactNativePersistence(deviceServices.storage),
});

const services = {
  ...createFirebaseServices(firebaseClient),
  ...deviceServices,
  ...createFakeVendorServices(address, firebaseClient, deviceServices),
};

AppRegistry.registerComponent(appName, () => () => (
  <>
    <App services={services} />
    <FakePaymentSheet />
  </>
));
