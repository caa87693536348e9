import { useEffect, useState, type ReactNode } from 'react';
import { SECOND_MS } from '@lamplight/domain';
import { fetchEmailLinks, type EmailLink } from '../../emailLinks';
import { address } from '../tab';

const LINK_LABELS = { VERIFY_EMAIL: 'Verify', PASSWORD_RESET: 'Reset the password of' };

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
      {link ? (
        <a href={link.oobLink} target="_blank" rel="noopener">
          {LINK_LABELS[link.requestType]} {link.email}
        </a>
      ) : (
        <p>No link is waiting.</p>
      )}
    </section>
  );
}
