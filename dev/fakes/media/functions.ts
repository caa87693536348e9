import {
  unconfiguredMediaRemover,
  type MediaRemover,
} from '../../../functions/src/deletion/mediaRemover';
import type { FakeFunctionsContext } from '../types';

export function createFakeMediaRemover(_context: FakeFunctionsContext): MediaRemover {
  return unconfiguredMediaRemover;
}
