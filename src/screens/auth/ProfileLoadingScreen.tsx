import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSkeleton,
  RowSkeleton,
  Screen,
  ScrollContent,
  StateView,
  TabHeader,
} from '../../components';
import type { LoadState } from '../../hooks/loadState';
import { useSignOut } from '../../hooks/useSignOut';

/** Shown on a device's first sign-in, until the profile has arrived. */
export function ProfileLoadingScreen({ state }: { state: LoadState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasFailed = state.status === 'error' || state.status === 'offline';

  return (
    <Screen offlineMessage={t('auth.offline')} header={<TabHeader title={t('common.appName')} />}>
      <ScrollContent>
        <StateView
          state={hasFailed ? state : { status: 'loading' }}
          skeleton={
            <>
              <CardSkeleton />
              <RowSkeleton count={3} />
            </>
          }
        >
          {() => null}
        </StateView>
        {hasFailed && (
          <Button variant="text" label={t('auth.signOut.action')} onPress={signOut.run} />
        )}
      </ScrollContent>
    </Screen>
  );
}
