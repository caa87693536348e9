import {
  unconfiguredLiveRoomProvider,
  type LiveRoomProvider,
} from '../../../functions/src/classes/liveRoomProvider';
import type { FakeFunctionsContext } from '../types';

export function createFakeLiveRoomProvider(_context: FakeFunctionsContext): LiveRoomProvider {
  return unconfiguredLiveRoomProvider;
}
