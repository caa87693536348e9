import { AppError, isStaffRole, type Language, type Role } from '@lamplight/domain';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import type { Unsubscribe } from '../device';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';

const MAX_REFRESH_COUNT = 5;
const REFRESH_BACKOFF_MS = 500;

/** What the user signs in with. */
export interface SignInAccount {
  phone: string | null;
  email: string | null;
  isEmailVerified: boolean;
}

export interface AuthService {
  /** Calls `listener` once the stored sign-in has been read, then on each change. */
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe;
  signInWithEmail(email: string, password: string): Promise<void>;
  signUpWithEmail(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  /** As of the sign-in or the last `reloadAccount`. Null when signed out. */
  getAccount(): SignInAccount | null;
  reloadAccount(): Promise<void>;
  sendVerificationEmail(language: Language): Promise<void>;
  /** Refreshes the ID token when it lacks the claim that a staff `role` needs. */
  ensureRoleClaim(role: Role): Promise<void>;
  signOut(): Promise<void>;
}

export function createAuthService({ auth }: FirebaseClient): AuthService {
  function getCurrentUser(): User {
    if (auth.currentUser === null) {
      throw new AppError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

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

    getAccount() {
      const user = auth.currentUser;
      return (
        user && { phone: user.phoneNumber, email: user.email, isEmailVerified: user.emailVerified }
      );
    },

    reloadAccount: async () => mapErrors(reload(getCurrentUser())),

    async sendVerificationEmail(language) {
      auth.languageCode = language;
      await mapErrors(sendEmailVerification(getCurrentUser()));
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
