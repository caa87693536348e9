import type { StudentResult, Test } from '@lamplight/domain';
import { useQueryClient } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  ItemList,
  PillGroup,
  Row,
  SearchField,
  type EmptyStateProps,
} from '../../components';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useFetch } from '../../hooks/useFetch';
import { StudentRow } from './StudentRow';

const GROUPS = ['attempted', 'absent'] as const;
type Group = (typeof GROUPS)[number];

function selectGroup(results: StudentResult[], group: Group): StudentResult[] {
  return results.filter(({ attempt }) => (attempt === null) === (group === 'absent'));
}

export function StudentsTab({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const [group, setGroup] = useState<Group>('attempted');
  const [searchText, setSearchText] = useState('');

  const queryKey = ['testResults', test.id, test.keyVersion, test.rankedAt];
  const state = useFetch(queryKey, () => callFunction('listTestResults', { testId: test.id }));
  const refresh = useAction(() => queryClient.refetchQueries({ queryKey }, { throwOnError: true }));
  const allResults = getLoadedData(state)?.results;
  const phase = test.rankedAt === null ? 'live' : 'ranked';
  const searchTerm = searchText.trim().toLowerCase();

  function getGroupLabel(labelledGroup: Group): string {
    const label = t(`reports.students.${phase}.${labelledGroup}.label`);
    return allResults ? `${label} ${selectGroup(allResults, labelledGroup).length}` : label;
  }

  function getEmptyState(): EmptyStateProps {
    if (searchTerm !== '') {
      return {
        icon: SearchX,
        title: t('reports.students.noMatch.title'),
        message: t('reports.students.noMatch.message'),
      };
    }
    return {
      icon: group === 'absent' ? UserCheck : Users,
      title: t(`reports.students.${phase}.${group}.emptyTitle`),
      message: t(`reports.students.${phase}.${group}.emptyMessage`),
    };
  }

  const rows = mapLoadState(state, ({ results }) =>
    selectGroup(results, group)
      .filter(({ studentName }) => studentName.toLowerCase().includes(searchTerm))
      .map(result => ({ ...result, id: result.studentId })),
  );
  const header = (
    <Column gap="sm">
      <Row>
        <Column fill>
          <SearchField
            label={t('reports.students.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        {phase === 'live' && (
          <IconButton
            icon={RotateCw}
            shape="square"
            accessibilityLabel={t('reports.students.refresh')}
            isDisabled={refresh.isPending}
            onPress={refresh.run}
          />
        )}
      </Row>
      <PillGroup
        options={GROUPS.map(value => ({ value, label: getGroupLabel(value) }))}
        value={group}
        onChange={setGroup}
      />
    </Column>
  );

  return (
    <ItemList
      state={rows}
      header={header}
      empty={getEmptyState()}
      renderItem={result => <StudentRow test={test} result={result} />}
    />
  );
}
