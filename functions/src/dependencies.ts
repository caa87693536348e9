import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { SmsSender } from './accounts/smsSender';
import type { LiveRoomProvider } from './classes/liveRoomProvider';
import type { MediaRemover } from './deletion/mediaRemover';
import type { PaymentProvider } from './fees/paymentProvider';
import type { PushSender } from './notifications/pushSender';

export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
  smsSender: SmsSender;
  pushSender: PushSender;
  liveRoomProvider: LiveRoomProvider;
  paymentProvider: PaymentProvider;
  mediaRemover: MediaRemover;
}
