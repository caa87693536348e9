import { createContext, useContext, useId, useLayoutEffect } from 'react';
import type { LoadState } from '../hooks/loadState';

export type ErrorState = Extract<LoadState<unknown>, { status: 'error' }>;

/** `errorState` is null for a section without an error. Returns a function that unregisters. */
export type RegisterSection = (sectionId: string, errorState: ErrorState | null) => () => void;

export const SectionGroupContext = createContext<RegisterSection | null>(null);

/** Tells the enclosing SectionGroup, if there is one, whether `state` is an error. */
export function useSectionRegistration(state: LoadState<unknown>): void {
  const registerSection = useContext(SectionGroupContext);
  const sectionId = useId();
  const errorState = state.status === 'error' ? state : null;
  useLayoutEffect(
    () => registerSection?.(sectionId, errorState),
    [registerSection, sectionId, errorState],
  );
}
