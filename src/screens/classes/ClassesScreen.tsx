import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, IconButton, ItemList, PillGroup, Screen, TabHeader } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePastSessions, useSessions } from '../../hooks/useSessions';
import { useProfile } from '../../hooks/useUserScope';
import { NotificationBell } from '../notifications/NotificationBell';
import { RecordingCard, THUMBNAIL_WIDTH } from './list/RecordingCard';
import { UpcomingList } from './list/UpcomingList';
import { SessionHero } from './SessionHero';
import { SessionListSkeleton } from './skeletons';

const SECTIONS = ['upcoming', 'live', 'recorded'] as const;

function RecordedList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemList
      {...usePastSessions(useProfile().batchIds)}
      skeleton={<SessionListSkeleton leadingWidth={THUMBNAIL_WIDTH} />}
      renderItem={session => <RecordingCard session={session} />}
      empty={{
        icon: Film,
        title: t('classes.recording.emptyTitle'),
        message: t('classes.recording.emptyMessage'),
      }}
    />
  );
}

export function ClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { role, batchIds } = useProfile();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('upcoming');
  const liveSessions = useSessions({ status: 'live' });
  const liveCount = getLoadedData(liveSessions.state)?.length ?? 0;
  const isTeacher = role === 'teacher';
  const openSchedule =
    isTeacher && batchIds.length > 0 ? () => navigate('ScheduleClass') : undefined;

  const sectionOptions = SECTIONS.map(value => {
    const label = t(`classes.sections.${value}`);
    return { value, label: value === 'live' && liveCount > 0 ? `${label} ${liveCount}` : label };
  });
  const headerActions = (
    <>
      {openSchedule && (
        <IconButton
          icon={Plus}
          tone="primary"
          accessibilityLabel={t('classes.schedule.title')}
          onPress={openSchedule}
        />
      )}
      <IconButton
        icon={CalendarCheck}
        accessibilityLabel={t('classes.attendance.title')}
        onPress={() => navigate(isTeacher ? 'BatchAttendance' : 'Attendance')}
      />
      <NotificationBell />
    </>
  );

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Classes')} actions={headerActions} />
          <PillGroup options={sectionOptions} value={section} onChange={setSection} />
        </>
      }
    >
      {section === 'upcoming' && <UpcomingList onSchedule={openSchedule} />}
      {section === 'live' && (
        <ItemList
          {...liveSessions}
          skeleton={<CardSkeleton />}
          renderItem={session => <SessionHero key={session.id} session={session} />}
          empty={{
            icon: Radio,
            title: t('classes.live.emptyTitle'),
            message: t('classes.live.emptyMessage'),
            action: { label: t('classes.live.seeUpcoming'), onPress: () => setSection('upcoming') },
          }}
        />
      )}
      {section === 'recorded' && <RecordedList />}
    </Screen>
  );
}
