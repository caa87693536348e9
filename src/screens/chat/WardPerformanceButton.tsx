import type { ChatThread } from '@lamplight/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';

/** Opens the scores and attendance that the chat is about. With several wards it asks whose. */
export function WardPerformanceButton({ thread }: { thread: ChatThread }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const [isChoosingWard, setIsChoosingWard] = useState(false);
  const title = t('chat.wardPerformance');
  const actions = thread.wardIds.map((studentId, index) => ({
    icon: ChartLine,
    title: thread.wardNames[index] ?? '',
    onPress: () => navigate('Performance', { studentId }),
  }));
  const [firstAction] = actions;

  return (
    firstAction && (
      <>
        <IconButton
          icon={ChartLine}
          accessibilityLabel={title}
          onPress={actions.length > 1 ? () => setIsChoosingWard(true) : firstAction.onPress}
        />
        <ActionSheet
          isVisible={isChoosingWard}
          title={title}
          actions={actions}
          onClose={() => setIsChoosingWard(false)}
        />
      </>
    )
  );
}
