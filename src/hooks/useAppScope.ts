import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/types';
import type { AppScope } from '../store/appScope';

export const AppScopeContext = createContext<AppScope | null>(null);

export function useAppScope(): AppScope {
  const scope = useContext(AppScopeContext);
  if (scope === null) {
    throw new Error('useAppScope requires an AppScopeContext ancestor');
  }
  return scope;
}

export function useServices(): Services {
  return useAppScope().services;
}

export function useIsOnline(): boolean {
  return useStore(useAppScope().connectionStore, state => state.isOnline);
}
