import { buildSearchTokens, type ContactDetails } from '@lamplight/domain';
import type { Stored } from '../common/documents';

export function buildContactDetails({
  name,
  role,
  phone,
  email,
}: Pick<ContactDetails, 'name' | 'role' | 'phone' | 'email'>): Stored<ContactDetails> {
  return { name, role, phone, email, searchTokens: buildSearchTokens({ name, phone, email }) };
}
