import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillGroup, Screen, ScrollContent, StateView } from '../../components';
import { PerformanceSkeleton } from '../../components/performance/skeletons';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { getFirstName } from '../home/getFirstName';
import { HomeHeader } from '../home/HomeHeader';
import { WardOverview } from './WardOverview';

export function ParentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { parentLinks } = useServices();
  const { id: parentId, wardIds } = useProfile();
  const linksState = useSubscription([parentId], () => parentLinks.subscribeToWardLinks(parentId));
  // The rules grant access by the profile's wardIds, which can arrive before or after the link.
  const links = (getLoadedData(linksState) ?? []).filter(link => wardIds.includes(link.studentId));

  const [selection, setSelection] = useState({ wardId: wardIds[0], wardCount: wardIds.length });
  // A ward who was added since the last selection comes into view.
  const wardId = wardIds.length > selection.wardCount ? wardIds.at(-1) : selection.wardId;
  const selectedLink = links.find(link => link.studentId === wardId) ?? links[0];

  return (
    <Screen
      header={
        <>
          <HomeHeader />
          {selectedLink && (
            <PillGroup
              options={links.map(link => ({
                value: link.studentId,
                label: getFirstName(link.studentName),
              }))}
              value={selectedLink.studentId}
              onChange={studentId => setSelection({ wardId: studentId, wardCount: wardIds.length })}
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
          state={mapLoadState(linksState, () => selectedLink)}
          skeleton={<PerformanceSkeleton />}
          empty={{
            icon: HeartHandshake,
            title: t('parents.home.noWardsTitle'),
            message: t('parents.home.noWardsMessage'),
            action: { label: t('parents.home.enterCode'), onPress: () => navigate('AddWard') },
          }}
        >
          {({ studentId, studentName }) => (
            <WardOverview key={studentId} studentId={studentId} name={getFirstName(studentName)} />
          )}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
