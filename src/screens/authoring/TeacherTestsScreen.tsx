import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSkeleton,
  ItemList,
  PillGroup,
  Screen,
  TabHeader,
  Text,
} from '../../components';
import { DraftRow, ResultRow, ScheduledTestCard } from './list/testCards';
import {
  TEST_GROUPS,
  useTeacherTests,
  type TestFilter,
  type TestListItem,
} from './list/useTeacherTests';
import { useNewTest } from './useNewTest';

export function TeacherTestsScreen(): ReactNode {
  const { t } = useTranslation();
  const startNewTest = useNewTest();
  const [filter, setFilter] = useState<TestFilter>('all');
  const { counts, ...page } = useTeacherTests(filter);

  function renderItem(item: TestListItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <Text variant="label" color="textSecondary" role="heading">
            {t(`authoring.list.filters.${item.group}`)}
          </Text>
        );
      case 'draft':
        return <DraftRow draft={item.draft} />;
      case 'results':
        return <ResultRow test={item.test} />;
      default:
        return <ScheduledTestCard test={item.test} isOpen={item.type === 'open'} />;
    }
  }

  const groupFilters = TEST_GROUPS.map(group => ({
    value: group,
    label: `${t(`authoring.list.filters.${group}`)} ${counts[group] || ''}`.trim(),
  }));

  return (
    <Screen
      offlineMessage={t('authoring.save.offlineBanner')}
      header={
        <>
          <TabHeader
            title={t('common.tabs.Tests')}
            actions={
              <Button
                variant="strong"
                isCompact
                icon={Plus}
                label={t('authoring.newTest')}
                onPress={startNewTest}
              />
            }
          />
          <PillGroup<TestFilter>
            options={[{ value: 'all', label: t('common.all') }, ...groupFilters]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ItemList
        key={filter}
        {...page}
        renderItem={renderItem}
        getItemType={item => item.type}
        skeleton={<CardSkeleton count={3} />}
        empty={{
          icon: ClipboardList,
          title: t(`authoring.list.empty.${filter}.title`),
          message: t(`authoring.list.empty.${filter}.message`),
          action: { label: t('authoring.list.create'), icon: Plus, onPress: startNewTest },
        }}
      />
    </Screen>
  );
}
