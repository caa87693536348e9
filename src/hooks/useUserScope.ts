import type { UserProfile } from '@lamplight/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ScopedFactory, UserScope } from '../store/userScope';

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  const scope = useContext(UserScopeContext);
  if (scope === null) {
    throw new Error('useUserScope requires a signed-in user');
  }
  return scope;
}

/** `createInstance` must be a module-level function: its identity selects the instance. */
export function useUserInstance<Instance>(createInstance: ScopedFactory<Instance>): Instance {
  return useUserScope().getInstance(createInstance);
}

export function useProfile(): UserProfile {
  const profile = useStore(useUserScope().profileStore, state => state.profile);
  if (profile === null) {
    throw new Error('useProfile requires a user who has completed profile setup');
  }
  return profile;
}
