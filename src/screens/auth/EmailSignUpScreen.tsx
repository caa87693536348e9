import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useAppScope';
import { CredentialsForm } from './CredentialsForm';

export function EmailSignUpScreen(): ReactNode {
  const { auth } = useServices();
  return <CredentialsForm purpose="signUp" onSubmit={auth.signUpWithEmail} />;
}
