import { useEffect, useState, type ReactNode } from 'react';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { createAppScope, type AppScope } from './store/appScope';

export function App({ services }: { services: Services }): ReactNode {
  const [scope, setScope] = useState<AppScope | null>(null);

  useEffect(() => {
    createAppScope(services).then(setScope);
  }, [services]);

  return (
    scope && (
      <AppProviders scope={scope}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    )
  );
}
