import { MAX_ANNOUNCEMENT_BATCH_COUNT } from '@lamplight/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSkeleton, Screen, ScreenHeader, ScrollContent, StateView } from '../../components';
import { LoadedScreen } from '../../components/screen/LoadedScreen';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { AnnouncementForm } from './AnnouncementForm';
import { useAnnouncement } from './useAnnouncements';

/** The categories, the title, the text and the batches. */
const FIELD_HEIGHTS = [80, 52, 104, 160];

export function NewAnnouncementScreen(): ReactNode {
  const { t } = useTranslation();
  const { batches } = useServices();
  const { role, batchIds } = useProfile();
  const isAdmin = role === 'admin';
  // The key omits batchIds: a reload would unmount the form and lose its text.
  const state = useSubscription([role], () =>
    isAdmin
      ? batches.subscribeToAllBatches(MAX_ANNOUNCEMENT_BATCH_COUNT)
      : batches.subscribeToBatches(batchIds),
  );

  return (
    <StateView
      state={state}
      skeleton={<FormSkeleton fieldHeights={FIELD_HEIGHTS} />}
      empty={{
        icon: GraduationCap,
        title: t('announcements.form.noBatches.title'),
        message: t(`announcements.form.noBatches.${isAdmin ? 'admin' : 'teacher'}`),
      }}
      wrapPlaceholder={placeholder => (
        <Screen header={<ScreenHeader title={t('announcements.new')} />}>
          <ScrollContent>{placeholder}</ScrollContent>
        </Screen>
      )}
    >
      {choices => <AnnouncementForm batches={choices} />}
    </StateView>
  );
}

export function EditAnnouncementScreen({ route }: ScreenProps<'EditAnnouncement'>): ReactNode {
  const { t } = useTranslation();
  // Live, because saving an announcement that an admin has deleted would post it again.
  const state = useAnnouncement(route.params.announcementId);
  return (
    <LoadedScreen title={t('announcements.edit')} state={state}>
      {announcement => <AnnouncementForm announcement={announcement} />}
    </LoadedScreen>
  );
}
