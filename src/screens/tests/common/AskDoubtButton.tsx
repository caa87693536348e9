import type { Question, Test } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useProfile } from '../../../hooks/useUserScope';

interface AskDoubtButtonProps {
  test: Pick<Test, 'batchId' | 'title'>;
  question: Question;
}

/** Renders only for a student who is still in the test's batch. */
export function AskDoubtButton({ test, question }: AskDoubtButtonProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { role, batchIds } = useProfile();
  const { batchId, title: testTitle } = test;
  const { text, options, imageUrl, subject } = question;

  if (role !== 'student' || !batchIds.includes(batchId)) {
    return null;
  }
  return (
    <Button
      label={t('tests.review.askDoubt')}
      variant="secondary"
      fill
      onPress={() =>
        navigate('NewDoubt', { question: { batchId, testTitle, text, options, imageUrl, subject } })
      }
    />
  );
}
