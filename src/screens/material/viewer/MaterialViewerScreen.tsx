import { canEditAuthoredItem } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../../components';
import { AuthorMenu } from '../../../components/study/AuthorMenu';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { useServices } from '../../../hooks/useAppScope';
import { useReadFeedItems } from '../../../hooks/useFeedItems';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { materialSender } from '../../../store/outbox/studySenders';
import { MaterialBody } from './MaterialBody';
import { UnsentMaterials } from '../UnsentMaterials';
import { useMaterial } from '../useMaterial';

export function MaterialViewerScreen({
  navigation,
  route,
}: ScreenProps<'MaterialViewer'>): ReactNode {
  const { materialId } = route.params;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const profile = useProfile();
  const state = useMaterial(materialId);
  const unsentItems = useOutboxItems(materialSender, materialId);
  useReadFeedItems(materialId);

  return (
    <LoadedScreen title={t('material.title')} state={state}>
      {material => (
        <Screen
          hasGradient={false}
          header={
            <>
              <ScreenHeader
                title={material.title}
                subtitle={`${material.subject} · ${material.topic}`}
                actions={
                  canEditAuthoredItem(profile, material) && (
                    <AuthorMenu
                      title={material.title}
                      editLabel={t('material.editOrReplace')}
                      deleteMessage={t('material.deleteMessage')}
                      onEdit={() => navigation.navigate('EditMaterial', { materialId })}
                      deleteItem={() => callFunction('deleteMaterial', { materialId })}
                    />
                  )
                }
              />
              <UnsentMaterials items={unsentItems.slice(0, 1)} />
            </>
          }
        >
          <MaterialBody key={material.contentId} material={material} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
