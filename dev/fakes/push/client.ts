import {
  unconfiguredPushService,
  type PushService,
} from '../../../src/services/vendors/pushService';
import type { FakeClientContext } from '../types';

export function createFakePushService(_context: FakeClientContext): PushService {
  return unconfiguredPushService;
}
