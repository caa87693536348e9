import type { DeviceServices } from './device';
import type { FirebaseServices } from './firebase';
import type { LiveRoom } from './vendors/liveRoom';
import type { MediaStore } from './vendors/mediaStore';
import type { PaymentGateway } from './vendors/paymentGateway';
import type { PushService } from './vendors/pushService';

export type * from './device';
export type * from './subscription';
export type { FirebaseServices, LiveRoom, MediaStore, PaymentGateway, PushService };

export interface VendorServices {
  mediaStore: MediaStore;
  pushService: PushService;
  liveRoom: LiveRoom;
  paymentGateway: PaymentGateway;
}

/** Everything outside the JavaScript runtime. Each entry point hands its own set to `App`. */
export type Services = FirebaseServices & DeviceServices & VendorServices;
