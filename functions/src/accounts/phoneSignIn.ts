import {
  AppError,
  DAY_MS,
  HOUR_MS,
  MAX_OTP_FAILURE_COUNT,
  MAX_OTP_REQUESTS_PER_HOUR,
  MINUTE_MS,
  OTP_EXPIRY_MS,
  OTP_LENGTH,
  OTP_LOCK_MS,
  OTP_RESEND_INTERVAL_MS,
  SECOND_MS,
} from '@lamplight/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createHash, createHmac, randomInt, randomUUID } from 'node:crypto';
import { findDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';

/** `phoneCodes/{sha256(phone)}`. No client can read it. */
interface PhoneCode {
  /** Null once the code has been used, or the phone locked. */
  code: { hash: string; salt: string; expiresAt: number } | null;
  /** Counts across resends, so that a new code does not buy more guesses. */
  failureCount: number;
  lockedUntil: number;
  requestTimes: number[];
}

export function getPhoneCodeReference(firestore: Firestore, phone: string): DocumentReference {
  return firestore.doc(`phoneCodes/${createHash('sha256').update(phone).digest('hex')}`);
}

function hashCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}

function createLockError(remainingMs: number): AppError {
  return new AppError('phone_locked', `phone is locked for ${remainingMs} ms`, {
    minutes: Math.ceil(remainingMs / MINUTE_MS),
  });
}

function assertRequestAllowed(requestTimes: number[], now: number): void {
  const resendDelayMs = (requestTimes.at(-1) ?? 0) + OTP_RESEND_INTERVAL_MS - now;
  if (resendDelayMs > 0) {
    throw new AppError('code_resend_too_soon', `next request is allowed in ${resendDelayMs} ms`, {
      seconds: Math.ceil(resendDelayMs / SECOND_MS),
    });
  }
  if (requestTimes.length >= MAX_OTP_REQUESTS_PER_HOUR) {
    throw new AppError('code_hourly_limit', `${requestTimes.length} requests in the last hour`, {
      minutes: Math.ceil((Math.min(...requestTimes) + HOUR_MS - now) / MINUTE_MS),
    });
  }
}

export const requestCode: CallableHandler<'requestCode'> = async (context, { phone }) => {
  const reference = getPhoneCodeReference(context.firestore, phone);
  const now = context.getCurrentTime();
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  const salt = randomUUID();

  const earlierRequestTimes = await context.firestore.runTransaction(async transaction => {
    const stored = await findDocument<PhoneCode>(reference, transaction);
    if (stored && stored.lockedUntil > now) {
      throw createLockError(stored.lockedUntil - now);
    }
    const requestTimes = (stored?.requestTimes ?? []).filter(time => time > now - HOUR_MS);
    assertRequestAllowed(requestTimes, now);

    const phoneCode: PhoneCode = {
      code: { hash: hashCode(code, salt), salt, expiresAt: now + OTP_EXPIRY_MS },
      failureCount: stored?.failureCount ?? 0,
      lockedUntil: 0,
      requestTimes: [...requestTimes, now],
    };
    // Firestore's TTL policy removes the document at deleteAt.
    transaction.set(reference, { ...phoneCode, deleteAt: new Date(now + DAY_MS) });
    return requestTimes;
  });

  try {
    await context.smsSender.sendCode(phone, code);
  } catch (error) {
    // A code that was not sent must not be usable, nor start the resend interval.
    await reference.update({ code: null, requestTimes: earlierRequestTimes });
    throw error;
  }
};

/** Returns the refusal instead of throwing it, because a throw would roll back `failureCount`. */
function consumeCode(
  firestore: Firestore,
  phone: string,
  code: string,
  now: number,
): Promise<AppError | null> {
  const reference = getPhoneCodeReference(firestore, phone);
  return firestore.runTransaction(async transaction => {
    const stored = await findDocument<PhoneCode>(reference, transaction);
    if (stored && stored.lockedUntil > now) {
      return createLockError(stored.lockedUntil - now);
    }
    if (!stored?.code || stored.code.expiresAt <= now) {
      return new AppError('code_expired', 'phone has no unexpired code');
    }
    if (hashCode(code, stored.code.salt) === stored.code.hash) {
      transaction.update(reference, { code: null, failureCount: 0 });
      return null;
    }

    const failureCount = stored.failureCount + 1;
    if (failureCount >= MAX_OTP_FAILURE_COUNT) {
      transaction.update(reference, {
        code: null,
        failureCount: 0,
        lockedUntil: now + OTP_LOCK_MS,
      });
      return createLockError(OTP_LOCK_MS);
    }
    transaction.update(reference, { failureCount });
    return new AppError('code_incorrect', `code does not match, failureCount is ${failureCount}`, {
      count: MAX_OTP_FAILURE_COUNT - failureCount,
    });
  });
}

async function findOrCreateAccount(auth: Auth, phoneNumber: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ phoneNumber }]);
  return users[0] ?? auth.createUser({ phoneNumber });
}

export const verifyCode: CallableHandler<'verifyCode'> = async (context, { phone, code }) => {
  const refusal = await consumeCode(context.firestore, phone, code, context.getCurrentTime());
  if (refusal) {
    throw refusal;
  }
  const account = await findOrCreateAccount(context.auth, phone);
  if (account.disabled) {
    throw new AppError('account_blocked', `account ${account.uid} is disabled`);
  }
  // The token gets no role: a custom token's claims would survive a demotion.
  return { customToken: await context.auth.createCustomToken(account.uid) };
};
