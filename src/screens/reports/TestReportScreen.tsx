import type { Test } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillGroup, Screen, ScreenHeader, StateView, wrapInScrollContent } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import type { ScreenProps } from '../../navigation/types';
import { TestActions } from '../authoring/TestActions';
import { useTest } from '../tests/common/useTestAttempt';
import { ExportButton } from './ExportButton';
import { LiveOverview } from './LiveOverview';
import { QuestionsTab } from './QuestionsTab';
import { OverviewSkeleton, RankedOverview } from './RankedOverview';
import { StudentsTab } from './StudentsTab';
import { useTestAnalysis } from './useTestAnalysis';

const TABS = ['overview', 'questions', 'students'] as const;
type Tab = (typeof TABS)[number];

function ReportBody({ test, tab }: { test: Test; tab: Tab }): ReactNode {
  const analysis = useTestAnalysis(test.id, test.rankedAt !== null);
  switch (tab) {
    case 'overview':
      return test.rankedAt === null ? (
        <LiveOverview test={test} />
      ) : (
        <RankedOverview test={test} analysis={analysis} />
      );
    case 'questions':
      return <QuestionsTab testId={test.id} analysis={analysis} />;
    case 'students':
      return <StudentsTab test={test} />;
  }
}

export function TestReportScreen({ route }: ScreenProps<'TestReport'>): ReactNode {
  const { testId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('overview');
  const testState = useTest(testId);
  const test = getLoadedData(testState);

  const header = (
    <>
      <ScreenHeader
        title={test?.title ?? t('reports.title')}
        subtitle={test?.batchName}
        actions={
          test &&
          (test.rankedAt === null ? <TestActions test={test} /> : <ExportButton test={test} />)
        }
      />
      <PillGroup
        options={TABS.map(value => ({ value, label: t(`reports.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen header={header}>
      <StateView
        state={testState}
        skeleton={<OverviewSkeleton />}
        wrapPlaceholder={wrapInScrollContent}
      >
        {loadedTest => <ReportBody test={loadedTest} tab={tab} />}
      </StateView>
    </Screen>
  );
}
