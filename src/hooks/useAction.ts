import { AppError } from '@lamplight/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';
import { showToast } from '../store/toastStore';
import { useAppScope } from './useAppScope';

export interface Action<Input> {
  /** Ignored while a run is pending, so a double tap acts once. */
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

interface ActionOptions {
  /** `inline`: the caller renders `error`. The default shows it as a toast. */
  errorDisplay?: 'toast' | 'inline';
  /** The default fails at once with `offline` when there is no connection. */
  worksOffline?: boolean;
}

/** Runs a user's command, such as a callable followed by navigation, and reports its failure. */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  { errorDisplay = 'toast', worksOffline = false }: ActionOptions = {},
): Action<Input> {
  const { t } = useTranslation();
  const { connectionStore } = useAppScope();
  const isRunningRef = useRef(false);

  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(input: Input) {
      if (!worksOffline && !connectionStore.getState().isOnline) {
        throw new AppError('offline', 'the action requires a connection');
      }
      await performAction(input);
    },
    onError(actionError) {
      if (errorDisplay === 'toast') {
        showToast(translateError(t, actionError), 'error');
      }
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(input);
    }
  }
  return { run, isPending, error, reset };
}
