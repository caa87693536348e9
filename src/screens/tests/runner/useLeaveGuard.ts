import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { closeDialog, confirmAction } from '../../../store/dialogStore';

/** Asks before the student leaves a running test. */
export function useLeaveGuard(hasSections: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(true, async ({ data }) => {
    const canLeave = await confirmAction({
      title: t('tests.leave.title'),
      message: t(hasSections ? 'tests.leave.sectionMessage' : 'tests.leave.message'),
      confirmLabel: t('tests.leave.confirm'),
      cancelLabel: t('tests.leave.cancel'),
    });
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  // The time can run out while the question is open.
  useEffect(() => () => closeDialog(false), []);
}
