import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StateView } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';

const MAX_COUNTED_STUDENT_COUNT = 10;

export function UnenrolledStudentsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { people } = useServices();
  const state = useSubscription(['unenrolledStudents'], () =>
    people.subscribeToUnenrolledStudents(MAX_COUNTED_STUDENT_COUNT),
  );

  return (
    <StateView
      isCompact
      state={state}
      empty={{
        icon: UserCheck,
        title: t('admin.people.allEnrolled.title'),
        message: t('admin.people.allEnrolled.message'),
      }}
    >
      {students => (
        <ListRow
          icon={UserPlus}
          title={t(
            students.length < MAX_COUNTED_STUDENT_COUNT
              ? 'admin.home.unenrolled'
              : 'admin.home.unenrolledMany',
            { count: students.length },
          )}
          subtitle={t('admin.home.newest', { name: students[0]?.name })}
          onPress={() => navigate('Tabs', { screen: 'People' })}
        />
      )}
    </StateView>
  );
}
