import { useEffect, useState, type ReactNode } from 'react';
import { SECOND_MS } from '@lamplight/domain';
import { fetchEmailLinks, type EmailLink } from '../../emailLinks';
import { TEST_PASSWORD } from '../../testLogins';
import { address } from '../tab';

function EmailAnchor({ requestType, email, oobLink }: EmailLink): ReactNode {
  const isReset = requestType === 'PASSWORD_RESET';
  // The Auth emulator has no reset form. It takes the new password as a query parameter.
  const url = isReset ? `${oobLink}&newPassword=${TEST_PASSWORD}` : oobLink;
  return (
    <a href={url} target="_blank" rel="noopener">
      {isReset ? `Reset the password of ${email} to “${TEST_PASSWORD}”` : `Verify ${email}`}
    </a>
  );
}

export function LastEmailControl(): ReactNode {
  const [link, setLink] = useState<EmailLink>();

  useEffect(() => {
    const timer = setInterval(
      () =>
        fetchEmailLinks(address).then(
          links => setLink(links.at(-1)),
          () => setLink(undefined),
        ),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Last email</h2>
      {link ? <EmailAnchor {...link} /> : <p>No link is waiting.</p>}
    </section>
  );
}
