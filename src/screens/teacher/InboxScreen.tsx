import type { RouteProp } from '@react-navigation/native';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillGroup, Screen, TabHeader } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import type { InboxSection, TabRoutes } from '../../navigation/types';
import { SubmissionInbox } from '../assignments/SubmissionInbox';
import { ChatThreadList } from '../chat/ChatThreadList';
import { DoubtInbox } from '../doubts/DoubtInbox';
import { NotificationBell } from '../notifications/NotificationBell';

const SECTIONS: InboxSection[] = ['doubts', 'submissions', 'chat'];

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const selectedSection = useRoute<RouteProp<TabRoutes, 'Inbox'>>().params?.section ?? 'doubts';

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Inbox')} actions={<NotificationBell />} />
          <PillGroup
            options={SECTIONS.map(value => ({ value, label: t(`home.inbox.${value}`) }))}
            value={selectedSection}
            onChange={section => navigate('Tabs', { screen: 'Inbox', params: { section } })}
          />
        </>
      }
    >
      {selectedSection === 'doubts' && <DoubtInbox />}
      {selectedSection === 'submissions' && <SubmissionInbox />}
      {selectedSection === 'chat' && <ChatThreadList />}
    </Screen>
  );
}
