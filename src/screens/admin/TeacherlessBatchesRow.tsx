import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';

const MAX_COUNTED_BATCH_COUNT = 5;

/** Renders nothing while every batch with students has a teacher. */
export function TeacherlessBatchesRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { batches } = useServices();
  const state = useSubscription(['teacherlessBatches'], () =>
    batches.subscribeToTeacherlessBatches(MAX_COUNTED_BATCH_COUNT),
  );
  const count = getLoadedData(state)?.length ?? 0;

  return (
    count > 0 && (
      <ListRow
        icon={GraduationCap}
        tone="error"
        title={t(
          count < MAX_COUNTED_BATCH_COUNT ? 'admin.home.teacherless' : 'admin.home.teacherlessMany',
          { count },
        )}
        subtitle={t('admin.home.teacherlessHint')}
        onPress={() => navigate('Tabs', { screen: 'Batches' })}
      />
    )
  );
}
