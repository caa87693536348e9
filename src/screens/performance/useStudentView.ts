import type { Enrolment } from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { getFirstName } from '../home/getFirstName';

export interface StudentView {
  /** False when a parent or a teacher is looking. */
  isOwn: boolean;
  /** "You", or the student's first name. */
  lineLabel: string;
  openResult: (testId: string) => void;
}

/** What differs between a student's own view of their performance and someone else's. */
export function useStudentView({
  studentId,
  studentName,
}: Pick<Enrolment, 'studentId' | 'studentName'>): StudentView {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const isOwn = useProfile().id === studentId;
  return {
    isOwn,
    lineLabel: isOwn ? t('performance.you') : getFirstName(studentName),
    openResult: testId => navigate('Result', { testId, studentId }),
  };
}
