import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';

/** Renders nothing once the institute has a batch. */
export function FirstBatchNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { batches } = useServices();
  const state = useSubscription(['firstBatch'], () => batches.subscribeToAllBatches(1));

  return (
    getLoadedData(state)?.length === 0 && (
      <Notice
        title={t('admin.home.firstBatch.title')}
        message={t('admin.home.firstBatch.message')}
        action={{
          label: t('admin.home.firstBatch.action'),
          onPress: () => navigate('BatchEditor'),
        }}
      />
    )
  );
}
