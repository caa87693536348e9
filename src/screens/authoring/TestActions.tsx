import type { Test } from '@lamplight/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, Sheet, type SheetAction } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { CopySheet } from './actions/CopySheet';
import { ExtendForm } from './actions/ExtendForm';

/** The menu in a report's header, until the test is ranked. */
export function TestActions({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { callFunction } = useServices();
  const isAuthor = useProfile().id === test.authorId;
  const isUnclosed = test.status === 'published';
  const [openSheet, setOpenSheet] = useState<'menu' | 'extend' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const withdraw = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('authoring.actions.withdrawTitle'),
      message: t('authoring.actions.withdrawMessage'),
      confirmLabel: t('authoring.actions.withdrawConfirm'),
    });
    if (isConfirmed) {
      const { draft } = await callFunction('withdrawTest', { testId: test.id });
      navigation.replace('TestEditor', { draftId: draft.id });
      showToast(t('authoring.actions.withdrawn'));
    }
  });

  const actions: (SheetAction | false)[] = [
    isUnclosed && {
      title: t('authoring.actions.extend'),
      icon: CalendarClock,
      onPress: () => setOpenSheet('extend'),
    },
    {
      title: t('authoring.actions.copy'),
      icon: Copy,
      tone: 'info',
      onPress: () => setOpenSheet('copy'),
    },
    isUnclosed &&
      isAuthor && {
        title: t('authoring.actions.withdraw'),
        subtitle: t('authoring.actions.withdrawHint'),
        icon: Undo2,
        tone: 'flagged',
        onPress: withdraw.run,
      },
  ];

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        accessibilityLabel={t('common.moreActions')}
        isDisabled={withdraw.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={test.title}
        actions={actions.filter(action => action !== false)}
      />
      <Sheet
        isVisible={openSheet === 'extend'}
        onClose={closeSheet}
        title={t('authoring.actions.extend')}
      >
        <ExtendForm test={test} onDone={closeSheet} />
      </Sheet>
      <CopySheet test={test} isVisible={openSheet === 'copy'} onClose={closeSheet} />
    </>
  );
}
