import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { Shortcuts } from './Shortcuts';

/** The shortcuts on a student's and a teacher's Home. */
export function LearningShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const performanceRoute = useProfile().role === 'teacher' ? 'BatchPerformance' : 'Performance';
  return (
    <Shortcuts
      shortcuts={[
        {
          label: t('home.material'),
          icon: BookOpen,
          tone: 'info',
          onPress: () => navigate('Material'),
        },
        {
          label: t('home.assignments'),
          icon: NotebookPen,
          tone: 'flagged',
          onPress: () => navigate('Assignments'),
        },
        {
          label: t('home.performance'),
          icon: ChartLine,
          tone: 'success',
          onPress: () => navigate(performanceRoute),
        },
      ]}
    />
  );
}
