import type { UserProfile } from '@lamplight/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeader,
  Sheet,
  StateView,
} from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useBatches } from '../../hooks/useBatches';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { useEnrolStudent, useUnenrolStudent } from './useEnrolment';

function EnrolButton({ student }: { student: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const { batches } = useServices();
  const enrolStudent = useEnrolStudent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { state, hasMore, loadMore } = usePagedSubscription(
    ['batchOptions'],
    batches.subscribeToAllBatches,
  );

  return (
    <>
      <Button
        variant={student.batchIds.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('admin.enrolment.enrolInBatch')}
        isLoading={enrolStudent.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('admin.enrolment.enrolInBatch')}
      >
        <RowGroup>
          <StateView
            isCompact
            state={mapLoadState(state, options =>
              options.filter(({ id }) => !student.batchIds.includes(id)),
            )}
            empty={{
              icon: GraduationCap,
              title: t('admin.enrolment.noOtherBatch'),
              message: t('admin.enrolment.createBatchHint'),
            }}
          >
            {options =>
              options.map(batch => (
                <ListRow
                  key={batch.id}
                  icon={GraduationCap}
                  title={batch.name}
                  subtitle={`${batch.courseTitle} · ${t('admin.batches.studentCount', { count: batch.studentCount })}`}
                  onPress={() => {
                    setIsSheetOpen(false);
                    enrolStudent.run({
                      batchId: batch.id,
                      batchName: batch.name,
                      studentId: student.id,
                      studentName: student.name,
                    });
                  }}
                />
              ))
            }
          </StateView>
        </RowGroup>
        {hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
      </Sheet>
    </>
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
      {isStudent && <EnrolButton student={person} />}
    </>
  );
}
