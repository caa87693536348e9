import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createFirebaseServices } from './src/services/firebase';
import { createFirebaseClient } from './src/services/firebase/client';
import { createNativeDeviceServices } from './src/services/native';
import { readFirebaseSettings } from './src/services/native/firebaseSettings';
import { unconfiguredLiveRoom } from './src/services/vendors/liveRoom';
import { unconfiguredMediaStore } from './src/services/vendors/mediaStore';
import { unconfiguredPaymentGateway } from './src/services/vendors/paymentGateway';
import { unconfiguredPushService } from './src/services/vendors/pushService';

const deviceServices = createNativeDeviceServices();
const firebaseClient = createFirebaseClient(
  readFirebaseSettings(),
  getReactNativePersistence(deviceServices.storage),
);

const services = {
  ...createFirebaseServices(firebaseClient),
  ...deviceServices,
  mediaStore: unconfiguredMediaStore,
  pushService: unconfiguredPushService,
  liveRoom: unconfiguredLiveRoom,
  paymentGateway: unconfiguredPaymentGateway,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
