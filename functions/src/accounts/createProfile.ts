import { AppError } from '@lamplight/domain';
import type { CallableHandler } from '../common/types';
import { buildContactDetails } from './buildContactDetails';
import { buildProfile } from './buildProfile';

/** Leaves an existing profile unchanged, so that a second call cannot change a role. */
export const createProfile: CallableHandler<'createProfile'> = async (context, request) => {
  const { firestore, auth, identity } = context;
  const { role, name, language } = request;

  // An ID token stays valid for up to an hour after its account is disabled or deleted.
  const [account] = (await auth.getUsers([{ uid: identity.uid }])).users;
  if (!account || account.disabled) {
    throw new AppError('account_blocked', `account ${identity.uid} is disabled or deleted`);
  }

  const profileReference = firestore.doc(`users/${identity.uid}`);
  await firestore.runTransaction(async transaction => {
    if ((await transaction.get(profileReference)).exists) {
      return;
    }
    // Admins find, enrol and promote people by the address that the directory lists.
    if (account.email && !account.emailVerified) {
      throw new AppError('email_not_verified', `account ${identity.uid} has an unverified email`);
    }
    const examTarget = role === 'student' ? request.examTarget : null;
    transaction.set(
      profileReference,
      buildProfile({ role, name, examTarget, language, createdAt: context.getCurrentTime() }),
    );
    transaction.set(
      firestore.doc(`contactDetails/${identity.uid}`),
      buildContactDetails({
        name,
        role,
        phone: account.phoneNumber ?? null,
        email: account.email ?? null,
      }),
    );
  });
};
