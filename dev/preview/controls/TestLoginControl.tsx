import { useState, type ReactNode } from 'react';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';

export function TestLoginControl({ switchUser }: Pick<Window, 'switchUser'>): ReactNode {
  const [errorMessage, setErrorMessage] = useState('');

  function selectUser(userId: string | null): void {
    setErrorMessage('');
    switchUser(userId).catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <section>
      <h2>Test logins</h2>
      <div className="logins">
        {Object.values(TEST_LOGINS).map(({ id, name, role, email }) => (
          <button key={id} title={email} onClick={() => selectUser(id)}>
            {name} <small>{role}</small>
          </button>
        ))}
        <button onClick={() => selectUser(null)}>Sign out</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p>
        Or sign in as {TEST_LOGINS.asha.email} with the password “{TEST_PASSWORD}”, or with the
        phone number {TEST_LOGINS.asha.phone}.
      </p>
    </section>
  );
}
