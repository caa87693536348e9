import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { confirmAction } from '../../../store/dialogStore';

export function useReturnToClasses(): () => void {
  const navigation = useMainNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Classes' });
}

export function LeaveButton({
  fill,
  hasIcon = true,
}: {
  fill?: boolean;
  hasIcon?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      fill={fill}
      variant="dangerTint"
      icon={hasIcon ? LogOut : undefined}
      label={t('classes.live.leave')}
      onPress={useReturnToClasses()}
    />
  );
}

export function EndClassButton({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const endSession = useAction(() => callFunction('endSession', { sessionId }));

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('classes.host.endTitle'),
      message: t('classes.host.endMessage'),
      confirmLabel: t('classes.host.endConfirm'),
      cancelLabel: t('classes.host.keepTeaching'),
      isDestructive: true,
      isDark: true,
    });
    if (isConfirmed) {
      endSession.run();
    }
  }

  return (
    <Button
      fill
      variant="danger"
      label={t('classes.host.end')}
      isLoading={endSession.isPending}
      onPress={confirmEnd}
    />
  );
}
