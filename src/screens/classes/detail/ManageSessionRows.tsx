import type { ClassSession, SeriesScope } from '@lamplight/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ListRow, RowGroup } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { confirmAction } from '../../../store/dialogStore';
import { showToast } from '../../../store/toastStore';

const SCOPES = [
  { scope: 'single', icon: Calendar },
  { scope: 'following', icon: Repeat },
] as const;

/** Edit and cancel. For a class of a series, each first asks which classes it applies to. */
export function ManageSessionRows({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { navigate } = useMainNavigation();
  const [command, setCommand] = useState<'edit' | 'cancel'>('edit');
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const sessionId = session.id;

  const cancelSessions = useAction(async (scope: SeriesScope) => {
    const isConfirmed = await confirmAction({
      title: t(`classes.cancel.${scope}.title`),
      message: t('classes.cancel.message', { batchName: session.batchName }),
      confirmLabel: t(`classes.cancel.${scope}.confirm`),
      cancelLabel: t('classes.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callFunction('cancelSessions', { sessionId, scope });
      showToast(t(`classes.cancel.${scope}.done`));
    }
  });
  const commands = {
    edit: (scope: SeriesScope) => navigate('EditClass', { sessionId, scope }),
    cancel: cancelSessions.run,
  };

  function startCommand(name: keyof typeof commands): void {
    if (session.seriesId === null) {
      commands[name]('single');
    } else {
      setCommand(name);
      setIsChoosingScope(true);
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Pencil}
          tone="neutral"
          title={t('classes.edit.title')}
          onPress={() => startCommand('edit')}
        />
        <ListRow
          icon={CalendarX}
          tone="error"
          title={t('classes.cancel.title')}
          titleColor="error"
          onPress={() => startCommand('cancel')}
        />
      </RowGroup>
      <ActionSheet
        isVisible={isChoosingScope}
        title={t(`classes.${command}.title`)}
        onClose={() => setIsChoosingScope(false)}
        actions={SCOPES.map(({ scope, icon }) => ({
          icon,
          title: t(`classes.scopes.${scope}`),
          onPress: () => commands[command](scope),
        }))}
      />
    </>
  );
}
