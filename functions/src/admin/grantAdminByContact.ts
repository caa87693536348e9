import { AppError, emailSchema, normalizePhone, type ContactDetails } from '@lamplight/domain';
import { listDocuments } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { changeRole } from './setRole';

/** Makes the user with this phone number or email an admin, and returns their name. */
export async function grantAdminByContact(
  dependencies: Pick<Dependencies, 'firestore' | 'auth'>,
  contact: string,
): Promise<string> {
  const phone = normalizePhone(contact);
  const email = emailSchema.safeParse(contact).data;
  if (!phone && !email) {
    throw new AppError(
      'invalid_request',
      `contact must be a phone number or an email, received "${contact}"`,
    );
  }
  const [person] = await listDocuments<ContactDetails>(
    dependencies.firestore
      .collection('contactDetails')
      .where(phone ? 'phone' : 'email', '==', phone ?? email)
      .limit(1),
  );
  if (!person) {
    throw new AppError(
      'not_found',
      `no profile has contact ${phone ?? email}; sign up and complete profile setup first`,
    );
  }
  await changeRole(dependencies, person.id, 'admin');
  return person.name;
}
