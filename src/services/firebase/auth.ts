import { isStaffRole, type Language, type Role } from '@lamplight/domain';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { Unsubscribe } from '../device';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';

export interface AuthService {
  /** Calls `listener` once the stored sign-in has been read, then on each change. */
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe;
  signInWithEmail(email: string, password: string): Promise<void>;
  signUpWithEmail(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  /** Refreshes the ID token when it lacks the claim that a staff `role` needs. */
  ensureRoleClaim(role: Role): Promise<void>;
  signOut(): Promise<void>;
}

export function createAuthService({ auth }: FirebaseClient): AuthService {
  return {
    subscribeToUserId: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),

    async signInWithEmail(email, password) {
      await mapErrors(signInWithEmailAndPassword(auth, email, password));
    },

    async signUpWithEmail(email, password) {
      await mapErrors(createUserWithEmailAndPassword(auth, email, password));
    },

    async signInWithToken(customToken) {
      await mapErrors(signInWithCustomToken(auth, customToken));
    },

    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return mapErrors(sendPasswordResetEmail(auth, email));
    },

    async ensureRoleClaim(role) {
      const user = auth.currentUser;
      if (user === null || !isStaffRole(role)) {
        return;
      }
      const { claims } = await mapErrors(user.getIdTokenResult());
      if (claims.role !== role) {
        await mapErrors(user.getIdToken(true));
      }
    },

    signOut: () => signOut(auth),
  };
}
