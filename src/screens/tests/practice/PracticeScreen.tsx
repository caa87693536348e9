import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, ScrollContent, StateView } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { QuestionSkeleton } from '../common/QuestionSkeleton';
import { fetchPracticeItems, type PracticeItem } from './fetchPracticeItems';
import { PracticeQuestion } from './PracticeQuestion';
import { PracticeSummary } from './PracticeSummary';
import { usePracticeSession } from './usePracticeSession';

function Practice({ items }: { items: PracticeItem[] }): ReactNode {
  const session = usePracticeSession(items);
  return session.isFinished ? (
    <PracticeSummary session={session} />
  ) : (
    <PracticeQuestion session={session} />
  );
}

export function PracticeScreen({ route, navigation }: ScreenProps<'Practice'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const studentId = useProfile().id;
  // One read for each visit: a cached key may predate a regrade.
  const visitId = useId();
  const state = useFetch(
    ['practice', visitId, route.params],
    () => fetchPracticeItems(services, { ...route.params, studentId }),
    { staleTime: Infinity },
  );

  return (
    <StateView
      state={state}
      skeleton={<QuestionSkeleton />}
      empty={{
        icon: PartyPopper,
        tone: 'success',
        title: t('tests.practice.emptyTitle'),
        message: t('tests.practice.emptyMessage'),
        action: { label: t('common.done'), onPress: navigation.goBack },
      }}
      wrapPlaceholder={placeholder => (
        <Screen hasGradient={false} header={<ScreenHeader title={t('tests.practice.title')} />}>
          <ScrollContent>{placeholder}</ScrollContent>
        </Screen>
      )}
    >
      {items => <Practice items={items} />}
    </StateView>
  );
}
