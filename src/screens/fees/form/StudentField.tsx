import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Field,
  FieldButton,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
  StateView,
} from '../../../components';
import { mapLoadState } from '../../../hooks/loadState';
import { getEmptyDirectoryProps } from '../../admin/emptyDirectory';
import { useDirectory } from '../../admin/useDirectory';
import type { RecipientFieldProps } from './useRecipient';

function StudentSearch({ onSelect }: { onSelect: (studentId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { state, isSearching, hasMore, loadMore } = useDirectory('student', searchText);

  return (
    <>
      <SearchField
        label={t('admin.people.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <RowGroup>
        <StateView
          isCompact
          state={mapLoadState(state, people => people.filter(({ role }) => role === 'student'))}
          empty={getEmptyDirectoryProps(t, 'student', isSearching)}
        >
          {students =>
            students.map(({ id, name, description }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={description}
                onPress={() => onSelect(id)}
              />
            ))
          }
        </StateView>
      </RowGroup>
      {hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
    </>
  );
}

interface StudentFieldProps extends Omit<RecipientFieldProps, 'recipientId'> {
  studentName: string | undefined;
}

export function StudentField({ studentName, error, onChange }: StudentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fees.form.student');
  const prompt = t('fees.form.chooseStudent');

  return (
    <Field label={label} error={error}>
      <FieldButton
        label={label}
        valueText={studentName ?? prompt}
        isPlaceholder={studentName === undefined}
        hasError={Boolean(error)}
        icon={Search}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={prompt}>
        <StudentSearch
          onSelect={studentId => {
            setIsOpen(false);
            onChange(studentId);
          }}
        />
      </Sheet>
    </Field>
  );
}
