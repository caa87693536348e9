import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ChoiceRow, Field, RowGroup, StateView } from '../../components';
import { useDirectory } from './useDirectory';

interface TeacherPickerProps {
  teacherIds: string[];
  error?: string;
  onChange: (teacherIds: string[]) => void;
}

export function TeacherPicker({ teacherIds, error, onChange }: TeacherPickerProps): ReactNode {
  const { t } = useTranslation();
  const { state, hasMore, loadMore } = useDirectory('teacher', '');

  function toggleTeacher(teacherId: string): void {
    onChange(
      teacherIds.includes(teacherId)
        ? teacherIds.filter(id => id !== teacherId)
        : [...teacherIds, teacherId],
    );
  }

  return (
    <Field label={t('admin.people.filters.teacher')} error={error}>
      <RowGroup>
        <StateView
          state={state}
          isCompact
          empty={{
            icon: UserRound,
            title: t('admin.batches.noTeacher'),
            message: t('admin.people.empty.message'),
          }}
        >
          {teachers =>
            teachers.map(({ id, name, description }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                leading={<Avatar name={name} />}
                title={name}
                subtitle={description}
                isSelected={teacherIds.includes(id)}
                onPress={() => toggleTeacher(id)}
              />
            ))
          }
        </StateView>
      </RowGroup>
      {hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
    </Field>
  );
}
