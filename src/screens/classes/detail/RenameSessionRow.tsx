import type { ClassSession } from '@lamplight/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useCanManageSession } from './useCanManageSession';

/** Shows to the class's teacher once its attendance is stored. */
export function RenameSessionRow({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const canManage = useCanManageSession(session);
  return (
    canManage &&
    session.turnout !== null && (
      <ListRow
        icon={Pencil}
        tone="neutral"
        title={t('classes.rename.title')}
        onPress={() => navigate('RenameClass', { sessionId: session.id, title: session.title })}
      />
    )
  );
}
