import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../../functions/src/dependencies';
import type { StackAddress } from '../addresses';
import { getFakeUrl } from './getFakeUrl';
import { createFakeLiveRoomProvider } from './liveRoom/functions';
import { createFakeMediaRemover } from './media/functions';
import { createFakePaymentProvider } from './payments/functions';
import { createFakePushSender } from './push/functions';
import { createFakeSmsSender } from './sms/functions';

export function createDevDependencies(app: App, address: StackAddress): Dependencies {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getCurrentTime: Date.now,
    smsSender: createFakeSmsSender({ baseUrl: getFakeUrl(address, 'sms') }),
    pushSender: createFakePushSender({ baseUrl: getFakeUrl(address, 'push') }),
    liveRoomProvider: createFakeLiveRoomProvider({ baseUrl: getFakeUrl(address, 'liveRoom') }),
    paymentProvider: createFakePaymentProvider(),
    mediaRemover: createFakeMediaRemover({ baseUrl: getFakeUrl(address, 'media') }),
  };
}
