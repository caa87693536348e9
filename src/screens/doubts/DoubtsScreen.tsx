import { DOUBT_STATUSES, type DoubtStatus } from '@lamplight/domain';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  ItemList,
  PillGroup,
  Screen,
  TabHeader,
  Text,
} from '../../components';
import { UnsentCard } from '../../components/attachments/UnsentItem';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useOutboxItems } from '../../hooks/useOutbox';
import { doubtSender } from '../../store/outbox/studySenders';
import { NotificationBell } from '../notifications/NotificationBell';
import { DoubtCard, DoubtCardSkeleton } from './DoubtCard';
import { getDoubtSummary } from './doubtText';
import { FailedReplies } from './FailedReplies';
import { useStudentDoubts } from './useStudentDoubts';

function AskCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="feature">
      <Column gap="none">
        <Text variant="heading" color="onFeature">
          {t('doubts.prompt.title')}
        </Text>
        <Text variant="bodySmall" color="onFeatureSecondary">
          {t('doubts.prompt.message')}
        </Text>
      </Column>
      <Button icon={Camera} label={t('doubts.ask')} onPress={onPress} />
    </Card>
  );
}

export function DoubtsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const [status, setStatus] = useState<DoubtStatus>('open');
  const unsentItems = useOutboxItems(doubtSender);
  const pages = {
    open: useStudentDoubts('open'),
    answered: useStudentDoubts('answered'),
    closed: useStudentDoubts('closed'),
  };

  // Firestore reports a doubt before the server has accepted it.
  const state = mapLoadState(pages[status].state, doubts =>
    doubts.filter(doubt => !unsentItems.some(item => item.id === doubt.id)),
  );
  const getCount = (name: DoubtStatus): number => getLoadedData(pages[name].state)?.length ?? 0;
  const emptyName = DOUBT_STATUSES.some(name => getCount(name) > 0) ? status : 'none';
  const hasEmptyState = getLoadedData(state)?.length === 0 && unsentItems.length === 0;

  function askDoubt(): void {
    setStatus('open');
    navigate('NewDoubt');
  }

  function getPillLabel(name: DoubtStatus): string {
    const label = t(`doubts.statuses.${name}`);
    return name === 'closed' || getCount(name) === 0
      ? label
      : `${label} ${getCount(name)}${pages[name].hasMore ? '+' : ''}`;
  }

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Doubts')} actions={<NotificationBell />} />
          <PillGroup
            options={DOUBT_STATUSES.map(value => ({ value, label: getPillLabel(value) }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    >
      <ItemList
        key={status}
        {...pages[status]}
        state={state}
        header={
          <>
            {!hasEmptyState && <AskCard onPress={askDoubt} />}
            <FailedReplies />
            {unsentItems.map(item => (
              <UnsentCard
                key={item.id}
                item={item}
                title={getDoubtSummary(t, item.payload)}
                subtitle={t(`doubts.subjects.${item.payload.subject}`)}
              />
            ))}
          </>
        }
        empty={
          unsentItems.length > 0
            ? null
            : {
                icon: Camera,
                title: t(`doubts.empty.${emptyName}.title`),
                message: t(`doubts.empty.${emptyName}.message`),
                action: { label: t('doubts.ask'), icon: Plus, onPress: askDoubt },
              }
        }
        skeleton={<DoubtCardSkeleton />}
        renderItem={doubt => <DoubtCard doubt={doubt} />}
      />
    </Screen>
  );
}
