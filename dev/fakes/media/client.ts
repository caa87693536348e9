import { unconfiguredMediaStore, type MediaStore } from '../../../src/services/vendors/mediaStore';
import type { FakeClientContext } from '../types';

export function createFakeMediaStore(_context: FakeClientContext): MediaStore {
  return unconfiguredMediaStore;
}
