import { getOrigin, PROJECT_ID, type StackAddress } from './addresses';

/** A link that the Auth emulator keeps in place of sending an email. */
export interface EmailLink {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  oobLink: string;
}

/** Returns the links that have not been used, oldest first. */
export async function fetchEmailLinks(address: StackAddress): Promise<EmailLink[]> {
  const url = `${getOrigin(address, 'auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = (await (await fetch(url)).json()) as { oobCodes: EmailLink[] };
  return oobCodes;
}
