import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StateView } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useServerTimeAt } from '../../hooks/useScheduledServerTime';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { useDraftList } from './useDrafts';
import { useNewTest } from './useNewTest';

const MAX_TEST_ROW_COUNT = 2;

/** Teacher Home's rows: the latest draft, and the tests that close next. */
export function TeacherTestRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatInlineDateTime } = useFormatters();
  const { tests } = useServices();
  const { batchIds } = useProfile();
  const startNewTest = useNewTest();
  const draft = getLoadedData(useDraftList(1).state)?.[0];
  const testsState = useSubscription(['unclosedTests', batchIds], () =>
    tests.subscribeToUnclosedTests(batchIds, MAX_TEST_ROW_COUNT),
  );
  const currentTime = useServerTimeAt(getLoadedData(testsState)?.map(test => test.opensAt) ?? []);

  return (
    <>
      {draft && (
        <ListRow
          icon={FilePen}
          title={draft.content.title.trim() || t('authoring.untitled')}
          subtitle={`${t('authoring.draft')} · ${t('authoring.questionCount', { count: draft.content.questions.length })}`}
          onPress={() => navigate('TestEditor', { draftId: draft.id })}
        />
      )}
      <StateView
        state={testsState}
        isCompact
        empty={{
          icon: ClipboardList,
          title: t('authoring.home.emptyTitle'),
          message: t('authoring.home.emptyMessage'),
          action: { label: t('authoring.newTest'), onPress: startNewTest },
        }}
      >
        {unclosedTests =>
          unclosedTests.map(test => {
            const isOpen = currentTime >= test.opensAt;
            const time = formatInlineDateTime(isOpen ? test.closesAt : test.opensAt);
            return (
              <ListRow
                key={test.id}
                icon={ClipboardList}
                tone={isOpen ? 'success' : 'info'}
                title={test.title}
                subtitle={`${test.batchName} · ${t(isOpen ? 'authoring.closesAt' : 'authoring.opensAt', { time })}`}
                onPress={() => navigate('TestReport', { testId: test.id })}
              />
            );
          })
        }
      </StateView>
    </>
  );
}
