import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { unconfiguredSmsSender } from './accounts/smsSender';
import { unconfiguredLiveRoomProvider } from './classes/liveRoomProvider';
import { createFunctions } from './createFunctions';
import { unconfiguredMediaRemover } from './deletion/mediaRemover';
import { unconfiguredPaymentProvider } from './fees/paymentProvider';
import { unconfiguredPushSender } from './notifications/pushSender';

const app = initializeApp();

// Firebase deploys each property of the CommonJS exports object as one function.
module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getCurrentTime: Date.now,
  smsSender: unconfiguredSmsSender,
  pushSender: unconfiguredPushSender,
  liveRoomProvider: unconfiguredLiveRoomProvider,
  paymentProvider: unconfiguredPaymentProvider,
  mediaRemover: unconfiguredMediaRemover,
});
