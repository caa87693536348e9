import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../components';
import { useIsOnline } from '../../../hooks/useAppScope';

export function SaveStatus({ unsyncedCount: count }: { unsyncedCount: number }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (count === 0) {
    return <IconLabel icon={CloudCheck} color="success" label={t('tests.save.saved')} />;
  }
  // The count grows on a link that is connected but carries nothing, which shows the student that.
  return isOnline ? (
    <IconLabel icon={CloudUpload} label={t('tests.save.saving', { count })} />
  ) : (
    <IconLabel icon={CloudOff} color="accent" label={t('tests.save.waiting', { count })} />
  );
}
