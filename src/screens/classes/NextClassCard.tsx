import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, StateView } from '../../components';
import { SessionHero } from './SessionHero';
import { useNextSessions } from './useNextSessions';

export function NextClassCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      isCompact
      state={useNextSessions(1)}
      skeleton={<CardSkeleton />}
      empty={{
        icon: CalendarDays,
        title: t('classes.upcoming.emptyTitle'),
        message: t('classes.upcoming.emptyStudent'),
      }}
    >
      {sessions => sessions.map(session => <SessionHero key={session.id} session={session} />)}
    </StateView>
  );
}
