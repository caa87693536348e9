import type { Batch, UserProfile } from '@lamplight/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup, SectionHeader, StateView } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useBatches } from '../../hooks/useBatches';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { showToast } from '../../store/toastStore';
import { BatchPickerButton } from './BatchPickerButton';
import { useEnrolStudent, useUnenrolStudent } from './useEnrolment';

function EnrolButton({ student }: { student: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const enrolStudent = useEnrolStudent();

  return (
    <BatchPickerButton
      label={t('admin.enrolment.enrolInBatch')}
      currentBatchIds={student.batchIds}
      isLoading={enrolStudent.isPending}
      onSelect={batch =>
        enrolStudent.run({
          batchId: batch.id,
          batchName: batch.name,
          studentId: student.id,
          studentName: student.name,
        })
      }
    />
  );
}

function AssignButton({ teacher }: { teacher: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const assignTeacher = useAction(async ({ id, courseId, name, teacherIds }: Batch) => {
    await callFunction('saveBatch', {
      batchId: id,
      courseId,
      name,
      teacherIds: [...teacherIds, teacher.id],
    });
    showToast(t('admin.person.batchAssigned', { name: teacher.name, batchName: name }));
  });

  return (
    <BatchPickerButton
      label={t('admin.person.assignBatch')}
      currentBatchIds={teacher.batchIds}
      isLoading={assignTeacher.isPending}
      onSelect={assignTeacher.run}
    />
  );
}

/** The batches of a student or a teacher. */
export function PersonBatches({ person }: { person: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const { push } = useMainNavigation();
  const state = useBatches(person.batchIds);
  const unenrolStudent = useUnenrolStudent();
  const isStudent = person.role === 'student';

  return (
    <>
      <SectionHeader title={t('admin.batches.title')} />
      <RowGroup>
        <StateView
          isCompact
          state={state}
          empty={{
            icon: GraduationCap,
            title: t('admin.people.filters.unenrolled'),
            message: t(
              isStudent ? 'admin.person.studentWithoutBatch' : 'admin.person.teacherWithoutBatch',
            ),
          }}
        >
          {batches =>
            batches.map(batch => (
              <ListRow
                key={batch.id}
                icon={GraduationCap}
                title={batch.name}
                subtitle={batch.courseTitle}
                onPress={() => push('Batch', { batchId: batch.id })}
                action={
                  isStudent && (
                    <IconButton
                      icon={UserMinus}
                      accessibilityLabel={t('admin.enrolment.removeFrom', {
                        batchName: batch.name,
                      })}
                      onPress={() =>
                        unenrolStudent.run({
                          batchId: batch.id,
                          batchName: batch.name,
                          studentId: person.id,
                          studentName: person.name,
                        })
                      }
                    />
                  )
                }
              />
            ))
          }
        </StateView>
      </RowGroup>
      {isStudent ? <EnrolButton student={person} /> : <AssignButton teacher={person} />}
    </>
  );
}
