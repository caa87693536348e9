import { useEffect, useState, type ReactNode } from 'react';
import { formatPhone, SECOND_MS } from '@lamplight/domain';
import { fetchLastSms, type SmsMessage } from '../../fakes/sms/client';
import { address } from '../tab';

export function LastSmsControl(): ReactNode {
  const [message, setMessage] = useState<SmsMessage | null>(null);

  useEffect(() => {
    const timer = setInterval(
      () => fetchLastSms(address).then(setMessage, () => setMessage(null)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Last SMS code</h2>
      {message ? (
        <p>
          <output>{message.code}</output> to {formatPhone(message.phone)}
        </p>
      ) : (
        <p>No code has been sent.</p>
      )}
    </section>
  );
}
