import {
  unconfiguredPushSender,
  type PushSender,
} from '../../../functions/src/notifications/pushSender';
import type { FakeFunctionsContext } from '../types';

export function createFakePushSender(_context: FakeFunctionsContext): PushSender {
  return unconfiguredPushSender;
}
