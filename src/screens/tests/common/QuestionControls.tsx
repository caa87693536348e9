import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ProgressBar } from '../../../components';

interface AnswerProgressProps {
  answeredCount: number;
  questionCount: number;
}

export function AnswerProgress({ answeredCount, questionCount }: AnswerProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressBar
      fraction={answeredCount / questionCount}
      accessibilityLabel={t('tests.answeredCount', { answeredCount, questionCount })}
    />
  );
}

interface PreviousButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function PreviousButton(props: PreviousButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      {...props}
      icon={ChevronLeft}
      shape="square"
      accessibilityLabel={t('common.previous')}
    />
  );
}
