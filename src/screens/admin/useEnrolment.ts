import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

interface EnrolmentTarget {
  batchId: string;
  batchName: string;
  studentId: string;
  studentName: string;
}

export function useEnrolStudent(): Action<EnrolmentTarget> {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  return useAction(async ({ batchId, studentId, ...names }) => {
    await callFunction('enrolStudent', { batchId, studentId });
    showToast(t('admin.enrolment.enrolled', names));
  });
}

export function useUnenrolStudent(): Action<EnrolmentTarget> {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  return useAction(async ({ batchId, studentId, ...names }) => {
    const isConfirmed = await confirmAction({
      title: t('admin.enrolment.removeTitle', names),
      message: t('admin.enrolment.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callFunction('unenrolStudent', { batchId, studentId });
      showToast(t('admin.enrolment.removed', names));
    }
  });
}
