import { unconfiguredLiveRoom, type LiveRoom } from '../../../src/services/vendors/liveRoom';
import type { FakeClientContext } from '../types';

export function createFakeLiveRoom(_context: FakeClientContext): LiveRoom {
  return unconfiguredLiveRoom;
}
