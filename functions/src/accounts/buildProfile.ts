import type { UserProfile } from '@lamplight/domain';
import type { Stored } from '../common/documents';

type InitialFields = Pick<UserProfile, 'role' | 'name' | 'examTarget' | 'language' | 'createdAt'>;

export function buildProfile(fields: InitialFields): Stored<UserProfile> {
  return {
    ...fields,
    pushEnabled: true,
    mutedCategories: [],
    deletionRequestedAt: null,
    isBlocked: false,
    batchIds: [],
    courseIds: [],
    wardIds: [],
    wardBatchIds: [],
  };
}
