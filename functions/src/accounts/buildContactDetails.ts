import { buildSearchTokens, type ContactDetails } from '@lamplight/domain';
import type { Stored } from '../common/documents';

export function buildContactDetails({
  name,
  role,
  phone,
  email,
}: Pick<ContactDetails, 'name' | 'role' | 'phone' | 'email'>): Stored<ContactDetails> {
  const tokens = buildSearchTokens({ name, phone, email });
  return {
    name,
    role,
    phone,
    email,
    namesByToken: Object.fromEntries(tokens.map(token => [token, name])),
  };
}
