import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillGroup, Screen, ScrollContent, SectionGroup, StateView } from '../../components';
import { PerformanceSkeleton } from '../../components/performance/skeletons';
import { getLoadedData } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { getFirstName } from '../home/getFirstName';
import { HomeHeader } from '../home/HomeHeader';
import { useWardSelection } from './useWardSelection';
import { WardOverview } from './WardOverview';

export function ParentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { links, selectedLinkState, selectWard } = useWardSelection();
  const selectedLink = getLoadedData(selectedLinkState);

  /** The first name, unless another ward shares it. */
  function getWardName(fullName: string): string {
    const firstName = getFirstName(fullName);
    const namesakes = links.filter(link => getFirstName(link.studentName) === firstName);
    return namesakes.length > 1 ? fullName : firstName;
  }

  return (
    <Screen
      header={
        <>
          <HomeHeader />
          {selectedLink && (
            <PillGroup
              options={links.map(link => ({
                value: link.studentId,
                label: getWardName(link.studentName),
              }))}
              value={selectedLink.studentId}
              onChange={selectWard}
            >
              <Pill
                role="button"
                icon={Plus}
                label={t('parents.home.addChild')}
                onPress={() => navigate('AddWard')}
              />
            </PillGroup>
          )}
        </>
      }
    >
      <ScrollContent>
        <StateView
          state={selectedLinkState}
          skeleton={<PerformanceSkeleton />}
          empty={{
            icon: HeartHandshake,
            title: t('parents.home.noWardsTitle'),
            message: t('parents.home.noWardsMessage'),
            action: { label: t('parents.home.enterCode'), onPress: () => navigate('AddWard') },
          }}
        >
          {({ studentId, studentName }) => (
            <SectionGroup key={studentId}>
              <WardOverview studentId={studentId} name={getWardName(studentName)} />
            </SectionGroup>
          )}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
