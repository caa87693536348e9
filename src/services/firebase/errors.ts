import { AppError, type ErrorCode, type ErrorDetails } from '@lamplight/domain';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rate_limited',
  'auth/invalid-credential': 'credentials_invalid',
  'auth/wrong-password': 'credentials_invalid',
  'auth/user-not-found': 'credentials_invalid',
  'auth/user-disabled': 'account_blocked',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-email': 'email_invalid',
  'auth/weak-password': 'password_too_short',
};

interface FirebaseErrorFields {
  code?: string;
  message: string;
  /** The AppError that a callable threw. */
  details?: { code: ErrorCode; details: ErrorDetails };
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code = '', message, details } = error as FirebaseErrorFields;
  if (details?.code) {
    return new AppError(details.code, message, details.details);
  }
  // The Functions SDK reports a request that got no response as an internal error with status 0.
  if (code === 'functions/internal' && message.endsWith('[0]')) {
    return new AppError('offline', message);
  }
  return new AppError(ERROR_CODE_BY_FIREBASE_CODE[code] ?? 'unknown', message);
}

/** Rejects with an AppError in place of the SDK's error. */
export function mapErrors<Result>(operation: Promise<Result>): Promise<Result> {
  return operation.catch((error: unknown) => {
    throw toAppError(error);
  });
}
