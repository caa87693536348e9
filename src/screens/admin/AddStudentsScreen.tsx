import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  ItemList,
  ListRow,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/types';
import { getEmptyDirectoryProps } from './emptyDirectory';
import { useDirectory, type DirectoryEntry } from './useDirectory';
import { useEnrolStudent } from './useEnrolment';

interface CandidateRowProps {
  person: DirectoryEntry;
  batchId: string;
  batchName: string;
}

function CandidateRow({ person, batchId, batchName }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { users } = useServices();
  const enrolStudent = useEnrolStudent();
  const isStudent = person.role === 'student';
  // A directory entry does not list the person's batches.
  const profileState = useSubscription(['person', person.id], () =>
    isStudent ? users.subscribeToProfile(person.id) : null,
  );
  const isEnrolled = getLoadedData(profileState)?.batchIds.includes(batchId) === true;

  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={person.description}
      trailing={isEnrolled && <Badge tone="success" label={t('admin.bulk.outcomes.enrolled')} />}
      action={
        isStudent &&
        !isEnrolled && (
          <Button
            variant="strong"
            isCompact
            label={t('admin.enrolment.enrol')}
            accessibilityLabel={t('admin.enrolment.enrolNamed', { studentName: person.name })}
            isLoading={enrolStudent.isPending}
            onPress={() =>
              enrolStudent.run({
                batchId,
                batchName,
                studentId: person.id,
                studentName: person.name,
              })
            }
          />
        )
      }
    />
  );
}

export function AddStudentsScreen({ navigation, route }: ScreenProps<'AddStudents'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { isSearching, ...page } = useDirectory('unenrolled', searchText);

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('admin.enrolment.addStudents')}
            subtitle={route.params.batchName}
          />
          <SearchField
            label={t('admin.people.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={
        <Button
          fill
          variant="secondary"
          icon={ClipboardPaste}
          label={t('admin.bulk.title')}
          onPress={() => navigation.navigate('BulkEnrolment', route.params)}
        />
      }
    >
      <ItemList
        {...page}
        header={!isSearching && <SectionHeader title={t('admin.people.filters.unenrolled')} />}
        empty={getEmptyDirectoryProps(t, 'unenrolled', isSearching)}
        renderItem={person => <CandidateRow key={person.id} person={person} {...route.params} />}
      />
    </Screen>
  );
}
