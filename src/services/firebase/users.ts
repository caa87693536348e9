import type { EditableProfile, UserProfile } from '@lamplight/domain';
import { doc, updateDoc } from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToDocument } from './reads';

export interface UserService {
  subscribeToProfile(userId: string): Subscription<UserProfile | null>;
  updateProfile(userId: string, changes: Partial<EditableProfile>): Promise<void>;
}

export function createUserService({ firestore }: FirebaseClient): UserService {
  return {
    subscribeToProfile: userId => subscribeToDocument(doc(firestore, 'users', userId)),
    updateProfile: (userId, changes) =>
      mapErrors(updateDoc(doc(firestore, 'users', userId), changes)),
  };
}
