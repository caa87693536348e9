import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { ThemeProvider } from '../../../theme';
import { SessionLoader } from '../SessionLoader';
import { ActiveClass } from './ActiveClass';
import { ClosedClass, WaitingRoom } from './InactiveClass';

const VIEW_BY_STATUS = {
  scheduled: WaitingRoom,
  live: ActiveClass,
  ended: ClosedClass,
  recorded: ClosedClass,
  cancelled: ClosedClass,
};

export function LiveClassScreen({ route }: ScreenProps<'LiveClass'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider colorScheme="dark">
      <SessionLoader sessionId={route.params.sessionId} title={t('classes.live.title')}>
        {session => {
          const StatusView = VIEW_BY_STATUS[session.status];
          return <StatusView key={session.id} session={session} />;
        }}
      </SessionLoader>
    </ThemeProvider>
  );
}
