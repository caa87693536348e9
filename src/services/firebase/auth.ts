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

const MAX_REFRESH_COUNT = 5;
const REFRESH_BACKOFF_MS = 500;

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
      // The server sets the claim just after the profile, so the first refresh can come too early.
      let token = await mapErrors(user.getIdTokenResult());
      for (let index = 0; index < MAX_REFRESH_COUNT && token.claims.role !== role; index++) {
        await new Promise(resolve => setTimeout(resolve, index * REFRESH_BACKOFF_MS));
        token = await mapErrors(user.getIdTokenResult(true));
      }
    },

    signOut: () => signOut(auth),
  };
}
