import { hasErrorCode } from '@lamplight/domain';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Some queries read device storage, so the first try runs offline too.
        networkMode: 'offlineFirst',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && hasErrorCode(error, 'offline', 'timeout'),
      },
      // A command must fail now, not run unexpectedly after a later reconnect.
      mutations: { networkMode: 'always' },
    },
  });
}
